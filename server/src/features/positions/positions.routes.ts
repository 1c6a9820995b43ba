import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { materialPositionSchema, savePositionSchema } from './positions.schemas.ts';
import { savePosition } from './positions.service.ts';

export const positionRoutes = [
  defineRoute({
    operationId: 'savePosition',
    summary: "Save the student's position in a material, unless a later view is already saved",
    method: 'put',
    path: '/materials/:id/position',
    access: 'student',
    params: idParamsSchema,
    body: savePositionSchema,
    responder: respondWithJson(materialPositionSchema),
    handler: (dependencies, { user, params, body }) =>
      savePosition(dependencies, user.id, params.id, body),
  }),
];
