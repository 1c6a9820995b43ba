import sharp from 'sharp';
import { expect, it } from 'vitest';
import { downloadTestFile, uploadTestFile } from '../../test/support/file-factories.ts';
import { createTestFormPdf, readDarkestValue } from '../../test/support/form-fixtures.ts';
import { createTestPdf, readFixture } from '../../test/support/media-fixtures.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStudent } from '../../test/support/user-factories.ts';

const server = await startTestServer();

async function uploadPdf(content) {
  const { client } = await createTestStudent(server);
  const { status, body } = await uploadTestFile(client, content);
  return { status, body, client };
}

it("returns the page count and the first page's size", async () => {
  const { body } = await uploadPdf(await createTestPdf(['Front', 'Back', 'Sleeve']));

  expect(body).toMatchObject({ mime: 'application/pdf', pageCount: 3, width: 595, height: 842 });
});

it('stores the bytes unchanged', async () => {
  const pdf = await createTestPdf();

  const { body, client } = await uploadPdf(pdf);

  expect(await downloadTestFile(client, body.fileKey)).toEqual(pdf);
});

it('serves the text of each page, with hyphenated words joined', async () => {
  const { body, client } = await uploadPdf(await createTestPdf(['Seam allow-\nance', '', 'Hem']));

  const response = await client.get(`/files/${body.fileKey}?variant=text`);

  expect(response.body).toEqual({ pages: ['Seam allowance', '', 'Hem'] });
});

it('serves a thumbnail of the first page', async () => {
  const { body, client } = await uploadPdf(await createTestPdf(['Front'], { size: [600, 800] }));

  const thumbnail = await downloadTestFile(client, body.fileKey, 'thumbnail');

  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 540, height: 720 });
});

it('serves form values and typed comments after the text of their page', async () => {
  const { body, client } = await uploadPdf(readFixture('filled-form.pdf'));

  const response = await client.get(`/files/${body.fileKey}?variant=text`);

  expect(response.body.pages).toEqual([
    'Specification sheet Fabric: Comment: Sketch: Lining: Lengthen the peplum Seersucker Habotai',
  ]);
});

it('shows a form value in the thumbnail', async () => {
  const { body, client } = await uploadPdf(await createTestFormPdf('Habotai'));

  const thumbnail = await downloadTestFile(client, body.fileKey, 'thumbnail');

  expect(await readDarkestValue(sharp(thumbnail))).toBeLessThan(50);
});

it('returns 415 for a PDF with a password', async () => {
  const response = await uploadPdf(await createTestPdf(['Front'], { userPassword: 'calico' }));

  expect(response).toMatchObject({ status: 415, body: { code: 'pdf_password_protected' } });
});

it('accepts a PDF that restricts editing but opens without a password', async () => {
  const { status } = await uploadPdf(await createTestPdf(['Front'], { ownerPassword: 'calico' }));

  expect(status).toBe(201);
});

it('returns 415 for a truncated PDF', async () => {
  const response = await uploadPdf((await createTestPdf()).subarray(0, 200));

  expect(response).toMatchObject({ status: 415, body: { code: 'file_corrupt' } });
});
