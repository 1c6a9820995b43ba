import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreatedJson,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import {
  authResultSchema,
  credentialsSchema,
  refreshSessionSchema,
  registerStudentSchema,
  tokensSchema,
} from './auth.schemas.ts';
import { logInUser, registerStudent } from './auth.service.ts';
import { oauthRoutes } from './oauth.routes.ts';
import { refreshSession, revokeSession } from './sessions.service.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'registerStudent',
    summary: 'Create a student account and a session',
    method: 'post',
    path: '/auth/register',
    access: 'public',
    body: registerStudentSchema,
    responder: respondWithCreatedJson(authResultSchema),
    handler: (dependencies, { body, request }) => registerStudent(dependencies, body, request.ip),
  }),
  defineRoute({
    operationId: 'logInUser',
    summary: 'Create a session from an email address and password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    responder: respondWithJson(authResultSchema),
    handler: (dependencies, { body, request }) => logInUser(dependencies, body, request.ip),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token, which stays valid until its successor is used',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshSessionSchema,
    responder: respondWithJson(tokensSchema),
    handler: (dependencies, { body }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    operationId: 'revokeSession',
    summary: 'Revoke the session of the access token',
    method: 'post',
    path: '/auth/logout',
    access: 'user',
    responder: respondWithNoContent(),
    handler: ({ database }, { user }) => revokeSession(database, user.sessionId),
  }),
  ...oauthRoutes,
];
