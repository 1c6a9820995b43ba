import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

function registerStudent(values = {}) {
  return server.visitorClient.post('/auth/register').send({
    fullName: 'Asha Verma',
    email: 'asha@example.com',
    password: 'design2024',
    programmeInterest: 'both',
    ...values,
  });
}

it('returns 201 with tokens and the student', async () => {
  const response = await registerStudent();

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    expiresIn: 900,
    user: {
      id: expect.any(String),
      email: 'asha@example.com',
      fullName: 'Asha Verma',
      role: 'student',
      programmeInterest: 'both',
      phone: null,
      photoKey: null,
      bio: null,
      isNotificationMailEnabled: true,
      createdAt: expect.any(String),
    },
  });
});

it('ignores a requested role', async () => {
  const response = await registerStudent({ role: 'staff' });

  expect(response.body.user.role).toBe('student');
});

it.each([
  ['email', ' Asha@Example.COM ', 'asha@example.com'],
  ['fullName', '  Nguye\u0302\u0303n \u00a0An ', 'Nguy\u1ec5n An'],
  ['phone', '\u202a+44 (20) 7946\u20110958\u202c', '+44 (20) 7946-0958'],
  ['phone', ' ', null],
])('normalizes %s %j', async (field, input, expected) => {
  const response = await registerStudent({ [field]: input });

  expect(response.body.user[field]).toBe(expected);
});

it.each([
  ['password', 'too_small', 'abc123'],
  ['password', 'invalid', 'no digits here'],
  ['password', 'too_big', '1'.repeat(129)],
  ['email', 'invalid', 'asha@example'],
  ['fullName', 'required', '   '],
  ['fullName', 'too_big', `a${'\u0301\u0323'.repeat(200_000)}`],
  ['phone', 'invalid', 'call me'],
  ['programmeInterest', 'required', undefined],
])('refuses %s as %s', async (field, expectedCode, input) => {
  const response = await registerStudent({ [field]: input });

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toEqual({ [field]: expectedCode });
});

it('returns 409 for an email that differs only in letter case', async () => {
  await createTestStudent(server, { email: 'asha@example.com' });

  const response = await registerStudent({ email: 'ASHA@example.com' });

  expect(response.status).toBe(409);
  expect(response.body.fieldErrors).toEqual({ email: 'email_taken' });
});

it('creates one account from two concurrent requests', async () => {
  const responses = await Promise.all([registerStudent(), registerStudent()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('stores the password as an Argon2id hash', async () => {
  await registerStudent();

  const user = await server.database.query.users.findFirst();

  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
