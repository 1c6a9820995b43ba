import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestSubmission } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

/** A course from 1 March to 23 May 2027, with one student and a milestone due on 28 March. */
async function createClass(tutor) {
  const fixture = await createEnrolledCourse(server);
  const { course } = fixture;
  await server.database.insert(courseTutors).values({ courseId: course.id, userId: tutor.id });
  const milestone = await createTestMilestone(server, { course, requiresSubmission: true });
  return { ...fixture, milestone };
}

async function getBody(path, query) {
  const request = staff.client.get(`/console/${path}`).query({ today: '2027-04-01', ...query });
  return (await request.expect(200)).body;
}

it('reports an empty catalogue', async () => {
  expect(await getBody('overview')).toMatchObject({ isCatalogueEmpty: true, courses: [] });
});

it('counts only the applications of a colleague’s course', async () => {
  const { course, milestone, enrollment } = await createClass(await createTestStaff(server));
  await createTestSubmission(server, { milestone, enrollment });
  await createTestEnrollment(server, { course });
  await createTestEnrollment(server, { course, status: 'applied' });

  expect(await getBody('overview')).toMatchObject({
    isCatalogueEmpty: false,
    unreturnedSubmissions: { count: 0, oldestAt: null },
    applications: { count: 1, courseCount: 1 },
    overdueStudents: { count: 0 },
    courses: [],
  });
});

it('treats a course without tutors as everybody’s', async () => {
  const { course } = await createEnrolledCourse(server);

  expect((await getBody('overview')).courses).toMatchObject([{ id: course.id }]);
});

it('gives a course the earliest milestone that is not past due', async () => {
  const { course } = await createClass(staff);
  await createTestMilestone(server, { course, title: 'Final garment', dueWeek: 12 });
  await createTestMilestone(server, { course, title: 'Critique', dueWeek: 6 });

  expect((await getBody('overview')).courses).toMatchObject([
    { id: course.id, nextMilestone: { title: 'Critique', dueDate: '2027-04-11' } },
  ]);
});

it.each([
  ['2027-05-23', 1],
  ['2027-05-24', 0],
])('on %s, reports %i current course and overdue student', async (today, expectedCount) => {
  await createClass(staff);

  const { courses, overdueStudents } = await getBody('overview', { today });

  expect([courses.length, overdueStudents.count]).toEqual([expectedCount, expectedCount]);
});

it('pages through the overdue students of every tutored course', async () => {
  const classes = [await createClass(staff), await createClass(staff)];
  const expectedIds = classes.map(({ course }) => course.id).sort();

  const firstPage = await getBody('overdue-students', { limit: 1 });
  const secondPage = await getBody('overdue-students', { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject(
    expectedIds.map((courseId) => ({ courseId, overdueMilestoneTitles: ['First toile'] })),
  );
});

describe('with returned, replaced and unreturned submissions', () => {
  beforeEach(async () => {
    const [first, second] = [await createClass(staff), await createClass(staff)];
    const submitWork = ({ milestone, enrollment }, date, values) =>
      createTestSubmission(server, {
        milestone,
        enrollment,
        receivedAt: new Date(date),
        ...values,
      });
    await submitWork(first, '2027-03-01', { returnedAt: new Date() });
    await submitWork(first, '2027-03-09', { version: 2 });
    await submitWork(second, '2027-03-02');
    await submitWork(second, '2027-03-05', { version: 2, grade: 'B' });
  });

  it('counts the unreturned latest versions', async () => {
    expect((await getBody('overview')).unreturnedSubmissions).toEqual({
      count: 2,
      oldestAt: '2027-03-05T00:00:00.000Z',
    });
  });

  it('pages through them, oldest first', async () => {
    const firstPage = await getBody('unreturned-submissions', { limit: 1 });
    const secondPage = await getBody('unreturned-submissions', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { receivedAt: '2027-03-05T00:00:00.000Z', studentName: 'Asha Verma' },
      { receivedAt: '2027-03-09T00:00:00.000Z', milestoneTitle: 'First toile' },
    ]);
  });
});

describe('with a question', () => {
  let student, questionId;
  const countOpenQuestions = async () => (await getBody('overview')).openQuestions.count;

  beforeEach(async () => {
    const fixture = await createClass(staff);
    student = fixture.student;
    const { id, title: materialTitle } = await createTestMaterial(server, {
      module: fixture.modules[0],
    });
    const request = student.client.post(`/materials/${id}/questions`);
    const body = { body: 'Which calico?', courseId: fixture.course.id, materialTitle };
    questionId = (await request.send(body).expect(201)).body.id;
  });

  it.each([
    [[], 1],
    [['staff'], 0],
    [['staff', 'student'], 1],
  ])('after replies by %j, counts %i as open', async (roles, expectedCount) => {
    for (const role of roles) {
      const { client } = role === 'staff' ? staff : student;
      await client.post(`/questions/${questionId}/comments`).send({ body: 'Medium.' }).expect(201);
    }

    expect(await countOpenQuestions()).toBe(expectedCount);
  });

  it('does not count it once it is resolved', async () => {
    const request = staff.client.patch(`/questions/${questionId}`);
    await request.send({ resolvedMessageId: questionId }).expect(200);

    expect(await countOpenQuestions()).toBe(0);
  });
});
