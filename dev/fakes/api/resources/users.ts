import { randomUUID } from 'node:crypto';
import type { UpdateProfileRequest, User } from '@/services/generated/api';
import {
  BIO_MAX_LENGTH,
  normalizeEmail,
  normalizeFullName,
  normalizePhone,
  validateFullName,
  validatePhone,
} from '@server/features/users/users.rules';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase, UserRow } from '../database';
import { defineRoute } from '../define-route';
import { assertFieldsValid, assertWithinLimits } from '../validate-fields';
import { getOwnFile } from './file-access';

export function formatUser({ password, ...user }: UserRow): User {
  return user;
}

function normalizeUser(row: UserRow): UserRow {
  return {
    ...row,
    email: normalizeEmail(row.email),
    fullName: normalizeFullName(row.fullName),
    phone: normalizePhone(row.phone ?? '') || null,
    bio: row.bio?.trim() || null,
  };
}

export function insertUser(
  { users }: FakeDatabase,
  values: Pick<UserRow, 'email' | 'fullName' | 'password' | 'role'> & UpdateProfileRequest,
): UserRow {
  const defaults = { phone: null, programmeInterest: null, photoKey: null, bio: null };
  const row = normalizeUser({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    ...defaults,
    ...values,
  });
  if (users.findRow({ email: row.email })) {
    throw new ApiError('email_taken', `a user with email ${row.email} already exists`, {
      fieldErrors: { email: 'email_taken' },
    });
  }
  return users.insertRow(row);
}

export const userRoutes = [
  defineRoute('GET', '/me', 'user', ({ users }, { user }) => formatUser(users.getRow(user.id))),

  defineRoute('PATCH', '/me', 'user', (database, { user, body }) => {
    const row = { ...database.users.getRow(user.id), ...body };
    assertFieldsValid({
      fullName: validateFullName(row.fullName),
      phone: validatePhone(row.phone ?? ''),
    });
    assertWithinLimits(row, { bio: { max: BIO_MAX_LENGTH } });
    if (body.photoKey) getOwnFile(database, user.id, body.photoKey);
    return formatUser(database.users.updateRow(user.id, normalizeUser(row)));
  }),
];
