import { defineRoute } from '../../http/define-route.ts';
import { describeFormOrJsonBody, describePage } from '../../http/describe-page.ts';
import { renderPage } from '../../http/render-page.ts';
import { respondInHandler, respondWithJson } from '../../http/responders.ts';
import { credentialsSchema } from './auth.schemas.ts';
import { grantAccess } from './auth.service.ts';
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

export const oauthRoutes = [
  defineRoute({
    operationId: 'getSignInPage',
    summary: 'Show the hosted sign-in page for an authorization request with PKCE',
    method: 'get',
    path: '/auth/authorize',
    access: 'public',
    query: authorizationRequestSchema,
    responder: respondInHandler({
      200: describePage('The sign-in page'),
      400: describePage('The invalid request page'),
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
      '4XX': describePage('A page that shows the error'),
    }),
    async handler(dependencies, { query, body, request, response }) {
      assertRedirectUriAllowed(dependencies.config, query.redirect_uri);
      const redirectUrl = await grantAccess(dependencies, body, request.ip, (transaction, user) =>
        issueAuthorizationCode(transaction, user.id, query, dependencies.clock.now()),
      );
      response.redirect(303, redirectUrl);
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
