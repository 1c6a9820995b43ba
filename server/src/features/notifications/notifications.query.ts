import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { courses } from '../../db/schema/courses.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { users } from '../../db/schema/users.ts';
import { selectUserName } from '../users/select-user-name.ts';
import { listDeadlineChanges, type MilestoneDeadlines } from './deadline-changes.ts';
import { listMaterialChanges, type MaterialVersions } from './material-changes.ts';
import { subjectColumns } from './notification-subjects.ts';
import type { Notification } from './notifications.schemas.ts';
import { buildRecipientAccessCondition } from './recipients.ts';

const notificationColumns = {
  id: notifications.id,
  type: notifications.type,
  subjectId: notifications.subjectId,
  courseId: notifications.courseId,
  courseTitle: courses.title,
  hasCourseAccess: buildRecipientAccessCondition(notifications.courseId),
  actorName: selectUserName(notifications.actorId),
  createdAt: notifications.createdAt,
  readAt: notifications.readAt,
  changes: { oldValues: notifications.oldValues, newValues: notifications.newValues },
  openedIds: notifications.openedIds,
  ...subjectColumns,
};

/** Newest first. */
export async function selectNotifications(
  executor: QueryExecutor,
  userId: string,
  { condition, limit }: { condition?: SQL; limit?: number },
): Promise<Notification[]> {
  const query = executor
    .select(notificationColumns)
    .from(notifications)
    .innerJoin(courses, eq(courses.id, notifications.courseId))
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.userId, userId), condition))
    .orderBy(desc(notifications.createdAt), desc(notifications.id));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ changes, openedIds, ...row }) => ({
    ...row,
    materialChanges:
      row.type === 'content_changed'
        ? listMaterialChanges(changes as MaterialVersions, openedIds)
        : [],
    deadlineChanges:
      row.type === 'deadlines_moved' ? listDeadlineChanges(changes as MilestoneDeadlines) : [],
  }));
}
