import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { courses } from '../../db/schema/courses.ts';
import { notifications } from '../../db/schema/notifications.ts';

/** A user's notifications, and the courses whose notifications they receive as a tutor. */
export async function readNotificationRecords(
  transaction: Transaction,
  userId: string,
): Promise<object> {
  return {
    notifications: await transaction
      .select({
        type: notifications.type,
        subjectId: notifications.subjectId,
        courseTitle: courses.title,
        oldValues: notifications.oldValues,
        newValues: notifications.newValues,
        createdAt: notifications.createdAt,
        readAt: notifications.readAt,
        mailedAt: notifications.mailedAt,
      })
      .from(notifications)
      .innerJoin(courses, eq(courses.id, notifications.courseId))
      .where(eq(notifications.userId, userId))
      .orderBy(notifications.createdAt),
    tutoredCourses: await transaction
      .select({ id: courses.id, title: courses.title })
      .from(courseTutors)
      .innerJoin(courses, eq(courses.id, courseTutors.courseId))
      .where(eq(courseTutors.userId, userId))
      .orderBy(courses.searchText),
  };
}
