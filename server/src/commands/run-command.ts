import { DrizzleQueryError } from 'drizzle-orm';

/** Runs a command-line entry point, and reports a failure in one line with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Drizzle's own message lists the bound parameters.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    console.error(cause instanceof Error && cause.message ? cause.message : cause);
    process.exit(1);
  }
}
