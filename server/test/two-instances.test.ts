import { hash, randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { approveApplication, createTestApplication } from './support/application-factories.ts';
import { createTestCourse } from './support/course-factories.ts';
import { downloadTestFile, uploadTestFile } from './support/file-factories.ts';
import { createTestPdf } from './support/media-fixtures.ts';
import { listOrphanPaths, waitForEmptyJobQueue } from './support/deployment-state.ts';
import { createTestUpload } from './support/resumable-uploads.ts';
import { startTestDeployment } from './support/test-deployment.ts';
import { createTestStaff, createTestStudent } from './support/user-factories.ts';

const password = 'design2024';
const deployment = await startTestDeployment();
const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
const staff = await createTestStaff(deployment);
const pdf = await createTestPdf();

const getNextInstance = () => instances.reverse()[0];
const getNextClient = (user) => getNextInstance().createClient(user);
const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

async function approveConcurrently({ seatLimit, applicationCount }) {
  const course = await createTestCourse(deployment, { seatLimit });
  const applications = await Promise.all(
    Array.from({ length: applicationCount }, () => createTestApplication(deployment, course)),
  );
  const responses = await Promise.all(
    applications.map(({ enrollment }) => approveApplication(getNextInstance(), staff, enrollment)),
  );
  return { course, applications, responses };
}

it('resumes an upload that the other instance started', async () => {
  const upload = createTestUpload(pdf);
  await upload.sendBytes(getNextClient(staff), 500);

  await upload.startProcessing(getNextClient(staff));
  await waitForEmptyJobQueue(deployment);

  expect(await downloadTestFile(getNextClient(staff), upload.fileKey)).toEqual(pdf);
});

it('exchanges an authorization code that the other instance issued', async () => {
  const { email } = await createTestStudent(deployment, { password });
  const codeVerifier = 'v'.repeat(43);
  const oauthClient = { client_id: 'croquis', redirect_uri: 'croquis://auth' };
  const { headers } = await getNextClient()
    .post('/auth/authorize')
    .query({ ...oauthClient, response_type: 'code', code_challenge_method: 'S256' })
    .query({ code_challenge: hash('sha256', codeVerifier, 'base64url') })
    .send({ email, password });
  const code = new URL(headers.location).searchParams.get('code');

  const { body } = await getNextClient()
    .post('/auth/token')
    .send({ ...oauthClient, grant_type: 'authorization_code', code, code_verifier: codeVerifier });

  const profile = await getNextClient({ accessToken: body.access_token }).get('/me');
  expect(profile.body.email).toBe(email);
});

it('refreshes a session that the other instance created', async () => {
  const { email } = await createTestStudent(deployment, { password });
  const login = await getNextClient().post('/auth/login').send({ email, password });

  const { body: tokens } = await getNextClient().post('/auth/refresh').send(login.body);

  expect((await getNextClient(tokens).get('/me')).status).toBe(200);
});

it('rejects an access token that the other instance revoked', async () => {
  const student = await createTestStudent(deployment);
  await getNextClient(student).get('/me').expect(200);

  await getNextClient(student).post('/auth/logout');

  expect((await getNextClient(student).get('/me')).status).toBe(401);
});

it('counts failed sign-ins on both instances against one limit', async () => {
  const { email } = await createTestStudent(deployment, { password });
  for (let index = 0; index < 10; index += 1) {
    await getNextClient().post('/auth/login').send({ email, password: 'wrong' }).expect(401);
  }

  const responses = await Promise.all(
    instances.map((instance) =>
      instance.createClient().post('/auth/login').send({ email, password }),
    ),
  );

  expect(getSortedStatuses(responses)).toEqual([429, 429]);
});

it('approves at most seatLimit applications', async () => {
  const { course, responses } = await approveConcurrently({ seatLimit: 3, applicationCount: 8 });

  expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
  expect((await getNextClient().get(`/courses/${course.id}`)).body.seatsTaken).toBe(3);
});

it('runs each job on one instance', async () => {
  const { applications } = await approveConcurrently({ seatLimit: 6, applicationCount: 6 });

  await waitForEmptyJobQueue(deployment);

  const mailCounts = applications.map(({ student }) => deployment.listMails(student).length);
  expect(mailCounts).toEqual([1, 1, 1, 1, 1, 1]);
});

it('stores one file for an upload that both instances receive', async () => {
  const fileKey = randomUUID();

  const responses = await Promise.all([
    uploadTestFile(getNextClient(staff), pdf, { fileKey }),
    uploadTestFile(getNextClient(staff), pdf, { fileKey }),
  ]);

  expect(getSortedStatuses(responses)).toEqual([200, 201]);
  expect(await listOrphanPaths(deployment)).toEqual([]);
});

it('serves a file that the other instance received', async () => {
  const { body } = await uploadTestFile(getNextClient(staff), pdf);

  expect(await downloadTestFile(getNextClient(staff), body.fileKey)).toEqual(pdf);
});

it('deletes a file that the other instance received', async () => {
  const { body } = await uploadTestFile(getNextClient(staff), pdf);

  await getNextClient(staff).delete(`/files/${body.fileKey}`).expect(204);
  await getNextClient(staff).get(`/files/${body.fileKey}`).expect(404);
  await waitForEmptyJobQueue(deployment);

  expect(await listOrphanPaths(deployment)).toEqual([]);
});
