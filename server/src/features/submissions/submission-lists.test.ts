import { expect, it } from 'vitest';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestSubmission } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

const receivedAt = new Date('2027-03-10T09:00Z');
const STUDENTS = [
  { fullName: 'Asha', versions: [{ grade: 'C' }, {}] },
  { fullName: 'Elena', versions: [{}, { grade: 'B' }] },
  { fullName: 'Linh', versions: [{ returnedAt: receivedAt }] },
  { fullName: 'Nia', versions: [] },
  { fullName: 'Omar', versions: [{}], status: 'withdrawn' },
];

async function createClass() {
  const course = await createTestCourse(server);
  const milestone = await createTestMilestone(server, { course, requiresSubmission: true });
  for (const { fullName, versions, status } of STUDENTS) {
    const student = await createTestStudent(server, { fullName });
    const enrollment = await createTestEnrollment(server, { course, student, status });
    for (const [index, values] of versions.entries()) {
      const version = index + 1;
      await createTestSubmission(server, { milestone, enrollment, version, receivedAt, ...values });
    }
  }
  return { course, milestone, staff: await createTestStaff(server) };
}

async function listAllPages({ client }, path, cursor = '') {
  const { body } = await client.get(path).query({ limit: 2, cursor }).expect(200);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await listAllPages({ client }, path, body.nextCursor))];
}

it('pages enrolled students by name, each with their latest version or none', async () => {
  const { staff, milestone } = await createClass();

  expect(await listAllPages(staff, `/milestones/${milestone.id}/roster`)).toMatchObject([
    {
      studentName: 'Asha',
      submission: { version: 2, itemCount: 1, cover: { mime: 'image/jpeg' } },
    },
    { studentName: 'Elena', submission: { version: 2, grade: 'B' } },
    { studentName: 'Linh', submission: { version: 1 } },
    { studentName: 'Nia', submission: null },
  ]);
});

it('counts enrolled students by the status of their latest version', async () => {
  const { staff, course, milestone } = await createClass();

  const { body } = await staff.client.get(`/courses/${course.id}/submission-counts`);

  expect(body.items).toEqual([
    {
      milestoneId: milestone.id,
      toReviewCount: 1,
      readyCount: 1,
      returnedCount: 1,
      missingCount: 1,
    },
  ]);
});

it('filters for the latest unreviewed versions of enrolled students', async () => {
  const { staff } = await createClass();

  const { body } = await staff.client.get('/submissions?status=to_review');

  expect(body.items).toMatchObject([{ studentName: 'Asha', version: 2 }]);
});

it('pages every version once when all have the same receivedAt', async () => {
  const { staff, milestone } = await createClass();

  const submissions = await listAllPages(staff, `/milestones/${milestone.id}/submissions`);

  expect(submissions.map(({ version }) => version)).toEqual([2, 2, 1, 1, 1, 1]);
  expect(new Set(submissions.map(({ id }) => id)).size).toBe(6);
});
