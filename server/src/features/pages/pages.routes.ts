import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { describeFormOrJsonBody, describePage, respondWithPage } from '../../http/describe-page.ts';
import { renderPage } from '../../http/render-page.ts';
import { respondInHandler } from '../../http/responders.ts';
import { deleteAccountSchema } from '../account/account.schemas.ts';
import { deleteAccount } from '../account/delete-account.service.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { verifyCredentials } from '../auth/auth.service.ts';
import { getPublishedCourse } from './course-page.service.ts';
import { renderCoursePage } from './course-page.ts';
import { renderDeletionPage } from './deletion-page.ts';
import { DELETION_PAGE_PATH, getCoursePagePath, PRIVACY_PAGE_PATH } from './pages.rules.ts';

const deletionFormSchema = deleteAccountSchema.extend(credentialsSchema.shape);

export const pageRoutes = [
  defineRoute({
    operationId: 'getCoursePage',
    summary: 'Show the public page of a published course',
    method: 'get',
    path: getCoursePagePath(':id'),
    access: 'public',
    params: idParamsSchema,
    responder: respondWithPage('The cover, summary and curriculum, with Open Graph metadata'),
    async handler(dependencies, { params, response }) {
      renderCoursePage(dependencies, response, await getPublishedCourse(dependencies, params.id));
    },
  }),
  defineRoute({
    operationId: 'getPrivacyPage',
    summary: 'Show the privacy policy',
    method: 'get',
    path: PRIVACY_PAGE_PATH,
    access: 'public',
    responder: respondInHandler({
      200: describePage('The built-in policy'),
      302: { description: 'A redirect to PRIVACY_POLICY_URL, if it is set' },
    }),
    async handler({ config }, { response }) {
      if (config.PRIVACY_POLICY_URL) response.redirect(config.PRIVACY_POLICY_URL);
      else renderPage(config, response, 'privacy', {});
    },
  }),
  defineRoute({
    operationId: 'getDeleteAccountPage',
    summary: 'Show the hosted account deletion page',
    method: 'get',
    path: DELETION_PAGE_PATH,
    access: 'public',
    responder: respondWithPage('The page that asks for credentials and a confirmation'),
    handler: async ({ config }, { response }) => renderDeletionPage(config, response),
  }),
  defineRoute({
    operationId: 'submitDeleteAccountPage',
    summary: 'Delete the account of the credentials, under the rate limits of sign-in',
    method: 'post',
    path: DELETION_PAGE_PATH,
    access: 'public',
    body: deletionFormSchema,
    openApi: { requestBody: describeFormOrJsonBody(deletionFormSchema) },
    responder: respondWithPage('The page that confirms the deletion'),
    async handler(dependencies, { body, request, response }) {
      const { user } = await verifyCredentials(dependencies, body, request.ip);
      await deleteAccount(dependencies, user);
      renderPage(dependencies.config, response, 'account-deleted', {});
    },
  }),
];
