import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestFile,
  listMediaFiles,
  uploadTestFile,
} from '../../../test/support/file-factories.ts';
import { createTestPdf } from '../../../test/support/media-fixtures.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let owner, project;

beforeEach(async () => {
  owner = await createTestStudent(server);
  project = await createTestProject(server, { owner });
});

async function postItem(values = {}) {
  const fileKey = values.fileKey ?? (await createTestFile(server, { uploaderId: owner.id })).key;
  return owner.client.post(`/projects/${project.id}/items`).send({ fileKey, ...values });
}

function createItems(captions) {
  return Promise.all(
    captions.map((caption, order) => createTestWorkItem(server, { project, caption, order })),
  );
}

const fillProject = (itemCount) => createItems(Array(itemCount).fill(null));

async function listCaptions() {
  const { body } = await owner.client.get(`/projects/${project.id}`);
  return body.items.map(({ caption }) => caption);
}

describe('POST /projects/:id/items', () => {
  it("gives a PDF item its page count and its first page's size", async () => {
    const upload = await uploadTestFile(owner.client, await createTestPdf(['Front', 'Back']));

    const response = await postItem({ fileKey: upload.body.fileKey });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ pageCount: 2, width: 595, height: 842 });
  });

  it('appends an item without an order', async () => {
    await createItems(['Suit', 'Dress']);

    await postItem({ caption: 'Shirt' });

    expect(await listCaptions()).toEqual(['Suit', 'Dress', 'Shirt']);
  });

  it('sorts an item that arrives late by its order', async () => {
    await postItem({ caption: 'Dress', order: 1 });

    await postItem({ caption: 'Suit', order: 0 });

    expect(await listCaptions()).toEqual(['Suit', 'Dress']);
  });

  it('creates one item when concurrent requests have the same id', async () => {
    const values = { id: randomUUID(), caption: 'Suit' };

    const responses = await Promise.all([postItem(values), postItem(values)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(await listCaptions()).toEqual(['Suit']);
  });

  it('accepts 2 of 10 concurrent items when the project has 58', async () => {
    await fillProject(58);

    const responses = await Promise.all(Array.from({ length: 10 }, () => postItem()));

    expect(responses.filter(({ body }) => body.code === 'project_full')).toHaveLength(8);
    expect(await listCaptions()).toHaveLength(60);
  });

  it('returns 200 when the create of the 60th item is repeated', async () => {
    const { id, fileKey } = (await fillProject(60)).at(-1);

    expect((await postItem({ id, fileKey })).status).toBe(200);
  });

  it.each([
    [201, 300],
    [400, 301],
  ])('returns %i for a caption of %i characters', async (expectedStatus, length) => {
    expect((await postItem({ caption: 'a'.repeat(length) })).status).toBe(expectedStatus);
  });
});

describe('PUT /projects/:id/items/order', () => {
  const putOrder = (ids) =>
    owner.client.put(`/projects/${project.id}/items/order`).send({ ids }).expect(200);

  it('stores the order', async () => {
    const [suit, dress, shirt] = await createItems(['Suit', 'Dress', 'Shirt']);

    await putOrder([shirt.id, suit.id, dress.id]);

    expect(await listCaptions()).toEqual(['Shirt', 'Suit', 'Dress']);
  });

  it('ignores a deleted id', async () => {
    const [suit, dress] = await createItems(['Suit', 'Dress']);

    await putOrder([dress.id, randomUUID(), suit.id]);

    expect(await listCaptions()).toEqual(['Dress', 'Suit']);
  });

  it('keeps an unlisted item at the end', async () => {
    const [, dress, shirt] = await createItems(['Suit', 'Dress', 'Shirt']);

    await putOrder([shirt.id, dress.id]);

    expect(await listCaptions()).toEqual(['Shirt', 'Dress', 'Suit']);
  });

  it('does not change an item of another project', async () => {
    const otherProject = await createTestProject(server, { owner });
    const otherItem = await createTestWorkItem(server, { project: otherProject, order: 7 });

    await putOrder([otherItem.id]);

    const { body } = await owner.client.get(`/projects/${otherProject.id}`);
    expect(body.items).toMatchObject([{ order: 7 }]);
  });
});

describe('PATCH /items/:id', () => {
  it.each([
    [{ caption: ' Linen suit ' }, 'Linen suit'],
    [{ caption: '' }, null],
    [{}, 'Suit'],
  ])('given %j, stores the caption %j', async (changes, expectedCaption) => {
    const [item] = await createItems(['Suit']);

    await owner.client.patch(`/items/${item.id}`).send(changes).expect(200);

    expect(await listCaptions()).toEqual([expectedCaption]);
  });
});

describe('DELETE /items/:id', () => {
  it('deletes the item with its file and thumbnail', async () => {
    const [item] = await createItems(['Suit']);

    await owner.client.delete(`/items/${item.id}`).expect(204);
    await server.runPendingJobs();

    expect(await listCaptions()).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('keeps a file that another item refers to', async () => {
    const [{ id, fileKey }] = await createItems(['Suit']);
    await postItem({ fileKey });

    await owner.client.delete(`/items/${id}`).expect(204);
    await server.runPendingJobs();

    expect((await owner.client.get(`/files/${fileKey}`)).status).toBe(200);
  });
});
