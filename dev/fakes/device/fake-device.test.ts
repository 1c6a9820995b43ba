import { createTestDevice } from '../../testing/fakes';

const MEGABYTE_TEXT = 'a'.repeat(1024 * 1024);

it('cannot read a row of more than 2 MB', async () => {
  const { keyValueStorage } = createTestDevice();

  await keyValueStorage.setItem('key', `${MEGABYTE_TEXT.repeat(2)}a`);

  await expect(keyValueStorage.getItem('key')).rejects.toThrow('Row too big');
});

it('refuses a row that takes the total past 6 MB', async () => {
  const { keyValueStorage } = createTestDevice();
  for (const key of ['1', '2', '3', '4', '5']) await keyValueStorage.setItem(key, MEGABYTE_TEXT);

  await expect(keyValueStorage.setItem('6', MEGABYTE_TEXT)).rejects.toThrow('SQLITE_FULL');
});

it('subtracts written bytes from the free space', async () => {
  const { fileSystem } = createTestDevice();
  fileSystem.setFreeBytes(100);

  await fileSystem.appendBytes('downloads/file', new Uint8Array(60));

  expect(await fileSystem.getFreeBytes()).toBe(40);
});

it('invalidates an absolute URI when the root moves', async () => {
  const { fileSystem } = createTestDevice();
  await fileSystem.writeFile('file', 'content');
  const uri = await fileSystem.getUri('file');

  fileSystem.moveRoot();

  await expect(fileSystem.importFile(uri, 'copy')).rejects.toThrow('ENOENT');
});
