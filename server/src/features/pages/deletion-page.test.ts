import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { users } from '../../db/schema/users.ts';

const server = await startTestServer();
const CREDENTIALS = { email: 'asha@example.com', password: 'design2024' };

let student;
beforeEach(async () => {
  student = await createTestStudent(server, CREDENTIALS);
});

const submitForm = (values) =>
  server.visitorClient
    .post('/pages/delete-account')
    .type('form')
    .send({ ...CREDENTIALS, confirmation: 'DELETE', ...values });
const logInUser = (values) =>
  server.visitorClient.post('/auth/login').send({ ...CREDENTIALS, ...values });
const exhaustAttempts = (sendRequest) =>
  Promise.all(Array.from({ length: 10 }, () => sendRequest({ password: 'incorrect' })));

it('deletes only the account of the credentials', async () => {
  const otherStudent = await createTestStudent(server);

  await submitForm({ email: ' Asha@Example.com', confirmation: 'DELETE ' }).expect(200);

  expect(await server.database.select().from(users)).toMatchObject([{ id: otherStudent.id }]);
});

it('reports the deletion to a signed-in client at its next refresh', async () => {
  await submitForm();

  const { refreshToken } = student;
  const response = await server.visitorClient.post('/auth/refresh').send({ refreshToken });

  expect(response.body.code).toBe('account_deleted');
});

it.each([
  [{ password: 'incorrect' }, 'That email and password don’t match.'],
  [{ email: 'nobody@example.com' }, 'If you’ve just deleted this account, it’s already gone.'],
  [{ email: '' }, 'Enter your email address.'],
  [{ password: '' }, 'Enter your password.'],
  [{ confirmation: 'delete' }, 'Type DELETE in capital letters.'],
  [{ confirmation: undefined }, 'Type DELETE in capital letters.'],
])('keeps the account for %j and shows %j', async (values, expectedMessage) => {
  expect((await submitForm(values)).text).toContain(expectedMessage);
  expect(await server.database.$count(users)).toBe(1);
});

it('restores the email but not the password after an error', async () => {
  const { text } = await submitForm({ confirmation: '' });

  expect(text).toContain('value="asha@example.com"');
  expect(text).not.toContain('design2024');
});

it('counts its failures against the sign-in limit', async () => {
  await exhaustAttempts(submitForm);

  expect((await logInUser()).status).toBe(429);
});

it('refuses the correct password at the sign-in limit', async () => {
  await exhaustAttempts(logInUser);

  expect((await submitForm().expect(429)).text).toContain('Too many attempts.');
  expect(await server.database.$count(users)).toBe(1);
});
