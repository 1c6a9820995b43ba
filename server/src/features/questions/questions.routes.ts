import { idParamsSchema } from '../../http/common.schemas.ts';
import { cascadingDeleteSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { commentSchema } from '../comments/comments.schemas.ts';
import { listQuestions } from './question-list.service.ts';
import { getQuestion } from './questions.query.ts';
import {
  createQuestionSchema,
  createReplySchema,
  questionSchema,
  updateQuestionSchema,
} from './questions.schemas.ts';
import {
  createQuestion,
  createReply,
  deleteQuestion,
  updateQuestion,
} from './questions.service.ts';

export const questionRoutes = [
  defineRoute({
    operationId: 'listQuestions',
    summary: "List a student's own and shared questions, or those in a tutor's courses",
    method: 'get',
    path: '/questions',
    access: 'user',
    query: pageQuerySchema,
    responder: respondWithJson(createPageSchema(questionSchema)),
    handler: (dependencies, { user, query }) => listQuestions(dependencies, user, query),
  }),
  defineRoute({
    operationId: 'listMaterialQuestions',
    summary: 'List the questions on a material that the user may read',
    method: 'get',
    path: '/materials/:id/questions',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    responder: respondWithJson(createPageSchema(questionSchema)),
    handler: (dependencies, { user, params, query }) =>
      listQuestions(dependencies, user, query, params.id),
  }),
  defineRoute({
    operationId: 'createQuestion',
    summary: "Ask the course's tutors about a material, which may have been deleted since",
    method: 'post',
    path: '/materials/:id/questions',
    access: 'student',
    params: idParamsSchema,
    body: createQuestionSchema,
    responder: respondWithCreated(questionSchema),
    handler: (dependencies, { user, params, body }) =>
      createQuestion(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'getQuestion',
    summary: 'Get a question with its replies',
    method: 'get',
    path: '/questions/:id',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(questionSchema),
    handler: ({ database }, { user, params }) => getQuestion(database, user, params.id),
  }),
  defineRoute({
    operationId: 'updateQuestion',
    summary: 'Share a question with its class, or mark it as needing no reply',
    method: 'patch',
    path: '/questions/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateQuestionSchema,
    responder: respondWithJson(questionSchema),
    handler: (dependencies, { user, params, body }) =>
      updateQuestion(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteQuestion',
    summary: "Delete one of the student's questions with its replies",
    method: 'delete',
    path: '/questions/:id',
    access: 'student',
    params: idParamsSchema,
    body: cascadingDeleteSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteQuestion(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'createQuestionComment',
    summary: 'Reply to a question, as staff or as its student',
    method: 'post',
    path: '/questions/:id/comments',
    access: 'user',
    params: idParamsSchema,
    body: createReplySchema,
    responder: respondWithCreated(commentSchema),
    handler: (dependencies, { user, params, body }) =>
      createReply(dependencies, user, params.id, body),
  }),
];
