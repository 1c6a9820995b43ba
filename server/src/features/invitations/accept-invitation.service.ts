import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { invitations } from '../../db/schema/invitations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashPassword } from '../auth/passwords.ts';
import { hashToken } from '../../tokens.ts';
import { isApproved } from '../course-access/course-access.ts';
import { lockCourse } from '../courses/course-locks.ts';
import { enrollStudent } from '../enrollments/enroll-student.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import type { Enrollment } from '../enrollments/enrollments.schemas.ts';
import { foldEmail } from '../users/users.rules.ts';
import type { User } from '../users/users.schemas.ts';
import { createUser } from '../users/users.service.ts';
import { getInvitationPreview } from './find-invitation.ts';
import type { InviteeAccount } from './invitations.schemas.ts';

/** Of two concurrent requests, the second finds the invitation accepted once it has the lock. */
async function consumeToken(transaction: Transaction, token: string, now: Date): Promise<void> {
  const hasToken = eq(invitations.tokenHash, hashToken(token));
  await transaction.select({ id: invitations.id }).from(invitations).where(hasToken).for('update');
  await getInvitationPreview(transaction, token, now);
  await transaction.update(invitations).set({ status: 'accepted' }).where(hasToken);
}

/** The seat that `user` took with `token` and still has, for a repeat after a lost response. */
async function findAcceptedEnrollment(
  database: Database,
  user: User,
  token: string,
): Promise<Enrollment | undefined> {
  const [enrollment] = await database
    .select(enrollmentColumns)
    .from(enrollments)
    .innerJoin(invitations, eq(invitations.courseId, enrollments.courseId))
    .where(
      and(
        eq(invitations.tokenHash, hashToken(token)),
        eq(invitations.status, 'accepted'),
        eq(invitations.email, foldEmail(user.email)),
        eq(enrollments.studentId, user.id),
        isApproved,
      ),
    );
  return enrollment;
}

/** Enrolls an existing account. It never changes a role. A refusal leaves the invitation open. */
export async function acceptInvitation(
  { database, clock }: Dependencies,
  user: User,
  token: string,
): Promise<Enrollment> {
  const acceptedEnrollment = await findAcceptedEnrollment(database, user, token);
  if (acceptedEnrollment) return acceptedEnrollment;

  const now = clock.now();
  const { email, course } = await getInvitationPreview(database, token, now);
  if (foldEmail(user.email) !== email) {
    throw new ApiError('invitation_email_mismatch', 'invitation is for another email address');
  }
  if (!course) throw new ApiError('email_taken', 'a staff invitation only creates an account');
  if (user.role !== 'student') throw new ApiError('forbidden', 'role staff cannot enroll');

  return database.transaction(async (transaction) => {
    const lockedCourse = await lockCourse(transaction, course.id);
    await consumeToken(transaction, token, now);
    return enrollStudent(transaction, lockedCourse, user.id, now);
  });
}

/** Creates the invited account: staff, or a student with a seat. A refusal creates nothing. */
export async function registerInvitee(
  { database, clock }: Dependencies,
  token: string,
  { fullName, password }: InviteeAccount,
): Promise<User> {
  const now = clock.now();
  const { email, course } = await getInvitationPreview(database, token, now);
  const account = { email, fullName, passwordHash: await hashPassword(password) };

  return database.transaction(async (transaction) => {
    const lockedCourse = course && (await lockCourse(transaction, course.id));
    await consumeToken(transaction, token, now);
    if (!lockedCourse) return createUser(transaction, { ...account, role: 'staff' });

    const programmeInterest = lockedCourse.discipline;
    const user = await createUser(transaction, { ...account, role: 'student', programmeInterest });
    await enrollStudent(transaction, lockedCourse, user.id, now);
    return user;
  });
}
