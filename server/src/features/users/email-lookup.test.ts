import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { users } from '../../db/schema/users.ts';
import { hashPassword } from '../auth/passwords.ts';

const server = await startTestServer();
const STRAIGHT_EMAIL = "aoife.o'neil@example.com";
const CURLY_EMAIL = 'aoife.o’neil@example.com';
const PASSWORD = 'design2024';

/** Bypasses `createUser`, which stores only straight apostrophes. */
async function insertUser(email) {
  const passwordHash = await hashPassword(PASSWORD);
  await server.database
    .insert(users)
    .values({ email, passwordHash, fullName: 'Aoife', role: 'student', searchText: '' });
}

const logInUser = (email, password = PASSWORD) =>
  server.visitorClient.post('/auth/login').send({ email, password });
const failLogins = (email, count) =>
  Promise.all(Array.from({ length: count }, () => logInUser(email, 'incorrect')));
const requestReset = (email) => server.visitorClient.post('/auth/forgot').send({ email });
const registerStudent = (email) =>
  server.visitorClient
    .post('/auth/register')
    .send({ email, password: PASSWORD, fullName: 'Aoife', programmeInterest: 'both' });

describe.each([
  [STRAIGHT_EMAIL, CURLY_EMAIL],
  [CURLY_EMAIL, STRAIGHT_EMAIL],
])('with %s stored and %s typed', (storedEmail, typedEmail) => {
  it('signs in without rewriting the stored address', async () => {
    await insertUser(storedEmail);

    expect((await logInUser(typedEmail)).body.user.email).toBe(storedEmail);
  });

  it('refuses a second registration', async () => {
    await insertUser(storedEmail);

    expect((await registerStudent(typedEmail)).body.code).toBe('email_taken');
  });

  it('shares the sign-in limit', async () => {
    await insertUser(storedEmail);
    await failLogins(typedEmail, 10);

    expect((await logInUser(storedEmail)).status).toBe(429);
  });

  it('mails reset links to the stored address, under one limit', async () => {
    await insertUser(storedEmail);

    for (const email of [typedEmail, typedEmail, typedEmail, storedEmail])
      await requestReset(email);
    await server.runPendingJobs();

    expect(server.sentMail.map(({ to }) => to.address)).toEqual(Array(3).fill(storedEmail));
  });
});

it.each(['Aoife.O‘Neil@example.com', 'aoife.oʼneil@example.com', 'aoife.o＇neil@example.com'])(
  'signs in with %s',
  async (email) => {
    await createTestStudent(server, { email: STRAIGHT_EMAIL, password: PASSWORD });

    expect((await logInUser(email)).status).toBe(200);
  },
);

it('stores a new address with a straight apostrophe', async () => {
  expect((await registerStudent(CURLY_EMAIL)).body.user.email).toBe(STRAIGHT_EMAIL);
});

it('accepts one of two concurrent registrations of both spellings', async () => {
  const responses = await Promise.all([STRAIGHT_EMAIL, CURLY_EMAIL].map(registerStudent));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('shares the sign-in limit of an unknown address', async () => {
  await failLogins(CURLY_EMAIL, 10);

  expect((await logInUser(STRAIGHT_EMAIL)).status).toBe(429);
});

describe('with an account of each spelling', () => {
  const insertBothUsers = () => Promise.all([STRAIGHT_EMAIL, CURLY_EMAIL].map(insertUser));

  it.each([STRAIGHT_EMAIL, CURLY_EMAIL])('signs %s in to the exact match', async (email) => {
    await insertBothUsers();

    expect((await logInUser(email)).body.user.email).toBe(email);
  });

  it('keeps the failure count of one account when the other signs in', async () => {
    await insertBothUsers();
    await failLogins(STRAIGHT_EMAIL, 10);

    await logInUser(CURLY_EMAIL).expect(200);

    expect((await logInUser(STRAIGHT_EMAIL)).status).toBe(429);
  });
});
