import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import { File } from 'expo-file-system';
import { expoFileSystem as fileSystem } from './file-system';

// These run the library's JavaScript on the in-memory native module that it ships for Jest.

jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: jest.fn(),
  getInfoAsync: jest.fn(),
}));

const encodeText = (text) => Uint8Array.from(Buffer.from(text));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteDirectory('users');
});

it('creates a file and its directories on the first append', async () => {
  await fileSystem.appendBytes('users/1/downloads/a.part', encodeText('bias '));
  await fileSystem.appendBytes('users/1/downloads/a.part', encodeText('cut'));

  expect(await fileSystem.readText('users/1/downloads/a.part')).toBe('bias cut');
});

it('replaces a longer file with the written bytes', async () => {
  await fileSystem.writeFile('users/1/a.thumbnail', encodeText('herringbone'));
  await fileSystem.writeFile('users/1/a.thumbnail', encodeText('twill'));

  expect(await fileSystem.readText('users/1/a.thumbnail')).toBe('twill');
});

it.each(['writeFile', 'appendBytes'])('rejects %s of bytes on a full disk', async (method) => {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  handle.writeBytes.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  // As on Android, only a handle reports the failure.
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  await expect(fileSystem[method]('users/1/a', encodeText('twill'))).rejects.toThrow('ENOSPC');
});

it('replaces the target of a move', async () => {
  await fileSystem.writeFile('users/1/a.json', 'old');
  await fileSystem.writeFile('users/1/a.tmp', 'new');

  await fileSystem.moveFile('users/1/a.tmp', 'users/1/a.json');

  expect(await fileSystem.listFileNames('users/1')).toEqual(['a.json']);
  expect(await fileSystem.readText('users/1/a.json')).toBe('new');
});

it('keeps an imported file after its source is deleted', async () => {
  await fileSystem.writeFile('users/source.jpg', 'photo');

  await fileSystem.importFile(await fileSystem.getUri('users/source.jpg'), 'users/1/copy.jpg');
  await fileSystem.deleteFile('users/source.jpg');

  expect(await fileSystem.getFileSize('users/1/copy.jpg')).toBe(5);
});

it.each([
  ['readText', null],
  ['getFileSize', null],
  ['listFileNames', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('resolves %s of a missing path to %j', async (method, expectedResult) => {
  expect(await fileSystem[method]('users/missing')).toEqual(expectedResult);
});

it('hashes a file with the asynchronous call', async () => {
  getInfoAsync.mockResolvedValue({ exists: true, md5: '9e107d9d' });

  expect(await fileSystem.calculateMd5('users/1/brief.pdf')).toBe('9e107d9d');
});

it('reads the free space from the call that counts purgeable space', async () => {
  getFreeDiskStorageAsync.mockResolvedValue(9_000_000_000);

  expect(await fileSystem.getFreeBytes()).toBe(9_000_000_000);
});
