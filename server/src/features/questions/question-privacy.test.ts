import { describe, expect, it } from 'vitest';
import { downloadExport } from '../../../test/support/download-export.ts';
import { createQuestionFixture, listItems } from '../../../test/support/message-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { comments } from '../../db/schema/comments.ts';

const server = await startTestServer();

async function createSharedQuestion() {
  const fixture = await createQuestionFixture(server);
  const { staff, student, path, sendReply } = fixture;
  await sendReply(staff, 'Give it two.');
  await sendReply(student, 'Thank you');
  await staff.client.patch(path).send({ isShared: true }).expect(200);
  return fixture;
}

describe('a private question', () => {
  it('reaches no classmate', async () => {
    const { staff, classmate, material, path, sendReply } = await createQuestionFixture(server);
    await sendReply(staff, 'Give it two.');

    expect(await listItems(classmate, '/questions')).toEqual([]);
    expect(await listItems(classmate, `/materials/${material.id}/questions`)).toEqual([]);
    expect(await listItems(classmate, '/notifications')).toEqual([]);
    expect((await classmate.client.get(path)).status).toBe(404);
  });

  it("is not returned for a classmate's request with its id", async () => {
    const { classmate, question, sendQuestion } = await createQuestionFixture(server);

    expect((await sendQuestion(classmate, { id: question.id })).body.code).toBe('id_taken');
  });
});

describe('a shared question', () => {
  it('shows a classmate only the staff replies that preceded the sharing', async () => {
    const { staff, classmate, sendReply } = await createSharedQuestion();
    await sendReply(staff, 'You may have an extension.');

    expect(await listItems(classmate, '/questions')).toMatchObject([
      { body: 'One night?', comments: [{ body: 'Give it two.' }] },
    ]);
  });

  it('does not identify its student', async () => {
    const { student, classmate, path } = await createSharedQuestion();

    const { text } = await classmate.client.get(path).expect(200);

    expect(text).not.toMatch(new RegExp(`Asha|${student.id}`));
  });

  it("omits a student's comment in sharedCommentIds, and a staff reply that is not in it", async () => {
    const { staff, student, classmate, path, sendReply } = await createSharedQuestion();
    const { body: comment } = await sendReply(student, 'I was ill.');

    await staff.client.patch(path).send({ isShared: true, sharedCommentIds: [comment.id] });

    expect((await classmate.client.get(path)).body.comments).toEqual([]);
  });

  it("refuses a classmate's reply and deletion", async () => {
    const { classmate, path, sendReply } = await createSharedQuestion();

    expect((await sendReply(classmate, 'Me too')).status).toBe(403);
    expect((await classmate.client.delete(path)).status).toBe(403);
  });

  it('reaches no student outside its course', async () => {
    await createSharedQuestion();

    expect(await listItems(await createTestStudent(server), '/questions')).toEqual([]);
  });

  it('becomes private again', async () => {
    const { staff, classmate, path } = await createSharedQuestion();

    await staff.client.patch(path).send({ isShared: false });

    expect(await listItems(classmate, '/questions')).toEqual([]);
  });

  it("is deleted, with its replies, together with its student's account", async () => {
    const { student, classmate } = await createSharedQuestion();

    await student.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

    expect(await listItems(classmate, '/questions')).toEqual([]);
    expect(await server.database.$count(comments)).toBe(0);
  });
});

describe('a withdrawn student', () => {
  it('gets no reply', async () => {
    const { staff, student, sendReply, withdrawStudent } = await createQuestionFixture(server);
    await withdrawStudent();

    await sendReply(staff, 'Give it two.').expect(201);

    expect(await listItems(student, '/questions')).toEqual([]);
    expect(await listItems(student, '/notifications')).toEqual([]);
  });

  it('cannot ask', async () => {
    const { student, sendQuestion, withdrawStudent } = await createQuestionFixture(server);
    await withdrawStudent();

    expect((await sendQuestion(student)).body.code).toBe('not_enrolled');
  });

  it('still exports their questions', async () => {
    const { student, withdrawStudent } = await createSharedQuestion();
    await withdrawStudent();

    const { questions } = JSON.parse((await downloadExport(student))['data.json']);

    expect(questions).toMatchObject([
      { body: 'One night?', comments: [{ body: 'Give it two.' }, { body: 'Thank you' }] },
    ]);
  });
});
