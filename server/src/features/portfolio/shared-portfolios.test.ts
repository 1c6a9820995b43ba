import { expect, it } from 'vitest';
import { createTestPortfolio } from '../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

function createSharedPortfolio(values = {}) {
  return createTestPortfolio(server, { visibility: 'institute', ...values });
}

/** The paths of the portfolio, its first item's file and that file's thumbnail. */
async function listReadPaths(owner) {
  const [{ fileKey }] = (await owner.client.get('/portfolio')).body.items;
  return [`/portfolios/${owner.id}`, `/files/${fileKey}`, `/files/${fileKey}?variant=thumbnail`];
}

function getStatuses({ client }, paths) {
  return Promise.all(paths.map(async (path) => (await client.get(path)).status));
}

it('lists only shared portfolios', async () => {
  await createSharedPortfolio({ title: 'Shared' });
  await createTestPortfolio(server, { title: 'Private' });
  const { client } = await createTestStaff(server);

  const { body } = await client.get('/portfolios');

  expect(body.items).toMatchObject([{ title: 'Shared', owner: { fullName: 'Asha Verma' } }]);
});

it('previews the first 3 items', async () => {
  await createSharedPortfolio({ items: ['a', 'b', 'c', 'd'].map((caption) => ({ caption })) });
  const { client } = await createTestStaff(server);

  const { body } = await client.get('/portfolios');

  expect(body.items[0].previewItems.map((item) => item.caption)).toEqual(['a', 'b', 'c']);
});

it('pages from the most recently changed', async () => {
  await createSharedPortfolio({ title: 'Older' });
  server.clock.advanceTime(1000);
  await createSharedPortfolio({ title: 'Newer' });
  const { client } = await createTestStaff(server);
  const { nextCursor } = (await client.get('/portfolios?limit=1')).body;

  const { body } = await client.get('/portfolios').query({ limit: 1, cursor: nextCursor });

  expect(body).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
});

it("searches the owner's name without accents", async () => {
  await createSharedPortfolio();
  await createSharedPortfolio({ profile: { fullName: 'Tomás Brito' } });
  const { client } = await createTestStaff(server);

  const { body } = await client.get('/portfolios?q=tomas');

  expect(body.items.map(({ owner }) => owner.fullName)).toEqual(['Tomás Brito']);
});

it.each(['/portfolios', '/portfolios/:ownerId'])(
  "omits the project's id and title from %s",
  async (path) => {
    const { id, project } = await createSharedPortfolio();
    const { client } = await createTestStaff(server);

    const { text } = await client.get(path.replace(':ownerId', id)).expect(200);

    expect(text).not.toMatch(new RegExp(`${project.id}|${project.title}`));
  },
);

it('serves a shared portfolio and its files to staff', async () => {
  const paths = await listReadPaths(await createSharedPortfolio());

  expect(await getStatuses(await createTestStaff(server), paths)).toEqual([200, 200, 200]);
});

it('serves nothing to staff after sharing is turned off', async () => {
  const owner = await createSharedPortfolio();
  const paths = await listReadPaths(owner);

  await owner.client.patch('/portfolio').send({ visibility: 'private' });

  expect(await getStatuses(await createTestStaff(server), paths)).toEqual([404, 404, 404]);
});

it("stops serving an item's files to staff when it leaves the portfolio", async () => {
  const owner = await createSharedPortfolio();
  const paths = await listReadPaths(owner);

  await owner.client.patch('/portfolio').send({ itemIds: [] });

  expect(await getStatuses(await createTestStaff(server), paths)).toEqual([200, 404, 404]);
});

it('serves nothing to another student', async () => {
  const paths = ['/portfolios', ...(await listReadPaths(await createSharedPortfolio()))];

  expect(await getStatuses(await createTestStudent(server), paths)).toEqual([403, 403, 404, 404]);
});
