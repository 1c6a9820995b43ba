import { milliseconds } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { waitForBlockedQueries } from '../../../test/support/database-locks.ts';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { authorizationCodes } from '../../db/schema/auth.ts';
import { deleteExpiredAuthRowsJob } from '../auth/delete-expired-auth-rows.job.ts';
import { issueAuthorizationCode } from '../auth/oauth.service.ts';
import { replacePassword } from '../auth/replace-password.ts';

const server = await startTestServer();
const EMAIL = 'asha@example.com';

let student, token;
beforeEach(async () => {
  student = await createTestStudent(server, { email: EMAIL, password: 'design2024' });
  token = await requestResetToken(server, EMAIL);
});

const resetPassword = (values) =>
  server.visitorClient.post('/auth/reset').send({ token, password: 'calico2027', ...values });
const logInUser = (password) =>
  server.visitorClient.post('/auth/login').send({ email: EMAIL, password });

describe('POST /auth/reset', () => {
  it.each([
    ['calico2027', 200],
    ['design2024', 401],
  ])('makes a sign-in with %s return %i', async (password, expectedStatus) => {
    await resetPassword();

    expect((await logInUser(password)).status).toBe(expectedStatus);
  });

  it('revokes the user’s sessions', async () => {
    await resetPassword();

    expect((await student.client.get('/me')).status).toBe(401);
  });

  it('keeps the session of another user', async () => {
    const otherStudent = await createTestStudent(server);

    await resetPassword().expect(200);

    expect((await otherStudent.client.get('/me')).status).toBe(200);
  });

  it('deletes the user’s authorization codes', async () => {
    const request = { code_challenge: 'challenge', redirect_uri: 'croquis://auth' };
    await issueAuthorizationCode(server.database, student.id, request, server.clock.now());

    await resetPassword();

    expect(await server.database.$count(authorizationCodes)).toBe(0);
  });

  it('refuses a sign-in whose password was checked before the reset committed', async () => {
    let login;
    await server.database.transaction(async (transaction) => {
      await replacePassword(transaction, { userId: student.id, passwordHash: 'new-hash' });
      login = logInUser('design2024').then((response) => response.status);
      await waitForBlockedQueries(server, 1);
    });

    expect(await login).toBe(401);
  });

  it('clears the account’s sign-in limit', async () => {
    await Promise.all(Array.from({ length: 10 }, () => logInUser('wrong-password')));

    await resetPassword();

    expect((await logInUser('calico2027')).status).toBe(200);
  });

  it('accepts one of two concurrent uses of a link', async () => {
    const responses = await Promise.all([resetPassword(), resetPassword()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('invalidates the user’s other links', async () => {
    const secondToken = await requestResetToken(server, EMAIL);
    await resetPassword();

    const response = await resetPassword({ token: secondToken });

    expect(response.body.code).toBe('reset_link_invalid');
  });

  it.each([
    [{ minutes: 29 }, undefined],
    [{ minutes: 30 }, 'reset_link_expired'],
    [{ days: 8 }, 'reset_link_invalid'],
  ])('after %j and a clean-up, returns the code %s', async (duration, expectedCode) => {
    server.clock.advanceTime(milliseconds(duration));
    await deleteExpiredAuthRowsJob.runJob(server);

    expect((await resetPassword()).body.code).toBe(expectedCode);
  });

  it('keeps the link usable after a refused password', async () => {
    await resetPassword({ password: 'des123' }).expect(400);

    expect((await resetPassword()).status).toBe(200);
  });
});

describe('POST /auth/reset/check', () => {
  it('returns the account of the token', async () => {
    const response = await server.visitorClient.post('/auth/reset/check').send({ token });

    expect(response.body).toEqual({ id: student.id, email: EMAIL, fullName: 'Asha Verma' });
  });

  it('does not consume the token', async () => {
    await server.visitorClient.post('/auth/reset/check').send({ token }).expect(200);

    expect((await resetPassword()).status).toBe(200);
  });
});
