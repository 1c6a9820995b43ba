import { expect, it } from 'vitest';
import { createQuestionFixture, listItems } from '../../../test/support/message-factories.ts';
import { runJobsAfter } from '../../../test/support/notification-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { isQuestionOpen } from './questions.rules.ts';

const server = await startTestServer();

it("lists a question for the course's tutor, with its page and quotation", async () => {
  const { staff } = await createQuestionFixture(server);

  expect(await listItems(staff, '/questions')).toMatchObject([
    {
      studentName: 'Asha Verma',
      materialTitle: 'Taking measurements',
      pageNumber: 12,
      quotation: 'Leave it overnight.',
    },
  ]);
});

it('lists a question for other staff only on its material', async () => {
  const { material } = await createQuestionFixture(server);
  const otherStaff = await createTestStaff(server);

  expect(await listItems(otherStaff, '/questions')).toEqual([]);
  expect(await listItems(otherStaff, `/materials/${material.id}/questions`)).toHaveLength(1);
});

it('lists the questions of a course without tutors for all staff', async () => {
  await createQuestionFixture(server);
  await server.database.delete(courseTutors);

  expect(await listItems(await createTestStaff(server), '/questions')).toHaveLength(1);
});

it('continues a list at its cursor', async () => {
  const { student, sendQuestion } = await createQuestionFixture(server);
  await sendQuestion(student, { body: 'Two nights?' });

  const { nextCursor } = (await student.client.get('/questions?limit=1')).body;

  expect(await listItems(student, `/questions?cursor=${nextCursor}`)).toMatchObject([
    { body: 'Two nights?' },
  ]);
});

it('notifies the tutor of a question and the student of a reply', async () => {
  const { staff, student, sendReply } = await createQuestionFixture(server);
  const question = { materialTitle: 'Taking measurements', pageNumber: 12 };

  await sendReply(staff, 'Give it two.').expect(201);

  expect(await listItems(staff, '/notifications')).toMatchObject([{ type: 'question', question }]);
  expect(await listItems(student, '/notifications')).toMatchObject([
    { type: 'question_reply', question },
  ]);
});

it('mails the student about an unread reply', async () => {
  const { staff, student, sendReply } = await createQuestionFixture(server);
  await sendReply(staff, 'Give it two.');

  await runJobsAfter(server);

  expect(server.sentMail).toMatchObject([
    {
      to: { address: student.email },
      subject: 'Pattern Cutting: Ines Duarte replied about Taking measurements',
    },
  ]);
});

it('returns the stored question for a repeated id', async () => {
  const { student, question, sendQuestion } = await createQuestionFixture(server);

  expect(await sendQuestion(student, { id: question.id })).toMatchObject({
    status: 200,
    body: question,
  });
});

it('keeps questions that arrive before and after their material is deleted', async () => {
  const { staff, student, material, sendQuestion } = await createQuestionFixture(server);
  await staff.client.delete(`/materials/${material.id}`).expect(204);

  await sendQuestion(student).expect(201);

  expect(await listItems(student, '/questions')).toMatchObject([
    { materialId: null, materialTitle: 'Taking measurements' },
    { materialId: null, materialTitle: 'Old title' },
  ]);
});

it("reopens a resolved question at the student's next message", async () => {
  const { staff, student, question, path, sendReply } = await createQuestionFixture(server);
  const { body: resolved } = await staff.client
    .patch(path)
    .send({ resolvedMessageId: question.id });

  await sendReply(student, 'And for silk?');

  expect(isQuestionOpen(resolved)).toBe(false);
  expect(isQuestionOpen((await staff.client.get(path)).body)).toBe(true);
});

it("deletes a question with the tutor's notification", async () => {
  const { staff, student, path } = await createQuestionFixture(server);

  await student.client.delete(path).expect(204);

  expect(await listItems(staff, '/questions')).toEqual([]);
  expect(await listItems(staff, '/notifications')).toEqual([]);
});

it('refuses a deletion that was confirmed before a reply arrived', async () => {
  const { staff, student, path, sendReply } = await createQuestionFixture(server);
  await sendReply(staff, 'Give it two.');

  const { body } = await student.client.delete(path).send({ expectedChildIds: [] });

  expect(body.code).toBe('edit_conflict');
});
