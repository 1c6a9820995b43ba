import { beforeEach, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import {
  createTestInvitation,
  receiveInvitationToken,
  registerInvitee,
} from '../../../test/support/invitation-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { deleteOldInvitationsJob } from './delete-old-invitations.job.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const EMAIL = 'nia@example.com';

const server = await startTestServer();
let staff, course;
beforeEach(async () => {
  staff = await createTestStaff(server);
  course = await createTestCourse(server);
});

const inviteStudents = (body) => staff.client.post(`/courses/${course.id}/invitations`).send(body);
const createEmails = (length) =>
  Array.from({ length }, (_, index) => `student${index}@example.com`);

async function listInvitedEmails() {
  const { body } = await staff.client.get(`/courses/${course.id}/invitations`);
  return body.items.map(({ email }) => email);
}

it('mails each address once, with its name if there is one', async () => {
  const emails = [EMAIL, ' NIA@example.com', 'yuki@example.com'];
  await inviteStudents({ emails, fullNames: { [EMAIL]: 'Nia Kamau' } }).expect(201);

  await server.runPendingJobs();

  const greetings = server.sentMail.map(({ text }) => text.split('\n')[0]);
  expect(greetings.sort()).toEqual(['Hello Nia Kamau,', 'Hello,']);
});

it('skips an address that is invited, enrolled or staff', async () => {
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student });
  await inviteStudents({ emails: [EMAIL] });

  const { body } = await inviteStudents({ emails: [EMAIL, student.email, staff.email] });

  expect(body).toEqual({
    items: [],
    skipped: [
      { email: EMAIL, reason: 'already_invited' },
      { email: student.email, reason: 'already_enrolled' },
      { email: staff.email, reason: 'staff_account' },
    ],
  });
});

it.each([
  [500, 201],
  [501, 400],
])('answers %i named addresses with status %i', async (emailCount, expectedStatus) => {
  const emails = createEmails(emailCount);
  const fullNames = Object.fromEntries(emails.map((email) => [email, 'N'.repeat(120)]));

  expect((await inviteStudents({ emails, fullNames })).status).toBe(expectedStatus);
});

it.each([
  [13, 201],
  [14, 400],
])('answers a link after %i days with status %i', async (dayCount, expectedStatus) => {
  await inviteStudents({ emails: [EMAIL] });
  const token = await receiveInvitationToken(server, EMAIL);

  server.clock.advanceTime(dayCount * DAY_MS + DAY_MS / 2);

  expect((await registerInvitee(server, { token })).status).toBe(expectedStatus);
});

it('lists only the invitees who have neither answered nor a seat', async () => {
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student });
  await createTestInvitation(server, { course, email: student.email });
  await createTestInvitation(server, { course, email: EMAIL, expiresAt: new Date(0) });
  await registerInvitee(server, await createTestInvitation(server, { course }));

  expect(await listInvitedEmails()).toEqual([EMAIL]);
});

it('replaces the link of an expired invitation on resending', async () => {
  const invitation = await createTestInvitation(server, { course, expiresAt: new Date(0) });

  await staff.client.post(`/invitations/${invitation.id}/resend`).expect(200);

  const token = await receiveInvitationToken(server, invitation.email);
  expect((await registerInvitee(server, invitation)).body.code).toBe('invitation_invalid');
  expect((await registerInvitee(server, { token })).status).toBe(201);
});

it('sends no mail for an invitation that was revoked before its job ran', async () => {
  const { body } = await inviteStudents({ emails: [EMAIL] });

  await staff.client.delete(`/invitations/${body.items[0].id}`).expect(204);

  await server.runPendingJobs();
  expect(server.sentMail).toEqual([]);
});

it('neither resends nor revokes a staff invitation', async () => {
  const { id } = await createTestInvitation(server);

  expect((await staff.client.post(`/invitations/${id}/resend`)).status).toBe(404);
  expect((await staff.client.delete(`/invitations/${id}`)).status).toBe(404);
});

it('deletes the invitations to the address of a deleted account', async () => {
  const student = await createTestStudent(server);
  await createTestInvitation(server, { course, email: student.email });

  await student.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

  expect(await listInvitedEmails()).toEqual([]);
});

it('deletes an invitation after 180 days', async () => {
  await createTestInvitation(server, { course, invitedAt: new Date(Date.now() - 181 * DAY_MS) });
  await createTestInvitation(server, { course, email: EMAIL });

  await deleteOldInvitationsJob.runJob(server);

  expect(await listInvitedEmails()).toEqual([EMAIL]);
});
