import { defineRoute } from '../../http/define-route.ts';
import { describeFormOrJsonBody, respondWithPage } from '../../http/describe-page.ts';
import { parseInput } from '../../http/parse-input.ts';
import { renderPage } from '../../http/render-page.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { verifyCredentials } from '../auth/auth.service.ts';
import { acceptInvitation, registerInvitee } from './accept-invitation.service.ts';
import { getInvitationPreview } from './find-invitation.ts';
import { renderInvitationPage } from './invitation-page.ts';
import { INVITATION_PAGE_PATH } from './invitations.rules.ts';
import { invitationTokenSchema, inviteeAccountSchema } from './invitations.schemas.ts';

export const invitationPageRoutes = [
  defineRoute({
    operationId: 'getInvitationPage',
    summary: 'Show the page of an invitation link, without consuming its token',
    method: 'get',
    path: INVITATION_PAGE_PATH,
    access: 'public',
    query: invitationTokenSchema,
    responder: respondWithPage(
      'The form for a new account, or for the password of an existing one',
    ),
    async handler({ config, database, clock }, { query, response }) {
      const invitation = await getInvitationPreview(database, query.token, clock.now());
      renderInvitationPage(config, response, invitation);
    },
  }),
  defineRoute({
    operationId: 'submitInvitationPage',
    summary: 'Accept an invitation from its page; only a new account needs fullName',
    method: 'post',
    path: INVITATION_PAGE_PATH,
    access: 'public',
    query: invitationTokenSchema,
    openApi: {
      requestBody: describeFormOrJsonBody(inviteeAccountSchema.partial({ fullName: true })),
    },
    responder: respondWithPage('The page that confirms the acceptance'),
    async handler(dependencies, { query: { token }, request, response }) {
      const { config, database, clock } = dependencies;
      const invitation = await getInvitationPreview(database, token, clock.now());
      // The error sender needs it to show the form again.
      response.locals.invitation = invitation;
      const form: unknown = { ...request.body, email: invitation.email };
      if (invitation.hasAccount) {
        const credentials = parseInput(credentialsSchema, form);
        const { user } = await verifyCredentials(dependencies, credentials, request.ip);
        await acceptInvitation(dependencies, user, token);
      } else {
        await registerInvitee(dependencies, token, parseInput(inviteeAccountSchema, form));
      }
      renderPage(config, response, 'invitation-accepted', {
        ...invitation,
        appStoreUrl: config.APP_STORE_URL,
        playStoreUrl: config.PLAY_STORE_URL,
      });
    },
  }),
];
