import { addDays, addSeconds } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import {
  accessTokens,
  authSessions,
  deletedAccountTokens,
  refreshTokens,
} from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Tokens } from './auth.schemas.ts';
import { generateToken, hashToken } from '../../tokens.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const SESSION_LIFETIME_DAYS = 60;

async function issueTokens(
  executor: QueryExecutor,
  { id: sessionId, lastUsedTokenHash, expiresAt }: typeof authSessions.$inferSelect,
  now: Date,
): Promise<Tokens> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await executor.insert(accessTokens).values({
    tokenHash: hashToken(accessToken),
    sessionId,
    expiresAt: addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS),
  });
  await executor.insert(refreshTokens).values({
    tokenHash: hashToken(refreshToken),
    previousTokenHash: lastUsedTokenHash,
    sessionId,
    expiresAt,
  });
  return { accessToken, refreshToken, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS };
}

export async function createSession(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<Tokens> {
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  const rows = await executor.insert(authSessions).values({ userId, expiresAt }).returning();
  return issueTokens(executor, getOnlyRow(rows), now);
}

export async function revokeSession(executor: QueryExecutor, sessionId: string): Promise<void> {
  await executor.delete(authSessions).where(eq(authSessions.id, sessionId));
}

/** Returns undefined for a rejected token, because throwing would roll back a revocation. */
async function rotateRefreshToken(
  transaction: Transaction,
  tokenHash: string,
  now: Date,
): Promise<Tokens | undefined> {
  const [token] = await transaction
    .select({ previousTokenHash: refreshTokens.previousTokenHash, session: authSessions })
    .from(refreshTokens)
    .innerJoin(authSessions, eq(authSessions.id, refreshTokens.sessionId))
    .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, now)))
    .for('update', { of: authSessions });
  if (!token) return undefined;

  // A client that lost a response repeats the last token. Any token other than that one and its
  // successors shows that two clients hold the session.
  const { session, previousTokenHash } = token;
  if (![tokenHash, previousTokenHash].includes(session.lastUsedTokenHash)) {
    await revokeSession(transaction, session.id);
    return undefined;
  }

  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await transaction
    .update(refreshTokens)
    .set({ expiresAt })
    .where(eq(refreshTokens.tokenHash, tokenHash));
  const rows = await transaction
    .update(authSessions)
    .set({ lastUsedTokenHash: tokenHash, expiresAt })
    .where(eq(authSessions.id, session.id))
    .returning();
  return issueTokens(transaction, getOnlyRow(rows), now);
}

/** Earlier access tokens stay valid until they expire: a video may be streaming with one. */
export async function refreshSession(
  { database, clock }: Dependencies,
  refreshToken: string,
): Promise<Tokens> {
  const tokenHash = hashToken(refreshToken);
  const tokens = await database.transaction((transaction) =>
    rotateRefreshToken(transaction, tokenHash, clock.now()),
  );
  if (tokens) return tokens;

  const isDeletedToken = eq(deletedAccountTokens.tokenHash, tokenHash);
  if ((await database.$count(deletedAccountTokens, isDeletedToken)) > 0) {
    throw new ApiError('account_deleted', 'refreshToken belongs to a deleted account');
  }
  throw new ApiError('invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
}
