import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { completeMilestone, undoMilestoneCompletion } from './milestone-progress.service.ts';
import { completionSchema } from './progress.schemas.ts';
import { completeModule, undoModuleCompletion } from './progress.service.ts';

export const progressRoutes = [
  defineRoute({
    operationId: 'completeModule',
    summary: 'Mark a module complete',
    method: 'post',
    path: '/modules/:id/complete',
    access: 'student',
    params: idParamsSchema,
    body: completionSchema,
    responder: respondWithJson(enrollmentSchema),
    handler: (dependencies, { user, params, body }) =>
      completeModule(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'undoModuleCompletion',
    summary: 'Undo the completion of a module',
    method: 'delete',
    path: '/modules/:id/complete',
    access: 'student',
    params: idParamsSchema,
    responder: respondWithJson(enrollmentSchema),
    handler: (dependencies, { user, params }) =>
      undoModuleCompletion(dependencies, user.id, params.id),
  }),
  defineRoute({
    operationId: 'completeMilestone',
    summary: 'Mark a milestone that has no module complete',
    method: 'post',
    path: '/milestones/:id/complete',
    access: 'student',
    params: idParamsSchema,
    body: completionSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      completeMilestone(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'undoMilestoneCompletion',
    summary: 'Undo the completion of a milestone that has no module',
    method: 'delete',
    path: '/milestones/:id/complete',
    access: 'student',
    params: idParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params }) =>
      undoMilestoneCompletion(dependencies, user.id, params.id),
  }),
];
