import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { findUserByAccessToken } from './access-token.service.ts';

const server = await startTestServer();

it('resolves each token of concurrent requests to its own user', async () => {
  const [student, staff] = [await createTestStudent(server), await createTestStaff(server)];
  const accessTokens = [staff.accessToken, 'unknown', student.accessToken, staff.accessToken];

  const users = await Promise.all(
    accessTokens.map((token) => findUserByAccessToken(server, token)),
  );

  expect(users.map((user) => user?.id)).toEqual([staff.id, undefined, student.id, staff.id]);
});

it('rejects a token that was revoked after its last use', async () => {
  const student = await createTestStudent(server);
  await findUserByAccessToken(server, student.accessToken);

  await student.client.post('/auth/logout').expect(204);

  expect(await findUserByAccessToken(server, student.accessToken)).toBeUndefined();
});
