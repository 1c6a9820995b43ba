import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { findAccountByEmail, getRateLimitSubject, type Account } from '../users/email-lookup.ts';
import type { User } from '../users/users.schemas.ts';
import { createUser } from '../users/users.service.ts';
import type { AuthResult, Credentials, RegisterRequest } from './auth.schemas.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createRateLimiter, type RateLimit, type RateLimiter } from './rate-limiter.ts';
import { createSession } from './sessions.service.ts';

const ACCOUNT_FAILURE_LIMIT: RateLimit = {
  name: 'login_failures_per_account',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};

// A whole campus can share one IP address, so the limits per address are far higher.
const ADDRESS_FAILURE_LIMIT: RateLimit = {
  name: 'login_failures_per_address',
  maxAttemptCount: 1000,
  windowSeconds: 15 * 60,
};

const ADDRESS_REGISTRATION_LIMIT: RateLimit = {
  name: 'registrations_per_address',
  maxAttemptCount: 1000,
  windowSeconds: 15 * 60,
};

export async function registerStudent(
  { database, clock }: Dependencies,
  { password, ...profile }: RegisterRequest,
  ipAddress = '',
): Promise<AuthResult> {
  await createRateLimiter(database, ADDRESS_REGISTRATION_LIMIT, ipAddress).recordAttempt();
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    const user = await createUser(transaction, { ...profile, passwordHash, role: 'student' });
    return { ...(await createSession(transaction, user.id, clock.now())), user };
  });
}

export function createSignInLimiter(database: Database, email: string): RateLimiter {
  return createRateLimiter(database, ACCOUNT_FAILURE_LIMIT, email);
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** An unknown email gets the same errors and rate limit as a wrong password. */
export async function verifyCredentials(
  { database }: Dependencies,
  { email, password }: Credentials,
  ipAddress = '',
): Promise<Account> {
  const account = await findAccountByEmail(database, email);
  const accountLimiter = createSignInLimiter(database, getRateLimitSubject(email, account));
  const addressLimiter = createRateLimiter(database, ADDRESS_FAILURE_LIMIT, ipAddress);
  const limiters = [accountLimiter, addressLimiter];
  await Promise.all(limiters.map((limiter) => limiter.assertBelowLimit()));

  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) {
    await Promise.all(limiters.map((limiter) => limiter.recordAttempt()));
    throw createCredentialsError();
  }

  // Concurrent attempts all pass the first check, and may have reached a limit since.
  await Promise.all(limiters.map((limiter) => limiter.assertBelowLimit()));
  await accountLimiter.resetAttempts();
  if (!account.isActive) throw new ApiError('account_deactivated', 'account is deactivated');
  return account;
}

/**
 * Checks `credentials`, then runs `issueGrant` with the user's row locked. A password reset or a
 * deactivation during the check would otherwise miss the session or code that is about to be issued.
 */
export async function grantAccess<Grant>(
  dependencies: Dependencies,
  credentials: Credentials,
  ipAddress: string | undefined,
  issueGrant: (transaction: Transaction, user: User) => Promise<Grant>,
): Promise<Grant> {
  const { user, passwordHash } = await verifyCredentials(dependencies, credentials, ipAddress);
  return dependencies.database.transaction(async (transaction) => {
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.id, user.id), eq(users.passwordHash, passwordHash), eq(users.isActive, true)),
      )
      .for('share');
    if (!unchangedUser) throw createCredentialsError();
    return issueGrant(transaction, user);
  });
}

export function logInUser(
  dependencies: Dependencies,
  credentials: Credentials,
  ipAddress: string | undefined,
): Promise<AuthResult> {
  return grantAccess(dependencies, credentials, ipAddress, async (transaction, user) => ({
    ...(await createSession(transaction, user.id, dependencies.clock.now())),
    user,
  }));
}
