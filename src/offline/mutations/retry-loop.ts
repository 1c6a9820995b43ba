import type { Connectivity } from '@/device/connectivity';
import { calculateRetryDelayMs } from '@/lib/backoff';

export interface RetryLoop {
  /** Runs the task now, or again after the current run. Does nothing while offline. */
  requestRun(): void;
  /** Call when a run makes progress, so that a later failure waits the shortest delay. */
  resetBackoff(): void;
  close(): void;
}

/** Runs one `task` at a time, and again with backoff or on reconnection after it rejects. */
export function createRetryLoop(
  connectivity: Connectivity,
  task: (closeSignal: AbortSignal) => Promise<void>,
): RetryLoop {
  const closeController = new AbortController();
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const canRun = (): boolean => !closeController.signal.aborted && connectivity.getState().isOnline;

  async function runTask(): Promise<void> {
    isRunning = true;
    while (isRunRequested && canRun()) {
      isRunRequested = false;
      failureCount = await task(closeController.signal).then(
        () => 0,
        () => failureCount + 1,
      );
    }
    isRunning = false;
    if (failureCount > 0 && canRun()) {
      retryTimer = setTimeout(requestRun, calculateRetryDelayMs(failureCount - 1));
    }
  }

  function requestRun(): void {
    clearTimeout(retryTimer);
    isRunRequested = true;
    if (!isRunning) void runTask();
  }

  const unsubscribe = connectivity.subscribe(requestRun);

  return {
    requestRun,
    resetBackoff() {
      failureCount = 0;
    },
    close() {
      closeController.abort();
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
