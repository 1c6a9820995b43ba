import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { notifyStudent } from '../notifications/notify-student.ts';
import { resolveNotifications } from '../notifications/record-notification.ts';
import { foldEmailColumn } from '../users/email-lookup.ts';
import { enrollmentColumns } from './enrollments.columns.ts';
import { calculateSeatChange, getStatusAfterAction, hasCourseAccess } from './enrollments.rules.ts';
import type { Enrollment, UpdateEnrollmentRequest } from './enrollments.schemas.ts';
import { sendDecisionMailJob } from './send-decision-mail.job.ts';

const NOTIFICATION_TYPE_BY_ACTION = {
  approve: 'enrollment_approved',
  reject: 'enrollment_rejected',
  withdraw: 'enrollment_withdrawn',
} as const;

interface ActionRequest extends Pick<UpdateEnrollmentRequest, 'action' | 'message'> {
  actor: Pick<AuthenticatedUser, 'id' | 'role'>;
  now: Date;
}

export function createCourseFullError(): ApiError {
  return new ApiError('course_full', 'Course is full.');
}

async function revokeOpenInvitation(
  transaction: Transaction,
  { id, courseId }: Enrollment,
): Promise<void> {
  const studentEmail = transaction
    .select({ email: foldEmailColumn(users.email) })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(eq(enrollments.id, id));
  await transaction
    .update(invitations)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(invitations.courseId, courseId),
        eq(invitations.status, 'open'),
        inArray(invitations.email, studentEmail),
      ),
    );
}

/** The caller has checked the action, and holds the locks of the enrollment and its course. */
export async function applyAction(
  transaction: Transaction,
  enrollment: Enrollment,
  { action, message = null, actor, now }: ActionRequest,
): Promise<Enrollment> {
  const { id, courseId, status, progressPct, decidedAt } = enrollment;
  const isByStaff = actor.role === 'staff';
  const newStatus = getStatusAfterAction(action, progressPct);
  await transaction
    .update(courses)
    .set({ seatsTaken: sql`${courses.seatsTaken} + ${calculateSeatChange(status, newStatus)}` })
    .where(eq(courses.id, courseId));
  const rows = await transaction
    .update(enrollments)
    .set({
      status: newStatus,
      decidedAt: action === 'withdraw' ? decidedAt : now,
      withdrawnByStaffAt: action === 'withdraw' && isByStaff ? now : null,
      rejectionMessage: action === 'reject' ? message : null,
      ...(hasCourseAccess(status) && { wasApproved: true }),
    })
    .where(eq(enrollments.id, id))
    .returning(enrollmentColumns);

  await resolveNotifications(transaction, { type: 'application', subjectId: id }, now);
  await notifyStudent(transaction, id, {
    type: NOTIFICATION_TYPE_BY_ACTION[action],
    subjectId: id,
    actorId: actor.id,
    createdAt: now,
  });
  if (isByStaff && action !== 'approve') await revokeOpenInvitation(transaction, enrollment);
  if (isByStaff && action !== 'withdraw') {
    await enqueueJob(transaction, sendDecisionMailJob, { enrollmentId: id, decision: action });
  }
  return getOnlyRow(rows);
}
