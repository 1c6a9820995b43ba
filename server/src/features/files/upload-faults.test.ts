import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { eq } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { listMediaFiles, uploadTestFile } from '../../../test/support/file-factories.ts';
import { createTestJpeg, readFixture } from '../../../test/support/media-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { users } from '../../db/schema/users.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const jpeg = await createTestJpeg();

afterEach(() => vi.restoreAllMocks());

/** Sends the first 10 kB of a photo and leaves the request open. */
async function startUpload({ purpose = 'work', headers = {} } = {}) {
  const user = await createTestStaff(server);
  const request = createRequest(`${server.url}/files?purpose=${purpose}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=end',
      ...headers,
    },
  });
  request.on('error', () => undefined);
  onTestFinished(() => request.destroy());
  request.write('--end\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  request.write(Buffer.concat([jpeg], 10_000));
  return { request, user };
}

function waitForPartialFile() {
  return expect.poll(() => listMediaFiles(server)).toContain('upload');
}

/** Every write to /dev/full fails with ENOSPC. */
function simulateFullDisk(pathName) {
  const { createEntry, getPaths } = server.fileStorage;
  vi.spyOn(server.fileStorage, 'createEntry').mockImplementation(async (storageId) => {
    await createEntry(storageId);
    await symlink('/dev/full', getPaths(storageId)[pathName]);
  });
}

it.each(['work', 'material'])(
  'refuses a %s photo from Content-Length, before the body ends',
  async (purpose) => {
    const { request } = await startUpload({ purpose, headers: { 'Content-Length': 30_000_000 } });

    const [response] = await once(request, 'response');

    expect(response.statusCode).toBe(413);
  },
);

it('refuses a chunked upload when it passes the limit, and stores nothing', async () => {
  const { request } = await startUpload();

  request.write(Buffer.alloc(21_000_000));
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(413);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('removes the partial file of an aborted upload', async () => {
  const { request } = await startUpload();
  await waitForPartialFile();

  request.destroy();

  await expect.poll(() => listMediaFiles(server)).toEqual([]);
});

it('removes the partial file of a stalled upload when its socket times out', async () => {
  const pendingRequest = once(server.httpServer, 'request');
  await startUpload();
  await waitForPartialFile();
  const [{ socket }] = await pendingRequest;

  socket.setTimeout(1);

  await expect.poll(() => listMediaFiles(server)).toEqual([]);
});

it('returns 400 when the body ends inside the file', async () => {
  const { request } = await startUpload();

  const [response] = await once(request.end(), 'response');

  expect(response.statusCode).toBe(400);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('returns 401 and stores nothing when the account is deleted during the upload', async () => {
  const { request, user } = await startUpload();
  await waitForPartialFile();
  await server.database.delete(users).where(eq(users.id, user.id));

  const [response] = await once(request.end('\r\n--end--\r\n'), 'response');

  expect(response.statusCode).toBe(401);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('stores nothing when the client disconnects before the body is read', async () => {
  const { createEntry } = server.fileStorage;
  const deleteEntry = vi.spyOn(server.fileStorage, 'deleteEntry');
  const pendingRequest = once(server.httpServer, 'request');
  vi.spyOn(server.fileStorage, 'createEntry').mockImplementation(async (storageId) => {
    const [{ socket }] = await pendingRequest;
    await once(socket.destroy(), 'close');
    await createEntry(storageId);
  });

  await startUpload();

  await expect.poll(() => deleteEntry).toHaveResolved();
  expect(await listMediaFiles(server)).toEqual([]);
});

it('stores nothing when processing refuses the file', async () => {
  const { client } = await createTestStaff(server);

  const response = await uploadTestFile(client, jpeg.subarray(0, 50));

  expect(response.body.code).toBe('file_corrupt');
  expect(await listMediaFiles(server)).toEqual([]);
});

it.runIf(existsSync('/dev/full')).each([
  ['upload', 'room-with-gps.jpg'],
  ['thumbnail', 'room-with-gps.jpg'],
  ['original', 'video-with-audio.mp4'],
])('returns 503 when the disk fills at the %s of %s', async (pathName, fileName) => {
  const { client } = await createTestStaff(server);
  simulateFullDisk(pathName);

  const response = await uploadTestFile(client, readFixture(fileName), { purpose: 'material' });

  expect(response.status).toBe(503);
  expect(response.body.code).toBe('storage_full');
  expect(await listMediaFiles(server)).toEqual([]);
});
