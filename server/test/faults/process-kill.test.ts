import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it, vi } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.ts';
import { unlockAbandonedJobsJob } from '../../src/jobs/unlock-abandoned-jobs.job.ts';
import { approveApplication, createTestApplication } from '../support/application-factories.ts';
import { blockEnrollmentUpdates, waitForBlockedQueries } from '../support/database-locks.ts';
import { downloadTestFile, uploadTestFile } from '../support/file-factories.ts';
import { createTestPdf } from '../support/media-fixtures.ts';
import { startPartialUpload, waitForPartialFile } from '../support/open-requests.ts';
import {
  listOrphanPaths,
  runFileCleanUp,
  waitForEmptyJobQueue,
} from '../support/deployment-state.ts';
import { startTestDeployment } from '../support/test-deployment.ts';
import { createTestStaff } from '../support/user-factories.ts';
import { waitUntil } from '../support/wait-until.ts';

const onMail = vi.fn();
const deployment = await startTestDeployment({ onMail });
const staff = await createTestStaff(deployment);
const pdf = await createTestPdf();
const mailedApplication = await createTestApplication(deployment);
const interruptedApplication = await createTestApplication(deployment);
const fileKey = randomUUID();
let instance;

// Kills an instance during an upload, a mail job and an approval, and starts another.
beforeAll(async () => {
  instance = await deployment.startInstance();
  await uploadTestFile(instance.createClient(staff), pdf, { fileKey }).expect(201);
  await startPartialUpload(instance, staff);
  await waitForPartialFile(deployment);

  onMail.mockReturnValueOnce(new Promise(() => undefined));
  await approveApplication(instance, staff, mailedApplication.enrollment).expect(200);
  await waitUntil(() => onMail.mock.lastCall);

  const releaseLock = await blockEnrollmentUpdates(deployment);
  approveApplication(instance, staff, interruptedApplication.enrollment).catch(() => undefined);
  await waitForBlockedQueries(deployment, 1);

  await instance.sendSignal('SIGKILL');
  await releaseLock();
  await deployment.database.execute(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'",
  );
  await enqueueJob(deployment.database, unlockAbandonedJobsJob, {});
  instance = await deployment.startInstance();
});

it('keeps the acknowledged upload', async () => {
  await runFileCleanUp(deployment);

  expect(await downloadTestFile(instance.createClient(staff), fileKey)).toEqual(pdf);
});

it('deletes the partial upload', async () => {
  await runFileCleanUp(deployment);

  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('rolls back the interrupted approval, so that its repeat takes one seat', async () => {
  const { course, student, enrollment } = interruptedApplication;

  await approveApplication(instance, staff, enrollment).expect(200);

  expect((await instance.createClient().get(`/courses/${course.id}`)).body.seatsTaken).toBe(1);
  await expect.poll(() => deployment.listMails(student)).toHaveLength(1);
});

it('runs the interrupted mail job again', async () => {
  await waitForEmptyJobQueue(deployment);

  expect(deployment.listMails(mailedApplication.student)).toHaveLength(2);
});
