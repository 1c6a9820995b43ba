import { sql } from 'drizzle-orm';
import type { Job } from './job.ts';

/**
 * A job stays locked when its instance is killed or loses the database. The queue itself waits
 * 4 hours to unlock it, which is too long for a password reset mail.
 */
export const unlockAbandonedJobsJob: Job<unknown> = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async runJob({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
      ))`);
  },
};
