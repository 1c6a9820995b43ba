const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns 2 s, 4 s, 8 s and so on, up to one minute. */
export function calculateRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    function endDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
    signal.addEventListener('abort', endDelay);
    if (signal.aborted) endDelay();
  });
}
