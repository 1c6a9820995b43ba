import { randomUUID } from 'node:crypto';
import { users } from '../../src/db/schema/users.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { createSession } from '../../src/features/auth/sessions.service.ts';
import { buildUserSearchText } from '../../src/features/users/users.service.ts';

/** Inserts a user with a session, whose access token `client` sends. `password` is optional. */
async function createTestUser(server, { password, ...values }) {
  const email = values.email ?? `${randomUUID()}@example.com`;
  const searchText = buildUserSearchText({ fullName: values.fullName, email });
  const passwordHash = password ? await hashPassword(password) : '';
  const [user] = await server.database
    .insert(users)
    .values({ email, searchText, passwordHash, ...values })
    .returning();
  const tokens = await createSession(server.database, user.id, server.clock.now());
  return { ...user, ...tokens, client: server.createClient?.(tokens.accessToken) };
}

export function createTestStudent(server, values = {}) {
  const defaults = { fullName: 'Asha Verma', role: 'student', programmeInterest: 'fashion' };
  return createTestUser(server, { ...defaults, ...values });
}

export function createTestStaff(server, values = {}) {
  return createTestUser(server, { fullName: 'Ines Duarte', role: 'staff', ...values });
}
