import { beforeEach, describe, expect, it } from 'vitest';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

let student;
beforeEach(async () => {
  student = await createTestStudent(server, { password: 'design2024' });
});

const changePassword = (values) =>
  student.client
    .post('/me/password')
    .send({ currentPassword: 'design2024', newPassword: 'calico2027', ...values });
const logInUser = (password) =>
  server.visitorClient.post('/auth/login').send({ email: student.email, password });

describe('POST /me/password', () => {
  it('replaces the password', async () => {
    await changePassword().expect(204);

    expect((await logInUser('calico2027')).status).toBe(200);
    expect((await logInUser('design2024')).status).toBe(401);
  });

  it('revokes every session except the caller’s', async () => {
    const { body: otherTokens } = await logInUser('design2024');

    await changePassword();

    expect((await student.client.get('/me')).status).toBe(200);
    expect((await server.createClient(otherTokens.accessToken).get('/me')).status).toBe(401);
  });

  it('invalidates earlier reset links', async () => {
    const token = await requestResetToken(server, student.email);

    await changePassword();

    const response = await server.visitorClient.post('/auth/reset/check').send({ token });
    expect(response.body.code).toBe('reset_link_invalid');
  });

  it.each([
    [{ currentPassword: 'design2025' }, { currentPassword: 'wrong_password' }],
    [{ newPassword: 'des123' }, { newPassword: 'too_small' }],
  ])('refuses %j with %j', async (values, expectedFieldErrors) => {
    const response = await changePassword(values);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  });

  it('returns 429 after 10 wrong passwords', async () => {
    await Promise.all(Array.from({ length: 10 }, () => changePassword({ currentPassword: 'x' })));

    expect((await changePassword()).status).toBe(429);
  });
});
