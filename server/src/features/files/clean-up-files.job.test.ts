import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { milliseconds } from 'date-fns';
import { expect, it, vi } from 'vitest';
import { createTestFile, listMediaFiles } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';
import { cleanUpFilesJob } from './clean-up-files.job.ts';

const server = await startTestServer();

async function runCleanUpAfter(duration) {
  server.clock.advanceTime(milliseconds(duration));
  await cleanUpFilesJob.runJob(server);
  await server.runPendingJobs();
}

async function createPartialUpload() {
  const storageId = randomUUID();
  await server.fileStorage.createEntry(storageId);
  await writeFile(server.fileStorage.getPaths(storageId).upload, 'partial');
}

it('deletes a file that is unattached after 7 days', async () => {
  await createTestFile(server);

  await runCleanUpAfter({ days: 7, hours: 2 });

  expect(await server.database.$count(files)).toBe(0);
  expect(await listMediaFiles(server)).toEqual([]);
});

it('keeps an unattached file after 6 days', async () => {
  await createTestFile(server);

  await runCleanUpAfter({ days: 6 });

  expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('keeps an attached file after 7 days', async () => {
  const file = await createTestFile(server);
  await createTestStudent(server, { photoKey: file.key });

  await runCleanUpAfter({ days: 8 });

  expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('deletes a partial upload that a crash left', async () => {
  await createPartialUpload();

  await runCleanUpAfter({ days: 2 });

  expect(await listMediaFiles(server)).toEqual([]);
});

it('keeps an upload that may be in progress', async () => {
  await createPartialUpload();

  await runCleanUpAfter({ hours: 3 });

  expect(await listMediaFiles(server)).toContain('upload');
});

it('keeps a pending entry whose row was committed before a crash', async () => {
  vi.spyOn(server.fileStorage, 'commitEntry').mockResolvedValueOnce();
  await createTestFile(server);

  await runCleanUpAfter({ days: 2 });

  expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('keeps stored files when the server runs on an empty database', async () => {
  await createTestFile(server);
  await server.database.delete(files);

  await runCleanUpAfter({ days: 8 });

  expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});
