import type pg from 'pg';
import type { Logger } from 'pino';
import { hasErrorCode } from '../system-errors.ts';
import { isConnectionError } from './database-errors.ts';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Checks out a client for `executeTransaction`, and repeats it when PostgreSQL has rolled it back
 * to resolve a deadlock. Given the pool itself, Drizzle never releases a client whose BEGIN fails.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  logger: Logger,
  executeTransaction: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const client = await pool.connect();
    let shouldDestroyClient = false;
    try {
      return await executeTransaction(client);
    } catch (error) {
      shouldDestroyClient = isConnectionError(error);
      const isDeadlock = error instanceof Error && hasErrorCode(error.cause, DEADLOCK_ERROR_CODE);
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      logger.warn({ error }, 'retrying transaction');
    } finally {
      client.release(shouldDestroyClient);
    }
  }
}
