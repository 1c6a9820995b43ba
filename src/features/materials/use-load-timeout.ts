import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `isLoading` has been true for `timeoutMs`. */
export function useLoadTimeout(isLoading: boolean, timeoutMs: number, onTimeout: () => void): void {
  const reportTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = isLoading ? setTimeout(() => reportTimeout(), timeoutMs) : undefined;
    return () => clearTimeout(timer);
  }, [isLoading, timeoutMs]);
}
