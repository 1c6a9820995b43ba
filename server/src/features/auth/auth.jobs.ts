import { lte } from 'drizzle-orm';
import {
  accessTokens,
  authorizationCodes,
  authSessions,
  rateLimits,
  refreshTokens,
} from '../../db/schema/auth.ts';
import type { Job } from '../../jobs/job.ts';

export const deleteExpiredAuthRowsJob: Job<unknown> = {
  name: 'delete_expired_auth_rows',
  schedule: '15 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    for (const table of [authSessions, accessTokens, refreshTokens, authorizationCodes]) {
      await database.delete(table).where(lte(table.expiresAt, now));
    }
    await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  },
};

export const authJobs: Job<unknown>[] = [deleteExpiredAuthRowsJob];
