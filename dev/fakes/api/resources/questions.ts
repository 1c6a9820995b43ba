import { randomUUID } from 'node:crypto';
import { buildComment } from '@/queries/submissions/build-comment';
import type { Question } from '@/services/generated/api';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, QuestionRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

export const QUESTION_DEFAULTS = {
  pageNumber: null,
  timeSeconds: null,
  textFraction: null,
  quotation: null,
  isShared: false,
  sharedCommentIds: [],
  resolvedMessageId: null,
};

function formatQuestion(
  { comments, courses, materials }: FakeDatabase,
  row: QuestionRow,
): Question {
  const material = row.materialId ? materials.findRow({ id: row.materialId }) : undefined;
  return {
    ...row,
    courseTitle: courses.getRow(row.courseId).title,
    materialId: material?.id ?? null,
    materialType: material?.type ?? null,
    comments: comments.listRows({ questionId: row.id }),
  };
}

function listQuestions(database: FakeDatabase, filter?: Partial<QuestionRow>): Question[] {
  return database.questions.listRows(filter).map((row) => formatQuestion(database, row));
}

export const questionRoutes = [
  defineRoute('GET /questions', (database, { query }) =>
    paginateItems(listQuestions(database), query),
  ),

  defineRoute('GET /materials/{id}/questions', (database, { params, query }) =>
    paginateItems(listQuestions(database, { materialId: params.id }), query),
  ),

  defineRoute('POST /materials/{id}/questions', (database, { user, params, body }) => {
    const values = { materialId: params.id, studentId: user.id, studentName: user.fullName };
    const createdAt = new Date().toISOString();
    return createRowOnce(
      database.questions,
      { ...QUESTION_DEFAULTS, createdAt, ...body, ...values },
      (row) => formatQuestion(database, row),
    );
  }),

  defineRoute('GET /questions/{id}', (database, { params }) =>
    formatQuestion(database, database.questions.getRow(params.id)),
  ),

  defineRoute('PATCH /questions/{id}', (database, { params, body }) =>
    formatQuestion(database, database.questions.updateRow(params.id, body)),
  ),

  defineRoute('DELETE /questions/{id}', ({ questions }, { params }) =>
    questions.deleteRow(params.id),
  ),

  defineRoute('POST /questions/{id}/comments', ({ comments }, { user, params, body }) =>
    createRowOnce(
      comments,
      buildComment(user, { id: randomUUID(), ...body, questionId: params.id }),
    ),
  ),
];
