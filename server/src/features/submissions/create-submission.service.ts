import { max } from 'date-fns';
import { and, desc, eq, sql } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import { buildAccessCondition, createNotEnrolledError } from '../course-access/course-access.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import { attachFile, lockFiles } from '../files/file-references.service.ts';
import { selectTutorIds } from '../notifications/recipients.ts';
import { recordNotification } from '../notifications/record-notification.ts';
import { findSubmission, getSubmission, type Reader } from './submissions.query.ts';
import { SUBMISSION_LIMITS } from './submissions.rules.ts';
import type { CreateSubmissionRequest, Submission } from './submissions.schemas.ts';

/** Locks the milestone against deletion, and the enrollment, which serialises the versions. */
async function lockSubmitterEnrollment(
  transaction: Transaction,
  studentId: string,
  milestoneId: string,
): Promise<{ enrollmentId: string }> {
  const [milestone] = await transaction
    .select({ courseId: milestones.courseId, requiresSubmission: milestones.requiresSubmission })
    .from(milestones)
    .where(eq(milestones.id, milestoneId))
    .for('key share');
  const { courseId, requiresSubmission } = requireRecord(milestone, 'milestone', milestoneId);
  const [enrollment] = await lockEnrollments(
    transaction,
    sql`${buildAccessCondition(studentId)} and ${eq(enrollments.courseId, courseId)}`,
  );
  if (!enrollment) throw createNotEnrolledError(courseId);
  if (!requiresSubmission) {
    throw new ApiError(
      'submission_not_required',
      `milestone ${milestoneId} has requiresSubmission false`,
    );
  }
  return { enrollmentId: enrollment.id };
}

async function insertNextVersion(
  transaction: Transaction,
  values: Omit<typeof submissions.$inferInsert, 'version'>,
): Promise<void> {
  const { id, milestoneId, enrollmentId, submittedAt } = values;
  const [previous = { version: 0, submittedAt }] = await transaction
    .select({ version: submissions.version, submittedAt: submissions.submittedAt })
    .from(submissions)
    .where(
      and(eq(submissions.milestoneId, milestoneId), eq(submissions.enrollmentId, enrollmentId)),
    )
    .orderBy(desc(submissions.version))
    .limit(1);
  if (previous.version >= SUBMISSION_LIMITS.versionCount.max) {
    throw new ApiError(
      'version_limit_reached',
      `user has ${previous.version} versions for milestone ${milestoneId}`,
    );
  }
  const { rowCount } = await transaction
    .insert(submissions)
    .values({
      ...values,
      version: previous.version + 1,
      submittedAt: max([submittedAt, previous.submittedAt]),
    })
    .onConflictDoNothing({ target: submissions.id });
  if (rowCount === 0) throw new ApiError('id_taken', `id ${id} belongs to another record`);
}

async function insertItems(
  transaction: Transaction,
  { submissionId, userId }: { submissionId: string; userId: string },
  items: CreateSubmissionRequest['items'],
): Promise<void> {
  const fileKeys = items.map(({ fileKey }) => fileKey);
  await lockFiles(transaction, fileKeys);
  for (const fileKey of fileKeys) {
    await attachFile(transaction, { fileKey, userId, purpose: 'work' });
  }
  const { rowCount } = await transaction
    .insert(submissionItems)
    .values(items.map((item, order) => ({ ...item, submissionId, order })))
    .onConflictDoNothing({ target: submissionItems.id });
  if (rowCount !== items.length) {
    throw new ApiError('id_taken', 'an id in items belongs to another submission item');
  }
}

export function createSubmission(
  { database, clock }: Dependencies,
  student: Reader,
  milestoneId: string,
  { id, items, note, ...request }: CreateSubmissionRequest,
): Promise<CreateResult<Submission>> {
  return createRecordOnce(database, {
    id,
    findRecord: (transaction, submissionId) => findSubmission(transaction, student, submissionId),
    matchesRequest: (submission) => submission.milestoneId === milestoneId,
    async insertRecord(transaction, submissionId) {
      const { enrollmentId } = await lockSubmitterEnrollment(transaction, student.id, milestoneId);
      await insertNextVersion(transaction, {
        id: submissionId,
        milestoneId,
        enrollmentId,
        note,
        submittedAt: resolveEditTime(clock, request.submittedAt),
        receivedAt: clock.now(),
      });
      await insertItems(transaction, { submissionId, userId: student.id }, items);
      const submission = await getSubmission(transaction, student, submissionId);
      await recordNotification(transaction, {
        type: 'submission',
        subjectId: submissionId,
        courseId: submission.courseId,
        actorId: student.id,
        recipientIds: selectTutorIds(submission.courseId),
        createdAt: submission.receivedAt,
      });
      return submission;
    },
  });
}
