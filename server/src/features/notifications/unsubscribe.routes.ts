import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithPage } from '../../http/describe-page.ts';
import { UNSUBSCRIBE_PAGE_PATH } from './notifications.rules.ts';
import { renderUnsubscribePage } from './unsubscribe-page.ts';
import { disableNotificationMail } from './unsubscribe.service.ts';

const tokenQuerySchema = z.object({ token: idSchema });

export const unsubscribeRoutes = [
  defineRoute({
    operationId: 'getUnsubscribePage',
    summary:
      'Show the hosted unsubscribe page. It changes nothing, because mail scanners open links',
    method: 'get',
    path: UNSUBSCRIBE_PAGE_PATH,
    access: 'public',
    query: tokenQuerySchema,
    responder: respondWithPage('The page that offers to turn notification mails off'),
    handler: (dependencies, { query, response }) =>
      renderUnsubscribePage(dependencies, response, query.token),
  }),
  defineRoute({
    operationId: 'submitUnsubscribePage',
    summary: 'Turn notification mails off, from the hosted page or a mail client (RFC 8058)',
    method: 'post',
    path: UNSUBSCRIBE_PAGE_PATH,
    access: 'public',
    query: tokenQuerySchema,
    responder: respondWithPage('The page that confirms the change'),
    async handler(dependencies, { query, response }) {
      await disableNotificationMail(dependencies, query.token);
      await renderUnsubscribePage(dependencies, response, query.token);
    },
  }),
];
