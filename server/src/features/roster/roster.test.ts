import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { milestoneProgress } from '../../db/schema/enrollments.ts';
import { portfolios } from '../../db/schema/portfolios.ts';

const server = await startTestServer();
let staff, course, modules, student, enrollment;

beforeEach(async () => {
  staff = await createTestStaff(server);
  ({ course, modules, student, enrollment } = await createEnrolledCourse(server));
});

async function getRoster(query) {
  const request = staff.client.get(`/courses/${course.id}/roster`);
  return (await request.query({ today: '2027-06-01', ...query }).expect(200)).body;
}

const getNames = ({ items }) => items.map((entry) => entry.student.fullName);

async function enrollStudent(fullName, values) {
  const newStudent = await createTestStudent(server, { fullName });
  return createTestEnrollment(server, { course, student: newStudent, ...values });
}

function completeMilestone({ id: enrollmentId }, { id: milestoneId }) {
  return server.database.insert(milestoneProgress).values({ enrollmentId, milestoneId });
}

it('lists only active and completed enrollments', async () => {
  for (const status of ['applied', 'rejected', 'withdrawn', 'completed']) {
    await enrollStudent(`Student ${status}`, { status });
  }

  expect(getNames(await getRoster())).toEqual(['Asha Verma', 'Student completed']);
});

it('orders by overdue milestones, then progress, then name', async () => {
  const milestone = await createTestMilestone(server, { course });
  await completeMilestone(enrollment, milestone);
  await completeMilestone(await enrollStudent('Aaron Lee', { progressPct: 50 }), milestone);
  await completeMilestone(await enrollStudent('Álvaro Ruiz'), milestone);
  await enrollStudent('Zoe Park', { progressPct: 90 });

  const firstPage = await getRoster({ limit: 1 });
  const secondPage = await getRoster({ cursor: firstPage.nextCursor });

  expect(getNames(firstPage)).toEqual(['Zoe Park']);
  expect(getNames(secondPage)).toEqual(['Álvaro Ruiz', 'Asha Verma', 'Aaron Lee']);
});

it.each([
  ['2027-03-28', []],
  ['2027-03-29', ['First toile']],
])(
  'for a due date of 2027-03-28 and today %s, reports %j as overdue',
  async (today, expectedTitles) => {
    await createTestMilestone(server, { course, dueWeek: 4 });

    expect((await getRoster({ today })).items[0].overdueMilestoneTitles).toEqual(expectedTitles);
  },
);

it('counts a milestone with a module as done only when that module is complete', async () => {
  await createTestMilestone(server, { course, moduleId: modules[0].id });
  const values = { course, title: 'Final fitting', moduleId: modules[1].id };
  await completeMilestone(enrollment, await createTestMilestone(server, values));
  await student.client.post(`/modules/${modules[0].id}/complete`).expect(200);

  expect((await getRoster()).items[0].overdueMilestoneTitles).toEqual(['Final fitting']);
});

it.each([
  [' BRITO  tomas', ['Tomás Brito']],
  ['%', []],
])('searches for %j', async (q, expectedNames) => {
  await enrollStudent('Tomás Brito');

  expect(getNames(await getRoster({ q }))).toEqual(expectedNames);
});

it('summarizes the whole course during a search', async () => {
  await completeMilestone(enrollment, await createTestMilestone(server, { course }));
  await enrollStudent('Zoe Park', { progressPct: 75 });

  const { summary } = await getRoster({ q: 'asha' });

  expect(summary).toEqual({ studentCount: 2, averageProgressPct: 37, behindCount: 1 });
});

it('returns each student’s own grades, newest first', async () => {
  await createTestGrade(server, { enrollment, grade: 'C', recordedAt: new Date('2027-03-02') });
  await createTestGrade(server, { enrollment, grade: 'A', recordedAt: new Date('2027-03-09') });
  await enrollStudent('Zoe Park');

  expect((await getRoster()).items).toMatchObject([
    { grades: [{ grade: 'A' }, { grade: 'C' }] },
    { grades: [] },
  ]);
});

it('lists the distinct grade labels of this course, most recently used first', async () => {
  for (const [index, label] of ['Toile', 'Sleeve', 'Toile'].entries()) {
    await createTestGrade(server, { enrollment, label, recordedAt: new Date(index) });
  }
  const otherCourse = await createEnrolledCourse(server);
  await createTestGrade(server, { enrollment: otherCourse.enrollment, label: 'Floor plan' });

  expect((await getRoster()).gradeLabels).toEqual(['Toile', 'Sleeve']);
});

it.each([
  ['private', false],
  ['institute', true],
])('for portfolio visibility %s, hasSharedPortfolio is %s', async (visibility, expectedValue) => {
  await server.database
    .insert(portfolios)
    .values({ ownerId: student.id, title: 'Work', visibility });

  expect((await getRoster()).items[0].hasSharedPortfolio).toBe(expectedValue);
});

it.each(['roster', 'roster/export'])(
  'returns 404 for the %s of an unknown course',
  async (path) => {
    const response = await staff.client.get(`/courses/${randomUUID()}/${path}?today=2027-06-01`);

    expect(response.status).toBe(404);
  },
);

it('exports the roster as UTF-8 CSV', async () => {
  await createTestMilestone(server, { course });
  await createTestGrade(server, { enrollment });

  const response = await staff.client.get(`/courses/${course.id}/roster/export?today=2027-06-01`);

  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.text).toContain(`"Asha Verma","${student.email}","","Active",0,1,"B",""\r\n`);
});

it('names the CSV after the course and its intake', async () => {
  const response = await staff.client.get(`/courses/${course.id}/roster/export?today=2027-06-01`);

  expect(response.headers['content-disposition']).toBe(
    'attachment; filename="Pattern Cutting 2027-03-01 grades.csv"',
  );
});
