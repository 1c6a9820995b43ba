import { beforeEach, expect, it } from 'vitest';
import { createEnrolledCourse, createTestMilestone } from '../../test/support/course-factories.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStaff } from '../../test/support/user-factories.ts';

const EDIT_TIME = '2024-01-05T10:00:00.000Z';

const server = await startTestServer();

let course, enrollment, modules, student;

beforeEach(async () => {
  ({ course, enrollment, modules, student } = await createEnrolledCourse(server));
});

const getContent = async () => (await student.client.get(`/courses/${course.id}/content`)).body;

async function createNote(createdAt) {
  const values = { materialId: null, materialTitle: 'Darts', body: 'Pin first.', createdAt };
  return (await student.client.post(`/courses/${course.id}/notes`).send(values)).body;
}

it('keeps the time of a module completion', async () => {
  await student.client.post(`/modules/${modules[0].id}/complete`).send({ completedAt: EDIT_TIME });

  expect((await getContent()).modules[0].completedAt).toBe(EDIT_TIME);
});

it('keeps the time of a milestone completion', async () => {
  const { id } = await createTestMilestone(server, { course });

  await student.client.post(`/milestones/${id}/complete`).send({ completedAt: EDIT_TIME });

  expect((await getContent()).milestones[0].completedAt).toBe(EDIT_TIME);
});

it('keeps the time of a new note', async () => {
  expect(await createNote(EDIT_TIME)).toMatchObject({ createdAt: EDIT_TIME, updatedAt: EDIT_TIME });
});

it('keeps the time of a changed note', async () => {
  const { id } = await createNote('2024-01-01T10:00:00.000Z');

  const response = await student.client
    .patch(`/notes/${id}`)
    .send({ body: 'Baste first.', updatedAt: EDIT_TIME });

  expect(response.body.updatedAt).toBe(EDIT_TIME);
});

it('keeps the time of a grade', async () => {
  const { client } = await createTestStaff(server);

  const response = await client
    .post(`/enrollments/${enrollment.id}/grades`)
    .send({ label: 'Toile', grade: 'A', recordedAt: EDIT_TIME });

  expect(response.body.recordedAt).toBe(EDIT_TIME);
});

it('stores no time after the arrival', async () => {
  const { createdAt } = await createNote('2999-01-01T00:00:00.000Z');

  expect(Date.parse(createdAt)).toBeLessThanOrEqual(server.clock.now().getTime());
});
