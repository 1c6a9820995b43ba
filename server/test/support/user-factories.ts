import { randomUUID } from 'node:crypto';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/features/auth/sessions.service.ts';
import { normalizeSearchText } from '../../src/features/search/search.rules.ts';

/** Inserts a user with a session and no usable password. `client` sends its access token. */
async function createTestUser(server, values) {
  const email = values.email ?? `${randomUUID()}@example.com`;
  const searchText = normalizeSearchText(`${values.fullName} ${email}`);
  const [user] = await server.database
    .insert(users)
    .values({ email, searchText, passwordHash: '', ...values })
    .returning();
  const tokens = await createSession(server.database, user.id, server.clock.now());
  return { ...user, ...tokens, client: server.createClient(tokens.accessToken) };
}

export function createTestStudent(server, values = {}) {
  const defaults = { fullName: 'Asha Verma', role: 'student', programmeInterest: 'fashion' };
  return createTestUser(server, { ...defaults, ...values });
}

export function createTestStaff(server, values = {}) {
  return createTestUser(server, { fullName: 'Ines Duarte', role: 'staff', ...values });
}
