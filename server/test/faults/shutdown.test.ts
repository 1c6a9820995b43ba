import { Agent } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { approveApplication, createTestApplication } from '../support/application-factories.ts';
import { blockEnrollmentUpdates, waitForBlockedQueries } from '../support/database-locks.ts';
import { FORM_END, startPartialUpload, waitForPartialFile } from '../support/open-requests.ts';
import { listOrphanPaths } from '../support/deployment-state.ts';
import { startTestDeployment } from '../support/test-deployment.ts';
import { createTestStaff } from '../support/user-factories.ts';

const deployment = await startTestDeployment();
const staff = await createTestStaff(deployment);

async function sendRequestsUntilRefused(instance, agent) {
  const sendRequest = () => instance.createClient().get('/health').agent(agent);
  while (await sendRequest().catch(() => undefined));
}

it('finishes the requests in flight on SIGTERM, then closes their connections', async () => {
  const instance = await deployment.startInstance({ SHUTDOWN_TIMEOUT_SECONDS: '3600' });
  const agent = new Agent({ keepAlive: true });
  const { enrollment } = await createTestApplication(deployment);
  const releaseLock = await blockEnrollmentUpdates(deployment);
  const approval = Promise.resolve(approveApplication(instance, staff, enrollment).agent(agent));
  const upload = await startPartialUpload(instance, staff);
  await waitForBlockedQueries(deployment, 1);
  await waitForPartialFile(deployment);

  const exitCode = instance.sendSignal('SIGTERM');
  await instance.waitForLogEntry('shutting down');
  upload.request.end(FORM_END);
  await releaseLock();

  expect((await approval).body.status).toBe('active');
  await sendRequestsUntilRefused(instance, agent);
  expect((await upload.result).status).toBe(201);
  expect(await exitCode).toBe(0);
  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('aborts a stalled upload at SHUTDOWN_TIMEOUT_SECONDS and deletes its file', async () => {
  const instance = await deployment.startInstance({ SHUTDOWN_TIMEOUT_SECONDS: '0' });
  const { result } = await startPartialUpload(instance, staff);
  await waitForPartialFile(deployment);

  const exitCode = await instance.sendSignal('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await result).toEqual({ errorCode: 'ECONNRESET' });
  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('exits on SIGTERM while the database is unavailable', async () => {
  const instance = await deployment.startInstance();
  deployment.databaseProxy.setAvailable(false);
  onTestFinished(() => deployment.databaseProxy.setAvailable(true));
  await instance.createClient().get('/health').expect(503);

  expect(await instance.sendSignal('SIGTERM')).toBe(0);
});
