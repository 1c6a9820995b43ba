import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEnrolledCourse } from '../../test/support/course-factories.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../test/support/user-factories.ts';

const server = await startTestServer();

/** Returns a function that sends a create, as a new user and under a new parent. */
async function prepareCreateRequest(recordType) {
  const { course, modules, enrollment } = await createEnrolledCourse(server);
  const [path, body] = {
    course: ['/courses', course],
    module: [`/courses/${course.id}/modules`, { title: 'Sleeves' }],
    material: [
      `/modules/${modules[0].id}/materials`,
      { type: 'text', title: 'Ease', body: '4 cm' },
    ],
    milestone: [`/courses/${course.id}/milestones`, { title: 'Review', dueWeek: 2 }],
    grade: [`/enrollments/${enrollment.id}/grades`, { label: 'Review', grade: 'A' }],
    enrollment: ['/enrollments', { courseId: course.id }],
  }[recordType];
  const createUser = recordType === 'enrollment' ? createTestStudent : createTestStaff;
  const { client } = await createUser(server);
  return (id) => client.post(path).send({ ...body, id });
}

describe.each(['course', 'module', 'material', 'milestone', 'grade', 'enrollment'])(
  '%s',
  (recordType) => {
    it('is created once by concurrent requests with one id', async () => {
      const sendRequest = await prepareCreateRequest(recordType);
      const id = randomUUID();

      const responses = await Promise.all([id, id, id].map(sendRequest));

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
      expect(responses.map(({ body }) => body)).toEqual(
        Array(3).fill({ ...responses[0].body, id }),
      );
    });

    it('refuses an id that belongs to another parent or user', async () => {
      const sendRequest = await prepareCreateRequest(recordType);
      const sendOtherRequest = await prepareCreateRequest(recordType);
      const id = randomUUID();
      await sendRequest(id);

      const response = await sendOtherRequest(id);

      expect(response.status).toBe(409);
      expect(response.body).toEqual({
        code: 'id_taken',
        message: `id ${id} belongs to another record`,
        fieldErrors: { id: 'id_taken' },
      });
    });
  },
);

it("refuses the id of a classmate's enrollment", async () => {
  const { enrollment } = await createEnrolledCourse(server);
  const student = await createTestStudent(server);

  const response = await student.client.post('/enrollments').send(enrollment);

  expect(response.body.code).toBe('id_taken');
});
