import { and, eq, inArray, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { notifications, type ValuesById } from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { ACCESS_EXEMPT_TYPES, type NotificationType } from './notifications.rules.ts';
import { buildRecipientAccessCondition } from './recipients.ts';

/** Who made a change, in which course and when. */
export interface NotificationSource {
  actorId: string;
  courseId: string;
  createdAt: Date;
}

interface NewNotification extends NotificationSource {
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
  await transaction.execute(sql`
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
      old_values = excluded.old_values || ${notifications.oldValues},
      new_values = ${notifications.newValues} || excluded.new_values,
      opened_ids = array(
        select id from unnest(${notifications.openedIds}) as id
        where not excluded.new_values ? id::text
      )`);
}

/** Deletes every user's notifications of one `type` and `subjectId`, read or not. */
export async function deleteNotifications(
  transaction: Transaction,
  { type, subjectId }: Pick<NewNotification, 'type' | 'subjectId'>,
): Promise<void> {
  await transaction
    .delete(notifications)
    .where(and(eq(notifications.subjectId, subjectId), eq(notifications.type, type)));
}
