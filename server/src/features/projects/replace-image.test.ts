import { beforeEach, expect, it } from 'vitest';
import { createTestFile, downloadTestFile } from '../../../test/support/file-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { createSubmissionFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();
let student, staff, submitWork, project, item, newFile;

beforeEach(async () => {
  const fixture = await createSubmissionFixture(server);
  ({ student, staff, submitWork } = fixture);
  project = await createTestProject(server, { owner: student });
  item = await createTestWorkItem(server, {
    project,
    fileKey: fixture.file.key,
    caption: 'Front',
    order: 3,
  });
  newFile = await createTestFile(server, {
    uploaderId: student.id,
    content: 'cropped',
    width: 640,
  });
});

const replaceImage = (fileKey, itemId = item.id) =>
  student.client.patch(`/items/${itemId}`).send({ fileKey });
const createPdfFile = () =>
  createTestFile(server, { uploaderId: student.id, mime: 'application/pdf' });

it("keeps the item's id, caption and order", async () => {
  const { body } = await replaceImage(newFile.key).expect(200);

  expect(body).toMatchObject({
    id: item.id,
    caption: 'Front',
    order: 3,
    fileKey: newFile.key,
    width: 640,
  });
});

it("keeps the item's position in the portfolio", async () => {
  const otherItem = await createTestWorkItem(server, { project });
  await student.client
    .patch('/portfolio')
    .send({ itemIds: [item.id, otherItem.id] })
    .expect(200);

  await replaceImage(newFile.key).expect(200);

  const { body } = await student.client.get('/portfolio');
  expect(body.items.map(({ fileKey }) => fileKey)).toEqual([newFile.key, otherItem.fileKey]);
});

it('leaves a submitted copy unchanged', async () => {
  const { body: submission } = await submitWork().expect(201);

  await replaceImage(newFile.key).expect(200);

  const { body } = await staff.client.get(`/submissions/${submission.id}`).expect(200);
  expect(String(await downloadTestFile(staff.client, body.items[0].fileKey))).toBe('0123456789');
});

it('deletes a previous image that has no other reference', async () => {
  await replaceImage(newFile.key).expect(200);

  expect((await student.client.get(`/files/${item.fileKey}`)).status).toBe(404);
});

it('keeps the new image when the request is repeated', async () => {
  await replaceImage(newFile.key).expect(200);

  await replaceImage(newFile.key).expect(200);

  expect(String(await downloadTestFile(student.client, newFile.key))).toBe('cropped');
});

it("refuses another user's file", async () => {
  const file = await createTestFile(server, { uploaderId: staff.id });

  expect((await replaceImage(file.key)).body.code).toBe('file_not_found');
});

it('refuses to replace an image with a PDF', async () => {
  const file = await createPdfFile();

  expect((await replaceImage(file.key)).status).toBe(415);
});

it('refuses to replace a PDF', async () => {
  const file = await createPdfFile();
  const pdfItem = await createTestWorkItem(server, { project, fileKey: file.key });

  expect((await replaceImage(newFile.key, pdfItem.id)).status).toBe(415);
});
