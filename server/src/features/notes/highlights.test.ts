import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createEnrolledCourse } from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const RECTANGLE = { pageNumber: 4, left: 36, bottom: 240.5, right: 160.25, top: 254 };
const HIGHLIGHT = { fileKey: randomUUID(), rectangles: [RECTANGLE] };

const server = await startTestServer();

let course, student;

beforeEach(async () => {
  ({ course, student } = await createEnrolledCourse(server));
});

function createNote(values) {
  return student.client.post(`/courses/${course.id}/notes`).send({
    materialId: null,
    materialTitle: 'Handbook',
    quotation: 'The fold is the true bias.',
    highlight: HIGHLIGHT,
    body: '',
    ...values,
  });
}

it('lists a highlight that has no body', async () => {
  await createNote();

  expect((await student.client.get('/notes')).body.items).toMatchObject([
    { quotation: 'The fold is the true bias.', highlight: HIGHLIGHT, body: '' },
  ]);
});

it.each([
  ['a quotation of 5001 characters', { quotation: 'a'.repeat(5001) }],
  ['a highlight without rectangles', { highlight: { ...HIGHLIGHT, rectangles: [] } }],
  ['301 rectangles', { highlight: { ...HIGHLIGHT, rectangles: Array(301).fill(RECTANGLE) } }],
  ['neither a body nor a quotation', { quotation: ' ' }],
])('returns 400 for %s', async (_name, values) => {
  expect((await createNote(values)).status).toBe(400);
});

it.each([
  ['The fold is the true bias.', 200],
  [null, 400],
])('answers an emptied body beside the quotation %j with %i', async (quotation, expectedStatus) => {
  const { id } = (await createNote({ quotation, highlight: null, body: 'Chalk it.' })).body;

  const response = await student.client.patch(`/notes/${id}`).send({ body: '' });

  expect(response.status).toBe(expectedStatus);
});
