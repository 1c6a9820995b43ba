import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '@/device/connectivity';
import { AppError, getErrorCode, type AppErrorCode } from '@/lib/app-error';
import { calculateRetryDelayMs } from '@/lib/backoff';
import { logFailure } from '@/lib/logger';

interface RetryLoop {
  /** Why the last run failed, or null once a run has made progress. */
  errorStore: StoreApi<AppErrorCode | null>;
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
  const errorStore = createStore<AppErrorCode | null>(() => null);
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const canRun = (): boolean => !closeController.signal.aborted && connectivity.getState().isOnline;

  function resetBackoff(): void {
    failureCount = 0;
    errorStore.setState(null);
  }

  function recordFailure(error: unknown): void {
    if (!(error instanceof AppError)) logFailure('send a queued mutation', error);
    failureCount += 1;
    errorStore.setState(getErrorCode(error));
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    while (isRunRequested && canRun()) {
      isRunRequested = false;
      await task(closeController.signal).then(resetBackoff, recordFailure);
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

  // A new network resets the backoff of the previous one.
  const unsubscribe = connectivity.subscribe(() => {
    resetBackoff();
    requestRun();
  });

  return {
    errorStore,
    requestRun,
    resetBackoff,
    close() {
      closeController.abort();
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
