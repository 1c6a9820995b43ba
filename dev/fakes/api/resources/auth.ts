import { createHash, randomUUID } from 'node:crypto';
import type { AuthResult, Credentials } from '@/services/generated/api';
import {
  normalizeEmail,
  normalizePassword,
  validateEmail,
  validateFullName,
  validateNewPassword,
  validatePhone,
} from '@server/features/users/users.rules';
import { ApiError } from '@server/http/api-error';
import { createAuthSession, rotateRefreshToken } from '../auth-sessions';
import type { FakeDatabase, UserRow } from '../database';
import { Created, createEmptyResponse, defineRoute } from '../define-route';
import { assertFieldsValid } from '../validate-fields';
import { formatUser, insertUser } from './users';

export function calculateCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

export function createAuthResult(database: FakeDatabase, user: UserRow): AuthResult {
  return { ...createAuthSession(database, user.id), user: formatUser(user) };
}

function verifyCredentials({ users }: FakeDatabase, { email, password }: Credentials): UserRow {
  const user = users.findRow({ email: normalizeEmail(email) });
  if (user && normalizePassword(user.password) === normalizePassword(password)) return user;
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

export const authRoutes = [
  defineRoute('POST', '/auth/register', 'public', (database, { body }) => {
    assertFieldsValid({
      fullName: validateFullName(body.fullName),
      email: validateEmail(body.email),
      password: validateNewPassword(body.password),
      programmeInterest: body.programmeInterest ? undefined : 'required',
      phone: validatePhone(body.phone ?? ''),
    });
    const user = insertUser(database, { ...body, role: 'student' });
    return new Created(createAuthResult(database, user));
  }),

  defineRoute('POST', '/auth/login', 'public', (database, { body }) =>
    createAuthResult(database, verifyCredentials(database, body)),
  ),

  defineRoute('POST', '/auth/refresh', 'public', (database, { body }) =>
    rotateRefreshToken(database, body.refreshToken),
  ),

  defineRoute('POST', '/auth/logout', 'user', ({ authSessions }, { user }) => {
    authSessions.deleteRows({ id: user.sessionId });
    return createEmptyResponse();
  }),

  defineRoute('POST', '/auth/authorize', 'public', (database, { query, body }) => {
    const { id: code, redirectUri } = database.authorizationCodes.insertRow({
      id: randomUUID(),
      userId: verifyCredentials(database, body).id,
      codeChallenge: query.code_challenge,
      redirectUri: query.redirect_uri,
    });
    const headers = { Location: `${redirectUri}?code=${code}` };
    return new Response(null, { status: 303, headers });
  }),

  defineRoute('POST', '/auth/token', 'public', (database, { body }) => {
    const grant = database.authorizationCodes.findRow({
      id: body.code,
      codeChallenge: calculateCodeChallenge(body.code_verifier),
      redirectUri: body.redirect_uri,
    });
    if (!grant) {
      const error = { code: 'invalid_grant', error: 'invalid_grant', message: 'code is not valid' };
      return Response.json(error, { status: 400 });
    }
    database.authorizationCodes.deleteRows({ id: grant.id });
    const { accessToken, refreshToken, expiresIn } = createAuthSession(database, grant.userId);
    return {
      token_type: 'Bearer' as const,
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: expiresIn,
    };
  }),
];
