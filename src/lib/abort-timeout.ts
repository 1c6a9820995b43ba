interface AbortTimeout {
  signal: AbortSignal;
  restartTimeout(): void;
  /** Clears the timer and detaches from the parent signal. */
  cancelTimeout(): void;
}

/** Creates a signal that aborts `timeoutMs` after the last restart, or when `parentSignal` aborts. */
export function createAbortTimeout(timeoutMs: number, parentSignal?: AbortSignal): AbortTimeout {
  const controller = new AbortController();
  const handleAbort = (): void => controller.abort();
  let timer = setTimeout(handleAbort, timeoutMs);
  parentSignal?.addEventListener('abort', handleAbort);
  if (parentSignal?.aborted) handleAbort();

  return {
    signal: controller.signal,
    restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(handleAbort, timeoutMs);
    },
    cancelTimeout() {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', handleAbort);
    },
  };
}
