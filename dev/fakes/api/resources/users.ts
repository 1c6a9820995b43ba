import type { UpdateProfileRequest, User } from '@/services/generated/api';
import type { FakeDatabase, UserRow } from '../database';
import { defineRoute } from '../define-route';

export function formatUser({ password, ...user }: UserRow): User {
  return user;
}

export function insertUser(
  { users }: FakeDatabase,
  values: Pick<UserRow, 'email' | 'fullName' | 'password' | 'role'> & UpdateProfileRequest,
): UserRow {
  const defaults = {
    phone: null,
    programmeInterest: null,
    photoKey: null,
    bio: null,
    isNotificationMailEnabled: true,
  };
  return users.insertRow({ createdAt: new Date().toISOString(), ...defaults, ...values });
}

export const userRoutes = [
  defineRoute('GET /me', ({ users }, { user }) => formatUser(users.getRow(user.id))),

  defineRoute('PATCH /me', ({ users }, { user, body }) =>
    formatUser(users.updateRow(user.id, body)),
  ),
];
