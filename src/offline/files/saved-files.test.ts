import { createTestCourse, createTestFile } from '@dev/testing/factories';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { saveFile } from './saved-files';

let api, device, session, reference;

beforeEach(async () => {
  ({ api, device, session } = await openStudentSession());
  const { fileKey } = createTestFile(api, { kind: 'image', bytes: Buffer.from('cover') });
  createTestCourse(api, { coverKey: fileKey });
  reference = { fileKey, variant: 'original' };
});

it('opens a saved file offline after an update has moved the app’s storage', async () => {
  await saveFile(session, reference);
  device.fileSystem.moveRoot();
  device.setNetwork('offline');

  const path = await saveFile(await openTestSession({ api, device }), reference);

  expect(await device.fileSystem.readText(path)).toBe('cover');
});

it('saves one file for two concurrent callers', async () => {
  await Promise.all([saveFile(session, reference), saveFile(session, reference)]);

  expect(device.fileSystem.listAllPaths()).toHaveLength(1);
});

it.each(['text/html', 'application/json'])(
  'does not save a response of type %s as an image',
  async (contentType) => {
    api.interceptRequests(
      '*',
      () => new Response('{}', { headers: { 'Content-Type': contentType } }),
    );

    await expect(saveFile(session, reference)).rejects.toMatchObject({
      code: 'unexpected_response',
    });

    expect(device.fileSystem.listAllPaths()).toEqual([]);
  },
);

it('does not save a file that arrives after its session has closed', async () => {
  const releaseResponses = api.delayResponses('GET /files/{key}');
  const result = saveFile(session, reference);
  await session.close();

  releaseResponses();
  await result;

  expect(device.fileSystem.listAllPaths()).toEqual([]);
});

it('deletes a temporary file at the next start', async () => {
  await saveFile(session, { ...reference, isTemporary: true });

  await openTestSession({ api, device });

  expect(device.fileSystem.listAllPaths()).toEqual([]);
});
