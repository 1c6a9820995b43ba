import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { approveApplication, createTestApplication } from '../support/application-factories.ts';
import { uploadTestFile } from '../support/file-factories.ts';
import { createTestJpeg } from '../support/media-fixtures.ts';
import {
  encodeFileForm,
  openUpload,
  startPartialUpload,
  waitForPartialFile,
} from '../support/open-requests.ts';
import { listOrphanPaths, waitForEmptyJobQueue } from '../support/deployment-state.ts';
import { startTestDeployment } from '../support/test-deployment.ts';
import { createTestStaff } from '../support/user-factories.ts';
import { waitUntil } from '../support/wait-until.ts';

const deployment = await startTestDeployment();
const [instance, shortTimeoutInstance] = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance({ IDLE_TIMEOUT_SECONDS: '1' }),
]);
const staff = await createTestStaff(deployment);
const jpeg = await createTestJpeg();

/** Links the pending upload's path to /dev/full, where every write fails with ENOSPC. */
async function uploadToFullDisk() {
  const { request, result } = openUpload(instance, staff);
  const entryPath = await waitUntil(async () =>
    (await listOrphanPaths(deployment)).find((path) => path.startsWith('files')),
  );
  await symlink('/dev/full', join(deployment.config.MEDIA_DIRECTORY, entryPath, 'upload'));
  request.end(encodeFileForm(jpeg));
  return result;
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

describe.runIf(existsSync('/dev/full'))('an upload to a full disk', () => {
  it('returns 503 and stores nothing', async () => {
    const response = await uploadToFullDisk();

    expect(response).toMatchObject({ status: 503, body: { code: 'storage_full' } });
    expect(await listOrphanPaths(deployment)).toEqual([]);
  });

  it('does not prevent the next upload', async () => {
    await uploadToFullDisk();

    expect((await uploadTestFile(instance.createClient(staff), jpeg)).status).toBe(201);
  });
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
