import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const HOUR_MS = 3_600_000;

const server = await startTestServer();

async function createVideo(module) {
  const { key } = await createTestFile(server, { mime: 'video/mp4', purpose: 'material' });
  await createTestMaterial(server, { module, type: 'video', fileKey: key });
  return key;
}

async function openStream() {
  const {
    modules: [module],
    student,
    enrollment,
  } = await createEnrolledCourse(server);
  const fileKey = await createVideo(module);
  const { body } = await student.client.post(`/files/${fileKey}/stream-token`).expect(200);
  const playerClient = server.createClient(body.streamToken);
  const requestRange = (key = fileKey) =>
    playerClient.get(`/files/${key}/stream`).set('Range', 'bytes=2-4').responseType('blob');
  return { module, student, enrollment, fileKey, playerClient, requestRange };
}

it('streams a range after the access token has expired', async () => {
  const { requestRange } = await openStream();
  server.clock.advanceTime(11 * HOUR_MS);

  expect((await requestRange()).body.toString()).toBe('234');
});

it('returns 401 after 12 hours', async () => {
  const { requestRange } = await openStream();
  server.clock.advanceTime(12 * HOUR_MS);

  expect((await requestRange()).status).toBe(401);
});

it('returns 401 after signing out', async () => {
  const { student, requestRange } = await openStream();
  await student.client.post('/auth/logout').expect(204);

  expect((await requestRange()).status).toBe(401);
});

it('returns 403 after a withdrawal', async () => {
  const { student, enrollment, requestRange } = await openStream();
  await student.client
    .patch(`/enrollments/${enrollment.id}`)
    .send({ action: 'withdraw' })
    .expect(200);

  expect((await requestRange()).status).toBe(403);
});

it('returns 401 for another file of the same course', async () => {
  const { module, requestRange } = await openStream();

  expect((await requestRange(await createVideo(module))).status).toBe(401);
});

it('does not accept a stream token as an access token', async () => {
  const { playerClient } = await openStream();

  expect((await playerClient.get('/me')).status).toBe(401);
});

it('creates no token for a student who is not enrolled', async () => {
  const { fileKey } = await openStream();
  const { client } = await createTestStudent(server);

  expect((await client.post(`/files/${fileKey}/stream-token`)).status).toBe(403);
});
