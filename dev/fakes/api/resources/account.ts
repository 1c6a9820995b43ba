import type { ResetAccount } from '@/services/generated/api';
import { isDeletionConfirmed } from '@server/features/account/account.rules';
import { RESET_REQUESTED_MESSAGE } from '@server/features/recovery/recovery.rules';
import { validateEmail, validateNewPassword } from '@server/features/users/users.rules';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase, UserRow } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import { assertFieldsValid } from '../validate-fields';

/** A ZIP archive without entries. */
const EMPTY_ARCHIVE = `PK\x05\x06${'\0'.repeat(18)}`;

/** The token of `user`'s reset link. It contains the password, so a reset invalidates it. */
export function createResetToken({ id, password }: UserRow): string {
  return `${id}.${password}`;
}

function getResetAccount({ users }: FakeDatabase, token: string): ResetAccount {
  const user = users.listRows().find((row) => createResetToken(row) === token);
  if (!user) throw new ApiError('reset_link_invalid', 'token is unknown or already used');
  return { id: user.id, email: user.email, fullName: user.fullName };
}

export const accountRoutes = [
  defineRoute('POST', '/auth/forgot', 'public', (_database, { body }) => {
    assertFieldsValid({ email: validateEmail(body.email) });
    return { message: RESET_REQUESTED_MESSAGE };
  }),

  defineRoute('POST', '/auth/reset/check', 'public', (database, { body }) =>
    getResetAccount(database, body.token),
  ),

  defineRoute('POST', '/auth/reset', 'public', (database, { body: { token, password } }) => {
    assertFieldsValid({ password: validateNewPassword(password) });
    const account = getResetAccount(database, token);
    database.users.updateRow(account.id, { password });
    database.authSessions.deleteRows({ userId: account.id });
    return account;
  }),

  defineRoute('POST', '/me/password', 'user', ({ users, authSessions }, { user, body }) => {
    assertFieldsValid({ newPassword: validateNewPassword(body.newPassword) });
    if (users.getRow(user.id).password !== body.currentPassword) {
      const fieldErrors = { currentPassword: 'wrong_password' } as const;
      throw new ApiError('wrong_password', 'currentPassword is incorrect', { fieldErrors });
    }
    users.updateRow(user.id, { password: body.newPassword });
    const currentSession = authSessions.getRow(user.sessionId);
    authSessions.deleteRows({ userId: user.id });
    authSessions.insertRow(currentSession);
    return createEmptyResponse();
  }),

  defineRoute(
    'GET',
    '/me/export',
    'user',
    () => new Response(EMPTY_ARCHIVE, { headers: { 'Content-Type': 'application/zip' } }),
  ),

  defineRoute('DELETE', '/me', 'user', (database, { user, body }) => {
    assertFieldsValid({
      confirmation: isDeletionConfirmed(body.confirmation) ? undefined : 'invalid',
    });
    for (const { id } of database.enrollments.listRows({ studentId: user.id })) {
      database.enrollments.updateRow(id, { status: 'withdrawn', studentId: null });
    }
    // The sessions stay, so that a refresh can report the deletion.
    for (const { id } of database.authSessions.listRows({ userId: user.id })) {
      database.accessTokens.deleteRows({ sessionId: id });
    }
    database.users.deleteRows({ id: user.id });
    return createEmptyResponse();
  }),
];
