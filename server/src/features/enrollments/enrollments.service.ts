import { and, eq, or } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { lockCourse, lockParentCourse } from '../courses/course-locks.ts';
import { notifyStudent } from '../notifications/notify-student.ts';
import { selectTutorIds } from '../notifications/recipients.ts';
import { recordNotification, resolveNotifications } from '../notifications/record-notification.ts';
import { enrollmentColumns } from './enrollments.columns.ts';
import {
  calculateSeatChange,
  findActionRefusal,
  findApplicationRefusal,
  getStatusAfterAction,
  hasCourseAccess,
} from './enrollments.rules.ts';
import type {
  CreateEnrollmentRequest,
  Enrollment,
  UpdateEnrollmentRequest,
} from './enrollments.schemas.ts';
import { lockEnrollments } from './lock-enrollments.ts';
import { sendDecisionMailJob } from './send-decision-mail.job.ts';

const NOTIFICATION_TYPE_BY_ACTION = {
  approve: 'enrollment_approved',
  reject: 'enrollment_rejected',
  withdraw: 'enrollment_withdrawn',
} as const;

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
  { id: userId, role }: AuthenticatedUser,
  id: string,
  { action, expectedValues }: UpdateEnrollmentRequest,
): Promise<Enrollment> {
  return database.transaction(async (transaction) => {
    const course = await lockParentCourse(transaction, 'enrollment', id);
    const [row] = await lockEnrollments(transaction, eq(enrollments.id, id));
    const isVisible = role === 'staff' || row?.studentId === userId;
    const enrollment = requireRecord(isVisible ? row : undefined, 'enrollment', id);
    const { status, progressPct, decidedAt } = enrollment;
    const newStatus = getStatusAfterAction(action, progressPct);
    checkExpectedValues(enrollment, { status: newStatus, expectedValues });

    const refusal = findActionRefusal(action, { role, status, seatsLeft: course.seatsLeft });
    if (refusal === 'course_full') throw new ApiError(refusal, 'Course is full.');
    if (refusal) {
      throw new ApiError(
        refusal,
        `role ${role} cannot ${action} an enrollment with status ${status}`,
      );
    }

    await transaction
      .update(courses)
      .set({ seatsTaken: course.seatsTaken + calculateSeatChange(status, newStatus) })
      .where(eq(courses.id, course.id));
    const rows = await transaction
      .update(enrollments)
      .set({
        status: newStatus,
        decidedAt: action === 'withdraw' ? decidedAt : clock.now(),
        withdrawnByStaffAt: action === 'withdraw' && role === 'staff' ? clock.now() : null,
        ...(hasCourseAccess(status) && { wasApproved: true }),
      })
      .where(eq(enrollments.id, id))
      .returning(enrollmentColumns);
    await resolveNotifications(transaction, { type: 'application', subjectId: id }, clock.now());
    await notifyStudent(transaction, id, {
      type: NOTIFICATION_TYPE_BY_ACTION[action],
      subjectId: id,
      actorId: userId,
      createdAt: clock.now(),
    });
    if (action !== 'withdraw') {
      await enqueueJob(transaction, sendDecisionMailJob, { enrollmentId: id, decision: action });
    }
    return getOnlyRow(rows);
  });
}
