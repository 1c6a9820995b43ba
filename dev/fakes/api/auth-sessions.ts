import { randomUUID } from 'node:crypto';
import type { Tokens } from '@/services/generated/api';
import { ApiError } from '@server/http/api-error';
import type { AuthSessionRow, FakeDatabase, UserRow } from './database';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export type AuthenticatedUser = Pick<UserRow, 'id' | 'role'> & { sessionId: string };

/** `public` ignores the token, `optional` admits visitors, and `user` admits either role. */
export type Access = 'public' | 'optional' | 'user' | UserRow['role'];

function issueTokens(
  database: FakeDatabase,
  { id: sessionId, lastUsedToken }: AuthSessionRow,
): Tokens {
  const tokens = {
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  const expiresAt = Date.now() + tokens.expiresIn * 1000;
  database.accessTokens.insertRow({ id: tokens.accessToken, sessionId, expiresAt });
  database.refreshTokens.insertRow({
    id: tokens.refreshToken,
    sessionId,
    previousToken: lastUsedToken,
  });
  return tokens;
}

export function createAuthSession(database: FakeDatabase, userId: string): Tokens {
  const session = database.authSessions.insertRow({
    id: randomUUID(),
    userId,
    lastUsedToken: null,
  });
  return issueTokens(database, session);
}

/** Accepts the last used token and its successors. Any other token revokes its session. */
export function rotateRefreshToken(database: FakeDatabase, refreshToken: string): Tokens {
  const { authSessions, refreshTokens, users } = database;
  const token = refreshTokens.findRow({ id: refreshToken });
  const session = authSessions.findRow({ id: token?.sessionId });
  if (session && !users.findRow({ id: session.userId })) {
    throw new ApiError('account_deleted', 'refreshToken belongs to a deleted account');
  }
  if (session && [refreshToken, token?.previousToken].includes(session.lastUsedToken)) {
    return issueTokens(
      database,
      authSessions.updateRow(session.id, { lastUsedToken: refreshToken }),
    );
  }
  authSessions.deleteRows({ id: session?.id });
  throw new ApiError('invalid_refresh_token', 'refreshToken is unknown or revoked');
}

export function authenticateRequest(
  database: FakeDatabase,
  authorization: string | undefined,
  access: Access,
): AuthenticatedUser | null {
  if (access === 'public' || (access === 'optional' && !authorization)) return null;

  const token = database.accessTokens.findRow({ id: authorization?.match(/^Bearer (.+)/)?.[1] });
  const session = database.authSessions.findRow({ id: token?.sessionId });
  if (!token || !session || token.expiresAt <= Date.now()) {
    throw new ApiError('unauthenticated', 'access token is missing, invalid or expired');
  }
  const { id, role } = database.users.getRow(session.userId);
  if (!['optional', 'user', role].includes(access)) {
    throw new ApiError('forbidden', `route requires role ${access}`);
  }
  return { id, role, sessionId: session.id };
}
