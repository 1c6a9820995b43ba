import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

it('returns an enrollment with its student and course', async () => {
  const { student } = await createEnrolledCourse(server);

  const response = await staff.client.get('/enrollments?status=&courseId=');

  expect(response.body.items).toMatchObject([
    {
      student: { fullName: 'Asha Verma', email: student.email },
      course: { title: 'Pattern Cutting', seatsLeft: 19 },
    },
  ]);
});

it("omits the student's password hash", async () => {
  await createEnrolledCourse(server);

  const response = await staff.client.get('/enrollments');

  expect(response.body.items[0].student).not.toHaveProperty('passwordHash');
});

it('filters by status and courseId', async () => {
  const { course } = await createEnrolledCourse(server);
  const { id } = await createTestEnrollment(server, { course, status: 'applied' });
  await createTestEnrollment(server, { course: await createTestCourse(server), status: 'applied' });

  const response = await staff.client.get(`/enrollments?status=applied&courseId=${course.id}`);

  expect(response.body.items).toMatchObject([{ id }]);
});

it('pages from the oldest application', async () => {
  const course = await createTestCourse(server);
  for (const date of ['2027-01-03', '2027-01-01', '2027-01-02']) {
    await createTestEnrollment(server, { course, appliedAt: new Date(date) });
  }

  const { body: firstPage } = await staff.client.get('/enrollments?limit=2');
  const response = await staff.client.get(`/enrollments?limit=2&cursor=${firstPage.nextCursor}`);

  expect(response.body).toMatchObject({
    items: [{ appliedAt: '2027-01-03T00:00:00.000Z' }],
    nextCursor: null,
  });
});

it('returns each application once across pages when they share a millisecond', async () => {
  const course = await createTestCourse(server);
  const enrollments = await Promise.all(
    ['00.0003', '00.0001', '00.0002'].map((seconds) =>
      createTestEnrollment(server, { course, appliedAt: sql`${`2027-01-01T09:00:${seconds}Z`}` }),
    ),
  );

  const { body: firstPage } = await staff.client.get('/enrollments?limit=2');
  const { body: lastPage } = await staff.client.get(`/enrollments?cursor=${firstPage.nextCursor}`);

  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(ids).toEqual(enrollments.map(({ id }) => id).sort());
});

it('returns 403 to a student', async () => {
  const { student } = await createEnrolledCourse(server);

  const response = await student.client.get('/enrollments');

  expect(response.status).toBe(403);
});

it('counts the undecided applications of each course that has any', async () => {
  await createEnrolledCourse(server);
  const course = await createTestCourse(server, { title: 'Lighting' });
  for (const status of ['applied', 'applied', 'rejected']) {
    await createTestEnrollment(server, { course, status });
  }

  const response = await staff.client.get('/enrollments/application-counts');

  expect(response.body.courses).toMatchObject([{ title: 'Lighting', applicationCount: 2 }]);
});
