import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { lockApprovedEnrollment } from '../grades/grades.service.ts';
import { notifyStudent } from '../notifications/notify-student.ts';
import { resolveNotifications } from '../notifications/record-notification.ts';
import { lockSubmission } from './lock-submission.ts';
import { recordSubmissionGrade } from './record-submission-grade.ts';
import { getSubmission, type Reader } from './submissions.query.ts';
import {
  updateSubmissionSchema,
  type Submission,
  type UpdateSubmissionRequest,
} from './submissions.schemas.ts';

/** After the return, a new grade reaches the student and the academic record at once. */
async function saveReview(
  transaction: Transaction,
  staff: Reader,
  submission: Submission,
  request: UpdateSubmissionRequest,
  now: Date,
): Promise<void> {
  const { id, enrollmentId, returnedAt } = submission;
  const changes = checkExpectedValues(submission, request, updateSubmissionSchema);
  const { grade = submission.grade, isRevisionRequested = submission.isRevisionRequested } =
    changes;
  const isGradeChanged = grade !== submission.grade;
  if (!isGradeChanged && isRevisionRequested === submission.isRevisionRequested) return;
  if (isGradeChanged && !grade && returnedAt) {
    throw new ApiError('grade_already_returned', `grade of returned submission ${id} is null`);
  }
  await transaction
    .update(submissions)
    .set({ grade, isRevisionRequested, ...(isGradeChanged && { reviewerId: grade && staff.id }) })
    .where(eq(submissions.id, id));
  if (!returnedAt) return;

  if (isGradeChanged) await recordSubmissionGrade(transaction, submission, now);
  await notifyStudent(transaction, enrollmentId, {
    type: 'feedback_changed',
    subjectId: id,
    actorId: staff.id,
    createdAt: now,
  });
}

export function updateSubmission(
  { database, clock }: Dependencies,
  staff: Reader,
  id: string,
  request: UpdateSubmissionRequest,
): Promise<Submission> {
  return database.transaction(async (transaction) => {
    const submission = await lockSubmission(transaction, staff, id);
    await saveReview(transaction, staff, submission, request, clock.now());
    return getSubmission(transaction, staff, id);
  });
}

/** Applies `request` first. A repeat does not record the grade again. */
export function returnSubmission(
  { database, clock }: Dependencies,
  staff: Reader,
  id: string,
  request: UpdateSubmissionRequest,
): Promise<Submission> {
  return database.transaction(async (transaction) => {
    const submission = await lockSubmission(transaction, staff, id);
    await saveReview(transaction, staff, submission, request, clock.now());
    if (submission.returnedAt) return getSubmission(transaction, staff, id);

    await lockApprovedEnrollment(transaction, submission.enrollmentId);
    const returnedAt = clock.now();
    await transaction
      .update(submissions)
      .set({ returnedAt, reviewerId: sql`coalesce(${submissions.reviewerId}, ${staff.id})` })
      .where(eq(submissions.id, id));
    await recordSubmissionGrade(transaction, submission, returnedAt);
    await resolveNotifications(transaction, { type: 'submission', subjectId: id }, returnedAt);
    await notifyStudent(transaction, submission.enrollmentId, {
      type: 'feedback',
      subjectId: id,
      actorId: staff.id,
      createdAt: returnedAt,
    });
    return getSubmission(transaction, staff, id);
  });
}
