import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';
import { recoveryPageRoutes } from './recovery-pages.routes.ts';
import { RESET_REQUESTED_MESSAGE } from './recovery.rules.ts';
import {
  requestPasswordResetSchema,
  resetAccountSchema,
  resetPasswordSchema,
  resetTokenSchema,
} from './recovery.schemas.ts';
import { getResetAccount, requestPasswordReset, resetPassword } from './recovery.service.ts';

export const recoveryRoutes = [
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset link; the response is the same whether or not the account exists',
    method: 'post',
    path: '/auth/forgot',
    access: 'public',
    body: requestPasswordResetSchema,
    responder: respondWithJson(z.object({ message: z.string() })),
    async handler(dependencies, { body, request }) {
      await requestPasswordReset(dependencies, body.email, request.ip);
      return { message: RESET_REQUESTED_MESSAGE };
    },
  }),
  defineRoute({
    operationId: 'checkResetToken',
    summary: 'Get the account of a reset token, without consuming the token',
    method: 'post',
    path: '/auth/reset/check',
    access: 'public',
    body: resetTokenSchema,
    responder: respondWithJson(resetAccountSchema),
    handler: ({ database, clock }, { body }) => getResetAccount(database, body.token, clock.now()),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset token, and revoke every session',
    method: 'post',
    path: '/auth/reset',
    access: 'public',
    body: resetPasswordSchema,
    responder: respondWithJson(resetAccountSchema),
    handler: (dependencies, { body }) => resetPassword(dependencies, body),
  }),
  ...recoveryPageRoutes,
];
