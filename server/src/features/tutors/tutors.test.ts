import { beforeEach, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let course, tutor;

const getTutorPath = ({ id }) => `/courses/${course.id}/tutors/${id}`;
const listTutors = async (client, suffix = '') =>
  (await client.get(`/courses/${course.id}${suffix}`)).body.tutors;

beforeEach(async () => {
  course = await createTestCourse(server);
  const photo = await createTestFile(server, {});
  tutor = await createTestStaff(server, { photoKey: photo.key });
  await tutor.client.put(getTutorPath(tutor)).expect(204);
});

async function createStudentClient(status) {
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student, status });
  return student.client;
}

it.each(['', '/outline', '/content'])(
  'gives a student names and photos in GET /courses/:id%s',
  async (suffix) => {
    expect(await listTutors(await createStudentClient('active'), suffix)).toEqual([
      { id: tutor.id, fullName: 'Ines Duarte', photoKey: tutor.photoKey },
    ]);
  },
);

it('gives a visitor names without photos', async () => {
  expect(await listTutors(server.visitorClient)).toEqual([
    { id: tutor.id, fullName: 'Ines Duarte', photoKey: null },
  ]);
});

it('names the tutors on the hosted course page', async () => {
  const { text } = await server.visitorClient.get(`/pages/courses/${course.id}`);

  expect(text).toContain('Taught by Ines Duarte');
});

it.each([
  ['active', 200],
  ['applied', 404],
])(
  'answers a photo request of a student with status %s with %i',
  async (status, expectedStatus) => {
    const client = await createStudentClient(status);

    expect((await client.get(`/files/${tutor.photoKey}`)).status).toBe(expectedStatus);
  },
);

it('adds a tutor once', async () => {
  await tutor.client.put(getTutorPath(tutor)).expect(204);

  expect(await listTutors(tutor.client)).toHaveLength(1);
});

it('removes a tutor', async () => {
  await tutor.client.delete(getTutorPath(tutor)).expect(204);

  expect(await listTutors(tutor.client)).toEqual([]);
});

it('refuses a student as a tutor', async () => {
  expect((await tutor.client.put(getTutorPath(await createTestStudent(server)))).status).toBe(404);
});

it('removes a deactivated tutor, and refuses to add them again', async () => {
  const password = 'design2024';
  const { client } = await createTestStaff(server, { password, canManageStaff: true });

  await client.patch(`/staff/${tutor.id}`).send({ isActive: false, password });

  expect((await client.put(getTutorPath(tutor))).body.code).toBe('staff_member_inactive');
  expect(await listTutors(client)).toEqual([]);
});
