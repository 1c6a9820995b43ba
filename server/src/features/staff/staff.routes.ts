import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import {
  respondWithCreatedJson,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import { invitationSchema } from '../invitations/invitations.schemas.ts';
import {
  inviteStaffSchema,
  staffDirectorySchema,
  staffMemberSchema,
  updateStaffMemberSchema,
} from './staff.schemas.ts';
import {
  getStaffDirectory,
  inviteStaff,
  revokeStaffInvitation,
  updateStaffMember,
} from './staff.service.ts';

export const staffRoutes = [
  defineRoute({
    operationId: 'getStaffDirectory',
    summary: 'Get every staff member and unanswered staff invitation',
    method: 'get',
    path: '/staff',
    access: 'staff',
    responder: respondWithJson(staffDirectorySchema),
    handler: getStaffDirectory,
  }),
  defineRoute({
    operationId: 'inviteStaff',
    summary: 'Mail a staff invitation, which replaces an open one; requires canManageStaff',
    method: 'post',
    path: '/staff/invitations',
    access: 'staff',
    body: inviteStaffSchema,
    responder: respondWithCreatedJson(invitationSchema),
    handler: (dependencies, { user, body }) => inviteStaff(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: 'revokeStaffInvitation',
    summary: 'Revoke a staff invitation; requires canManageStaff',
    method: 'delete',
    path: '/staff/invitations/:id',
    access: 'staff',
    params: idParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params }) =>
      revokeStaffInvitation(dependencies, user.id, params.id),
  }),
  defineRoute({
    operationId: 'updateStaffMember',
    summary: 'Deactivate or reactivate a staff member, or set canManageStaff, which the user needs',
    method: 'patch',
    path: '/staff/:id',
    access: 'staff',
    params: idParamsSchema,
    body: updateStaffMemberSchema,
    responder: respondWithJson(staffMemberSchema),
    handler: (dependencies, { user, params, body }) =>
      updateStaffMember(dependencies, user.id, params.id, body),
  }),
];
