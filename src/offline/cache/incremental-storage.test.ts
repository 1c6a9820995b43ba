import { createTestDevice } from '@dev/testing/fakes';
import { createIncrementalStorage } from './incremental-storage';
import { openQueryStorage } from './query-storage';

const QUERY_KEY = ['roster', 'course-1'];
const PAGES = [{ items: ['Asha'] }, { items: ['Nia'] }, { items: ['Yuki'] }];

let queryStorage, storage;

const buildList = (pages) => ({ pages, pageParams: pages.map((_, index) => `cursor-${index}`) });

beforeEach(async () => {
  queryStorage = await openQueryStorage(createTestDevice(), 'queries');
  storage = createIncrementalStorage(queryStorage);
  await storage.writeQuery(QUERY_KEY, buildList(PAGES));
});

it('restores every page', async () => {
  expect(await createIncrementalStorage(queryStorage).readQuery(QUERY_KEY)).toEqual(
    buildList(PAGES),
  );
});

it('restores a list that was stored whole', async () => {
  await queryStorage.writeQuery(['catalogue'], buildList(PAGES));

  expect(await storage.readQuery(['catalogue'])).toEqual(buildList(PAGES));
});

it('does not write an unchanged page again', async () => {
  const writeQuery = jest.spyOn(queryStorage, 'writeQuery');

  await storage.writeQuery(QUERY_KEY, buildList(PAGES.with(2, { items: ['Zoë'] })));

  expect(JSON.stringify(writeQuery.mock.calls)).not.toContain('Nia');
});

it('does not write an unchanged page again after a restart', async () => {
  const nextStorage = createIncrementalStorage(queryStorage);
  const { pages } = await nextStorage.readQuery(QUERY_KEY);
  const writeQuery = jest.spyOn(queryStorage, 'writeQuery');

  await nextStorage.writeQuery(QUERY_KEY, buildList(pages.with(2, { items: ['Zoë'] })));

  expect(JSON.stringify(writeQuery.mock.calls)).not.toContain('Nia');
});

it('keeps the unchanged pages of an edited list that was stored whole', async () => {
  await queryStorage.writeQuery(['catalogue'], buildList(PAGES));
  const { pages } = await storage.readQuery(['catalogue']);
  const editedList = buildList(pages.with(0, { items: ['Zoë'] }));

  await storage.writeQuery(['catalogue'], editedList);

  expect(await storage.readQuery(['catalogue'])).toEqual(editedList);
});

it('removes the pages that a shorter list no longer has', async () => {
  await storage.writeQuery(QUERY_KEY, buildList(PAGES.slice(0, 1)));

  expect(queryStorage.listQueryKeys()).toEqual([QUERY_KEY]);
});

it('removes every page with its list', async () => {
  await storage.removeQuery(QUERY_KEY);

  expect(queryStorage.listQueryKeys()).toEqual([]);
});
