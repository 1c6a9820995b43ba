import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestSubmission } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff, course, milestone, asha, zoe;

async function enrollStudent(fullName, values) {
  const student = await createTestStudent(server, { fullName });
  return createTestEnrollment(server, { course, student, ...values });
}

beforeEach(async () => {
  staff = await createTestStaff(server);
  ({ course, enrollment: asha } = await createEnrolledCourse(server));
  zoe = await enrollStudent('Zoe Park');
  milestone = await createTestMilestone(server, { course, requiresSubmission: true });
});

async function getBody(path, query) {
  const request = staff.client.get(`/courses/${course.id}/${path}`);
  return (await request.query({ today: '2027-06-01', ...query }).expect(200)).body;
}

async function listNames(query) {
  return (await getBody('gradebook', query)).items.map((row) => row.studentName);
}

it('pages through the enrolled students by name', async () => {
  await enrollStudent('Álvaro Ruiz');
  await enrollStudent('Bea Applicant', { status: 'applied' });

  const { nextCursor } = await getBody('gradebook', { limit: 1 });

  expect(await listNames({ cursor: nextCursor })).toEqual(['Asha Verma', 'Zoe Park']);
});

it('returns each student’s grades, latest versions and overdue milestones', async () => {
  await createTestGrade(server, { enrollment: asha });
  await createTestSubmission(server, { milestone, enrollment: asha, returnedAt: new Date() });
  const { id } = await createTestSubmission(server, { milestone, enrollment: asha, version: 2 });

  expect((await getBody('gradebook')).items).toMatchObject([
    { grades: [{ grade: 'B' }], submissions: [{ id, isReturned: false }], overdueMilestoneIds: [] },
    { grades: [], submissions: [], overdueMilestoneIds: [milestone.id] },
  ]);
});

it('filters the students who are behind', async () => {
  await createTestSubmission(server, { milestone, enrollment: asha });

  expect(await listNames({ filter: 'behind' })).toEqual(['Zoe Park']);
});

describe('the ungraded filter', () => {
  it('selects a student with unreturned work', async () => {
    await createTestSubmission(server, { milestone, enrollment: asha });

    expect(await listNames({ filter: 'ungraded' })).toEqual(['Asha Verma']);
  });

  it('selects a student who lacks a grade that a classmate has', async () => {
    await createTestGrade(server, { enrollment: asha });

    expect(await listNames({ filter: 'ungraded' })).toEqual(['Zoe Park']);
  });

  it('treats a milestone and a spelling of its title as one assessment', async () => {
    await createTestGrade(server, { enrollment: asha, milestoneId: milestone.id });
    await createTestGrade(server, { enrollment: zoe, label: 'FIRST  Toile' });

    expect(await listNames({ filter: 'ungraded' })).toEqual([]);
  });

  it('does not count a resit as another assessment', async () => {
    await createTestGrade(server, { enrollment: asha, label: 'Sleeve' });
    for (const enrollment of [asha, zoe, zoe]) await createTestGrade(server, { enrollment });

    expect(await listNames({ filter: 'ungraded' })).toEqual(['Zoe Park']);
  });
});

it('summarizes the class without its withdrawn students', async () => {
  const withdrawn = await enrollStudent('Wim Left', { status: 'withdrawn' });
  await createTestGrade(server, { enrollment: withdrawn, label: 'Sleeve' });
  await createTestGrade(server, { enrollment: asha });

  expect(await getBody('gradebook/summary')).toMatchObject({
    studentCount: 2,
    ungradedCount: 1,
    behindCount: 2,
    labels: [{ label: 'Toile fitting', milestoneId: null }],
  });
});

it.each(['gradebook', 'gradebook/summary'])('returns 404 for the %s of no course', async (path) => {
  await staff.client.get(`/courses/${randomUUID()}/${path}?today=2027-06-01`).expect(404);
});
