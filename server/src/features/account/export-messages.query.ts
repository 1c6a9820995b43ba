import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { announcementRecipients, announcements } from '../../db/schema/announcements.ts';
import { courses } from '../../db/schema/courses.ts';
import { questions } from '../../db/schema/questions.ts';
import { selectQuestions } from '../questions/questions.query.ts';

const announcementColumns = {
  courseTitle: courses.title,
  body: announcements.body,
  version: announcements.version,
  createdAt: announcements.createdAt,
};

/** A user's questions, and the announcements that they wrote, were chosen for or opened. */
export async function readMessageRecords(
  transaction: Transaction,
  userId: string,
): Promise<object> {
  return {
    questions: await selectQuestions(transaction, eq(questions.studentId, userId)),
    receivedAnnouncements: await transaction
      .select({ ...announcementColumns, seenVersion: announcementRecipients.seenVersion })
      .from(announcementRecipients)
      .innerJoin(announcements, eq(announcements.id, announcementRecipients.announcementId))
      .innerJoin(courses, eq(courses.id, announcements.courseId))
      .where(eq(announcementRecipients.studentId, userId))
      .orderBy(announcements.createdAt),
    sentAnnouncements: await transaction
      .select(announcementColumns)
      .from(announcements)
      .innerJoin(courses, eq(courses.id, announcements.courseId))
      .where(eq(announcements.authorId, userId))
      .orderBy(announcements.createdAt),
  };
}
