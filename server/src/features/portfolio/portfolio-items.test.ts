import { expect, it } from 'vitest';
import { createStudentWithItems } from '../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

const addItems = (client, itemIds) => client.post('/portfolio/items').send({ itemIds });
const listItemIds = async (client) => (await client.get('/portfolio')).body.itemIds;

it('appends only the items that are not listed yet', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}, {}]);
  await addItems(client, [itemIds[1]]);

  const { body } = await addItems(client, itemIds);

  expect(body.itemIds).toEqual([itemIds[1], itemIds[0]]);
});

it("ignores another student's item", async () => {
  const { client } = await createStudentWithItems(server, []);
  const { itemIds } = await createStudentWithItems(server, [{}]);

  const { body } = await addItems(client, itemIds);

  expect(body.itemIds).toEqual([]);
});

it('keeps each of several concurrent additions', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}, {}, {}, {}]);

  await Promise.all(itemIds.map((id) => addItems(client, [id])));

  expect((await listItemIds(client)).toSorted()).toEqual(itemIds.toSorted());
});

it('returns 409 for a 41st item, but not for a repeat', async () => {
  const { client, itemIds } = await createStudentWithItems(server, Array(41).fill({}));
  await addItems(client, itemIds.slice(1));

  expect((await addItems(client, [itemIds[0]])).body.code).toBe('portfolio_full');
  expect((await addItems(client, [itemIds[1]])).status).toBe(200);
});

it('removes one item, and accepts a repeat', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}, {}]);
  await addItems(client, itemIds);

  await client.delete(`/portfolio/items/${itemIds[0]}`).expect(204);
  await client.delete(`/portfolio/items/${itemIds[0]}`).expect(204);

  expect(await listItemIds(client)).toEqual([itemIds[1]]);
});

it('neither adds nor removes an item in a reorder', async () => {
  const { client, itemIds } = await createStudentWithItems(server, [{}, {}, {}, {}]);
  const [dress, jacket, skirt, coat] = itemIds;
  await addItems(client, [coat, dress, jacket]);

  await client.put('/portfolio/items/order').send({ ids: [jacket, skirt, dress] });

  expect(await listItemIds(client)).toEqual([jacket, dress, coat]);
});
