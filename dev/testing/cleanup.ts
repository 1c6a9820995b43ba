const cleanups = [];

/** Runs `cleanup` when the test ends, newest first. Jest does not allow `afterEach` inside a test. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
