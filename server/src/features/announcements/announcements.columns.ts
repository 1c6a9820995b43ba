import { and, eq, exists, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { announcementRecipients, announcements } from '../../db/schema/announcements.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { subquery } from '../../db/subquery.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';

// These conditions need a row of `announcements` and a row of `enrollments` in scope.

function buildRecipientRowCondition(condition?: SQL): SQL {
  const isRecipientRow = and(
    eq(announcementRecipients.announcementId, announcements.id),
    eq(announcementRecipients.studentId, enrollments.studentId),
  );
  return exists(
    subquery.select().from(announcementRecipients).where(and(isRecipientRow, condition)),
  );
}

const readNotification = subquery
  .select({ id: notifications.id })
  .from(notifications)
  .where(
    and(
      eq(notifications.type, 'announcement'),
      eq(notifications.subjectId, announcements.id),
      eq(notifications.userId, enrollments.studentId),
      isNotNull(notifications.readAt),
    ),
  );

export const isRecipient = and(
  buildRosterCondition(announcements.courseId),
  or(announcements.isCourseWide, buildRecipientRowCondition()),
);

const isOpened = buildRecipientRowCondition(
  eq(announcementRecipients.seenVersion, announcements.version),
);

/** A notification shows the text too, so reading it counts. A student who joined later has none. */
export const isSeen = sql<boolean>`(${isOpened} or ${exists(readNotification)})`;
