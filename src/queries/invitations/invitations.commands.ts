import { readData } from '@/services/api-client';
import type { Invitation, InvitationBatch, InviteStaffRequest } from '@/services/generated/api';
import type { Session } from '@/session/session';
import type { Recipient } from '@server/features/invitations/recipient-list.rules';
import { sendCourseEdits } from '../courses/send-course-edits';
import { STAFF_DIRECTORY_KEY } from '../staff/staff-directory';
import { getInvitationsKey } from './invitations';

/** Also runs after a refusal or a lost response, when the saved list may be out of date. */
function refreshInvitations({ cache }: Session, courseId: string | null): void {
  const queryKey = courseId ? getInvitationsKey(courseId) : STAFF_DIRECTORY_KEY;
  void cache.queryClient.invalidateQueries({ queryKey });
}

export async function inviteStudents(
  session: Session,
  id: string,
  recipients: Recipient[],
): Promise<InvitationBatch> {
  // The mails state the course's title and intake, and its creation may still be queued.
  await sendCourseEdits(session, id);
  const body = {
    emails: recipients.map(({ email }) => email),
    fullNames: Object.fromEntries(
      recipients.flatMap(({ email, fullName }) => (fullName ? [[email, fullName] as const] : [])),
    ),
  };
  const request = session.api.POST('/courses/{id}/invitations', { params: { path: { id } }, body });
  return readData(request).finally(() => refreshInvitations(session, id));
}

export function inviteStaff(session: Session, body: InviteStaffRequest): Promise<unknown> {
  const request = session.api.POST('/staff/invitations', { body });
  return request.finally(() => refreshInvitations(session, null));
}

export function resendInvitation(session: Session, { id, courseId }: Invitation): Promise<unknown> {
  const request = session.api.POST('/invitations/{id}/resend', { params: { path: { id } } });
  return request.finally(() => refreshInvitations(session, courseId));
}

export function revokeInvitation(session: Session, { id, courseId }: Invitation): Promise<unknown> {
  const path = courseId ? '/invitations/{id}' : '/staff/invitations/{id}';
  const request = session.api.DELETE(path, { params: { path: { id } } });
  return request.finally(() => refreshInvitations(session, courseId));
}
