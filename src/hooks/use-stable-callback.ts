import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `callback` through one function, so that a memoised row does not render again. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
