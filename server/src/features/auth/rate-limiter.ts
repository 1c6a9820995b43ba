import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/database.ts';
import { rateLimits } from '../../db/schema/auth.ts';
import { ApiError } from '../../http/api-error.ts';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts an attempt, and throws 429 if it exceeds the limit. */
  recordAttempt(): Promise<void>;
  /** Throws 429 if no attempt remains. */
  assertBelowLimit(): Promise<void>;
  resetAttempts(): Promise<void>;
}

function createRateLimitError(limit: RateLimit, { msBeforeNext }: RateLimiterRes): ApiError {
  return new ApiError(
    'rate_limited',
    `rate limit ${limit.name} allows ${limit.maxAttemptCount} attempts in ${limit.windowSeconds} seconds`,
    { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) },
  );
}

/** `subject` is an email or IP address, and is stored only as a hash. */
export function createRateLimiter(
  database: Database,
  limit: RateLimit,
  subject: string,
): RateLimiter {
  const key = hash('sha256', subject, 'base64url');
  const store = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttemptCount,
    duration: limit.windowSeconds,
  });

  return {
    async recordAttempt() {
      const usage = await store.penalty(key);
      if (usage.consumedPoints > limit.maxAttemptCount) throw createRateLimitError(limit, usage);
    },
    async assertBelowLimit() {
      const usage = await store.get(key);
      if (usage?.remainingPoints === 0) throw createRateLimitError(limit, usage);
    },
    async resetAttempts() {
      await store.delete(key);
    },
  };
}
