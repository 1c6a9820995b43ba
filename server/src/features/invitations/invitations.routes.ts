import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  respondWithCreatedJson,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { authResultSchema } from '../auth/auth.schemas.ts';
import { createSession } from '../auth/sessions.service.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { getProfile } from '../users/users.service.ts';
import { acceptInvitation, registerInvitee } from './accept-invitation.service.ts';
import {
  inviteStudents,
  listOpenInvitations,
  resendInvitation,
  revokeCourseInvitation,
} from './course-invitations.service.ts';
import { getInvitationPreview } from './find-invitation.ts';
import { invitationPageRoutes } from './invitation-page.routes.ts';
import {
  createInvitationsSchema,
  invitationBatchSchema,
  invitationPageSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenSchema,
  inviteeAccountSchema,
} from './invitations.schemas.ts';

export const invitationRoutes = [
  defineRoute({
    operationId: 'listInvitations',
    summary: 'List the unanswered invitations of a course by address, expired ones included',
    method: 'get',
    path: '/courses/:id/invitations',
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    responder: respondWithJson(invitationPageSchema),
    handler: (dependencies, { params, query }) =>
      listOpenInvitations(dependencies, params.id, query),
  }),
  defineRoute({
    operationId: 'createInvitations',
    summary: 'Mail an invitation to each address that is not invited, enrolled or staff',
    method: 'post',
    path: '/courses/:id/invitations',
    access: 'staff',
    params: idParamsSchema,
    body: createInvitationsSchema,
    responder: respondWithCreatedJson(invitationBatchSchema),
    handler: (dependencies, { user, params, body }) =>
      inviteStudents(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Mail a new link for a course invitation, which replaces the previous one',
    method: 'post',
    path: '/invitations/:id/resend',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithJson(invitationSchema),
    handler: (dependencies, { user, params }) => resendInvitation(dependencies, user.id, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    summary: 'Revoke a course invitation',
    method: 'delete',
    path: '/invitations/:id',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { params }) => revokeCourseInvitation(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'checkInvitation',
    summary: 'Describe the invitation of a token, without consuming the token',
    method: 'post',
    path: '/invitations/check',
    access: 'public',
    body: invitationTokenSchema,
    responder: respondWithJson(invitationPreviewSchema),
    handler: ({ database, clock }, { body }) =>
      getInvitationPreview(database, body.token, clock.now()),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    summary: 'Take a seat with a course invitation to the address of the signed-in student',
    method: 'post',
    path: '/invitations/accept',
    access: 'student',
    body: invitationTokenSchema,
    responder: respondWithJson(enrollmentSchema),
    handler: async (dependencies, { user, body }) =>
      acceptInvitation(dependencies, await getProfile(dependencies, user.id), body.token),
  }),
  defineRoute({
    operationId: 'registerInvitee',
    summary: 'Accept an invitation with a new account for its address, and create a session',
    method: 'post',
    path: '/invitations/register',
    access: 'public',
    body: invitationTokenSchema.extend(inviteeAccountSchema.shape),
    responder: respondWithCreatedJson(authResultSchema),
    async handler(dependencies, { body }) {
      const { database, clock } = dependencies;
      const user = await registerInvitee(dependencies, body.token, body);
      return { ...(await createSession(database, user.id, clock.now())), user };
    },
  }),
  ...invitationPageRoutes,
];
