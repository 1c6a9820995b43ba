import { sql } from 'drizzle-orm';
import type { Transaction } from './database.ts';

/** Transactions that pass the same `lockName` run one after another, on every instance. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
