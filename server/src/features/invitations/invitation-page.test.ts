import { beforeEach, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import { createTestInvitation } from '../../../test/support/invitation-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { users } from '../../db/schema/users.ts';

const ACCOUNT = { fullName: 'Nia Kamau', password: 'design2024' };

const server = await startTestServer();
let course;
beforeEach(async () => {
  course = await createTestCourse(server, { seatLimit: 1 });
});

const openPage = ({ token }) => server.visitorClient.get('/pages/invitation').query({ token });
const submitPage = ({ token }, form) =>
  server.visitorClient.post('/pages/invitation').query({ token }).type('form').send(form);

it('enrolls a new account after a mail scanner has opened the link', async () => {
  const invitation = await createTestInvitation(server, { course });
  await openPage(invitation).expect(200);

  const { text } = await submitPage(invitation, ACCOUNT);

  expect(text).toContain('You have a seat in Pattern Cutting.');
});

it.each([
  ['design2024', 'You’re enrolled', 1],
  ['incorrect1', 'That email and password don’t match.', 0],
])(
  'answers password %s of an existing account with "%s"',
  async (password, expectedText, expectedCount) => {
    const { email } = await createTestStudent(server, ACCOUNT);

    const { text } = await submitPage(await createTestInvitation(server, { course, email }), {
      password,
    });

    expect(text).toContain(expectedText);
    expect(await server.database.$count(enrollments)).toBe(expectedCount);
  },
);

it('keeps the typed name, escaped, beside a password error', async () => {
  const invitation = await createTestInvitation(server, { course });

  const { text } = await submitPage(invitation, { fullName: 'Nia "K"', password: 'short' });

  expect(text).toContain('value="Nia &quot;K&quot;"');
  expect(text).toContain('This password is too short.');
});

it('keeps the link usable while the course is full', async () => {
  await createTestEnrollment(server, { course, student: await createTestStudent(server) });
  const invitation = await createTestInvitation(server, { course });

  const { text } = await submitPage(invitation, ACCOUNT);

  expect(text).toContain('Course is full.');
  expect((await openPage(invitation)).status).toBe(200);
});

it.each([
  ['This invitation has expired', { expiresAt: new Date(0) }],
  ['This invitation has already been used', { status: 'accepted' }],
  ['This invitation was revoked', { status: 'revoked' }],
  ['This link doesn’t work', { tokenHash: null }],
])('shows "%s" and creates no account', async (expectedHeading, values) => {
  const invitation = await createTestInvitation(server, values);

  expect((await openPage(invitation)).text).toContain(expectedHeading);
  expect((await submitPage(invitation, ACCOUNT)).text).toContain(expectedHeading);
  expect(await server.database.$count(users)).toBe(0);
});

it('does not make an existing student staff', async () => {
  const student = await createTestStudent(server, ACCOUNT);

  const { text } = await submitPage(
    await createTestInvitation(server, { email: student.email }),
    ACCOUNT,
  );

  expect(text).toContain('This address already has an account');
  expect((await student.client.get('/me')).body.role).toBe('student');
});
