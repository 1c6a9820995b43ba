import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.ts';
import type { Job } from './job.ts';

/** Enqueues one job for each payload. They yield to jobs of the default priority, such as a reset mail. */
export async function enqueueJobBatch<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(${job.name}, payload, priority => 1)
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}
