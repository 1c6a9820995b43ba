import { idParamsSchema } from '../../http/common.schemas.ts';
import { cascadingDeleteSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import { createModuleSchema, moduleSchema, updateModuleSchema } from './modules.schemas.ts';
import { createModule, deleteModule, reorderModules, updateModule } from './modules.service.ts';

export const moduleRoutes = [
  defineRoute({
    operationId: 'createModule',
    summary: "Append a module to a course and recalculate its students' progress",
    method: 'post',
    path: '/courses/:id/modules',
    access: 'staff',
    params: idParamsSchema,
    body: createModuleSchema,
    responder: respondWithCreated(moduleSchema),
    handler: (dependencies, { params, body }) => createModule(dependencies, params.id, body),
  }),
  defineRoute({
    operationId: 'reorderModules',
    summary: "Reorder a course's modules",
    method: 'put',
    path: '/courses/:id/modules/order',
    access: 'staff',
    params: idParamsSchema,
    body: reorderSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params, body }) => reorderModules(dependencies, params.id, body.ids),
  }),
  defineRoute({
    operationId: 'updateModule',
    summary: 'Change a module',
    method: 'patch',
    path: '/modules/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateModuleSchema,
    responder: respondWithJson(moduleSchema),
    handler: (dependencies, { params, body }) => updateModule(dependencies, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteModule',
    summary: "Delete a module with its materials and recalculate its students' progress",
    method: 'delete',
    path: '/modules/:id',
    access: 'staff',
    params: idParamsSchema,
    body: cascadingDeleteSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteModule(dependencies, user.id, params.id, body),
  }),
];
