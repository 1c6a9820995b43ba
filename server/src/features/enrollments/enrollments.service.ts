import { and, eq, or } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockCourse, lockParentCourse } from '../courses/course-locks.ts';
import { selectTutorIds } from '../notifications/recipients.ts';
import { recordNotification } from '../notifications/record-notification.ts';
import { applyAction, createCourseFullError } from './apply-action.ts';
import { enrollmentColumns } from './enrollments.columns.ts';
import {
  findActionRefusal,
  findApplicationRefusal,
  getStatusAfterAction,
} from './enrollments.rules.ts';
import type {
  CreateEnrollmentRequest,
  Enrollment,
  UpdateEnrollmentRequest,
} from './enrollments.schemas.ts';
import { lockEnrollments } from './lock-enrollments.ts';

function findApplication(transaction: Transaction, id: string): Promise<Enrollment | undefined> {
  return transaction.query.enrollments.findFirst({
    columns: { reapplicationId: false, wasApproved: false },
    where: or(eq(enrollments.id, id), eq(enrollments.reapplicationId, id)),
  });
}

export function applyToCourse(
  { database, clock }: Dependencies,
  studentId: string,
  { id, courseId }: CreateEnrollmentRequest,
): Promise<CreateResult<Enrollment>> {
  return createRecordOnce(database, {
    id,
    findRecord: findApplication,
    matchesRequest: (record) => record.studentId === studentId && record.courseId === courseId,
    async insertRecord(transaction, applicationId) {
      const course = await lockCourse(transaction, courseId);
      const enrollment = await transaction.query.enrollments.findFirst({
        where: and(eq(enrollments.studentId, studentId), eq(enrollments.courseId, courseId)),
      });
      const refusal = findApplicationRefusal(course, enrollment?.status);
      if (refusal === 'course_not_published') {
        throw new ApiError(refusal, `course ${courseId} is not published`);
      }
      if (refusal) {
        throw new ApiError(
          refusal,
          `enrollment in course ${courseId} is already ${enrollment?.status}`,
        );
      }

      const application = {
        status: 'applied',
        appliedAt: clock.now(),
        decidedAt: null,
        withdrawnByStaffAt: null,
        rejectionMessage: null,
      } as const;
      const rows = await transaction
        .insert(enrollments)
        .values({ ...application, id: applicationId, courseId, studentId })
        .onConflictDoUpdate({
          target: [enrollments.studentId, enrollments.courseId],
          set: { ...application, reapplicationId: applicationId },
        })
        .returning(enrollmentColumns);
      await recordNotification(transaction, {
        type: 'application',
        subjectId: getOnlyRow(rows).id,
        courseId,
        actorId: studentId,
        recipientIds: selectTutorIds(courseId),
        createdAt: application.appliedAt,
      });
      return getOnlyRow(rows);
    },
  });
}

export function updateEnrollment(
  { database, clock }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  { action, message, expectedValues }: UpdateEnrollmentRequest,
): Promise<Enrollment> {
  const { role } = user;
  return database.transaction(async (transaction) => {
    const course = await lockParentCourse(transaction, 'enrollment', id);
    const [row] = await lockEnrollments(transaction, eq(enrollments.id, id));
    const isVisible = role === 'staff' || row?.studentId === user.id;
    const enrollment = requireRecord(isVisible ? row : undefined, 'enrollment', id);
    const { status, progressPct } = enrollment;
    const newStatus = getStatusAfterAction(action, progressPct);
    checkExpectedValues(enrollment, { status: newStatus, expectedValues });

    const refusal = findActionRefusal(action, { role, status, seatsLeft: course.seatsLeft });
    if (refusal === 'course_full') throw createCourseFullError();
    if (refusal) {
      throw new ApiError(
        refusal,
        `role ${role} cannot ${action} an enrollment with status ${status}`,
      );
    }

    return applyAction(transaction, enrollment, { action, message, actor: user, now: clock.now() });
  });
}
