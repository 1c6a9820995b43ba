import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorCode } from '@/lib/app-error';
import { useReconnection } from './use-reconnection';

/** `action` can reference a typed password, so its mutation is not cached for long. */
const GC_TIME_MS = 100;

export interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while a run is in progress, so a double tap submits once. Never rejects. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  /** What the last run threw, or null. An `offline` error lasts until the connection returns. */
  error: unknown;
}

/** `useMutation` for an action that is not queued, such as one that needs a connection. */
export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const { mutateAsync, reset, isPending, error } = useMutation({
    mutationFn: (args: Arguments) => action(...args),
    // An offline action fails at once. By default it would pause, and run on reconnection.
    networkMode: 'always',
    gcTime: GC_TIME_MS,
  });

  useReconnection(() => {
    if (getErrorCode(error) === 'offline') reset();
  });

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await Promise.allSettled([mutateAsync(args)]);
    isRunningRef.current = false;
  }

  return { run, isPending, error };
}
