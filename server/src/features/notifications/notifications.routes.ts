import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { respondWithJson, respondWithNoContent } from '../../http/responders.ts';
import {
  markMaterialOpenedSchema,
  markNotificationsReadSchema,
  notificationPageSchema,
} from './notifications.schemas.ts';
import {
  listNotifications,
  markMaterialOpened,
  markNotificationsRead,
} from './notifications.service.ts';
import { unsubscribeRoutes } from './unsubscribe.routes.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the user's notifications, newest first",
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: pageQuerySchema,
    responder: respondWithJson(notificationPageSchema),
    handler: (dependencies, { user, query }) => listNotifications(dependencies, user.id, query),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications as read',
    method: 'post',
    path: '/notifications/read',
    access: 'user',
    body: markNotificationsReadSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, body }) => markNotificationsRead(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'markMaterialOpened',
    summary: 'Record that the student has opened an added or replaced material',
    method: 'post',
    path: '/notifications/opened-materials',
    access: 'student',
    body: markMaterialOpenedSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, body }) => markMaterialOpened(dependencies, user.id, body),
  }),
  ...unsubscribeRoutes,
];
