import {
  enqueuePhoto,
  installQueueTimers,
  openQueueSession,
  recordRequestSeconds,
  runQueues,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';

beforeEach(installQueueTimers);

const listUploads = ({ uploadQueue }) => Object.values(uploadQueue.store.getState());

it('retries after 2, 4 and 8 s', async () => {
  const { api, session } = await openQueueSession();
  api.dropRequests(UPLOAD_ROUTE);

  await enqueuePhoto(session);

  expect(await recordRequestSeconds(api, UPLOAD_ROUTE, 40)).toEqual([0, 2, 6, 14]);
});

it('keeps a failed upload with its file after the last retry', async () => {
  const { api, device, session } = await openQueueSession();
  api.dropRequests(UPLOAD_ROUTE);

  await enqueuePhoto(session);
  await recordRequestSeconds(api, UPLOAD_ROUTE, 20);

  expect(listUploads(session)).toMatchObject([{ status: 'failed', errorCode: 'unreachable' }]);
  expect(device.fileSystem.listAllPaths()).toHaveLength(1);
});

it('does not repeat a refused upload', async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(UPLOAD_ROUTE, { code: 'file_too_large' });

  await enqueuePhoto(session);

  expect(await recordRequestSeconds(api, UPLOAD_ROUTE, 20)).toEqual([0]);
});

it('repeats an upload that makes no progress for two minutes', async () => {
  const { api, session } = await openQueueSession();
  api.delayResponses(UPLOAD_ROUTE, { count: 1 });

  await enqueuePhoto(session);

  expect(await recordRequestSeconds(api, UPLOAD_ROUTE, 125)).toEqual([0, 122]);
});

it('uses no retry while offline', async () => {
  const { api, device, session } = await openQueueSession();
  device.setNetwork('offline');

  await enqueuePhoto(session);
  await recordRequestSeconds(api, UPLOAD_ROUTE, 20);

  expect(listUploads(session)).toMatchObject([{ status: 'pending' }]);
});

it('resumes on reconnection after an unstable connection exhausted the retries', async () => {
  const { api, device, session } = await openQueueSession();
  api.dropRequests(UPLOAD_ROUTE, { count: 4 });
  await enqueuePhoto(session);
  await recordRequestSeconds(api, UPLOAD_ROUTE, 20);
  device.setNetwork('offline');

  device.setNetwork('cellular');
  await runQueues();

  expect(listUploads(session)).toMatchObject([{ status: 'uploaded' }]);
});

it('stores one file when the response to an upload is lost', async () => {
  const { api, session } = await openQueueSession();
  api.dropResponses(UPLOAD_ROUTE, { count: 1 });

  const fileKey = await enqueuePhoto(session);

  expect(await recordRequestSeconds(api, UPLOAD_ROUTE, 20)).toEqual([0, 2]);
  expect(api.database.files.listRows()).toMatchObject([{ id: fileKey }]);
});

it('uploads its own copy after an app update has moved the storage', async () => {
  const { api, device, session, restartSession } = await openQueueSession();
  device.setNetwork('offline');
  const fileKey = await enqueuePhoto(session);
  await enqueueEdit(session, { type: 'create', id: 'sleeve', fileKey });
  device.fileSystem.moveRoot();

  await restartSession();
  device.setNetwork('wifi');
  await runQueues();

  expect(api.database.files.listRows()).toMatchObject([{ id: fileKey }]);
});

it('replaces its copy of an attached photo with a thumbnail', async () => {
  const { device, session } = await openQueueSession();
  const fileKey = await enqueuePhoto(session);

  await enqueueEdit(session, { type: 'create', id: 'sleeve', fileKey });
  await runQueues();

  expect(device.fileSystem.listAllPaths()).toEqual([
    expect.stringContaining(`${fileKey}.thumbnail`),
  ]);
});

it('leaves no copy when its record cannot be stored', async () => {
  const { device, session } = await openQueueSession();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(enqueuePhoto(session)).rejects.toThrow('SQLITE_FULL');

  expect(device.fileSystem.listAllPaths()).toEqual([]);
});

describe('at the next start', () => {
  it('keeps only the upload that a draft declares', async () => {
    const { device, session, restartSession } = await openQueueSession();
    await enqueuePhoto(session);
    const fileKey = await enqueuePhoto(session);
    await session.drafts.putRecord({ id: 'lesson', values: {}, fileKeys: [fileKey] });

    expect(listUploads(await restartSession())).toMatchObject([{ id: fileKey }]);
    expect(device.fileSystem.listAllPaths()).toHaveLength(1);
  });

  it('deletes a copy whose record was never written', async () => {
    const { device, session, restartSession } = await openQueueSession();
    await device.fileSystem.writeFile(`${session.scopes.uploads}/interrupted.jpg`, 'pixels');

    await restartSession();

    expect(device.fileSystem.listAllPaths()).toEqual([]);
  });
});
