import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { listMediaFiles, uploadTestFile } from '../../../test/support/file-factories.ts';
import { createTestJpeg, readFixture } from '../../../test/support/media-fixtures.ts';
import {
  FORM_END,
  startPartialUpload,
  waitForPartialFile,
} from '../../../test/support/open-requests.ts';
import { createTestPortfolio } from '../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { users } from '../../db/schema/users.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const jpeg = await createTestJpeg();

afterEach(() => vi.restoreAllMocks());

async function startUpload(options) {
  const user = await createTestStaff(server);
  return { user, ...(await startPartialUpload(server, user, options)) };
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
    const { result } = await startUpload({ purpose, headers: { 'Content-Length': 30_000_000 } });

    const response = await result;

    expect(response.status).toBe(413);
  },
);

it('refuses a chunked upload when it passes the limit, and stores nothing', async () => {
  const { request, result } = await startUpload();

  request.write(Buffer.alloc(21_000_000));
  const response = await result;

  expect(response.status).toBe(413);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('returns 400 when the body ends inside the file', async () => {
  const { request, result } = await startUpload();

  request.end();
  const response = await result;

  expect(response.status).toBe(400);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('returns 401 and stores nothing when the account is deleted during the upload', async () => {
  const { request, result, user } = await startUpload();
  await waitForPartialFile(server);
  await server.database.delete(users).where(eq(users.id, user.id));

  request.end(FORM_END);
  const response = await result;

  expect(response.status).toBe(401);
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

it.runIf(existsSync('/dev/full'))('exports a portfolio while the disk is full', async () => {
  const { client } = await createTestPortfolio(server, { items: [{ content: jpeg }] });
  simulateFullDisk('original');

  const response = await client.get('/portfolio/export');

  expect(response.status).toBe(200);
  expect(response.body.toString('latin1')).toMatch(/%%EOF\n$/);
  expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});
