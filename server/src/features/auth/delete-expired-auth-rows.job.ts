import { subDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import {
  accessTokens,
  authorizationCodes,
  authSessions,
  deletedAccountTokens,
  passwordResetTokens,
  rateLimits,
  refreshTokens,
  streamTokens,
} from '../../db/schema/auth.ts';
import type { Job } from '../../jobs/job.ts';

const EXPIRING_TABLES = [
  authSessions,
  accessTokens,
  refreshTokens,
  streamTokens,
  authorizationCodes,
  deletedAccountTokens,
];
/** While its row exists, a reset link is reported as expired instead of invalid. */
const EXPIRED_RESET_TOKEN_RETENTION_DAYS = 7;

export const deleteExpiredAuthRowsJob: Job<unknown> = {
  name: 'delete_expired_auth_rows',
  schedule: '15 * * * *',
  async runJob({ database, clock }) {
    const now = clock.now();
    for (const table of EXPIRING_TABLES) {
      await database.delete(table).where(lte(table.expiresAt, now));
    }
    await database
      .delete(passwordResetTokens)
      .where(lte(passwordResetTokens.expiresAt, subDays(now, EXPIRED_RESET_TOKEN_RETENTION_DAYS)));
    await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  },
};
