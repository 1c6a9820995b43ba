import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
let staff, course, application;

beforeEach(async () => {
  staff = await createTestStaff(server);
  course = await createTestCourse(server, { seatLimit: 1 });
  const student = await createTestStudent(server, { email: 'asha@example.com' });
  application = await createTestEnrollment(server, { course, student, status: 'applied' });
});

const sendAction = (action) =>
  staff.client.patch(`/enrollments/${application.id}`).send({ action });

it.each([
  ['approve', 'You’re enrolled in Pattern Cutting', 'for the intake of 1 March 2027'],
  ['reject', 'Your application for Pattern Cutting', 'can’t offer you a seat'],
])('mails the student after %s', async (action, subject, expectedText) => {
  await sendAction(action).expect(200);

  await server.runPendingJobs();

  expect(server.sentMail).toMatchObject([
    { to: { address: 'asha@example.com' }, subject, text: expect.stringContaining(expectedText) },
  ]);
});

it('sends no mail for a refused approval', async () => {
  await createTestEnrollment(server, { course });
  await sendAction('approve').expect(409);

  await server.runPendingJobs();

  expect(server.sentMail).toEqual([]);
});

it('sends no mail for an approval that was withdrawn before the job ran', async () => {
  await sendAction('approve').expect(200);
  await sendAction('withdraw').expect(200);

  await server.runPendingJobs();

  expect(server.sentMail).toEqual([]);
});

it('retries the mail after an SMTP failure', async () => {
  const sendMailSpy = vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('421'));
  onTestFinished(() => sendMailSpy.mockRestore());
  await sendAction('approve').expect(200);
  await server.runPendingJobs();

  await server.database.$client.query('update graphile_worker._private_jobs set run_at = now()');
  await server.runPendingJobs();

  expect(sendMailSpy).toHaveBeenCalledTimes(2);
  expect(server.sentMail).toHaveLength(1);
});
