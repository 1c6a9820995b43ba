import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { listAnnouncements, listRecipients } from './announcement-list.service.ts';
import {
  announcementSchema,
  createAnnouncementSchema,
  markSeenSchema,
  recipientListSchema,
  updateAnnouncementSchema,
} from './announcements.schemas.ts';
import {
  createAnnouncement,
  deleteAnnouncement,
  markAnnouncementSeen,
  updateAnnouncement,
} from './announcements.service.ts';

export const announcementRoutes = [
  defineRoute({
    operationId: 'listAnnouncements',
    summary: 'List the announcements that the user may read, across courses',
    method: 'get',
    path: '/announcements',
    access: 'user',
    query: pageQuerySchema,
    responder: respondWithJson(createPageSchema(announcementSchema)),
    handler: (dependencies, { user, query }) => listAnnouncements(dependencies, user, query),
  }),
  defineRoute({
    operationId: 'listCourseAnnouncements',
    summary: "List a course's announcements that the user may read",
    method: 'get',
    path: '/courses/:id/announcements',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    responder: respondWithJson(createPageSchema(announcementSchema)),
    handler: (dependencies, { user, params, query }) =>
      listAnnouncements(dependencies, user, query, params.id),
  }),
  defineRoute({
    operationId: 'createAnnouncement',
    summary: 'Write to a course, or to some of its students',
    method: 'post',
    path: '/courses/:id/announcements',
    access: 'staff',
    params: idParamsSchema,
    body: createAnnouncementSchema,
    responder: respondWithCreated(announcementSchema),
    handler: (dependencies, { user, params, body }) =>
      createAnnouncement(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'updateAnnouncement',
    summary: 'Correct an announcement, which notifies its recipients again',
    method: 'patch',
    path: '/announcements/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateAnnouncementSchema,
    responder: respondWithJson(announcementSchema),
    handler: (dependencies, { user, params, body }) =>
      updateAnnouncement(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteAnnouncement',
    summary: 'Delete an announcement and its notifications',
    method: 'delete',
    path: '/announcements/:id',
    access: 'staff',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteAnnouncement(dependencies, user, params.id, body),
  }),
  defineRoute({
    operationId: 'listAnnouncementRecipients',
    summary: "List an announcement's recipients by name, and whether each has seen it",
    method: 'get',
    path: '/announcements/:id/recipients',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithJson(recipientListSchema),
    handler: (dependencies, { params }) => listRecipients(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'markAnnouncementSeen',
    summary: 'Record that the student has seen a version of an announcement',
    method: 'post',
    path: '/announcements/:id/seen',
    access: 'student',
    params: idParamsSchema,
    body: markSeenSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      markAnnouncementSeen(dependencies, user, params.id, body.version),
  }),
];
