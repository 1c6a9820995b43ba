import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { createSubmissionFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

const IMAGE_ID = randomUUID();
const PDF_ID = randomUUID();
const POINT = { xFraction: 0, yFraction: 1 };

const buildStroke = (pointCount) => Array(pointCount).fill({ x: 0.25, y: 0.5 });

/** Comments on a new submission of an image and a PDF with 3 pages. */
async function sendComment(fields) {
  const { student, staff, file, submitWork } = await createSubmissionFixture(server);
  const pdf = await createTestFile(server, {
    uploaderId: student.id,
    mime: 'application/pdf',
    pageCount: 3,
  });
  const items = [
    { id: IMAGE_ID, fileKey: file.key },
    { id: PDF_ID, fileKey: pdf.key },
  ];
  const { body: submission } = await submitWork({ items }).expect(201);
  return staff.client
    .post(`/submissions/${submission.id}/comments`)
    .send({ body: 'Ease', ...fields });
}

it.each([
  ['a point at the edge of an image', { itemId: IMAGE_ID, ...POINT }],
  ['a stroke without text', { itemId: IMAGE_ID, body: '', strokes: [buildStroke(2000)] }],
  ['the last page of a PDF', { itemId: PDF_ID, pageNumber: 3 }],
])('stores %s', async (_description, fields) => {
  expect(await sendComment(fields)).toMatchObject({ status: 201, body: fields });
});

it.each([
  [
    'a point outside the image',
    { itemId: IMAGE_ID, ...POINT, xFraction: 1.01 },
    { xFraction: 'too_big' },
  ],
  ['one coordinate', { itemId: IMAGE_ID, yFraction: 0.5 }, { xFraction: 'invalid' }],
  ['a point without an item', POINT, { itemId: 'invalid' }],
  ['an item outside the submission', { itemId: randomUUID() }, { itemId: 'invalid' }],
  ['a page after the last', { itemId: PDF_ID, pageNumber: 4 }, { pageNumber: 'invalid' }],
  ['a page of an image', { itemId: IMAGE_ID, pageNumber: 1 }, { pageNumber: 'invalid' }],
  ['a point in a PDF without a page', { itemId: PDF_ID, ...POINT }, { pageNumber: 'invalid' }],
  ['blank text', { body: ' \u200b' }, { body: 'required' }],
  ['5,001 characters', { body: 'a'.repeat(5001) }, { body: 'too_big' }],
  ['21 strokes', { strokes: Array(21).fill(buildStroke(2)) }, { strokes: 'too_big' }],
  ['2,002 points', { strokes: Array(2).fill(buildStroke(1001)) }, { strokes: 'too_big' }],
])('refuses %s', async (_description, fields, fieldErrors) => {
  expect(await sendComment(fields)).toMatchObject({ status: 400, body: { fieldErrors } });
});
