import { and, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { selectJsonObjects, type JsonElements } from '../../db/json.ts';
import { announcements } from '../../db/schema/announcements.ts';
import { comments } from '../../db/schema/comments.ts';
import { milestones } from '../../db/schema/courses.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { questions } from '../../db/schema/questions.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import { subquery } from '../../db/subquery.ts';
import type { NotificationType } from './notifications.rules.ts';
import { buildRecipientAccessCondition } from './recipients.ts';

/** Clients choose ids, so records of two tables can share one: `types` selects the table. */
function selectSubject<Subject>(
  types: NotificationType[],
  query: JsonElements<Subject>,
): SQL<Subject | null> {
  return sql`case when ${inArray(notifications.type, types)} then ${query} end`;
}

const isReturned = isNotNull(submissions.returnedAt);

const feedbackCommentCount = subquery
  .select({ count: count() })
  .from(comments)
  .where(
    and(eq(comments.submissionId, submissions.id), eq(comments.authorRole, 'staff'), isReturned),
  );

const latestReplyId = subquery
  .select({ id: comments.id })
  .from(comments)
  .where(
    and(
      eq(notifications.type, 'submission_reply'),
      eq(comments.submissionId, submissions.id),
      eq(comments.authorId, notifications.actorId),
    ),
  )
  .orderBy(desc(comments.creationOrder))
  .limit(1);

const submission = selectJsonObjects({
  milestoneId: submissions.milestoneId,
  milestoneTitle: milestones.title,
  enrollmentId: submissions.enrollmentId,
  version: submissions.version,
  coverKey: submissionItems.fileKey,
  grade: sql<
    typeof submissions.$inferSelect.grade
  >`case when ${isReturned} then ${submissions.grade} end`,
  commentCount: sql<number>`${feedbackCommentCount}`,
  replyId: sql<string | null>`${latestReplyId}`,
})
  .from(submissions)
  .innerJoin(milestones, eq(milestones.id, submissions.milestoneId))
  .innerJoin(submissionItems, eq(submissionItems.submissionId, submissions.id))
  .where(and(eq(submissions.id, notifications.subjectId), eq(submissionItems.order, 0)));

const academicRecord = selectJsonObjects({
  id: academicRecords.id,
  label: academicRecords.label,
  grade: academicRecords.grade,
  remarks: academicRecords.remarks,
})
  .from(academicRecords)
  .where(eq(academicRecords.id, notifications.subjectId));

const enrollment = selectJsonObjects({ status: enrollments.status })
  .from(enrollments)
  .where(eq(enrollments.id, notifications.subjectId));

// Without the access condition, a later correction would reach a withdrawn student.
const announcement = selectJsonObjects({ body: announcements.body, version: announcements.version })
  .from(announcements)
  .where(
    and(
      eq(announcements.id, notifications.subjectId),
      buildRecipientAccessCondition(notifications.courseId),
    ),
  );

const question = selectJsonObjects({
  materialTitle: questions.materialTitle,
  pageNumber: questions.pageNumber,
  timeSeconds: questions.timeSeconds,
})
  .from(questions)
  .where(eq(questions.id, notifications.subjectId));

/**
 * The current state of each kind of subject, with `notifications` and its recipient's row of `users`
 * in scope. A notification stores no copy, so a correction or a deletion reaches it.
 */
export const subjectColumns = {
  academicRecord: selectSubject(
    ['grade_recorded', 'grade_corrected', 'remarks_changed'],
    academicRecord,
  ),
  announcement: selectSubject(['announcement'], announcement),
  enrollment: selectSubject(['application'], enrollment),
  question: selectSubject(['question', 'question_reply'], question),
  submission: selectSubject(
    ['submission', 'submission_reply', 'feedback', 'feedback_changed'],
    submission,
  ),
};
