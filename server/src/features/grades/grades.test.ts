import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

function createGrade(user, enrollment, fields) {
  return user.client
    .post(`/enrollments/${enrollment.id}/grades`)
    .send({ label: 'Final review', grade: 'Pass', ...fields });
}

it('records a grade with its author', async () => {
  const { enrollment } = await createEnrolledCourse(server);

  const response = await createGrade(staff, enrollment);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ grade: 'Pass', recordedBy: staff.id });
});

it('stores blank remarks as null', async () => {
  const { enrollment } = await createEnrolledCourse(server);

  const response = await createGrade(staff, enrollment, { remarks: ' ' });

  expect(response.body.remarks).toBeNull();
});

it('refuses an unknown grade', async () => {
  const { enrollment } = await createEnrolledCourse(server);

  const response = await createGrade(staff, enrollment, { grade: 'A+' });

  expect(response.body.fieldErrors).toEqual({ grade: 'invalid' });
});

it('refuses a grade for an application', async () => {
  const course = await createTestCourse(server);
  const enrollment = await createTestEnrollment(server, { course, status: 'applied' });

  const response = await createGrade(staff, enrollment);

  expect(response.body.code).toBe('enrollment_not_approved');
});

it('returns 403 when a student grades their own enrollment', async () => {
  const { enrollment, student } = await createEnrolledCourse(server);

  const response = await createGrade(student, enrollment);

  expect(response.status).toBe(403);
});

it.each([{}, { grade: 'A' }, { remarks: null }])(
  'changes only the fields of %j',
  async (changes) => {
    const { enrollment } = await createEnrolledCourse(server);
    const values = { enrollment, remarks: 'Clean seams.', recordedBy: staff.id };
    const grade = await createTestGrade(server, values);

    const response = await staff.client.patch(`/grades/${grade.id}`).send(changes);

    expect(response.body).toEqual({
      ...grade,
      recordedByName: staff.fullName,
      recordedAt: grade.recordedAt.toISOString(),
      ...changes,
    });
  },
);

it('deletes a grade', async () => {
  const { enrollment, student } = await createEnrolledCourse(server);
  const grade = await createTestGrade(server, { enrollment });

  await staff.client.delete(`/grades/${grade.id}`);

  const response = await student.client.get('/dashboard');
  expect(response.body.grades).toEqual([]);
});
