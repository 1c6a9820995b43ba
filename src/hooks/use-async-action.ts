import { useRef, useState } from 'react';
import { getErrorCode } from '@/lib/app-error';
import { useReconnection } from './use-reconnection';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while a run is in progress, so a double tap submits once. Never rejects. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  /** What the last run threw, or null. An `offline` error lasts until the connection returns. */
  error: unknown;
}

/** Tracks an action that is not queued, such as one that needs a connection. */
export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useReconnection(() => {
    if (getErrorCode(error) === 'offline') setError(null);
  });

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    await action(...args).catch(setError);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, error };
}
