import { defineRoute } from '../../http/define-route.ts';
import { describeFormOrJsonBody, respondWithPage } from '../../http/describe-page.ts';
import { renderPage } from '../../http/render-page.ts';
import { getSubmittedEmail } from '../auth/form-errors.ts';
import { authorizationRequestSchema } from '../auth/oauth.schemas.ts';
import { renderResetPage } from './recovery-pages.ts';
import { RESET_LINK_LIFETIME_MINUTES, RESET_REQUESTED_MESSAGE } from './recovery.rules.ts';
import {
  requestPasswordResetSchema,
  newPasswordFormSchema,
  resetTokenSchema,
} from './recovery.schemas.ts';
import {
  getResetAccount,
  requestPasswordReset,
  resetOrConfirmPassword,
} from './recovery.service.ts';

export const recoveryPageRoutes = [
  defineRoute({
    operationId: 'getForgotPasswordPage',
    summary: 'Show the hosted recovery page, which passes its query back to the sign-in page',
    method: 'get',
    path: '/auth/forgot-password',
    access: 'public',
    query: authorizationRequestSchema.pick({ login_hint: true }),
    responder: respondWithPage('The page that asks for an email address'),
    async handler({ config }, { query, response }) {
      renderPage(config, response, 'forgot-password', { email: query.login_hint });
    },
  }),
  defineRoute({
    operationId: 'submitForgotPasswordPage',
    summary: 'Mail a reset link from the hosted recovery page',
    method: 'post',
    path: '/auth/forgot-password',
    access: 'public',
    body: requestPasswordResetSchema,
    openApi: { requestBody: describeFormOrJsonBody(requestPasswordResetSchema) },
    responder: respondWithPage('The same page whether or not the account exists'),
    async handler(dependencies, { body, request, response }) {
      await requestPasswordReset(dependencies, body.email, request.ip);
      renderPage(dependencies.config, response, 'reset-requested', {
        message: RESET_REQUESTED_MESSAGE,
        lifetimeMinutes: RESET_LINK_LIFETIME_MINUTES,
      });
    },
  }),
  defineRoute({
    operationId: 'getResetPasswordPage',
    summary: 'Show the page of a reset link, without consuming its token',
    method: 'get',
    path: '/auth/reset-password',
    access: 'public',
    query: resetTokenSchema,
    responder: respondWithPage('The page that asks for a new password'),
    async handler({ config, database, clock }, { query, response }) {
      const { email } = await getResetAccount(database, query.token, clock.now());
      renderResetPage(config, response, email);
    },
  }),
  defineRoute({
    operationId: 'submitResetPasswordPage',
    summary: 'Set a new password from the page of a reset link',
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    query: resetTokenSchema,
    body: newPasswordFormSchema,
    openApi: { requestBody: describeFormOrJsonBody(newPasswordFormSchema) },
    responder: respondWithPage('The page that confirms the change'),
    async handler(dependencies, { query, body, request, response }) {
      const form = { ...query, ...body, email: getSubmittedEmail(response) };
      const { fullName } = await resetOrConfirmPassword(dependencies, form, request.ip);
      renderPage(dependencies.config, response, 'password-changed', { fullName });
    },
  }),
];
