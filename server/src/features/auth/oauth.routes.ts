import type { z } from 'zod';
import type { ZodOpenApiRequestBodyObject } from 'zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { renderPage } from '../../http/render-page.ts';
import { respondInHandler, respondWithJson } from '../../http/responders.ts';
import { credentialsSchema } from './auth.schemas.ts';
import { verifyCredentials } from './auth.service.ts';
import {
  authorizationRequestSchema,
  tokenRequestSchema,
  tokenResponseSchema,
} from './oauth.schemas.ts';
import {
  assertRedirectUriAllowed,
  exchangeAuthorizationCode,
  issueAuthorizationCode,
} from './oauth.service.ts';

function describeFormOrJsonBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  const content = {
    'application/x-www-form-urlencoded': { schema },
    'application/json': { schema },
  };
  return { required: true, content };
}

export const oauthRoutes = [
  defineRoute({
    operationId: 'getSignInPage',
    summary: 'Show the hosted sign-in page for an authorization request with PKCE',
    method: 'get',
    path: '/auth/authorize',
    access: 'public',
    query: authorizationRequestSchema,
    responder: respondInHandler({
      200: { description: 'The sign-in page', content: { 'text/html': {} } },
      400: { description: 'The invalid request page', content: { 'text/html': {} } },
    }),
    async handler({ config }, { query, response }) {
      assertRedirectUriAllowed(config, query.redirect_uri);
      renderPage(config, response, 'sign-in', { email: query.login_hint });
    },
  }),
  defineRoute({
    operationId: 'submitSignInPage',
    summary: 'Check the credentials and redirect to the client with an authorization code',
    method: 'post',
    path: '/auth/authorize',
    access: 'public',
    query: authorizationRequestSchema,
    body: credentialsSchema,
    openApi: { requestBody: describeFormOrJsonBody(credentialsSchema) },
    responder: respondInHandler({
      303: { description: 'Redirect to redirect_uri with code and state' },
      '4XX': { description: 'A page that shows the error', content: { 'text/html': {} } },
    }),
    async handler(dependencies, { query, body, request, response }) {
      assertRedirectUriAllowed(dependencies.config, query.redirect_uri);
      const user = await verifyCredentials(dependencies, body, request.ip);
      response.redirect(303, await issueAuthorizationCode(dependencies, user.id, query));
    },
  }),
  defineRoute({
    operationId: 'exchangeAuthorizationCode',
    summary: 'Exchange an authorization code for a session',
    method: 'post',
    path: '/auth/token',
    access: 'public',
    body: tokenRequestSchema,
    openApi: {
      description: 'An error also has the `error` and `error_description` fields of RFC 6749.',
      requestBody: describeFormOrJsonBody(tokenRequestSchema),
    },
    responder: respondWithJson(tokenResponseSchema),
    handler: (dependencies, { body }) => exchangeAuthorizationCode(dependencies, body),
  }),
];
