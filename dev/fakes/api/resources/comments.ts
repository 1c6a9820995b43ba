import { randomUUID } from 'node:crypto';
import { buildComment } from '@/queries/submissions/build-comment';
import { createRowOnce } from '../create-once';
import { defineRoute } from '../define-route';

export const commentRoutes = [
  defineRoute('POST /submissions/{id}/comments', ({ comments }, { user, params, body }) =>
    createRowOnce(
      comments,
      buildComment(user, { id: randomUUID(), ...body, submissionId: params.id }),
    ),
  ),

  defineRoute('PATCH /comments/{id}', ({ comments }, { params, body }) =>
    comments.updateRow(params.id, body),
  ),

  defineRoute('DELETE /comments/{id}', ({ comments }, { params, body }) => {
    comments.deleteRow(params.id, body);
    for (const { id } of comments.listRows({ parentId: params.id })) {
      comments.updateRow(id, { parentId: null });
    }
  }),
];
