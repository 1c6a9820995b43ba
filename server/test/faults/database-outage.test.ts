import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { projects } from '../../src/db/schema/projects.ts';
import { approveApplication, createTestApplication } from '../support/application-factories.ts';
import { downloadTestFile, uploadTestFile } from '../support/file-factories.ts';
import { createTestPdf } from '../support/media-fixtures.ts';
import { FORM_END, startPartialUpload, waitForPartialFile } from '../support/open-requests.ts';
import { listOrphanPaths, runFileCleanUp } from '../support/deployment-state.ts';
import { startTestDeployment } from '../support/test-deployment.ts';
import { createTestStaff, createTestStudent } from '../support/user-factories.ts';

const POOL_SIZE = 4;
const CLIENT_COUNT = 10;
const WRITES_PER_CLIENT = 15;

const onMail = vi.fn();
const deployment = await startTestDeployment({ onMail });
const { database, databaseProxy } = deployment;
const instance = await deployment.startInstance({ DATABASE_POOL_SIZE: String(POOL_SIZE) });
const staff = await createTestStaff(deployment);

async function restoreDatabase() {
  databaseProxy.setAvailable(true);
  await expect.poll(async () => (await instance.createClient().get('/health')).status).toBe(200);
}

function createProject(student, id = randomUUID()) {
  const project = { id, title: 'Linen capsule', discipline: 'fashion' };
  return instance.createClient(student).post('/projects').send(project);
}

beforeEach(async () => {
  // An outage at the end of a job leaves that job locked.
  await database.execute('delete from graphile_worker._private_jobs');
  await restoreDatabase();
});

it('returns 503 with Retry-After while the database is unavailable', async () => {
  const student = await createTestStudent(deployment);
  const client = instance.createClient(student);
  databaseProxy.setAvailable(false);

  const responses = await Promise.all([
    client.get('/health'),
    client.get('/dashboard'),
    client.post('/auth/login').send({ email: student.email, password: 'design2024' }),
    createProject(student),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  expect(responses[0].headers['retry-after']).toBe('5');
});

it('accepts a write after an outage', async () => {
  const student = await createTestStudent(deployment);
  databaseProxy.setAvailable(false);
  await createProject(student).expect(503);

  await restoreDatabase();

  expect((await createProject(student)).status).toBe(201);
});

it('keeps every acknowledged write when connections drop under load', async () => {
  const student = await createTestStudent(deployment);
  const acknowledgedIds = [];
  const errorStatuses = new Set();

  async function createProjects() {
    for (let index = 0; index < WRITES_PER_CLIENT; index += 1) {
      const id = randomUUID();
      await expect
        .poll(async () => {
          const { ok, status } = await createProject(student, id);
          if (!ok) errorStatuses.add(status);
          return ok;
        })
        .toBe(true);
      if (acknowledgedIds.push(id) % 20 === 0) databaseProxy.dropConnections();
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, createProjects));

  const rows = await database.select().from(projects).where(eq(projects.ownerId, student.id));
  expect([...errorStatuses]).toEqual([503]);
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});

it('replaces pool connections that drop at BEGIN', async () => {
  const student = await createTestStudent(deployment);

  for (let index = 0; index < POOL_SIZE; index += 1) {
    databaseProxy.disconnectAfter('begin\0');
    await createProject(student).expect(503);
  }

  expect((await createProject(student)).status).toBe(201);
});

it.each([
  ['INSERT', ['insert into "files"'], 201],
  ['COMMIT', ['insert into "files"', 'commit\0'], 200],
])('stores one file when the %s response is lost', async (_statement, patterns, expectedStatus) => {
  const pdf = await createTestPdf();
  const client = instance.createClient(staff);
  const fileKey = randomUUID();
  databaseProxy.disconnectAfter(...patterns);

  await uploadTestFile(client, pdf, { fileKey }).expect(503);
  await uploadTestFile(client, pdf, { fileKey }).expect(expectedStatus);
  await runFileCleanUp(deployment);

  expect(await downloadTestFile(client, fileKey)).toEqual(pdf);
  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('deletes the file of an upload that ends while the database is unavailable', async () => {
  const { request, result } = await startPartialUpload(instance, staff);
  await waitForPartialFile(deployment);
  databaseProxy.setAvailable(false);

  request.end(FORM_END);
  const { status } = await result;
  await restoreDatabase();
  await runFileCleanUp(deployment);

  expect(status).toBe(503);
  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('runs later jobs after the database was unavailable at the end of a job', async () => {
  const first = await createTestApplication(deployment);
  const second = await createTestApplication(deployment);
  onMail.mockImplementationOnce(() => databaseProxy.setAvailable(false));

  await approveApplication(instance, staff, first.enrollment);
  await expect.poll(() => onMail).toHaveBeenCalled();
  await instance.waitForLogEntry('job runner failed');
  await restoreDatabase();
  await approveApplication(instance, staff, second.enrollment).expect(200);

  await expect.poll(() => deployment.listMails(second.student)).toHaveLength(1);
});
