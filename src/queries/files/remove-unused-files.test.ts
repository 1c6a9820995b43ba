import { defineFileHolder } from '@/offline/files/file-holder';
import { getSavedPath } from '@/offline/files/saved-files';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { removeUnusedFiles } from './remove-unused-files';

const HOLDERS = ['sketches', 'boards'].map((name) =>
  defineFileHolder(name, [name], (fileKeys) => fileKeys),
);

function saveQuery({ cache }, name, fileKeys) {
  return cache.queryClient.fetchQuery({ queryKey: [name], queryFn: () => fileKeys, staleTime: 0 });
}

/** Saves a file that both holders refer to, and restarts, so that no query is in memory. */
async function openWithSharedFile() {
  const { api, device, session } = await openStudentSession();
  const path = getSavedPath(session, { fileKey: 'collar', variant: 'original' });
  await device.fileSystem.writeFile(path, 'pixels');
  for (const { name } of HOLDERS) await saveQuery(session, name, ['collar']);
  await removeUnusedFiles(session, HOLDERS);
  await session.close();
  return { device, path, session: await openTestSession({ api, device }) };
}

it('removes a file with its last reference', async () => {
  const { device, path, session } = await openWithSharedFile();
  for (const { name } of HOLDERS) await saveQuery(session, name, []);

  await removeUnusedFiles(session, HOLDERS);

  expect(device.fileSystem.listAllPaths()).not.toContain(path);
});

it('keeps a file that an unopened query of another holder refers to', async () => {
  const { device, path, session } = await openWithSharedFile();
  await saveQuery(session, 'sketches', []);

  await removeUnusedFiles(session, HOLDERS);

  expect(device.fileSystem.listAllPaths()).toContain(path);
});

it('keeps the files of a holder whose saved query cannot be read', async () => {
  const { device, path, session } = await openWithSharedFile();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.keyValueStorage, 'getItem').mockRejectedValue(new Error('SQLITE_IOERR'));

  await removeUnusedFiles(session, HOLDERS);

  expect(device.fileSystem.listAllPaths()).toContain(path);
});
