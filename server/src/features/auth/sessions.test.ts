import { milliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { createSession } from './sessions.service.ts';

const server = await startTestServer();

function refreshSession({ refreshToken }) {
  return server.visitorClient.post('/auth/refresh').send({ refreshToken });
}

async function getProfileStatus({ accessToken }) {
  return (await server.createClient(accessToken).get('/me')).status;
}

it('rejects an access token after 15 minutes', async () => {
  const student = await createTestStudent(server);
  server.clock.advanceTime(milliseconds({ minutes: 15 }));

  expect(await getProfileStatus(student)).toBe(401);
});

it('issues a valid access token on refresh', async () => {
  const student = await createTestStudent(server);
  server.clock.advanceTime(milliseconds({ days: 10 }));

  const { body: tokens } = await refreshSession(student);

  expect(await getProfileStatus(tokens)).toBe(200);
});

it('keeps the previous access token valid after a refresh', async () => {
  const student = await createTestStudent(server);

  await refreshSession(student).expect(200);

  expect(await getProfileStatus(student)).toBe(200);
});

it('continues the session after three lost refresh responses', async () => {
  const student = await createTestStudent(server);
  await refreshSession(student);
  await refreshSession(student);
  await refreshSession(student);

  const { body: tokens } = await refreshSession(student);

  expect((await refreshSession(tokens)).status).toBe(200);
});

it.each([0, 4, 9])('continues from response %i of 10 concurrent refreshes', async (index) => {
  const student = await createTestStudent(server);

  const responses = await Promise.all(Array.from({ length: 10 }, () => refreshSession(student)));

  expect((await refreshSession(responses[index].body)).status).toBe(200);
});

it('revokes the session when a token is reused after its successor', async () => {
  const firstTokens = await createTestStudent(server);
  const { body: secondTokens } = await refreshSession(firstTokens);
  const { body: thirdTokens } = await refreshSession(secondTokens).expect(200);

  await refreshSession(firstTokens).expect(401);

  expect(await getProfileStatus(thirdTokens)).toBe(401);
  expect((await refreshSession(thirdTokens)).status).toBe(401);
});

it('revokes the session when two successors of one token are used', async () => {
  const student = await createTestStudent(server);
  const { body: firstSuccessor } = await refreshSession(student);
  const { body: secondSuccessor } = await refreshSession(student);
  await refreshSession(firstSuccessor).expect(200);

  await refreshSession(secondSuccessor).expect(401);

  expect(await getProfileStatus(firstSuccessor)).toBe(401);
});

it('returns 401 invalid_refresh_token for an unknown token', async () => {
  const response = await refreshSession({ refreshToken: 'unknown' });

  expect(response.status).toBe(401);
  expect(response.body.code).toBe('invalid_refresh_token');
});

it('rejects a refresh token after 60 days without use', async () => {
  const student = await createTestStudent(server);
  server.clock.advanceTime(milliseconds({ days: 60, hours: 2 }));

  expect((await refreshSession(student)).status).toBe(401);
});

it('counts the 60 days from the last use', async () => {
  const student = await createTestStudent(server);
  server.clock.advanceTime(milliseconds({ days: 59 }));
  await refreshSession(student);
  server.clock.advanceTime(milliseconds({ days: 59 }));

  expect((await refreshSession(student)).status).toBe(200);
});

it('revokes both tokens on logout', async () => {
  const student = await createTestStudent(server);

  await student.client.post('/auth/logout').expect(204);

  expect(await getProfileStatus(student)).toBe(401);
  expect((await refreshSession(student)).status).toBe(401);
});

it("keeps the user's other session on logout", async () => {
  const student = await createTestStudent(server);
  const otherTokens = await createSession(server.database, student.id, server.clock.now());

  await student.client.post('/auth/logout').expect(204);

  expect(await getProfileStatus(otherTokens)).toBe(200);
});
