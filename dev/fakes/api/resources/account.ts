import type { ResetAccount } from '@/services/generated/api';
import { RESET_REQUESTED_MESSAGE } from '@server/features/recovery/recovery.rules';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase, UserRow } from '../database';
import { definePublicRoute, defineRoute } from '../define-route';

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
  definePublicRoute('POST /auth/forgot', () => ({ message: RESET_REQUESTED_MESSAGE })),

  definePublicRoute('POST /auth/reset/check', (database, { body }) =>
    getResetAccount(database, body.token),
  ),

  definePublicRoute('POST /auth/reset', (database, { body: { token, password } }) => {
    const account = getResetAccount(database, token);
    database.users.updateRow(account.id, { password });
    database.authSessions.deleteRows({ userId: account.id });
    return account;
  }),

  defineRoute('POST /me/password', ({ users }, { user, body }) => {
    users.updateRow(user.id, { password: body.newPassword });
  }),

  defineRoute(
    'GET /me/export',
    () => new Response(EMPTY_ARCHIVE, { headers: { 'Content-Type': 'application/zip' } }),
  ),

  defineRoute('DELETE /me', ({ authSessions, users }, { user }) => {
    authSessions.deleteRows({ userId: user.id });
    users.deleteRow(user.id);
  }),
];
