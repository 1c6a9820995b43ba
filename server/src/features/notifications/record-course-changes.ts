import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { notifications, type ValuesById } from '../../db/schema/notifications.ts';
import { selectStudentIds } from './recipients.ts';
import { recordNotification, type NotificationContext } from './record-notification.ts';

/** The changed materials or milestones of a course. Both fields have the same keys. */
export interface CourseChanges<Values> {
  oldValues: ValuesById<Values>;
  newValues: ValuesById<Values & { title: string }>;
}

/** Adds `changes` to each student's unread notification, or deletes it if they revert all of it. */
export async function recordCourseChanges(
  transaction: Transaction,
  context: NotificationContext,
  type: 'content_changed' | 'deadlines_moved',
  changes: CourseChanges<object>,
): Promise<void> {
  if (Object.keys(changes.newValues).length === 0) return;
  const subjectId = context.courseId;
  const recipientIds = selectStudentIds(context.courseId);
  await recordNotification(transaction, { ...context, ...changes, type, subjectId, recipientIds });
  await transaction
    .delete(notifications)
    .where(
      and(
        eq(notifications.subjectId, subjectId),
        eq(notifications.type, type),
        isNull(notifications.readAt),
        sql`${notifications.newValues} @> ${notifications.oldValues}`,
      ),
    );
}
