import { and, eq } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../db/database.ts';
import { passwordResetTokens } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Credentials } from '../auth/auth.schemas.ts';
import { createSignInLimiter, verifyCredentials } from '../auth/auth.service.ts';
import { hashPassword } from '../auth/passwords.ts';
import { createRateLimiter, type RateLimit, type RateLimiter } from '../auth/rate-limiter.ts';
import { replacePassword } from '../auth/replace-password.ts';
import { hashToken } from '../../tokens.ts';
import { findAccountByEmail, getRateLimitSubject } from '../users/email-lookup.ts';
import { sendResetMailJob } from './send-reset-mail.job.ts';
import type { ResetAccount, ResetPasswordRequest } from './recovery.schemas.ts';

/** The window is shorter than a link's lifetime, so a user at the limit has a link that works. */
const ACCOUNT_MAIL_LIMIT: RateLimit = {
  name: 'reset_mails_per_account',
  maxAttemptCount: 3,
  windowSeconds: 15 * 60,
};

const ADDRESS_REQUEST_LIMIT: RateLimit = {
  name: 'reset_requests_per_address',
  maxAttemptCount: 1000,
  windowSeconds: 15 * 60,
};

function createMailLimiter(database: Database, email: string): RateLimiter {
  return createRateLimiter(database, ACCOUNT_MAIL_LIMIT, email);
}

/** Deletes the counters that are keyed by a hash of `email`. */
export async function resetAccountRateLimits(database: Database, email: string): Promise<void> {
  await createSignInLimiter(database, email).resetAttempts();
  await createMailLimiter(database, email).resetAttempts();
}

/** Runs the same statements for a known and an unknown `email`, so that both take equally long. */
export async function requestPasswordReset(
  { database }: Dependencies,
  email: string,
  ipAddress = '',
): Promise<void> {
  await createRateLimiter(database, ADDRESS_REQUEST_LIMIT, ipAddress).recordAttempt();
  const account = await findAccountByEmail(database, email);
  try {
    await createMailLimiter(database, getRateLimitSubject(email, account)).recordAttempt();
  } catch (error) {
    // The response is the same as for a success; only the mail job is skipped.
    if (error instanceof ApiError && error.code === 'rate_limited') return;
    throw error;
  }
  await enqueueJob(database, sendResetMailJob, { userId: account?.user.id ?? null });
}

/** Throws unless `token` is usable. It stays usable, because mail scanners open links. */
export async function getResetAccount(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<ResetAccount> {
  const [link] = await executor
    .select({
      account: { id: users.id, email: users.email, fullName: users.fullName },
      expiresAt: passwordResetTokens.expiresAt,
    })
    .from(passwordResetTokens)
    .innerJoin(users, eq(users.id, passwordResetTokens.userId))
    .where(and(eq(passwordResetTokens.tokenHash, hashToken(token)), eq(users.isActive, true)));
  if (!link) throw new ApiError('reset_link_invalid', 'token is unknown or already used');
  if (link.expiresAt <= now) throw new ApiError('reset_link_expired', 'token has expired');
  return link.account;
}

export async function resetPassword(
  { database, clock }: Dependencies,
  { token, password }: ResetPasswordRequest,
): Promise<ResetAccount> {
  const now = clock.now();
  const account = await getResetAccount(database, token, now);
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    // Of two concurrent requests, the second finds the token deleted once it has the lock.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, account.id))
      .for('no key update');
    await getResetAccount(transaction, token, now);
    await replacePassword(transaction, { userId: account.id, passwordHash });
  });
  await resetAccountRateLimits(database, account.email);
  return account;
}

/**
 * Like `resetPassword`, but a used `token` succeeds if `password` already is the password of
 * `email`, as it is after a lost response. That check has the rate limits of a sign-in.
 */
export async function resetOrConfirmPassword(
  dependencies: Dependencies,
  request: ResetPasswordRequest & Credentials,
  ipAddress: string | undefined,
): Promise<ResetAccount> {
  try {
    return await resetPassword(dependencies, request);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'reset_link_invalid') throw error;
    const account = await verifyCredentials(dependencies, request, ipAddress).catch(() => null);
    if (!account) throw error;
    return account.user;
  }
}
