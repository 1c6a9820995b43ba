import { hash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  downloadTestFile,
  listMediaFiles,
  uploadTestFile,
} from '../../../test/support/file-factories.ts';
import { createTestJpeg, createTestPdf } from '../../../test/support/media-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
const jpeg = await createTestJpeg();
const fileKey = randomUUID();

describe('POST /files', () => {
  it('returns 201 with the size and checksum of the stored bytes', async () => {
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, jpeg, { fileKey });

    const storedBytes = await downloadTestFile(client, fileKey);
    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      fileKey,
      sizeBytes: storedBytes.length,
      md5: hash('md5', storedBytes),
      mime: 'image/jpeg',
      width: 80,
      height: 60,
      pageCount: null,
      durationSeconds: null,
      thumbhash: expect.any(String),
    });
  });

  it('returns 401 for a visitor', async () => {
    const response = await uploadTestFile(server.visitorClient, jpeg);

    expect(response.status).toBe(401);
  });

  it.each(['cover', 'material'])('returns 403 when a student uploads a %s', async (purpose) => {
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, jpeg, { purpose });

    expect(response.status).toBe(403);
  });

  it.each([
    ['HTML', () => Buffer.from('<html>Sign in to Wi-Fi</html>')],
    ['an empty file', () => Buffer.alloc(0)],
    ['a PDF', createTestPdf],
  ])('returns 415 for %s named .jpg as a profile photo', async (_content, getContent) => {
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, await getContent(), { purpose: 'photo' });

    expect(response.status).toBe(415);
    expect(response.body.code).toBe('file_type_unsupported');
  });

  it.each([
    [201, 20_971_520],
    [413, 20_971_521],
    [413, 30_000_000],
  ])('returns %i for a photo of %i bytes', async (expectedStatus, sizeBytes) => {
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, Buffer.concat([jpeg], sizeBytes));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['no body', (request) => request],
    ['another field name', (request) => request.attach('photo', jpeg, 'a.jpg')],
    ['two files', (request) => request.attach('file', jpeg, 'a.jpg').attach('file', jpeg, 'b.jpg')],
    ['no boundary', (request) => request.type('multipart/form-data').send('text')],
    ['a malformed form', (request) => request.type('multipart/form-data; boundary=b').send('--b')],
  ])('returns 400 and stores nothing for %s', async (_case, addBody) => {
    const { client } = await createTestStudent(server);

    const response = await addBody(client.post('/files'));

    expect(response.status).toBe(400);
    expect(await listMediaFiles(server)).toEqual([]);
  });
});

describe.each([
  ['fileKey', (client) => uploadTestFile(client, jpeg, { fileKey })],
  ['Idempotency-Key', (client) => uploadTestFile(client, jpeg).set('Idempotency-Key', 'photo-1')],
])('an upload repeated with the same %s', (_identifier, sendUpload) => {
  it('returns 200 with the stored file', async () => {
    const { client } = await createTestStudent(server);
    const firstResponse = await sendUpload(client);

    const response = await sendUpload(client);

    expect(response.status).toBe(200);
    expect(response.body).toEqual(firstResponse.body);
  });

  it('stores one file when the requests are concurrent', async () => {
    const { client } = await createTestStudent(server);

    const responses = await Promise.all([client, client, client].map(sendUpload));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listMediaFiles(server)).toEqual(['original', 'thumbnail']);
  });
});

describe('reuse of an identifier', () => {
  it("returns 409 for another user's fileKey", async () => {
    await uploadTestFile((await createTestStudent(server)).client, jpeg, { fileKey });
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, jpeg, { fileKey });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('id_taken');
  });

  it("creates a new file for another user's Idempotency-Key", async () => {
    const otherStudent = await createTestStudent(server);
    await uploadTestFile(otherStudent.client, jpeg).set('Idempotency-Key', 'photo-1');
    const { client } = await createTestStudent(server);

    const response = await uploadTestFile(client, jpeg).set('Idempotency-Key', 'photo-1');

    expect(response.status).toBe(201);
  });

  it('keeps the first bytes when a repeat has other content', async () => {
    const { client } = await createTestStudent(server);
    const pdf = await createTestPdf();
    await uploadTestFile(client, pdf, { fileKey });

    await uploadTestFile(client, jpeg, { fileKey });

    expect(await downloadTestFile(client, fileKey)).toEqual(pdf);
  });

  it('keeps a file whose fileKey has a pending deletion job', async () => {
    const { client } = await createTestStudent(server);
    const pdf = await createTestPdf();
    await uploadTestFile(client, jpeg, { fileKey });
    await client.delete(`/files/${fileKey}`);
    await uploadTestFile(client, pdf, { fileKey });

    await server.runPendingJobs();

    expect(await downloadTestFile(client, fileKey)).toEqual(pdf);
  });
});
