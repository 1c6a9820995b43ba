import pg from 'pg';
import { waitUntil } from './wait-until.ts';

export function waitForBlockedQueries({ database }, expectedCount) {
  const statement =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return waitUntil(async () => (await database.execute(statement)).rowCount === expectedCount);
}

/** Holds the locks of `statement` in an open transaction, and returns a function to release them. */
export async function acquireLock({ config }, statement) {
  const client = new pg.Client(config.DATABASE_URL);
  await client.connect();
  await client.query(`begin; ${statement}`);
  return () => client.end();
}

/** Blocks an approval after it has taken the seat, and before it updates the enrollment. */
export function blockEnrollmentUpdates(server) {
  return acquireLock(server, 'lock table enrollments in share mode');
}
