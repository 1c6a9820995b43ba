import type { AuthResult, Credentials } from '@/services/generated/api';
import { normalizeEmail } from '@server/features/users/users.rules';
import { ApiError } from '@server/http/api-error';
import { issueTokens } from '../auth-sessions';
import type { FakeDatabase, UserRow } from '../database';
import { Created, definePublicRoute, defineRoute } from '../define-route';
import { formatUser, insertUser } from './users';

export function createAuthResult(database: FakeDatabase, user: UserRow): AuthResult {
  const session = database.authSessions.insertRow({ userId: user.id });
  return { ...issueTokens(database, session.id), user: formatUser(user) };
}

function getUserByCredentials({ users }: FakeDatabase, { email, password }: Credentials): UserRow {
  const user = users.findRow({ email, password });
  if (!user) throw new ApiError('invalid_credentials', 'no user has this email and password');
  return user;
}

export const authRoutes = [
  definePublicRoute('POST /auth/register', (database, { body }) => {
    const user = insertUser(database, {
      ...body,
      email: normalizeEmail(body.email),
      role: 'student',
    });
    return new Created(createAuthResult(database, user));
  }),

  definePublicRoute('POST /auth/login', (database, { body }) =>
    createAuthResult(database, getUserByCredentials(database, body)),
  ),

  definePublicRoute('POST /auth/refresh', (database, { body }) => {
    const session = database.authSessions.findRow({ id: body.refreshToken });
    if (!session) throw new ApiError('invalid_refresh_token', 'refreshToken has no session');
    return issueTokens(database, session.id);
  }),

  defineRoute('POST /auth/logout', ({ authSessions }, { user }) =>
    authSessions.deleteRow(user.sessionId),
  ),

  // The authorization code is the user's id.
  definePublicRoute('POST /auth/authorize', (database, { query, body }) => {
    const location = `${query.redirect_uri}?code=${getUserByCredentials(database, body).id}`;
    return new Response(null, { status: 303, headers: { location } });
  }),

  definePublicRoute('POST /auth/token', (database, { body }) => {
    const tokens = createAuthResult(database, database.users.getRow(body.code));
    return {
      token_type: 'Bearer' as const,
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken,
      expires_in: tokens.expiresIn,
    };
  }),
];
