import { idParamsSchema } from '../../http/common.schemas.ts';
import { cascadingDeleteSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import { projectSchema } from './projects.schemas.ts';
import {
  createWorkItemSchema,
  updateWorkItemSchema,
  workItemSchema,
} from './work-items.schemas.ts';
import {
  createWorkItem,
  deleteWorkItem,
  reorderWorkItems,
  updateWorkItem,
} from './work-items.service.ts';

export const workItemRoutes = [
  defineRoute({
    operationId: 'createWorkItem',
    summary: 'Add an uploaded file to a project',
    method: 'post',
    path: '/projects/:id/items',
    access: 'student',
    params: idParamsSchema,
    body: createWorkItemSchema,
    responder: respondWithCreated(workItemSchema),
    handler: (dependencies, { user, params, body }) =>
      createWorkItem(dependencies, { id: params.id, ownerId: user.id }, body),
  }),
  defineRoute({
    operationId: 'reorderWorkItems',
    summary: "Reorder a project's items",
    method: 'put',
    path: '/projects/:id/items/order',
    access: 'student',
    params: idParamsSchema,
    body: reorderSchema,
    responder: respondWithJson(projectSchema),
    handler: (dependencies, { user, params, body }) =>
      reorderWorkItems(dependencies, { id: params.id, ownerId: user.id }, body.ids),
  }),
  defineRoute({
    operationId: 'updateWorkItem',
    summary: "Change a work item's caption or image",
    method: 'patch',
    path: '/items/:id',
    access: 'student',
    params: idParamsSchema,
    body: updateWorkItemSchema,
    responder: respondWithJson(workItemSchema),
    handler: (dependencies, { user, params, body }) =>
      updateWorkItem(dependencies, { id: params.id, ownerId: user.id }, body),
  }),
  defineRoute({
    operationId: 'deleteWorkItem',
    summary: 'Delete a work item, which also removes it from the portfolio',
    method: 'delete',
    path: '/items/:id',
    access: 'student',
    params: idParamsSchema,
    body: cascadingDeleteSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteWorkItem(dependencies, { id: params.id, ownerId: user.id }, body),
  }),
];
