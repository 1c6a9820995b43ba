import { createTestDevice } from '@dev/testing/fakes';
import { openQueryStorage } from './query-storage';

const QUERY_KEY = ['course-content', 'course-1'];
const LARGE_TEXT = 'a'.repeat(3_000_000);

let device, storage;

const reopenStorage = () => openQueryStorage(device, 'queries');

beforeEach(async () => {
  device = createTestDevice();
  storage = await reopenStorage();
});

it('restores a result that is larger than Android’s row limit', async () => {
  await storage.writeQuery(QUERY_KEY, 'Short lesson');

  await storage.writeQuery(QUERY_KEY, LARGE_TEXT);

  expect(await (await reopenStorage()).readQuery(QUERY_KEY)).toHaveLength(3_000_000);
});

it('deletes the file of a result that now fits a row', async () => {
  await storage.writeQuery(QUERY_KEY, LARGE_TEXT);

  await storage.writeQuery(QUERY_KEY, 'Short lesson');

  expect(device.fileSystem.listAllPaths()).toEqual([]);
});

it('stores the results after the first 64 as files, which reserves database capacity for the queues', async () => {
  for (let index = 0; index < 65; index += 1) await storage.writeQuery([`query-${index}`], 'Text');

  expect(device.fileSystem.listAllPaths()).toEqual(['queries/query-64.json']);
});

it('keeps the previous result when its replacement does not fit the disk', async () => {
  await storage.writeQuery(QUERY_KEY, LARGE_TEXT);
  device.fileSystem.setFreeBytes(1000);

  await expect(storage.writeQuery(QUERY_KEY, `${LARGE_TEXT}b`)).rejects.toThrow('ENOSPC');

  expect(await (await reopenStorage()).readQuery(QUERY_KEY)).toHaveLength(3_000_000);
});

it('lists the keys of rows and files, but not of an interrupted write', async () => {
  await storage.writeQuery(['dashboard'], 'Summary');
  await storage.writeQuery(QUERY_KEY, LARGE_TEXT);
  await device.fileSystem.writeFile('queries/catalogue.json.tmp', '{"vers');

  expect((await reopenStorage()).listQueryKeys()).toEqual([['dashboard'], QUERY_KEY]);
});

it.each([
  ['a row', 'Short lesson'],
  ['a file', LARGE_TEXT],
])('removes a result that is stored as %s', async (_storageType, data) => {
  await storage.writeQuery(QUERY_KEY, data);

  await storage.removeQuery(QUERY_KEY);

  expect((await reopenStorage()).listQueryKeys()).toEqual([]);
});

it.each([[{ discipline: 'fashion' }], ['week 1/2'], ['1.5'], [undefined]])(
  'refuses the key part %j',
  async (keyPart) => {
    await expect(storage.writeQuery(['search', keyPart], [])).rejects.toThrow('cannot be saved');
  },
);
