/** Logs a failure that the app recovers from. `operation` completes "Failed to …". */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`Failed to ${operation}:`, error);
}

/** Returns `logFailure` as a rejection handler. */
export function createFailureLogger(operation: string): (error: unknown) => void {
  return (error) => logFailure(operation, error);
}
