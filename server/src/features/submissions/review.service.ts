import { eq, sql } from 'drizzle-orm';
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
export function updateSubmission(
  { database, clock }: Dependencies,
  staff: Reader,
  id: string,
  request: UpdateSubmissionRequest,
): Promise<Submission> {
  return database.transaction(async (transaction) => {
    const submission = await lockSubmission(transaction, staff, id);
    const changes = checkExpectedValues(submission, request, updateSubmissionSchema);
    const { grade = submission.grade, isRevisionRequested = submission.isRevisionRequested } =
      changes;
    const isGradeChanged = grade !== submission.grade;
    if (isGradeChanged && !grade && submission.returnedAt) {
      throw new ApiError('grade_already_returned', `grade of returned submission ${id} is null`);
    }
    await transaction
      .update(submissions)
      .set({ grade, isRevisionRequested, ...(isGradeChanged && { reviewerId: grade && staff.id }) })
      .where(eq(submissions.id, id));
    if (isGradeChanged) await recordSubmissionGrade(transaction, submission, clock.now());
    const isChanged = isGradeChanged || isRevisionRequested !== submission.isRevisionRequested;
    if (isChanged && submission.returnedAt) {
      await notifyStudent(transaction, submission.enrollmentId, {
        type: 'feedback_changed',
        subjectId: id,
        actorId: staff.id,
        createdAt: clock.now(),
      });
    }
    return getSubmission(transaction, staff, id);
  });
}

/** A repeat changes nothing, so it cannot undo a later correction of the academic record. */
export function returnSubmission(
  { database, clock }: Dependencies,
  staff: Reader,
  id: string,
): Promise<Submission> {
  return database.transaction(async (transaction) => {
    const submission = await lockSubmission(transaction, staff, id);
    if (submission.returnedAt) return submission;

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
