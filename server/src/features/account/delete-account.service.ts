import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { authSessions, deletedAccountTokens, refreshTokens } from '../../db/schema/auth.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files, uploads } from '../../db/schema/files.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockCourse } from '../courses/course-locks.ts';
import { calculateSeatChange } from '../enrollments/enrollments.rules.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import { releaseFiles } from '../files/file-references.service.ts';
import { deleteUploads } from '../files/upload-reservations.ts';
import { cancelNotificationMail } from '../notifications/enqueue-notification-mails.ts';
import { resetAccountRateLimits } from '../recovery/recovery.service.ts';
import { prepareManagerRemoval } from '../staff/staff-managers.ts';
import { foldEmail } from '../users/users.rules.ts';
import type { User } from '../users/users.schemas.ts';
import { ENROLLMENT_TABLES } from './personal-tables.ts';

/** Locks the courses, the enrollments and then the user, whose lock excludes new rows of theirs. */
async function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<typeof users.$inferSelect> {
  const isOwnEnrollment = eq(enrollments.studentId, userId);
  const enrolledCourses = await transaction
    .select({ id: enrollments.courseId })
    .from(enrollments)
    .where(isOwnEnrollment)
    .orderBy(enrollments.courseId);
  for (const { id } of enrolledCourses) await lockCourse(transaction, id);
  await lockEnrollments(transaction, isOwnEnrollment);

  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw new ApiError('unauthenticated', 'a concurrent request deleted the account');
  return user;
}

async function withdrawEnrollments(transaction: Transaction, userId: string): Promise<void> {
  // An application may have been committed while `lockAccount` waited for the user's row.
  const ownEnrollments = await lockEnrollments(transaction, eq(enrollments.studentId, userId));
  for (const { courseId, status } of ownEnrollments) {
    const seatChange = calculateSeatChange(status, 'withdrawn');
    await transaction
      .update(courses)
      .set({ seatsTaken: sql`${courses.seatsTaken} + ${seatChange}` })
      .where(eq(courses.id, courseId));
  }

  const enrollmentIds = ownEnrollments.map(({ id }) => id);
  for (const { ownerColumn } of ENROLLMENT_TABLES) {
    await transaction.delete(ownerColumn.table).where(inArray(ownerColumn, enrollmentIds));
  }
  await transaction
    .update(enrollments)
    .set({ status: 'withdrawn', progressPct: 0 })
    .where(inArray(enrollments.id, enrollmentIds));
}

async function recordDeletedTokens(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .insert(deletedAccountTokens)
    .select(
      transaction
        .select({ tokenHash: refreshTokens.tokenHash, expiresAt: refreshTokens.expiresAt })
        .from(refreshTokens)
        .innerJoin(authSessions, eq(authSessions.id, refreshTokens.sessionId))
        .where(eq(authSessions.userId, userId)),
    );
}

/** `personal-tables.ts` lists the affected tables. Files that a course uses are not deleted. */
export async function deleteAccount(
  { database }: Dependencies,
  { id: userId, role }: Pick<User, 'id' | 'role'>,
): Promise<void> {
  const { email } = await database.transaction(async (transaction) => {
    if (role === 'staff') await prepareManagerRemoval(transaction, userId);
    const user = await lockAccount(transaction, userId);
    await transaction.delete(invitations).where(eq(invitations.email, foldEmail(user.email)));
    await withdrawEnrollments(transaction, userId);
    await recordDeletedTokens(transaction, userId);
    await cancelNotificationMail(transaction, userId);
    await deleteUploads(transaction, eq(uploads.uploaderId, userId));
    const ownFiles = await transaction
      .select({ key: files.key })
      .from(files)
      .where(eq(files.uploaderId, userId));
    await transaction.delete(users).where(eq(users.id, userId));
    await releaseFiles(transaction, [user.photoKey, ...ownFiles.map(({ key }) => key)]);
    return user;
  });
  await resetAccountRateLimits(database, email);
}
