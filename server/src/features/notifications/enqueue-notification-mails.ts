import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';

export const NOTIFICATION_MAIL_JOB_NAME = 'send_notification_mail';

/** Enqueues one job for each user. A user's pending job is kept, with its time. */
export async function enqueueNotificationMails(
  executor: QueryExecutor,
  userIds: string[],
  delayMs: number,
): Promise<void> {
  if (userIds.length === 0) return;
  await executor.execute(sql`
    select count(*) from graphile_worker.add_jobs(
      array(
        select json_populate_record(null::graphile_worker.job_spec, json_build_object(
          'identifier', ${NOTIFICATION_MAIL_JOB_NAME}::text,
          'payload', json_build_object('userId', user_id),
          'job_key', ${NOTIFICATION_MAIL_JOB_NAME}::text || '/' || user_id,
          'run_at', now() + ${delayMs} * interval '1 millisecond'
        ))
        from unnest(${sql.param(userIds)}::uuid[]) as user_id
      ),
      job_key_preserve_run_at => true
    )`);
}
