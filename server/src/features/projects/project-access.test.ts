import { beforeEach, describe, expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let owner, project, item;

beforeEach(async () => {
  owner = await createTestStudent(server);
  project = await createTestProject(server, { owner });
  item = await createTestWorkItem(server, { project, caption: 'Suit' });
});

async function getStatusByCaller(sendRequest) {
  return {
    otherStudent: (await sendRequest(await createTestStudent(server))).status,
    staff: (await sendRequest(await createTestStaff(server))).status,
    visitor: (await sendRequest({ client: server.visitorClient })).status,
  };
}

async function postItem({ id, client }) {
  const { key: fileKey } = await createTestFile(server, { uploaderId: id });
  return client.post(`/projects/${project.id}/items`).send({ fileKey });
}

describe('while the item is in a shared portfolio', () => {
  beforeEach(async () => {
    await owner.client
      .patch('/portfolio')
      .send({ itemIds: [item.id], visibility: 'institute' })
      .expect(200);
  });

  it.each([
    ['read the project', ({ client }) => client.get(`/projects/${project.id}`)],
    [
      'change the project',
      ({ client }) => client.patch(`/projects/${project.id}`).send({ title: 'Silk' }),
    ],
    ['delete the project', ({ client }) => client.delete(`/projects/${project.id}`)],
    ['add an item', postItem],
    [
      'reorder the items',
      ({ client }) => client.put(`/projects/${project.id}/items/order`).send({ ids: [] }),
    ],
    ['change the item', ({ client }) => client.patch(`/items/${item.id}`).send({ caption: '' })],
    ['delete the item', ({ client }) => client.delete(`/items/${item.id}`)],
  ])('lets only the owner %s', async (_action, sendRequest) => {
    const { body: expectedProjects } = await owner.client.get('/projects');

    const statuses = await getStatusByCaller(sendRequest);

    expect(statuses).toEqual({ otherStudent: 404, staff: 403, visitor: 401 });
    expect((await owner.client.get('/projects')).body).toEqual(expectedProjects);
  });

  it.each(['original', 'thumbnail'])(
    'serves the %s of another item in the project only to the owner',
    async (variant) => {
      const { fileKey } = await createTestWorkItem(server, { project });
      const getFile = ({ client }) => client.get(`/files/${fileKey}`).query({ variant });

      const statuses = await getStatusByCaller(getFile);

      expect(statuses).toEqual({ otherStudent: 404, staff: 404, visitor: 401 });
      expect((await getFile(owner)).status).toBe(200);
    },
  );
});

it('returns 403 when staff list projects', async () => {
  const { client } = await createTestStaff(server);

  expect((await client.get('/projects')).status).toBe(403);
});

describe('for another student', () => {
  let client, ownProject;

  beforeEach(async () => {
    const student = await createTestStudent(server);
    client = student.client;
    ownProject = await createTestProject(server, { owner: student, title: 'Silk' });
  });

  it('lists only their own projects', async () => {
    expect((await client.get('/projects')).body.items).toMatchObject([{ title: 'Silk' }]);
  });

  it("returns id_taken for a create with the project's id", async () => {
    const values = { id: project.id, title: 'Silk', discipline: 'fashion' };

    expect((await client.post('/projects').send(values)).body.code).toBe('id_taken');
  });

  it("returns id_taken for a repeat of the item's create", async () => {
    const response = await client
      .post(`/projects/${project.id}/items`)
      .send({ id: item.id, fileKey: item.fileKey });

    expect(response.body.code).toBe('id_taken');
  });

  it("returns file_not_found for attaching the item's file", async () => {
    const response = await client
      .post(`/projects/${ownProject.id}/items`)
      .send({ fileKey: item.fileKey });

    expect(response.body.code).toBe('file_not_found');
  });
});
