import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
const credentials = { email: 'asha@example.com', password: 'design2024' };

function logInUser(values = {}) {
  return server.visitorClient.post('/auth/login').send({ ...credentials, ...values });
}

it('returns an access token for the user', async () => {
  await createTestStudent(server, credentials);
  const { body } = await logInUser();

  const response = await server.createClient(body.accessToken).get('/me');

  expect(response.body.email).toBe('asha@example.com');
});

it('ignores the letter case and surrounding spaces of the email', async () => {
  await createTestStudent(server, credentials);

  const response = await logInUser({ email: ' Asha@Example.com ' });

  expect(response.status).toBe(200);
});

it('accepts the password in another Unicode normalization form', async () => {
  await createTestStudent(server, { ...credentials, password: 'cr\u00eape2024' });

  const response = await logInUser({ password: 'cre\u0302pe2024' });

  expect(response.status).toBe(200);
});

it.each([
  ['a wrong password', { password: 'design2025' }],
  ['a password with an added space', { password: 'design2024 ' }],
  ['an unknown email', { email: 'unknown@example.com' }],
])('returns the same 401 for %s', async (_description, values) => {
  await createTestStudent(server, credentials);

  const response = await logInUser(values);

  expect(response.status).toBe(401);
  expect(response.body).toEqual({
    code: 'invalid_credentials',
    message: 'email or password is incorrect',
  });
});
