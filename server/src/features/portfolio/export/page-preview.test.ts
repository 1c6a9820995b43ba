import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createTestFile } from '../../../../test/support/file-factories.ts';
import { createTestPdf } from '../../../../test/support/media-fixtures.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestStudent } from '../../../../test/support/user-factories.ts';

const server = await startTestServer();
const pdf = { content: await createTestPdf(['a', 'b']), mime: 'application/pdf', pageCount: 2 };

async function createStudentWithPdf() {
  const { id, client } = await createTestStudent(server);
  const { key } = await createTestFile(server, { ...pdf, purpose: 'work', uploaderId: id });
  return { client, key };
}

it("returns a PDF's page as an image", async () => {
  const { client, key } = await createStudentWithPdf();

  const { body } = await client.get(`/files/${key}/pages/2`).responseType('blob');

  expect((await sharp(body).metadata()).format).toBe('jpeg');
});

it('returns 404 for a page after the last', async () => {
  const { client, key } = await createStudentWithPdf();

  expect((await client.get(`/files/${key}/pages/3`)).status).toBe(404);
});

it("returns 404 for another student's PDF", async () => {
  const { key } = await createStudentWithPdf();
  const { client } = await createTestStudent(server);

  expect((await client.get(`/files/${key}/pages/1`)).status).toBe(404);
});
