import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { updateProfileSchema, userSchema } from './users.schemas.ts';
import { getProfile, updateProfile } from './users.service.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    responder: respondWithJson(userSchema),
    handler: (dependencies, { user }) => getProfile(dependencies, user.id),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: 'Change the given fields of the signed-in user',
    method: 'patch',
    path: '/me',
    access: 'user',
    body: updateProfileSchema,
    responder: respondWithJson(userSchema),
    handler: (dependencies, { user, body }) => updateProfile(dependencies, user.id, body),
  }),
];
