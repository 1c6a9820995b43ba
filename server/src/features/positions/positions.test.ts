import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

let course, material, student;

beforeEach(async () => {
  const enrolled = await createEnrolledCourse(server);
  ({ course, student } = enrolled);
  material = await createTestMaterial(server, { module: enrolled.modules[0] });
});

function savePosition(values, user = student) {
  const body = { position: 94, viewedAt: '2025-03-05T10:00:00.000Z', ...values };
  return user.client.put(`/materials/${material.id}/position`).send(body);
}

async function listPositions(user = student, courseId = course.id) {
  return (await user.client.get(`/courses/${courseId}/content`)).body.positions;
}

it('returns a saved position with the course content', async () => {
  await savePosition();

  expect(await listPositions()).toEqual([
    {
      materialId: material.id,
      position: 94,
      isFinished: false,
      viewedAt: '2025-03-05T10:00:00.000Z',
    },
  ]);
});

it('replaces a position with one that was viewed later', async () => {
  await savePosition();

  const response = await savePosition({ position: 12, viewedAt: '2025-03-05T11:00:00Z' });

  expect(response.body.position).toBe(12);
});

it('keeps a position when an earlier view arrives later', async () => {
  await savePosition();

  const response = await savePosition({ position: 12, viewedAt: '2025-03-05T11:00:00+02:00' });

  expect(response.body).toMatchObject({ position: 94, viewedAt: '2025-03-05T10:00:00.000Z' });
});

it('replaces a position from a phone whose clock is in the future', async () => {
  await savePosition({ viewedAt: '2999-01-01T00:00:00Z' });

  const response = await savePosition({ position: 12, viewedAt: server.clock.now() });

  expect(response.body.position).toBe(12);
});

it('keeps a material finished when the student goes back', async () => {
  await savePosition({ isFinished: true });

  const response = await savePosition({ position: 12, viewedAt: '2025-03-05T11:00:00Z' });

  expect(response.body).toMatchObject({ position: 12, isFinished: true });
});

it("omits a position from another course's content", async () => {
  const other = await createEnrolledCourse(server);
  await createTestEnrollment(server, { course: other.course, student });
  await savePosition();

  expect(await listPositions(student, other.course.id)).toEqual([]);
});

it('hides a position from a classmate', async () => {
  const classmate = await createTestStudent(server);
  await createTestEnrollment(server, { course, student: classmate });
  await savePosition();

  expect(await listPositions(classmate)).toEqual([]);
});

it('hides a position from staff', async () => {
  await savePosition();

  expect(await listPositions(await createTestStaff(server))).toEqual([]);
});

it('refuses a student who is not enrolled', async () => {
  const response = await savePosition({}, await createTestStudent(server));

  expect(response.body.code).toBe('not_enrolled');
});

it('returns 404 for a deleted material', async () => {
  const staff = await createTestStaff(server);
  await staff.client.delete(`/materials/${material.id}`);

  expect((await savePosition()).status).toBe(404);
});

it.each([
  { position: -1 },
  { position: 1e40 },
  { viewedAt: 'yesterday' },
  { viewedAt: '0000-01-01T00:00:00Z' },
])('returns 400 for %o', async (values) => {
  expect((await savePosition(values)).status).toBe(400);
});
