import type { Tokens } from '@/services/generated/api';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase, UserRow } from './database';
import type { ReceivedRequest } from './received-request';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export type AuthenticatedUser = UserRow & { sessionId: string };

/** The refresh token is `sessionId`, and never rotates. */
export function issueTokens({ accessTokens }: FakeDatabase, sessionId: string): Tokens {
  const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
  const { id: accessToken } = accessTokens.insertRow({ sessionId, expiresAt });
  return { accessToken, refreshToken: sessionId, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS };
}

export function authenticateRequest(
  { accessTokens, authSessions, users }: FakeDatabase,
  { authorization }: ReceivedRequest['headers'],
): AuthenticatedUser {
  const token = accessTokens.findRow({ id: authorization?.match(/^Bearer (.+)/)?.[1] });
  const session = authSessions.findRow({ id: token?.sessionId });
  if (!token || !session || token.expiresAt <= Date.now()) {
    throw new ApiError('unauthenticated', 'access token is missing, invalid or expired');
  }
  return { ...users.getRow(session.userId), sessionId: session.id };
}
