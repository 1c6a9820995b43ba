import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStudent } from '../../test/support/user-factories.ts';
import { buildJsonArray, buildJsonText, selectJsonObjects } from './json.ts';
import { courses } from './schema/courses.ts';
import { users } from './schema/users.ts';

const server = await startTestServer();

async function selectUserJson(columns, values) {
  await createTestStudent(server);
  return server.database.transaction(async (transaction) => {
    await transaction.execute(sql`set local time zone 'Asia/Kolkata'`);
    if (values) await transaction.update(users).set(values);
    const [{ json }] = await transaction.select({ json: buildJsonText(columns) }).from(users);
    return json.text;
  });
}

it("writes a timestamp in UTC, whatever the connection's time zone", async () => {
  const createdAt = new Date('2027-01-31T23:30:00.050Z');

  const text = await selectUserJson({ createdAt: users.createdAt }, { createdAt });

  expect(text).toBe('{"createdAt":"2027-01-31T23:30:00.050Z"}');
});

it('keeps quotes, backslashes, control characters and emoji as text', async () => {
  const bio = '","role":"staff \\ \n\t\u0001\u2028 🧵';

  const text = await selectUserJson({ bio: users.bio }, { bio });

  expect(JSON.parse(text)).toEqual({ bio });
});

it('writes a subquery without rows as an empty array', async () => {
  const titles = buildJsonArray(selectJsonObjects({ title: courses.title }).from(courses));

  expect(await selectUserJson({ titles })).toBe('{"titles":[]}');
});
