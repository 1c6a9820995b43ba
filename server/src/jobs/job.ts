import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';

/** Background work that is retried with backoff. `Payload` holds ids, never personal data. */
export interface Job<Payload> {
  name: string;
  /** A crontab pattern, for a job that runs on a schedule. */
  schedule?: string;
  runJob(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job is enqueued only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
