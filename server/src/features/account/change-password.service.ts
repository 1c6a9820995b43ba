import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { createRateLimiter, type RateLimit } from '../auth/rate-limiter.ts';
import { replacePassword } from '../auth/replace-password.ts';
import type { ChangePasswordRequest } from './account.schemas.ts';

const ATTEMPT_LIMIT: RateLimit = {
  name: 'password_change_attempts_per_account',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};

function createWrongPasswordError(): ApiError {
  return new ApiError('wrong_password', 'currentPassword is incorrect', {
    fieldErrors: { currentPassword: 'wrong_password' },
  });
}

export async function changePassword(
  { database }: Dependencies,
  { id: userId, sessionId }: AuthenticatedUser,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const limiter = createRateLimiter(database, ATTEMPT_LIMIT, userId);
  await limiter.recordAttempt();
  const user = await database.query.users.findFirst({ where: eq(users.id, userId) });
  const currentHash = requireRecord(user, 'user', userId).passwordHash;
  if (!(await verifyPassword(currentHash, currentPassword))) throw createWrongPasswordError();

  const passwordHash = await hashPassword(newPassword);
  await database.transaction(async (transaction) => {
    // A reset that has completed during the hashing must not be overwritten.
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.passwordHash, currentHash)))
      .for('no key update');
    if (!unchangedUser) throw createWrongPasswordError();
    await replacePassword(transaction, { userId, passwordHash, exemptSessionId: sessionId });
  });
  await limiter.resetAttempts();
}
