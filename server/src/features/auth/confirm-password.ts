import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { verifyPassword } from './passwords.ts';
import { createRateLimiter, type RateLimit } from './rate-limiter.ts';

const ATTEMPT_LIMIT: RateLimit = {
  name: 'password_confirmations_per_account',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};

interface PasswordConfirmation {
  userId: string;
  password: string;
  /** The request field that holds `password`. */
  fieldName: string;
}

export function createWrongPasswordError(fieldName: string): ApiError {
  return new ApiError('wrong_password', `${fieldName} is incorrect`, {
    fieldErrors: { [fieldName]: 'wrong_password' },
  });
}

/** Checks the password of a signed-in user, and returns the hash that it matched. */
export async function confirmPassword(
  database: Database,
  { userId, password, fieldName }: PasswordConfirmation,
): Promise<string> {
  const limiter = createRateLimiter(database, ATTEMPT_LIMIT, userId);
  await limiter.recordAttempt();
  const user = await database.query.users.findFirst({ where: eq(users.id, userId) });
  const { passwordHash } = requireRecord(user, 'user', userId);
  if (!(await verifyPassword(passwordHash, password))) throw createWrongPasswordError(fieldName);
  await limiter.resetAttempts();
  return passwordHash;
}
