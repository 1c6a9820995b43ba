import { and, eq, inArray, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { notifications, type ValuesById } from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { enqueueNotificationMails } from './enqueue-notification-mails.ts';
import {
  ACCESS_EXEMPT_TYPES,
  MAIL_DELAY_MS,
  MAILED_TYPES,
  type NotificationType,
} from './notifications.rules.ts';
import { buildRecipientAccessCondition } from './recipients.ts';

/** Who made a change, in which course and when. */
export interface NotificationContext {
  actorId: string;
  courseId: string;
  createdAt: Date;
}

export interface NewNotification extends NotificationContext {
  type: NotificationType;
  subjectId: string;
  /** User ids, or a subquery from `recipients.ts`. */
  recipientIds: string[] | SQLWrapper;
  oldValues?: ValuesById;
  newValues?: ValuesById;
}

/**
 * Notifies `recipientIds`, except the actor and students without access to the course.
 * An unread notification with the same `type` and `subjectId` is merged into the new one. The result
 * has a new id, so a read request that was queued for the earlier one does not mark it as read.
 */
export async function recordNotification(
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const { type, subjectId, courseId, actorId, createdAt, recipientIds } = notification;
  const { oldValues = {}, newValues = {} } = notification;
  const isRecipient = and(
    inArray(users.id, recipientIds),
    ne(users.id, actorId),
    ACCESS_EXEMPT_TYPES.includes(type) ? undefined : buildRecipientAccessCondition(courseId),
  );
  // `for key share` skips a recipient whose account is deleted concurrently.
  // `old_values` keeps what the user last knew: the earliest values, except for `opened_ids`.
  const { rows } = await transaction.execute<{ userId: string }>(sql`
    insert into ${notifications}
      (user_id, type, subject_id, course_id, actor_id, created_at, old_values, new_values)
    select ${users.id}, ${type}, ${subjectId}, ${courseId}, ${actorId}, ${createdAt},
      ${JSON.stringify(oldValues)}, ${JSON.stringify(newValues)}
    from ${users} where ${isRecipient} order by ${users.id} for key share
    on conflict (user_id, type, subject_id) where read_at is null do update set
      id = excluded.id,
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      mailed_at = null,
      old_values = ${notifications.oldValues} || excluded.old_values
        || (${notifications.oldValues} - ${notifications.openedIds}::text[]),
      new_values = ${notifications.newValues} || excluded.new_values,
      opened_ids = array(
        select id from unnest(${notifications.openedIds}) as id
        where not excluded.new_values ? id::text
      )
    returning user_id as "userId"`);
  if (!MAILED_TYPES.includes(type)) return;
  const userIds = rows.map(({ userId }) => userId);
  await enqueueNotificationMails(transaction, userIds, MAIL_DELAY_MS);
}

type NotificationSubject = Pick<NewNotification, 'type' | 'subjectId'>;

function buildSubjectCondition({ type, subjectId }: NotificationSubject): SQL | undefined {
  return and(eq(notifications.subjectId, subjectId), eq(notifications.type, type));
}

/** Deletes every user's notifications of `subject`, read or not. */
export async function deleteNotifications(
  transaction: Transaction,
  subject: NotificationSubject,
): Promise<void> {
  await transaction.delete(notifications).where(buildSubjectCondition(subject));
}

/** Marks every user's notifications of `subject` as read, because it needs no further action. */
export async function resolveNotifications(
  transaction: Transaction,
  subject: NotificationSubject,
  readAt: Date,
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ readAt })
    .where(and(buildSubjectCondition(subject), isNull(notifications.readAt)));
}
