import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import {
  createTestFile,
  listMediaFiles,
  uploadTestFile,
} from '../../../test/support/file-factories.ts';
import { createTestJpeg } from '../../../test/support/media-fixtures.ts';
import {
  FORM_END,
  openUpload,
  startPartialUpload,
  waitForPartialFile,
} from '../../../test/support/open-requests.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { createTestUpload } from '../../../test/support/resumable-uploads.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { workItems } from '../../db/schema/projects.ts';
import { FILE_REFERENCES } from './file-references.ts';

const server = await startTestServer();
const jpeg = await createTestJpeg();

const getUsage = async ({ client }) => (await client.get('/me/storage').expect(200)).body;
const reserveBytes = ({ client }, sizeBytes) =>
  createTestUpload(jpeg, { sizeBytes }).openUpload(client);

async function createUserWithFreeBytes(freeBytes, createUser = createTestStudent) {
  const user = await createUser(server);
  const file = await createTestFile(server, { uploaderId: user.id, sizeBytes: 1e9 - freeBytes });
  return { ...user, fileKey: file.key };
}

describe('GET /me/storage', () => {
  it.each([
    ['applied', 1e9],
    ['rejected', 1e9],
    ['active', 10e9],
  ])('gives a student whose enrollment is %s a limit of %d bytes', async (status, limitBytes) => {
    const student = await createTestStudent(server);
    await createTestEnrollment(server, { course: await createTestCourse(server), student, status });

    expect(await getUsage(student)).toEqual({ usedBytes: 0, limitBytes });
  });

  it.each([
    ['active', 10e9],
    ['applied', 1e9],
  ])('keeps the limit of status %s after withdrawing and applying', async (status, limitBytes) => {
    const [student, course] = [await createTestStudent(server), await createTestCourse(server)];
    const { id } = await createTestEnrollment(server, { course, student, status });

    await student.client.patch(`/enrollments/${id}`).send({ action: 'withdraw' }).expect(200);
    await student.client.post('/enrollments').send({ courseId: course.id }).expect(201);

    expect((await getUsage(student)).limitBytes).toBe(limitBytes);
  });

  it('stops counting the files of a deleted project', async () => {
    const student = await createUserWithFreeBytes(0);
    const project = await createTestProject(server, { owner: student });
    await createTestWorkItem(server, { project, fileKey: student.fileKey });

    await student.client.delete(`/projects/${project.id}`).expect(204);

    expect((await getUsage(student)).usedBytes).toBe(0);
  });

  it('does not count a file whose only reference has isExemptFromLimit', async () => {
    const reference = FILE_REFERENCES.find(({ column }) => column === workItems.fileKey);
    reference.isExemptFromLimit = true;
    onTestFinished(() => delete reference.isExemptFromLimit);
    const student = await createUserWithFreeBytes(0);
    const project = await createTestProject(server, { owner: student });
    await createTestWorkItem(server, { project });

    expect((await getUsage(student)).usedBytes).toBe(1e9);
  });
});

describe('POST /files', () => {
  it.each([
    ['a Content-Length above the free space', { 'Content-Length': 5001 }],
    ['no Content-Length', {}],
  ])('refuses a request with %s before its body', async (_case, headers) => {
    const { request, result } = openUpload(server, await createUserWithFreeBytes(5000), {
      headers,
    });

    expect(await result).toMatchObject({ status: 413, body: { code: 'storage_limit_reached' } });
    request.destroy();
  });

  it('accepts a repeat of a stored file at the limit', async () => {
    const { client, fileKey } = await createUserWithFreeBytes(0);

    expect((await uploadTestFile(client, jpeg, { fileKey })).status).toBe(200);
  });

  it('has no limit for staff', async () => {
    const { client } = await createUserWithFreeBytes(0, createTestStaff);

    expect((await uploadTestFile(client, jpeg)).status).toBe(201);
  });

  it('counts a request while it is open, and not after it is aborted', async () => {
    const student = await createUserWithFreeBytes(50_000);
    const headers = { 'Content-Length': 30_000 };
    const { request } = await startPartialUpload(server, student, { headers });
    await waitForPartialFile(server);
    await reserveBytes(student, 30_000).expect(413);

    request.destroy();

    await expect.poll(async () => (await reserveBytes(student, 30_000)).status).toBe(200);
  });

  it('does not count an unfinished upload of the same fileKey', async () => {
    const { client } = await createUserWithFreeBytes(5000);
    const fileKey = randomUUID();
    await createTestUpload(jpeg, { fileKey, sizeBytes: 5000 }).openUpload(client).expect(200);

    expect((await uploadTestFile(client, jpeg, { fileKey })).status).toBe(201);
  });

  it('refuses a file that processing enlarges beyond the limit', async () => {
    const { client } = await createUserWithFreeBytes(5000);
    const media = { mime: 'image/jpeg', sizeBytes: 5001, md5: '' };
    vi.spyOn(server.mediaProcessor, 'processMedia').mockResolvedValueOnce(media);

    expect((await uploadTestFile(client, jpeg)).body.code).toBe('storage_limit_reached');
  });

  it('stores nothing for a request that was cancelled while it was open', async () => {
    const student = await createTestStudent(server);
    const { request, result } = await startPartialUpload(server, student);
    await waitForPartialFile(server);
    const { fileKey } = await server.database.query.uploads.findFirst();
    await student.client.delete(`/files/${fileKey}`).expect(204);

    request.end(FORM_END);

    expect((await result).status).toBe(404);
    expect(await listMediaFiles(server)).toEqual([]);
  });
});

it('accepts only as many concurrent resumable uploads as fit', async () => {
  const student = await createUserWithFreeBytes(3000);

  const responses = await Promise.all(Array.from({ length: 8 }, () => reserveBytes(student, 1000)));

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 413, 413, 413, 413, 413,
  ]);
});
