import { milliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import * as tables from '../../db/schema/auth.ts';
import { deleteExpiredAuthRowsJob } from './delete-expired-auth-rows.job.ts';
import { issueAuthorizationCode } from './oauth.service.ts';

const server = await startTestServer();

it.each([
  ['authorizationCodes', { minutes: 1 }, 1],
  ['authorizationCodes', { minutes: 6 }, 0],
  ['accessTokens', { minutes: 10 }, 1],
  ['accessTokens', { minutes: 16 }, 0],
  ['rateLimits', { minutes: 10 }, 2],
  ['rateLimits', { minutes: 16 }, 0],
  ['refreshTokens', { days: 59 }, 1],
  ['authSessions', { days: 61 }, 0],
])('leaves %s after %j with %i rows', async (tableName, elapsedTime, expectedRowCount) => {
  const { id, email } = await createTestStudent(server);
  const request = { redirect_uri: 'croquis://auth', code_challenge: '' };
  await issueAuthorizationCode(server.database, id, request, server.clock.now());
  await server.visitorClient.post('/auth/login').send({ email, password: 'incorrect' });
  server.clock.advanceTime(milliseconds(elapsedTime));

  await deleteExpiredAuthRowsJob.runJob(server);

  expect(await server.database.$count(tables[tableName])).toBe(expectedRowCount);
});

it.each([
  [{ days: 6 }, 1],
  [{ days: 8 }, 0],
])('leaves passwordResetTokens after %j with %i rows', async (elapsedTime, expectedRowCount) => {
  await requestResetToken(server, (await createTestStudent(server)).email);
  server.clock.advanceTime(milliseconds(elapsedTime));

  await deleteExpiredAuthRowsJob.runJob(server);

  expect(await server.database.$count(tables.passwordResetTokens)).toBe(expectedRowCount);
});
