import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function readBody(client, path) {
  return (await client.get(path).expect(200)).body;
}

async function countCacheWrites(cache, sendRequest) {
  const setSpy = vi.spyOn(cache, 'set');
  onTestFinished(() => setSpy.mockRestore());
  await sendRequest();
  return setSpy.mock.calls.length;
}

// Each statement bypasses the server, as a write by another instance does.
describe('cached course content', () => {
  async function createCachedCourse() {
    const { course, modules, student } = await createEnrolledCourse(server);
    const material = await createTestMaterial(server, { module: modules[0], title: 'Darts' });
    await createTestMaterial(server, { module: modules[0], title: 'Seams' });
    const path = `/courses/${course.id}/content`;
    await readBody(student.client, path);
    return { course, modules, material, path, client: student.client };
  }

  async function readOutline({ client, path }) {
    const { modules } = await readBody(client, path);
    return modules
      .flatMap((module) => [module, ...module.materials])
      .map(({ title }) => title)
      .join(', ');
  }

  it('is reused while no row changes', async () => {
    const { client, path } = await createCachedCourse();

    expect(await countCacheWrites(server.moduleCache, () => readBody(client, path))).toBe(0);
  });

  it.each([
    [
      `update materials set title = 'Hems' where title = 'Seams'`,
      'Module 1, Darts, Hems, Module 2',
    ],
    [`update materials set "order" = 1 - "order"`, 'Module 1, Seams, Darts, Module 2'],
    [`delete from materials where title = 'Seams'`, 'Module 1, Darts, Module 2'],
    [
      `insert into materials (module_id, "order", type, title, body) select id, 2, 'text', 'Hems', '' from modules`,
      'Module 1, Darts, Seams, Hems, Module 2, Hems',
    ],
    [`update modules set title = 'Bias' where "order" = 1`, 'Module 1, Darts, Seams, Bias'],
    [`update modules set "order" = 1 - "order"`, 'Module 2, Module 1, Darts, Seams'],
    [`delete from modules where "order" = 1`, 'Module 1, Darts, Seams'],
    [
      `insert into modules (course_id, "order", title, summary) select id, 2, 'Bias', '' from courses`,
      'Module 1, Darts, Seams, Module 2, Bias',
    ],
  ])('shows the result of: %s', async (statement, expectedOutline) => {
    const cachedCourse = await createCachedCourse();

    await server.database.execute(statement);

    expect(await readOutline(cachedCourse)).toBe(expectedOutline);
  });

  it('keeps the line breaks of a lesson', async () => {
    const { modules, client, path } = await createCachedCourse();
    const body = 'Pin.\n\nCut.\r\nSew.\u2028Press.';

    await createTestMaterial(server, { module: modules[1], body });

    expect((await readBody(client, path)).modules[1].materials).toMatchObject([{ body }]);
  });

  it('shows an update that commits after a read', async () => {
    const cachedCourse = await createCachedCourse();

    await server.database.transaction(async (transaction) => {
      await transaction.execute(`update materials set title = 'Hems' where title = 'Seams'`);
      await server.database.execute(`update modules set title = 'Bias' where "order" = 1`);
      await readOutline(cachedCourse);
    });

    expect(await readOutline(cachedCourse)).toBe('Module 1, Darts, Hems, Bias');
  });

  it('shows an image that staff add to a lesson', async () => {
    const { material, client, path } = await createCachedCourse();
    const staff = await createTestStaff(server);
    const { key } = await createTestFile(server, { purpose: 'material', uploaderId: staff.id });

    await staff.client
      .patch(`/materials/${material.id}`)
      .send({ body: `![Dart](/files/${key})` })
      .expect(200);

    const { modules } = await readBody(client, path);
    expect(modules[0].materials[0].images).toMatchObject([{ fileKey: key }]);
  });

  it('holds no completion of the student whose read filled the cache', async () => {
    const { course, modules, client, path } = await createCachedCourse();
    const classmate = await createTestStudent(server);
    await createTestEnrollment(server, { course, student: classmate });
    await client.post(`/modules/${modules[0].id}/complete`).expect(200);
    await classmate.client.post(`/modules/${modules[1].id}/complete`).expect(200);
    server.moduleCache.clear();
    await readBody(client, path);

    const content = await readBody(classmate.client, path);

    expect(content.modules).toMatchObject([
      { completedAt: null },
      { completedAt: expect.any(String) },
    ]);
  });

  it('returns 403 after a withdrawal', async () => {
    const { client, path } = await createCachedCourse();

    await server.database.execute(`update enrollments set status = 'withdrawn'`);

    expect((await client.get(path)).status).toBe(403);
  });
});

describe('cached catalogue page', () => {
  const readItems = async () => (await readBody(server.visitorClient, '/courses?limit=1')).items;

  async function createCachedPage() {
    for (const title of ['Bias', 'Drape', 'Grain']) await createTestCourse(server, { title });
    // One transaction gives every row the same version, as a restored backup does.
    await server.database.execute('update courses set seat_limit = 20');
    await readItems();
  }

  it('is reused while no row changes', async () => {
    await createCachedPage();

    expect(await countCacheWrites(server.catalogueCache, readItems)).toBe(0);
  });

  it.each([
    ['update courses set seats_taken = 1', { seatsLeft: 19 }],
    [`update courses set published = false where title = 'Bias'`, { title: 'Drape' }],
    [`delete from courses where title = 'Bias'`, { title: 'Drape' }],
    [
      `insert into modules (course_id, "order", title, summary) select id, 0, 'Hems', '' from courses`,
      { moduleCount: 1 },
    ],
  ])('shows the result of: %s', async (statement, expectedFields) => {
    await createCachedPage();

    await server.database.execute(statement);

    expect(await readItems()).toMatchObject([expectedFields]);
  });

  it('hides an unpublished course from a visitor after staff have listed it', async () => {
    await createTestCourse(server, { published: false });
    await readBody((await createTestStaff(server)).client, '/courses?limit=1&visibility=all');

    expect(await readItems()).toEqual([]);
  });
});
