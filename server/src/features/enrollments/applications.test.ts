import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

function applyToCourse(student, course, id) {
  return student.client.post('/enrollments').send({ id, courseId: course.id });
}

it('accepts an application to a full course', async () => {
  const { course } = await createEnrolledCourse(server, { seatLimit: 1 });
  const student = await createTestStudent(server);

  const response = await applyToCourse(student, course);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    courseId: course.id,
    studentId: student.id,
    status: 'applied',
    appliedAt: expect.any(String),
    decidedAt: null,
    withdrawnByStaffAt: null,
    rejectionMessage: null,
    progressPct: 0,
  });
});

it('refuses an application to an unpublished course', async () => {
  const course = await createTestCourse(server, { published: false });

  const response = await applyToCourse(await createTestStudent(server), course);

  expect(response.body.code).toBe('course_not_published');
});

it.each([
  ['applied', 'already_applied'],
  ['active', 'already_applied'],
  ['completed', 'already_completed'],
])('refuses a student whose enrollment is %s', async (status, expectedCode) => {
  const course = await createTestCourse(server);
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student, status });

  const response = await applyToCourse(student, course);

  expect(response.body.code).toBe(expectedCode);
});

it('accepts one of several concurrent applications', async () => {
  const course = await createTestCourse(server);
  const student = await createTestStudent(server);

  const responses = await Promise.all([1, 2, 3].map(() => applyToCourse(student, course)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

it('reopens a withdrawn enrollment with its progress', async () => {
  const { course, modules, student, enrollment } = await createEnrolledCourse(server);
  await student.client.post(`/modules/${modules[0].id}/complete`);
  await student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

  const response = await applyToCourse(student, course);

  expect(response.body).toMatchObject({ id: enrollment.id, status: 'applied', progressPct: 50 });
});

it('returns 200 for a repeated application after a rejection', async () => {
  const course = await createTestCourse(server);
  const student = await createTestStudent(server);
  await createTestEnrollment(server, {
    course,
    student,
    status: 'rejected',
    decidedAt: new Date(),
  });
  const id = randomUUID();
  await applyToCourse(student, course, id);

  const response = await applyToCourse(student, course, id);

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({ status: 'applied', decidedAt: null });
});
