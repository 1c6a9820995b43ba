import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import { commentSchema, updateCommentSchema } from './comments.schemas.ts';
import { deleteComment, updateComment } from './comments.service.ts';

export const commentRoutes = [
  defineRoute({
    operationId: 'updateComment',
    summary: "Correct the text of one of the user's comments",
    method: 'patch',
    path: '/comments/:id',
    access: 'user',
    params: idParamsSchema,
    body: updateCommentSchema,
    responder: respondWithJson(commentSchema),
    handler: (dependencies, { user, params, body }) =>
      updateComment(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteComment',
    summary: "Delete one of the user's comments. Its replies remain, without a parent",
    method: 'delete',
    path: '/comments/:id',
    access: 'user',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteComment(dependencies, user.id, params.id, body),
  }),
];
