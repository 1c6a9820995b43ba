import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createReviewFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { comments } from '../../db/schema/comments.ts';

const server = await startTestServer();

/** A returned submission with one staff comment. */
async function createThread() {
  const fixture = await createReviewFixture(server);
  const { staff, path } = fixture;
  const sendComment = ({ client }, fields) =>
    client.post(`${path}/comments`).send({ body: 'Both sides?', ...fields });
  const { body: comment } = await sendComment(staff, { body: 'Let this seam out.' }).expect(201);
  await staff.client.post(`${path}/return`).expect(200);
  const listComments = async () => (await staff.client.get(path)).body.comments;
  return { ...fixture, comment, sendComment, listComments };
}

it('lists replies under the first comment in order of arrival, whatever their createdAt', async () => {
  const { student, staff, comment, sendComment, listComments } = await createThread();
  const createdAt = '2020-01-01T09:00:00.000Z';

  const { body: reply } = await sendComment(student, { parentId: comment.id, createdAt });
  await sendComment(staff, { parentId: reply.id });

  expect(await listComments()).toMatchObject([
    { parentId: null, authorName: 'Ines Duarte' },
    { parentId: comment.id, authorName: 'Asha Verma', createdAt },
    { parentId: comment.id, authorName: 'Ines Duarte' },
  ]);
});

it('returns the stored comment for a repeated id', async () => {
  const { staff, comment, sendComment } = await createThread();

  expect(await sendComment(staff, { id: comment.id })).toMatchObject({
    status: 200,
    body: comment,
  });
});

it("refuses the id of another user's comment", async () => {
  const { student, comment, sendComment } = await createThread();

  expect((await sendComment(student, { id: comment.id })).body.code).toBe('id_taken');
});

it('refuses a parent in another thread', async () => {
  const { student, sendComment } = await createThread();
  const { comment } = await createThread();

  expect((await sendComment(student, { parentId: comment.id })).status).toBe(404);
});

it("refuses a student's comment before the return, without looking up its parent", async () => {
  const { student, path } = await createReviewFixture(server);

  const { body } = await student.client
    .post(`${path}/comments`)
    .send({ body: 'Well?', parentId: randomUUID() });

  expect(body.code).toBe('submission_not_returned');
});

it("refuses a withdrawn student's comment", async () => {
  const { student, enrollment, sendComment } = await createThread();
  await student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

  expect((await sendComment(student)).body.code).toBe('not_enrolled');
});

it('limits each author to 500 comments in a thread', async () => {
  const { student, staff, submission, sendComment } = await createThread();
  const row = {
    submissionId: submission.id,
    authorId: student.id,
    authorRole: 'student',
    body: 'Why?',
  };
  await server.database.insert(comments).values(Array(500).fill(row));

  expect((await sendComment(student)).body.code).toBe('comment_limit_reached');
  expect((await sendComment(staff)).status).toBe(201);
});

it('lets the author correct a comment, and marks it as edited', async () => {
  const { staff, comment, listComments } = await createThread();

  await staff.client.patch(`/comments/${comment.id}`).send({ body: 'Take it in.' }).expect(200);

  expect(await listComments()).toMatchObject([
    { body: 'Take it in.', editedAt: expect.any(String) },
  ]);
});

it('keeps the replies of a deleted comment', async () => {
  const { student, staff, comment, sendComment, listComments } = await createThread();
  await sendComment(student, { parentId: comment.id });

  await staff.client.delete(`/comments/${comment.id}`).expect(204);

  expect(await listComments()).toMatchObject([{ body: 'Both sides?', parentId: null }]);
});
