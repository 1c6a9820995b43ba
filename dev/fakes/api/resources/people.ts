import type { Invitation, Tutor } from '@/services/generated/api';
import { ApiError } from '@server/http/api-error';
import type { FakeDatabase } from '../database';
import { Created, definePublicRoute, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

export function listTutors({ tutors, users }: FakeDatabase, courseId: string): Tutor[] {
  return tutors.listRows({ courseId }).map(({ userId }) => {
    const { id, fullName, photoKey } = users.getRow(userId);
    return { id, fullName, photoKey };
  });
}

function insertInvitation(
  { invitations }: FakeDatabase,
  values: Pick<Invitation, 'courseId' | 'email' | 'fullName'>,
): Invitation {
  const dates = { invitedAt: new Date().toISOString(), expiresAt: '2999-01-01T00:00:00.000Z' };
  return invitations.insertRow({ ...dates, ...values });
}

export const peopleRoutes = [
  defineRoute('GET /staff', ({ users, invitations }) => ({
    members: users.listRows({ role: 'staff' }).map(({ id, email, fullName, photoKey }) => ({
      id,
      email,
      fullName,
      photoKey,
      canManageStaff: true,
      isActive: true,
    })),
    invitations: invitations.listRows({ courseId: null }),
  })),

  defineRoute(
    'POST /staff/invitations',
    (database, { body: { email } }) =>
      new Created(insertInvitation(database, { courseId: null, email, fullName: null })),
  ),

  defineRoute('GET /courses/{id}/invitations', ({ invitations }, { params, query }) =>
    paginateItems(invitations.listRows({ courseId: params.id }), query),
  ),

  defineRoute('POST /courses/{id}/invitations', (database, { params, body }) => {
    const items = body.emails.map((email) =>
      insertInvitation(database, {
        courseId: params.id,
        email,
        fullName: body.fullNames?.[email] ?? null,
      }),
    );
    return new Created({ items, skipped: [] });
  }),

  defineRoute('POST /invitations/{id}/resend', ({ invitations }, { params }) =>
    invitations.getRow(params.id),
  ),

  defineRoute('DELETE /invitations/{id}', ({ invitations }, { params }) => {
    invitations.deleteRow(params.id);
  }),

  definePublicRoute('POST /invitations/check', () => {
    throw new ApiError('invitation_invalid', 'token is unknown');
  }),

  defineRoute('PUT /courses/{id}/tutors/{userId}', ({ tutors }, { params: { id, userId } }) => {
    tutors.insertRow({ id: `${id}/${userId}`, courseId: id, userId });
  }),

  defineRoute('DELETE /courses/{id}/tutors/{userId}', ({ tutors }, { params: { id, userId } }) => {
    tutors.deleteRows({ courseId: id, userId });
  }),
];
