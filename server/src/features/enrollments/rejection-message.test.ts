import { beforeEach, expect, it } from 'vitest';
import { createTestApplication } from '../../../test/support/application-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const MESSAGE = 'Take <Foundations> first.';

const server = await startTestServer();
let application;
beforeEach(async () => {
  const { client } = await createTestStaff(server);
  application = await createTestApplication(server);
  await client
    .patch(`/enrollments/${application.enrollment.id}`)
    .send({ action: 'reject', message: MESSAGE });
});

it('is in the dashboard of the student', async () => {
  const { body } = await application.student.client.get('/dashboard');

  expect(body.enrollments).toMatchObject([{ rejectionMessage: MESSAGE }]);
});

it('is in the mail, as text', async () => {
  await server.runPendingJobs();

  expect(server.sentMail[0].html).toContain('Take &lt;Foundations&gt; first.');
});

it('is cleared by a new application', async () => {
  const { student, course } = application;

  const { body } = await student.client.post('/enrollments').send({ courseId: course.id });

  expect(body.rejectionMessage).toBeNull();
});
