import { and, eq, isNull } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.ts';
import type { Database, QueryExecutor, Transaction } from '../../db/database.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/api-error.ts';
import { confirmPassword } from '../auth/confirm-password.ts';
import { isInvitationOpen } from '../invitations/invitations.columns.ts';

/** Taken before any row lock, so that two managers cannot remove each other concurrently. */
const LOCK_NAME = 'staff_management';

export const isStaffInvitation = isNull(invitations.courseId);

export async function assertCanManageStaff(executor: QueryExecutor, userId: string): Promise<void> {
  const isManager = and(eq(users.id, userId), eq(users.canManageStaff, true));
  if ((await executor.$count(users, isManager)) > 0) return;
  throw new ApiError('forbidden', 'route requires canManageStaff');
}

/** Runs `changeStaff` in a transaction, if the user has `canManageStaff` and `password` is theirs. */
export async function runAsManager<Result>(
  database: Database,
  { userId, password }: { userId: string; password: string },
  changeStaff: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await confirmPassword(database, { userId, password, fieldName: 'password' });
  return database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, LOCK_NAME);
    await assertCanManageStaff(transaction, userId);
    return changeStaff(transaction);
  });
}

/** Call it before a user loses `canManageStaff` or their account. Throws for the last manager. */
export async function prepareManagerRemoval(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, LOCK_NAME);
  const managers = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.canManageStaff, true));
  if (managers.length === 1 && managers[0]?.id === userId) {
    throw new ApiError('last_staff_manager', `user ${userId} is the only one with canManageStaff`);
  }
  await transaction
    .update(invitations)
    .set({ status: 'revoked' })
    .where(and(eq(invitations.invitedBy, userId), isStaffInvitation, isInvitationOpen));
}
