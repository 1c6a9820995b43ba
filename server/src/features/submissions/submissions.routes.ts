import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithCreated, respondWithJson } from '../../http/responders.ts';
import { commentSchema, createCommentSchema } from '../comments/comments.schemas.ts';
import { createSubmission } from './create-submission.service.ts';
import { returnSubmission, updateSubmission } from './review.service.ts';
import { createSubmissionComment } from './submission-comments.service.ts';
import { listMilestoneSubmissions, listSubmissions } from './submission-list.service.ts';
import { getSubmission } from './submissions.query.ts';
import {
  createSubmissionSchema,
  submissionPageSchema,
  submissionQuerySchema,
  submissionSchema,
  updateSubmissionSchema,
} from './submissions.schemas.ts';

export const submissionRoutes = [
  defineRoute({
    operationId: 'createSubmission',
    summary: 'Submit the next version of work for a milestone',
    method: 'post',
    path: '/milestones/:id/submissions',
    access: 'student',
    params: idParamsSchema,
    body: createSubmissionSchema,
    responder: respondWithCreated(submissionSchema),
    handler: (dependencies, { user, params, body }) =>
      createSubmission(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'listMilestoneSubmissions',
    summary: "List a milestone's submissions, newest first. A student gets only their own",
    method: 'get',
    path: '/milestones/:id/submissions',
    access: 'user',
    params: idParamsSchema,
    query: submissionQuerySchema.omit({ courseId: true }),
    responder: respondWithJson(submissionPageSchema),
    handler: (dependencies, { user, params, query }) =>
      listMilestoneSubmissions(dependencies, user, params.id, query),
  }),
  defineRoute({
    operationId: 'listSubmissions',
    summary: 'List the submissions of all courses, newest first. A student gets only their own',
    method: 'get',
    path: '/submissions',
    access: 'user',
    query: submissionQuerySchema,
    responder: respondWithJson(submissionPageSchema),
    handler: (dependencies, { user, query }) => listSubmissions(dependencies, user, query),
  }),
  defineRoute({
    operationId: 'getSubmission',
    summary: 'Get a submission with its items and comments',
    method: 'get',
    path: '/submissions/:id',
    access: 'user',
    params: idParamsSchema,
    responder: respondWithJson(submissionSchema),
    handler: ({ database }, { user, params }) => getSubmission(database, user, params.id),
  }),
  defineRoute({
    operationId: 'updateSubmission',
    summary: 'Grade a submission, or request another version',
    method: 'patch',
    path: '/submissions/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateSubmissionSchema,
    responder: respondWithJson(submissionSchema),
    handler: (dependencies, { user, params, body }) =>
      updateSubmission(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'returnSubmission',
    summary: 'Show the review to the student, and record its grade. A body updates it first',
    method: 'post',
    path: '/submissions/:id/return',
    access: 'staff',
    params: idParamsSchema,
    body: updateSubmissionSchema,
    responder: respondWithJson(submissionSchema),
    handler: (dependencies, { user, params, body }) =>
      returnSubmission(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'createSubmissionComment',
    summary: 'Comment on a submission. Its student can do so after the return',
    method: 'post',
    path: '/submissions/:id/comments',
    access: 'user',
    params: idParamsSchema,
    body: createCommentSchema,
    responder: respondWithCreated(commentSchema),
    handler: (dependencies, { user, params, body }) =>
      createSubmissionComment(dependencies, user, params.id, body),
  }),
];
