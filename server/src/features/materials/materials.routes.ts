import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { reorderSchema } from '../ordering/ordering.schemas.ts';
import { createMaterialSchema, materialSchema, updateMaterialSchema } from './materials.schemas.ts';
import {
  createMaterial,
  deleteMaterial,
  reorderMaterials,
  updateMaterial,
} from './materials.service.ts';

export const materialRoutes = [
  defineRoute({
    operationId: 'createMaterial',
    summary: 'Append a material to a module, with one of fileKey, url and body',
    method: 'post',
    path: '/modules/:id/materials',
    access: 'staff',
    params: idParamsSchema,
    body: createMaterialSchema,
    responder: respondWithCreated(materialSchema),
    handler: (dependencies, { user, params, body }) =>
      createMaterial(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'reorderMaterials',
    summary: "Reorder a module's materials",
    method: 'put',
    path: '/modules/:id/materials/order',
    access: 'staff',
    params: idParamsSchema,
    body: reorderSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params, body }) =>
      reorderMaterials(dependencies, params.id, body.ids),
  }),
  defineRoute({
    operationId: 'updateMaterial',
    summary: 'Change a material; a fileKey, url or body replaces its current source',
    method: 'patch',
    path: '/materials/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateMaterialSchema,
    responder: respondWithJson(materialSchema),
    handler: (dependencies, { user, params, body }) =>
      updateMaterial(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteMaterial',
    summary: 'Delete a material',
    method: 'delete',
    path: '/materials/:id',
    access: 'staff',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteMaterial(dependencies, user.id, params.id, body),
  }),
];
