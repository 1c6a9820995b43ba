import { request as createRequest } from 'node:http';
import { hoursToMilliseconds } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { downloadTestFile, listMediaFiles } from '../../../test/support/file-factories.ts';
import { createTestPdf, readFixture } from '../../../test/support/media-fixtures.ts';
import { appendChunk, createTestUpload } from '../../../test/support/resumable-uploads.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { ApiError } from '../../http/api-error.ts';
import { cleanUpFilesJob } from './clean-up-files.job.ts';
import { CHUNK_HEADERS } from './files.rules.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const pdf = await createTestPdf();

/** Sends the first 100 bytes of a chunk that declares the whole PDF, and leaves it open. */
async function startStalledChunk({ client, accessToken }, upload) {
  const { id } = (await upload.openUpload(client)).body;
  const request = createRequest(`${server.url}/uploads/${id}`, {
    method: 'PATCH',
    headers: { ...CHUNK_HEADERS, 'Upload-Offset': 0, 'Content-Length': pdf.length },
  });
  request.setHeader('Authorization', `Bearer ${accessToken}`).on('error', () => undefined);
  request.write(pdf.subarray(0, 100));
  await expect.poll(async () => (await upload.openUpload(client)).body.offset).toBe(100);
  return request;
}

describe('receiving', () => {
  it.each([
    ['was interrupted', (request) => request.destroy()],
    ['is still open', () => undefined],
  ])('resumes in the middle of a chunk that %s', async (_case, endRequest) => {
    const student = await createTestStudent(server);
    const upload = createTestUpload(pdf);
    endRequest(await startStalledChunk(student, upload));

    await upload.startProcessing(student.client);
    await server.runPendingJobs();

    expect(await downloadTestFile(student.client, upload.fileKey)).toEqual(pdf);
  });

  it.each([
    ['another offset', 5, pdf.subarray(5), 'upload_offset_mismatch'],
    ['more bytes than sizeBytes', 0, Buffer.concat([pdf, pdf]), 'body_too_large'],
  ])('refuses a chunk with %s', async (_case, offset, bytes, expectedCode) => {
    const { client } = await createTestStudent(server);
    const { id } = (await createTestUpload(pdf).openUpload(client)).body;

    expect((await appendChunk(client, id, offset, bytes)).body.code).toBe(expectedCode);
  });

  it("returns 404 for a chunk of another user's upload", async () => {
    const [owner, other] = [await createTestStudent(server), await createTestStudent(server)];
    const { id } = (await createTestUpload(pdf).openUpload(owner.client)).body;

    expect((await appendChunk(other.client, id, 0, pdf)).status).toBe(404);
  });

  it.each([
    [{ purpose: 'material' }, 'forbidden'],
    [{ sizeBytes: 20 * 1024 * 1024 + 1 }, 'file_too_large'],
  ])("refuses a student's upload with %o before its first byte", async (values, expectedCode) => {
    const { client } = await createTestStudent(server);

    expect((await createTestUpload(pdf, values).openUpload(client)).body.code).toBe(expectedCode);
  });
});

describe('processing', () => {
  it('stores a video after answering, and keeps no partial file', async () => {
    const { client } = await createTestStaff(server);
    const upload = createTestUpload(readFixture('video-with-audio.mp4'), { purpose: 'material' });
    await upload.startProcessing(client);

    await server.runPendingJobs();

    expect((await upload.openUpload(client)).body).toEqual({ status: 'stored' });
    expect(await listMediaFiles(server)).toEqual(['original']);
  });

  it.each([
    ['video_codec_unsupported', readFixture('codecs/vp9.mp4')],
    ['file_type_unsupported', Buffer.from('plain text')],
  ])('reports %s on every later request, and deletes the bytes', async (expectedCode, content) => {
    const { client } = await createTestStaff(server);
    const upload = createTestUpload(content, { purpose: 'material' });
    await upload.startProcessing(client);
    await server.runPendingJobs();

    await upload.openUpload(client).expect(415);

    expect((await upload.openUpload(client)).body.code).toBe(expectedCode);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('processes the same bytes again after a failure of the server', async () => {
    const { client } = await createTestStudent(server);
    const upload = createTestUpload(pdf);
    const error = new ApiError('storage_full', 'MEDIA_DIRECTORY has no free space');
    vi.spyOn(server.mediaProcessor, 'processMedia').mockRejectedValueOnce(error);
    await upload.startProcessing(client);
    await server.runPendingJobs();
    await upload.openUpload(client).expect(503);

    await upload.openUpload(client);
    await server.runPendingJobs();

    expect(await downloadTestFile(client, upload.fileKey)).toEqual(pdf);
  });
});

describe('a partial upload', () => {
  function runCleanUpAfter(hourCount) {
    server.clock.advanceTime(hoursToMilliseconds(hourCount));
    return cleanUpFilesJob.runJob(server);
  }

  it.each([
    ['its cancellation', (client, fileKey) => client.delete(`/files/${fileKey}`).expect(204)],
    ['account deletion', (client) => client.delete('/me').send({ confirmation: 'DELETE' })],
    ['3 days without a request', () => runCleanUpAfter(74)],
  ])('is deleted after %s', async (_case, abandonUpload) => {
    const { client } = await createTestStudent(server);
    const upload = createTestUpload(pdf);
    await upload.sendBytes(client, 100);

    await abandonUpload(client, upload.fileKey);
    await server.runPendingJobs();

    expect(await server.database.query.uploads.findMany()).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('remains after 2 days without a request', async () => {
    const { client } = await createTestStudent(server);
    const upload = createTestUpload(pdf);
    await upload.sendBytes(client, 100);

    await runCleanUpAfter(48);
    server.clock.resetTime();

    expect((await upload.openUpload(client)).body.offset).toBe(100);
  });
});
