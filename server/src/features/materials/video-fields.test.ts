import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestMaterial,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile, uploadTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';

const SRT = '1\n00:00:01,000 --> 00:00:03,500\nCrêpe de Chine\n';
const CHAPTERS = [
  { startSeconds: 0, title: 'Mark the bias' },
  { startSeconds: 160, title: 'Pin the shoulders' },
];

const server = await startTestServer();
let staff, student, course, module, video;

beforeEach(async () => {
  staff = await createTestStaff(server);
  ({ course, student } = await createEnrolledCourse(server));
  module = await createTestModule(server, { course });
  const url = 'https://youtu.be/aqz-KE-bpKQ';
  video = await createTestMaterial(server, { module, type: 'video', url });
});

const updateVideo = (changes) => staff.client.patch(`/materials/${video.id}`).send(changes);
const uploadCaptions = (content) => uploadTestFile(staff.client, content, { purpose: 'captions' });

async function addVideoFields() {
  const captions = await createTestFile(server, { uploaderId: staff.id, mime: 'text/vtt' });
  const poster = await createTestFile(server, { uploaderId: staff.id });
  const fields = { chapters: CHAPTERS, captionsKey: captions.key, posterKey: poster.key };
  await updateVideo(fields).expect(200);
  return fields;
}

it('stores chapters in order', async () => {
  const response = await updateVideo({ chapters: CHAPTERS.toReversed() });

  expect(response.body.chapters).toEqual(CHAPTERS);
});

it.each([
  ['two chapters with one start', { chapters: [CHAPTERS[0], CHAPTERS[0]] }],
  ['chapters on a link', { type: 'link', chapters: CHAPTERS }],
])('refuses %s', async (_name, changes) => {
  const response = await updateVideo(changes);

  expect(response.body.fieldErrors).toEqual({ chapters: 'invalid' });
});

it('serves the cues of attached captions to an enrolled student', async () => {
  const { fileKey } = (await uploadCaptions(Buffer.from(SRT))).body;
  await updateVideo({ captionsKey: fileKey });

  const response = await student.client.get(`/files/${fileKey}?variant=text`);

  expect(response.body.cues).toEqual([
    { startSeconds: 1, endSeconds: 3.5, text: 'Crêpe de Chine' },
  ]);
});

it.each(['captionsKey', 'posterKey'])(
  'hides %s from a student who is not enrolled',
  async (field) => {
    const fields = await addVideoFields();
    const otherStudent = await createTestStudent(server);

    const response = await otherStudent.client.get(`/files/${fields[field]}`);

    expect(response.status).toBe(404);
  },
);

it.each([
  ['Latin-1', Buffer.from(SRT, 'latin1'), 'captions_encoding_unsupported'],
  ['UTF-16', Buffer.from(`\ufeff${SRT}`, 'utf16le'), 'captions_encoding_unsupported'],
  ['text without times', Buffer.from('Pin the shoulders.'), 'captions_empty'],
  ['a mistyped time', Buffer.from(SRT.replace(':03,', ':93,')), 'captions_time_invalid'],
])('refuses %s as captions', async (_name, content, expectedCode) => {
  const response = await uploadCaptions(content);

  expect(response.body.code).toBe(expectedCode);
});

it('refuses an image as captionsKey', async () => {
  const image = await createTestFile(server, { uploaderId: staff.id });

  const response = await updateVideo({ captionsKey: image.key });

  expect(response.body.fieldErrors).toEqual({ captionsKey: 'file_type_unsupported' });
});

it('removes only the poster when the video is replaced', async () => {
  const fields = await addVideoFields();

  const response = await updateVideo({ url: 'https://youtu.be/abcdefghijk' });

  expect(response.body).toMatchObject({ ...fields, posterKey: null });
});

it.each([
  ['they are removed', () => updateVideo({ captionsKey: null, posterKey: null })],
  ['the type changes', () => updateVideo({ type: 'link' })],
  ['the video is deleted', () => staff.client.delete(`/materials/${video.id}`)],
  ['the module is deleted', () => staff.client.delete(`/modules/${module.id}`)],
])('deletes the captions and the poster when %s', async (_name, sendRequest) => {
  const expectedCount = await server.database.$count(files);
  await addVideoFields();

  await sendRequest();

  expect(await server.database.$count(files)).toBe(expectedCount);
});

it('copies chapters, captions and the poster with the course', async () => {
  const fields = await addVideoFields();

  const { body: copy } = await staff.client
    .post(`/courses/${course.id}/duplicate`)
    .send({ intakeDate: '2027-09-06' });

  const { body: outline } = await staff.client.get(`/courses/${copy.id}/outline`);
  expect(outline.modules.flatMap(({ materials }) => materials)).toContainEqual(
    expect.objectContaining(fields),
  );
});
