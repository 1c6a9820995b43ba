import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';

export const NOTIFICATION_MAIL_JOB_NAME = 'send_notification_mail';
const JOB_KEY_PREFIX = `${NOTIFICATION_MAIL_JOB_NAME}/`;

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
          'job_key', ${JOB_KEY_PREFIX}::text || user_id,
          'run_at', now() + ${delayMs} * interval '1 millisecond'
        ))
        from unnest(${sql.param(userIds)}::uuid[]) as user_id
      ),
      job_key_preserve_run_at => true
    )`);
}

/** Removes the pending job of `userId`, whose key and payload contain that id. */
export async function cancelNotificationMail(
  executor: QueryExecutor,
  userId: string,
): Promise<void> {
  await executor.execute(sql`select graphile_worker.remove_job(${JOB_KEY_PREFIX + userId})`);
}
