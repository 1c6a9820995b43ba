import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import { listMediaFiles } from '../../../test/support/file-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { projects } from '../../db/schema/projects.ts';

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await createTestStudent(server);
});

function postProject(values) {
  return owner.client
    .post('/projects')
    .send({ title: 'Linen capsule', discipline: 'fashion', ...values });
}

async function listTitles(query = {}) {
  const { body } = await owner.client.get('/projects').query(query);
  return { titles: body.items.map(({ title }) => title), nextCursor: body.nextCursor };
}

describe('POST /projects', () => {
  it('creates an empty project with status idea', async () => {
    const response = await postProject({ title: ' Linen capsule ', description: '' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ownerId: owner.id,
      title: 'Linen capsule',
      description: null,
      courseId: null,
      status: 'idea',
      items: [],
    });
  });

  it('stores a title as one line', async () => {
    const { body } = await postProject({ title: 'Linen\r\ncapsule' });

    expect(body.title).toBe('Linen capsule');
  });

  it('accepts a title of 80 emoji', async () => {
    const title = '🧵'.repeat(80);

    expect((await postProject({ title })).body.title).toBe(title);
  });

  it('accepts the longest title and description', async () => {
    const response = await postProject({ title: 'é'.repeat(80), description: 'é'.repeat(2000) });

    expect(response.status).toBe(201);
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a description of 2001 characters', { description: 'a'.repeat(2001) }],
    ['an unknown status', { status: 'archived' }],
  ])('returns 400 and names the field for %s', async (_case, values) => {
    const response = await postProject(values);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(values));
  });

  it('creates one project when concurrent requests have the same id', async () => {
    const id = randomUUID();

    const responses = await Promise.all([postProject({ id }), postProject({ id })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(await server.database.$count(projects)).toBe(1);
  });

  it('keeps a later edit when the create is repeated', async () => {
    const { id } = await createTestProject(server, { owner, title: 'Silk capsule' });

    expect((await postProject({ id })).body.title).toBe('Silk capsule');
  });

  it('links an unpublished course that the student is enrolled in', async () => {
    const course = await createTestCourse(server, { published: false });
    await createTestEnrollment(server, { course, student: owner });

    expect((await postProject({ courseId: course.id })).body.courseId).toBe(course.id);
  });

  it('returns 404 for any other unpublished course', async () => {
    const course = await createTestCourse(server, { published: false });

    expect((await postProject({ courseId: course.id })).status).toBe(404);
  });
});

describe('GET /projects', () => {
  it('lists first the project whose item changed last', async () => {
    const project = await createTestProject(server, { owner, title: 'Linen' });
    const item = await createTestWorkItem(server, { project });
    await createTestProject(server, { owner, title: 'Silk' });
    server.clock.advanceTime(1000);

    await owner.client.patch(`/items/${item.id}`).send({ caption: 'Sleeve' });

    expect((await listTitles()).titles).toEqual(['Linen', 'Silk']);
  });

  it('returns each project once across pages when updatedAt is equal', async () => {
    const updatedAt = new Date();
    for (const title of ['Linen', 'Silk', 'Wool'])
      await createTestProject(server, { owner, title, updatedAt });

    const firstPage = await listTitles({ limit: 2 });
    const secondPage = await listTitles({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.titles, ...secondPage.titles].sort()).toEqual(['Linen', 'Silk', 'Wool']);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('PATCH /projects/:id', () => {
  it('keeps both of two concurrent edits of different fields', async () => {
    const path = `/projects/${(await createTestProject(server, { owner })).id}`;

    await Promise.all([
      owner.client.patch(path).send({ title: 'Silk' }),
      owner.client.patch(path).send({ status: 'review' }),
    ]);

    expect((await owner.client.get(path)).body).toMatchObject({ title: 'Silk', status: 'review' });
  });

  it('unlinks the course when courseId is null', async () => {
    const course = await createTestCourse(server);
    const { id } = await createTestProject(server, { owner, courseId: course.id });

    const response = await owner.client.patch(`/projects/${id}`).send({ courseId: null });

    expect(response.body.courseId).toBeNull();
  });
});

describe('DELETE /projects/:id', () => {
  it('deletes the project and the files of its items', async () => {
    const project = await createTestProject(server, { owner });
    await createTestWorkItem(server, { project });
    await createTestWorkItem(server, { project });

    await owner.client.delete(`/projects/${project.id}`).expect(204);
    await server.runPendingJobs();

    expect((await listTitles()).titles).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });
});
