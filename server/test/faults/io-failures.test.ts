import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { approveApplication, createTestApplication } from '../support/application-factories.ts';
import { uploadTestFile } from '../support/file-factories.ts';
import { createTestJpeg } from '../support/media-fixtures.ts';
import {
  encodeFileForm,
  openUpload,
  startPartialUpload,
  waitForPartialFile,
} from '../support/open-requests.ts';
import {
  listOrphanPaths,
  startTestDeployment,
  waitForEmptyJobQueue,
} from '../support/test-deployment.ts';
import { createTestStaff } from '../support/user-factories.ts';
import { waitUntil } from '../support/wait-until.ts';

const deployment = await startTestDeployment();
const [instance, shortTimeoutInstance] = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance({ IDLE_TIMEOUT_SECONDS: '1' }),
]);
const staff = await createTestStaff(deployment);

/** Links the pending upload's path to /dev/full, where every write fails with ENOSPC. */
async function simulateFullDisk() {
  const entryPath = await waitUntil(async () =>
    (await listOrphanPaths(deployment)).find((path) => path.startsWith('files')),
  );
  await symlink('/dev/full', join(deployment.config.MEDIA_DIRECTORY, entryPath, 'upload'));
}

it('sends the mail of an approval once after an SMTP outage', async () => {
  const { student, enrollment } = await createTestApplication(deployment);
  const jobFailure = Promise.any(
    [instance, shortTimeoutInstance].map(({ waitForLogEntry }) => waitForLogEntry('job failed')),
  );
  deployment.smtpProxy.setAvailable(false);

  await approveApplication(instance, staff, enrollment).expect(200);
  await jobFailure;
  deployment.smtpProxy.setAvailable(true);
  await waitForEmptyJobQueue(deployment);

  expect(deployment.listMails(student)).toHaveLength(1);
});

it.runIf(existsSync('/dev/full'))('returns 503 while the disk is full, and recovers', async () => {
  const jpeg = await createTestJpeg();
  const { request, result } = openUpload(instance, staff);
  await simulateFullDisk();

  request.end(encodeFileForm(jpeg));

  expect(await result).toMatchObject({ status: 503, body: { code: 'storage_full' } });
  expect(await listOrphanPaths(deployment)).toEqual([]);
  await uploadTestFile(instance.createClient(staff), jpeg).expect(201);
});

it('deletes the partial file of an upload that the client aborts', async () => {
  const { request } = await startPartialUpload(instance, staff);
  await waitForPartialFile(deployment);

  request.destroy();

  await expect.poll(() => listOrphanPaths(deployment)).toEqual([]);
  await instance.createClient().get('/health').expect(200);
});

it('disconnects a stalled upload at IDLE_TIMEOUT_SECONDS and deletes its file', async () => {
  const { result } = await startPartialUpload(shortTimeoutInstance, staff);

  expect(await result).toEqual({ errorCode: 'ECONNRESET' });
  await expect.poll(() => listOrphanPaths(deployment)).toEqual([]);
});
