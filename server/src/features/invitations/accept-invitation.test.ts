import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import {
  acceptInvitation,
  createTestInvitation,
  registerInvitee,
} from '../../../test/support/invitation-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { users } from '../../db/schema/users.ts';

const server = await startTestServer();
let course, student;
beforeEach(async () => {
  course = await createTestCourse(server, { seatLimit: 3, published: false });
  student = await createTestStudent(server);
});

const inviteStudent = (values) =>
  createTestInvitation(server, { course, email: student.email, ...values });
const getSeatsTaken = async () => (await server.database.query.courses.findFirst()).seatsTaken;

it('enrolls an existing account in an unpublished course', async () => {
  const response = await acceptInvitation(student, await inviteStudent()).expect(200);

  expect(response.body).toMatchObject({ courseId: course.id, status: 'active' });
  expect(await getSeatsTaken()).toBe(1);
});

it('creates an enrolled student for the invited address, whatever the request names', async () => {
  const invitation = await inviteStudent({ email: 'nia@example.com' });

  const { body } = await registerInvitee(server, invitation, {
    role: 'staff',
    email: 'other@example.com',
  });

  const dashboard = await server.createClient(body.accessToken).get('/dashboard');
  expect(dashboard.body).toMatchObject({
    profile: { email: 'nia@example.com', role: 'student' },
    enrollments: [{ courseId: course.id, status: 'active' }],
  });
});

it('gives no seat for registering with the address but without the link', async () => {
  const { email } = await createTestInvitation(server, { course });
  const account = { email, fullName: 'Nia', password: 'design2024', programmeInterest: 'both' };

  await server.visitorClient.post('/auth/register').send(account).expect(201);

  expect(await server.database.$count(enrollments)).toBe(0);
});

it('does not register over an existing account', async () => {
  const response = await registerInvitee(server, await inviteStudent());

  expect(response.body.code).toBe('email_taken');
  expect(await getSeatsTaken()).toBe(0);
});

it.each([
  ['invitation_expired', { expiresAt: new Date(0) }],
  ['invitation_revoked', { status: 'revoked' }],
  ['invitation_invalid', { tokenHash: null }],
  ['invitation_email_mismatch', { email: 'other@example.com' }],
])('grants nothing on %s', async (expectedCode, values) => {
  const response = await acceptInvitation(student, await inviteStudent(values));

  expect(response.body.code).toBe(expectedCode);
  expect(await server.database.$count(enrollments)).toBe(0);
});

it('returns the same enrollment for a repeated acceptance', async () => {
  const invitation = await inviteStudent();
  const { body } = await acceptInvitation(student, invitation);

  const response = await acceptInvitation(student, invitation);

  expect(response.body).toEqual(body);
});

it('refuses a used link to an enrolled classmate', async () => {
  await createTestEnrollment(server, { course, student, status: 'active' });
  const invitation = await inviteStudent({ email: 'other@example.com', status: 'accepted' });

  expect((await acceptInvitation(student, invitation)).body.code).toBe('invitation_accepted');
});

it('grants nothing when a link is reused after a withdrawal', async () => {
  const invitation = await inviteStudent();
  const { body } = await acceptInvitation(student, invitation);
  await student.client.patch(`/enrollments/${body.id}`).send({ action: 'withdraw' });

  const response = await acceptInvitation(student, invitation);

  expect(response.body.code).toBe('invitation_accepted');
  expect(await getSeatsTaken()).toBe(0);
});

it.each(['applied', 'rejected', 'withdrawn', 'active'])(
  'leaves a student with status %s one enrollment and one seat',
  async (status) => {
    const { id } = await createTestEnrollment(server, { course, student, status });

    const response = await acceptInvitation(student, await inviteStudent());

    expect(response.body).toMatchObject({ id, status: 'active' });
    expect(await getSeatsTaken()).toBe(1);
  },
);

it.each([
  ['reject', 'applied'],
  ['withdraw', 'active'],
])('is revoked when staff %s the student', async (action, status) => {
  const staff = await createTestStaff(server);
  const { id } = await createTestEnrollment(server, { course, student, status });
  const invitation = await inviteStudent();

  await staff.client.patch(`/enrollments/${id}`).send({ action }).expect(200);

  expect((await acceptInvitation(student, invitation)).body.code).toBe('invitation_revoked');
});

describe('concurrent acceptances', () => {
  const repeatConcurrently = (callback) => Promise.all(Array.from({ length: 8 }, callback));
  const listRefusals = (responses) => responses.flatMap(({ body }) => body.message ?? []);

  it('of existing accounts never exceed the seats', async () => {
    const students = await repeatConcurrently(() => createTestStudent(server));
    const invitations = await Promise.all(students.map(({ email }) => inviteStudent({ email })));

    const responses = await Promise.all(
      students.map((invitee, index) => acceptInvitation(invitee, invitations[index])),
    );

    expect(listRefusals(responses)).toEqual(Array(5).fill('Course is full.'));
    expect([await getSeatsTaken(), await server.database.$count(enrollments)]).toEqual([3, 3]);
  });

  it('create an account only with a seat', async () => {
    const invitations = await repeatConcurrently(() => createTestInvitation(server, { course }));

    const responses = await Promise.all(
      invitations.map((invitation) => registerInvitee(server, invitation)),
    );

    expect(listRefusals(responses)).toEqual(Array(5).fill('Course is full.'));
    expect(await server.database.$count(users)).toBe(4);
  });
});
