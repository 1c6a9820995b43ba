interface Throttle {
  /** Runs now, or at the end of the current interval. */
  requestRun(): void;
  /** Makes a delayed run now, and ends the interval. */
  flush(): void;
}

export function createThrottle(run: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunDelayed = false;

  function endInterval(runDelayed: () => void): void {
    clearTimeout(timer);
    timer = undefined;
    if (!isRunDelayed) return;
    isRunDelayed = false;
    runDelayed();
  }

  function requestRun(): void {
    isRunDelayed = timer !== undefined;
    if (isRunDelayed) return;
    timer = setTimeout(() => endInterval(requestRun), intervalMs);
    run();
  }

  return { requestRun, flush: () => endInterval(run) };
}
