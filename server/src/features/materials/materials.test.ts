import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestCourse,
  createTestMaterial,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';

const server = await startTestServer();

let staff;
let module;

beforeEach(async () => {
  staff = await createTestStaff(server);
  module = await createTestModule(server, { course: await createTestCourse(server) });
});

const YOUTUBE_URL = 'https://youtu.be/aqz-KE-bpKQ';

function createMaterial(fields) {
  return staff.client.post(`/modules/${module.id}/materials`).send({ title: 'Darts', ...fields });
}

function createStaffFile(values) {
  return createTestFile(server, { uploaderId: staff.id, purpose: 'material', ...values });
}

describe('POST /modules/:id/materials', () => {
  it("returns a video with its file's properties", async () => {
    const file = await createStaffFile({
      mime: 'video/mp4',
      width: 720,
      height: 1280,
      durationSeconds: 4.5,
    });

    const response = await createMaterial({ type: 'video', fileKey: file.key, url: null });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      moduleId: module.id,
      order: 0,
      type: 'video',
      title: 'Darts',
      fileKey: file.key,
      url: null,
      body: null,
      sizeBytes: 10,
      md5: '781e5e245d69b566979b86e28d23f2c7',
      mime: 'video/mp4',
      width: 720,
      height: 1280,
      pageCount: null,
      durationSeconds: 4.5,
      images: [],
      chapters: null,
      captionsKey: null,
      posterKey: null,
    });
  });

  it('adds a scheme to a link', async () => {
    const response = await createMaterial({ type: 'link', url: ' example.com/darts ' });

    expect(response.body.url).toBe('https://example.com/darts');
  });

  it.each([
    ['keeps the indentation of', '    1 cm\n', '    1 cm\n'],
    ['removes a byte order mark from', '\uFEFFEase', 'Ease'],
    ['converts CRLF in', '1 cm\r\n\r\nEase\r\n', '1 cm\n\nEase\n'],
  ])('%s a body', async (_description, body, expectedBody) => {
    const response = await createMaterial({ type: 'text', body });

    expect(response.body.body).toBe(expectedBody);
  });

  it('returns each image of a body once', async () => {
    const { key } = await createStaffFile({ width: 640, height: 400, thumbhash: '1QcSHQ' });

    const response = await createMaterial({
      type: 'text',
      body: `![Dart](/files/${key})\n`.repeat(2),
    });

    expect(response.body.images).toMatchObject([
      { fileKey: key, width: 640, height: 400, thumbhash: '1QcSHQ' },
    ]);
  });

  it("refuses a student's image in a body", async () => {
    const student = await createTestStudent(server);
    const { key } = await createTestFile(server, { uploaderId: student.id });

    const response = await createMaterial({ type: 'text', body: `![Sketch](/files/${key})` });

    expect(response.body.fieldErrors).toEqual({ body: 'file_not_found' });
  });

  it.each([
    ['a PDF without a file', { type: 'pdf' }, { fileKey: 'required' }],
    ['two sources', { type: 'text', body: 'Ease', url: 'example.com' }, { url: 'invalid' }],
    ['a script link', { type: 'link', url: 'javascript:alert(1)' }, { url: 'invalid' }],
    ['a video on another site', { type: 'video', url: 'example.com/a.mp4' }, { url: 'invalid' }],
    ['a blank body', { type: 'text', body: ' \r\n' }, { body: 'required' }],
    ['a NUL character', { type: 'text', body: 'a\0' }, { body: 'invalid' }],
    [
      'an oversized link',
      { type: 'link', url: `a${'\u0301\u0323'.repeat(200_000)}.example` },
      { url: 'too_big' },
    ],
    ['an oversized body', { type: 'text', body: 'a'.repeat(100_001) }, { body: 'too_big' }],
  ])('refuses %s', async (_description, fields, expectedFieldErrors) => {
    const response = await createMaterial(fields);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  });

  it('refuses a file of another type', async () => {
    const { key } = await createStaffFile({ mime: 'video/mp4' });

    const response = await createMaterial({ type: 'pdf', fileKey: key });

    expect(response.status).toBe(415);
    expect(response.body.fieldErrors).toEqual({ fileKey: 'file_type_unsupported' });
  });
});

describe('PATCH /materials/:id', () => {
  async function createVideoMaterial() {
    const { key } = await createTestFile(server, { mime: 'video/mp4' });
    return createTestMaterial(server, { module, type: 'video', fileKey: key });
  }

  it.each([{}, { title: 'Pivoting' }, { url: null }])(
    'changes only the fields of %j',
    async (changes) => {
      const material = await createVideoMaterial();

      const response = await staff.client.patch(`/materials/${material.id}`).send(changes);

      expect(response.body).toMatchObject({ ...material, ...changes });
    },
  );

  it('replaces an uploaded video with a YouTube URL', async () => {
    const { id } = await createVideoMaterial();

    const response = await staff.client.patch(`/materials/${id}`).send({ url: YOUTUBE_URL });

    expect(response.body).toMatchObject({ url: YOUTUBE_URL, fileKey: null, sizeBytes: null });
    expect(await server.database.$count(files)).toBe(0);
  });

  it.each([
    [{ fileKey: null }, 'required'],
    [{ type: 'pdf' }, 'file_type_unsupported'],
  ])('refuses %j for an uploaded video', async (changes, expectedCode) => {
    const { id } = await createVideoMaterial();

    const response = await staff.client.patch(`/materials/${id}`).send(changes);

    expect(response.body.fieldErrors).toEqual({ fileKey: expectedCode });
  });

  it('deletes only the images that a new body drops', async () => {
    const images = await Promise.all([createStaffFile(), createStaffFile()]);
    const lines = images.map(({ key }) => `![Dart](/files/${key})`);
    const { body: material } = await createMaterial({ type: 'text', body: lines.join('\n') });

    await staff.client.patch(`/materials/${material.id}`).send({ body: lines[1] });

    expect(await server.database.select().from(files)).toEqual([images[1]]);
  });
});

describe('DELETE /materials/:id', () => {
  it('deletes its images', async () => {
    const { key } = await createStaffFile();
    const { body: material } = await createMaterial({ type: 'text', body: `![](/files/${key})` });

    await staff.client.delete(`/materials/${material.id}`);

    expect(await server.database.$count(files)).toBe(0);
  });

  it('keeps a file that another material uses', async () => {
    const { key } = await createStaffFile({ mime: 'application/pdf' });
    await createMaterial({ type: 'pdf', fileKey: key });
    const { body: material } = await createMaterial({ type: 'pdf', fileKey: key });

    const response = await staff.client.delete(`/materials/${material.id}`);

    expect(response.status).toBe(204);
    expect(await server.database.$count(files)).toBe(1);
  });
});
