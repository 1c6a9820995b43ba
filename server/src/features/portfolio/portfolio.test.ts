import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createStudentWithItems } from '../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

it('starts private and empty', async () => {
  const { client } = await createTestStudent(server);

  const { body } = await client.get('/portfolio');

  expect(body).toMatchObject({
    title: 'My portfolio',
    bio: null,
    visibility: 'private',
    itemIds: [],
    items: [],
  });
});

it('creates one portfolio for concurrent first requests', async () => {
  const { client } = await createTestStudent(server);

  const responses = await Promise.all([1, 2, 3].map(() => client.get('/portfolio').expect(200)));

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('returns the items in the order of itemIds', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [
    { caption: 'Dress' },
    { caption: 'Suit' },
  ]);

  const { body } = await client.patch('/portfolio').send({ itemIds: itemIds.toReversed() });

  expect(body.items.map((item) => item.caption)).toEqual(['Suit', 'Dress']);
});

it('changes only the fields that a request sends', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}]);
  await client.patch('/portfolio').send({ title: ' Cloth ', itemIds, visibility: 'institute' });

  const { body } = await client.patch('/portfolio').send({ bio: 'Natural fibres' });

  expect(body).toMatchObject({
    title: 'Cloth',
    bio: 'Natural fibres',
    itemIds,
    visibility: 'institute',
  });
});

it.each([
  ['a repeated id', (ownId) => ownId],
  ['a deleted id', () => randomUUID()],
  ["another student's id", async () => (await createStudentWithItems(server, [{}])).itemIds[0]],
])('ignores %s', async (_description, getExtraId) => {
  const { client, itemIds } = await createStudentWithItems(server, [{}]);
  const extraId = await getExtraId(itemIds[0]);

  const { body } = await client.patch('/portfolio').send({ itemIds: [extraId, ...itemIds] });

  expect(body.itemIds).toEqual(itemIds);
});

it('holds 40 items', async () => {
  const { client, itemIds } = await createStudentWithItems(server, Array(40).fill({}));

  const { body } = await client.patch('/portfolio').send({ itemIds });

  expect(body.items).toHaveLength(40);
});

it.each([
  ['itemIds', Array.from({ length: 41 }, () => randomUUID())],
  ['title', '  '],
  ['bio', 'a'.repeat(1001)],
  ['visibility', 'public'],
])('refuses an invalid %s', async (field, value) => {
  const { client } = await createTestStudent(server);

  const { body } = await client
    .patch('/portfolio')
    .send({ [field]: value })
    .expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it('removes an item that is deleted from its project', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}, {}]);
  await client.patch('/portfolio').send({ itemIds });

  await client.delete(`/items/${itemIds[0]}`);

  expect((await client.get('/portfolio')).body.itemIds).toEqual([itemIds[1]]);
});

it('accepts a list while the project of its items is being deleted', async () => {
  const { client, itemIds, project } = await createStudentWithItems(server, [{}, {}, {}]);
  await client.patch('/portfolio').send({ itemIds });

  await Promise.all([
    client.patch('/portfolio').send({ itemIds: itemIds.toReversed() }).expect(200),
    client.delete(`/projects/${project.id}`).expect(204),
  ]);

  expect((await client.get('/portfolio')).body.items).toEqual([]);
});

it('returns 403 to staff', async () => {
  const { client } = await createTestStaff(server);

  expect((await client.get('/portfolio')).status).toBe(403);
});
