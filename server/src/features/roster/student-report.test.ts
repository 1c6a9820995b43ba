import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { createTestSubmission } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff, course, modules, student, enrollment;

beforeEach(async () => {
  staff = await createTestStaff(server);
  ({ course, modules, student, enrollment } = await createEnrolledCourse(server));
});

const requestReport = ({ id }) => staff.client.get(`/enrollments/${id}/report?today=2027-04-01`);
const getReport = async () => (await requestReport(enrollment).expect(200)).body;

it('counts the completed modules', async () => {
  await student.client.post(`/modules/${modules[0].id}/complete`).expect(200);

  expect(await getReport()).toMatchObject({ moduleCount: 2, completedModuleCount: 1 });
});

it('marks only a past milestone as overdue', async () => {
  await createTestMilestone(server, { course, dueWeek: 8 });
  await createTestMilestone(server, { course, dueWeek: 4 });

  expect((await getReport()).milestones).toMatchObject([
    { dueDate: '2027-03-28', isOverdue: true, submission: null },
    { dueDate: '2027-04-25', isOverdue: false },
  ]);
});

it('returns the latest version of the student’s own submission', async () => {
  const milestone = await createTestMilestone(server, { course, requiresSubmission: true });
  const classmate = await createTestEnrollment(server, { course });
  await createTestSubmission(server, { milestone, enrollment });
  const { id } = await createTestSubmission(server, { milestone, enrollment, version: 2 });
  await createTestSubmission(server, { milestone, enrollment: classmate });

  expect((await getReport()).milestones).toMatchObject([{ isOverdue: false, submission: { id } }]);
});

async function createPortfolio(visibility) {
  const project = await createTestProject(server, { owner: student });
  const item = await createTestWorkItem(server, { project });
  await student.client
    .patch('/portfolio')
    .send({ visibility, itemIds: [item.id] })
    .expect(200);
  return item;
}

it('returns the size and cover of a shared portfolio, without a project', async () => {
  const { fileKey } = await createPortfolio('institute');

  const { portfolio } = await getReport();

  expect(portfolio).toMatchObject({ itemCount: 1, cover: { fileKey } });
  expect(portfolio.cover).not.toHaveProperty('projectId');
});

it('returns nothing of a private portfolio', async () => {
  await createPortfolio('private');

  expect((await getReport()).portfolio).toBeNull();
});

it('returns 404 for an application', async () => {
  const application = await createTestEnrollment(server, { course, status: 'applied' });

  await requestReport(application).expect(404);
});
