import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

function sendOrder(path, records, { client } = staff) {
  return client.put(`${path}/order`).send({ ids: records.map(({ id }) => id) });
}

async function listModules(course) {
  return (await staff.client.get(`/courses/${course.id}/content`)).body.modules;
}

const getTitles = (records) => records.map(({ title }) => title);

it('reorders modules', async () => {
  const { course, modules } = await createEnrolledCourse(server);

  const response = await sendOrder(`/courses/${course.id}/modules`, [modules[1], modules[0]]);

  expect(response.status).toBe(204);
  expect(getTitles(await listModules(course))).toEqual(['Module 2', 'Module 1']);
});

it('refuses more than 5,000 ids', async () => {
  const { course, modules } = await createEnrolledCourse(server);

  const response = await sendOrder(`/courses/${course.id}/modules`, Array(6000).fill(modules[0]));

  expect(response.body.fieldErrors).toEqual({ ids: 'too_big' });
});

it('ignores an unknown id', async () => {
  const { course, modules } = await createEnrolledCourse(server);

  await sendOrder(`/courses/${course.id}/modules`, [{ id: randomUUID() }, modules[1], modules[0]]);

  expect(getTitles(await listModules(course))).toEqual(['Module 2', 'Module 1']);
});

it('keeps unlisted modules at the end', async () => {
  const { course, modules } = await createEnrolledCourse(server, { moduleCount: 3 });

  await sendOrder(`/courses/${course.id}/modules`, [modules[2]]);

  expect(getTitles(await listModules(course))).toEqual(['Module 3', 'Module 1', 'Module 2']);
});

it("does not reorder another course's modules", async () => {
  const { course } = await createEnrolledCourse(server, { moduleCount: 0 });
  const other = await createEnrolledCourse(server);

  const response = await sendOrder(`/courses/${course.id}/modules`, [other.modules[1]]);

  expect(response.status).toBe(204);
  expect(getTitles(await listModules(other.course))).toEqual(['Module 1', 'Module 2']);
});

it('reorders materials', async () => {
  const {
    course,
    modules: [module],
  } = await createEnrolledCourse(server);
  const darts = await createTestMaterial(server, { module, title: 'Darts' });
  const seams = await createTestMaterial(server, { module, title: 'Seams' });

  await sendOrder(`/modules/${module.id}/materials`, [seams, darts]);

  expect(getTitles((await listModules(course))[0].materials)).toEqual(['Seams', 'Darts']);
});

it('returns 404 for the materials of an unknown module', async () => {
  const response = await sendOrder(`/modules/${randomUUID()}/materials`, []);

  expect(response.status).toBe(404);
});

it('returns 403 for a student', async () => {
  const { course, modules, student } = await createEnrolledCourse(server);

  const response = await sendOrder(`/courses/${course.id}/modules`, modules, student);

  expect(response.status).toBe(403);
});
