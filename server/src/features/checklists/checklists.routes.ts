import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import {
  checkboxStateQuerySchema,
  checkboxStateSchema,
  saveCheckboxStateSchema,
} from './checklists.schemas.ts';
import { listCheckboxStates, saveCheckboxState } from './checklists.service.ts';

export const checklistRoutes = [
  defineRoute({
    operationId: 'listCheckboxStates',
    summary: 'List the checkboxes that the student has changed in lessons and instructions',
    method: 'get',
    path: '/checkbox-states',
    access: 'student',
    query: checkboxStateQuerySchema,
    responder: respondWithJson(createPageSchema(checkboxStateSchema)),
    handler: (dependencies, { user, query }) => listCheckboxStates(dependencies, user.id, query),
  }),
  defineRoute({
    operationId: 'saveMaterialCheckboxState',
    summary: 'Check or uncheck an item of a lesson, unless a later change is already saved',
    method: 'put',
    path: '/materials/:id/checkbox-state',
    access: 'student',
    params: idParamsSchema,
    body: saveCheckboxStateSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      saveCheckboxState(dependencies, user.id, { idField: 'materialId', id: params.id }, body),
  }),
  defineRoute({
    operationId: 'saveMilestoneCheckboxState',
    summary:
      "Check or uncheck an item of a milestone's instructions, unless a later change is saved",
    method: 'put',
    path: '/milestones/:id/checkbox-state',
    access: 'student',
    params: idParamsSchema,
    body: saveCheckboxStateSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      saveCheckboxState(dependencies, user.id, { idField: 'milestoneId', id: params.id }, body),
  }),
];
