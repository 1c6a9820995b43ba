import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import {
  createMilestoneSchema,
  milestoneSchema,
  updateMilestoneSchema,
} from './milestones.schemas.ts';
import { createMilestone, deleteMilestone, updateMilestone } from './milestones.service.ts';

export const milestoneRoutes = [
  defineRoute({
    operationId: 'createMilestone',
    summary: 'Add a milestone to a course',
    method: 'post',
    path: '/courses/:id/milestones',
    access: 'staff',
    params: idParamsSchema,
    body: createMilestoneSchema,
    responder: respondWithCreated(milestoneSchema),
    handler: (dependencies, { user, params, body }) =>
      createMilestone(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateMilestone',
    summary: 'Change a milestone',
    method: 'patch',
    path: '/milestones/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateMilestoneSchema,
    responder: respondWithJson(milestoneSchema),
    handler: (dependencies, { user, params, body }) =>
      updateMilestone(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteMilestone',
    summary: 'Delete a milestone',
    method: 'delete',
    path: '/milestones/:id',
    access: 'staff',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params, body }) => deleteMilestone(dependencies, params.id, body),
  }),
];
