import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestPortfolio } from '../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
const PDF = { mime: 'application/pdf', pageCount: 16 };

async function createSection(client, title = 'Linen capsule') {
  return (await client.post('/portfolio/sections').send({ title }).expect(201)).body;
}

const readPortfolio = async (client) => (await client.get('/portfolio')).body;

describe('sections', () => {
  it('creates one section for a repeated id', async () => {
    const { client } = await createTestPortfolio(server, {});
    const section = { id: randomUUID(), title: 'Linen capsule', description: 'One cloth.' };
    await client.post('/portfolio/sections').send(section).expect(201);

    await client.post('/portfolio/sections').send(section).expect(200);

    expect((await readPortfolio(client)).sections).toEqual([section]);
  });

  it('keeps a section that a reorder does not name at the end', async () => {
    const { client } = await createTestPortfolio(server, {});
    const first = await createSection(client, 'Linen');
    await createSection(client, 'Prints');
    const third = await createSection(client, 'Denim');

    const { body } = await client
      .put('/portfolio/sections/order')
      .send({ ids: [third.id, first.id] });

    expect(body.sections.map(({ title }) => title)).toEqual(['Denim', 'Linen', 'Prints']);
  });

  it('keeps the items of a deleted section', async () => {
    const { client, itemIds } = await createTestPortfolio(server, {});
    const { id: sectionId } = await createSection(client);
    await client.patch(`/portfolio/items/${itemIds[0]}`).send({ sectionId }).expect(200);

    await client.delete(`/portfolio/sections/${sectionId}`).expect(204);

    expect(await readPortfolio(client)).toMatchObject({
      itemIds,
      sections: [],
      itemSettings: [{ sectionId: null }],
    });
  });

  it('returns 409 for deleting a section whose text has changed', async () => {
    const { client } = await createTestPortfolio(server, {});
    const { id } = await createSection(client);
    await client.patch(`/portfolio/sections/${id}`).send({ description: 'Cut whole.' }).expect(200);

    const response = await client
      .delete(`/portfolio/sections/${id}`)
      .send({ expectedValues: { description: null } });

    expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  });

  it.each(['patch', 'delete'])(
    "returns 404 for a %s of another student's section",
    async (method) => {
      const { id } = await createSection((await createTestPortfolio(server, {})).client);
      const { client } = await createTestPortfolio(server, {});

      expect(
        (await client[method](`/portfolio/sections/${id}`).send({ title: 'Mine' })).status,
      ).toBe(404);
    },
  );

  it("shows staff a shared portfolio's sections, and no project title", async () => {
    const student = await createTestPortfolio(server, { visibility: 'institute' });
    await createSection(student.client, 'Summer shirts');
    const staff = await createTestStaff(server);

    const { text } = await staff.client.get(`/portfolios/${student.id}`);

    expect(text).toContain('Summer shirts');
    expect(text).not.toContain(student.project.title);
  });
});

describe('item settings', () => {
  it('stores the chosen pages once each, in ascending order', async () => {
    const { client, itemIds } = await createTestPortfolio(server, { items: [PDF] });

    const { body } = await client
      .patch(`/portfolio/items/${itemIds[0]}`)
      .send({ pageNumbers: [12, 3, 12] });

    expect(body.pageNumbers).toEqual([3, 12]);
  });

  it('refuses a page that the PDF does not have', async () => {
    const { client, itemIds } = await createTestPortfolio(server, { items: [PDF] });

    const { body } = await client
      .patch(`/portfolio/items/${itemIds[0]}`)
      .send({ pageNumbers: [17] });

    expect(body.fieldErrors).toEqual({ pageNumbers: 'too_big' });
  });

  it("returns 404 for another student's section", async () => {
    const { id: sectionId } = await createSection((await createTestPortfolio(server, {})).client);
    const { client, itemIds } = await createTestPortfolio(server, {});

    const response = await client.patch(`/portfolio/items/${itemIds[0]}`).send({ sectionId });

    expect(response).toMatchObject({
      status: 404,
      body: { fieldErrors: { sectionId: 'not_found' } },
    });
  });

  it('keeps the settings when the items are reordered', async () => {
    const { client, itemIds } = await createTestPortfolio(server, { items: [{}, {}] });
    await client.patch(`/portfolio/items/${itemIds[0]}`).send({ hasOwnPage: true }).expect(200);

    const { body } = await client.put('/portfolio/items/order').send({ ids: itemIds.toReversed() });

    expect(body.itemSettings.map(({ hasOwnPage }) => hasOwnPage)).toEqual([false, true]);
  });
});

describe('contact details', () => {
  it('has none until the student adds them', async () => {
    const { client } = await createTestPortfolio(server, { profile: { phone: '020 7946 0000' } });

    expect(await readPortfolio(client)).toMatchObject({ contactEmail: null, contactPhone: null });
  });

  it('adds https:// to an address without a scheme', async () => {
    const { client } = await createTestPortfolio(server, { contactUrl: ' example.com/asha ' });

    expect((await readPortfolio(client)).contactUrl).toBe('https://example.com/asha');
  });

  it('refuses a javascript: address', async () => {
    const { client } = await createTestPortfolio(server, {});

    expect(
      (await client.patch('/portfolio').send({ contactUrl: 'javascript:alert(1)' })).status,
    ).toBe(400);
  });
});
