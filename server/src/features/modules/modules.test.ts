import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestMaterial,
  createTestMilestone,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

async function getEnrollment(student) {
  const response = await student.client.get('/dashboard');
  return response.body.enrollments[0];
}

function createModule(course) {
  return staff.client.post(`/courses/${course.id}/modules`).send({ title: 'Sleeves' });
}

it('appends a module', async () => {
  const { course } = await createEnrolledCourse(server);

  const response = await createModule(course);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ title: 'Sleeves', order: 2 });
});

it('defaults to an empty summary', async () => {
  const response = await createModule(await createTestCourse(server));

  expect(response.body.summary).toBe('');
});

it('names each field that is outside its limits', async () => {
  const course = await createTestCourse(server);
  const values = { title: ' ', summary: 'a'.repeat(2001) };

  const response = await staff.client.post(`/courses/${course.id}/modules`).send(values);

  expect(response.body.fieldErrors).toEqual({ title: 'required', summary: 'too_big' });
});

it('gives concurrently created modules distinct orders', async () => {
  const course = await createTestCourse(server);

  const responses = await Promise.all([1, 2, 3, 4].map(() => createModule(course)));

  expect(responses.map(({ body }) => body.order).sort()).toEqual([0, 1, 2, 3]);
});

it('returns 404 for an unknown course', async () => {
  const response = await createModule({ id: randomUUID() });

  expect(response.status).toBe(404);
});

it.each([{}, { title: 'Darts' }])('changes only the fields of %j', async (changes) => {
  const course = await createTestCourse(server);
  const module = await createTestModule(server, { course, summary: 'Moving fullness.' });

  const response = await staff.client.patch(`/modules/${module.id}`).send(changes);

  expect(response.body).toEqual({ ...module, ...changes });
});

it('returns a completed enrollment to active when a module is added', async () => {
  const { course, modules, student } = await createEnrolledCourse(server, { moduleCount: 1 });
  await student.client.post(`/modules/${modules[0].id}/complete`);

  await createModule(course);

  expect(await getEnrollment(student)).toMatchObject({ status: 'active', progressPct: 50 });
});

it('completes an enrollment when its only open module is deleted', async () => {
  const { modules, student } = await createEnrolledCourse(server);
  await student.client.post(`/modules/${modules[0].id}/complete`);

  await staff.client.delete(`/modules/${modules[1].id}`);

  expect(await getEnrollment(student)).toMatchObject({ status: 'completed', progressPct: 100 });
});

it('sets progress to 0 when the last module is deleted', async () => {
  const { modules, student } = await createEnrolledCourse(server, { moduleCount: 1 });
  await student.client.post(`/modules/${modules[0].id}/complete`);

  await staff.client.delete(`/modules/${modules[0].id}`);

  expect(await getEnrollment(student)).toMatchObject({ status: 'active', progressPct: 0 });
});

it("keeps a deleted module's milestones", async () => {
  const { course, modules } = await createEnrolledCourse(server);
  await createTestMilestone(server, { course, moduleId: modules[0].id });

  await staff.client.delete(`/modules/${modules[0].id}`);

  const response = await staff.client.get(`/courses/${course.id}/content`);
  expect(response.body.milestones).toMatchObject([{ title: 'First toile', moduleId: null }]);
});

it("deletes only the files of a deleted module's materials", async () => {
  const { modules } = await createEnrolledCourse(server);
  const pdfs = await Promise.all(
    modules.map(() => createTestFile(server, { mime: 'application/pdf' })),
  );
  await createTestMaterial(server, { module: modules[0], type: 'pdf', fileKey: pdfs[0].key });
  await createTestMaterial(server, { module: modules[1], type: 'pdf', fileKey: pdfs[1].key });

  await staff.client.delete(`/modules/${modules[0].id}`);

  expect(await server.database.select().from(files)).toEqual([pdfs[1]]);
});
