import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { findUserByAccessToken } from './access-token.service.ts';

const server = await startTestServer();

it('rejects a token that was revoked after its last use', async () => {
  const student = await createTestStudent(server);
  await findUserByAccessToken(server, student.accessToken);

  await student.client.post('/auth/logout').expect(204);

  expect(await findUserByAccessToken(server, student.accessToken)).toBeUndefined();
});
