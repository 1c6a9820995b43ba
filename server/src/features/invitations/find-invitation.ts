import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { courses } from '../../db/schema/courses.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashToken } from '../../tokens.ts';
import { findAccountByEmail } from '../users/email-lookup.ts';
import { selectUserName } from '../users/select-user-name.ts';
import type { InvitationPreview } from './invitations.schemas.ts';

type InvitationRow = typeof invitations.$inferSelect &
  Pick<InvitationPreview, 'course' | 'inviterName'>;

export async function findInvitation(
  executor: QueryExecutor,
  token: string,
): Promise<InvitationRow | undefined> {
  const { id, title, discipline, intakeDate } = courses;
  const [row] = await executor
    .select({
      invitation: invitations,
      course: { id, title, discipline, intakeDate },
      inviterName: selectUserName(invitations.invitedBy),
    })
    .from(invitations)
    .leftJoin(courses, eq(courses.id, invitations.courseId))
    .where(eq(invitations.tokenHash, hashToken(token)));
  return row && { ...row.invitation, course: row.course, inviterName: row.inviterName };
}

/** Throws unless `token` is usable. It stays usable, because mail scanners open links. */
export async function getInvitationPreview(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<InvitationPreview> {
  const invitation = await findInvitation(executor, token);
  if (!invitation) throw new ApiError('invitation_invalid', 'token is unknown or was replaced');
  const { status, expiresAt, email, fullName, course, inviterName } = invitation;
  if (status !== 'open') throw new ApiError(`invitation_${status}`, `invitation is ${status}`);
  if (expiresAt <= now) throw new ApiError('invitation_expired', 'invitation has expired');

  const hasAccount = (await findAccountByEmail(executor, email)) !== undefined;
  return { email, fullName, course, inviterName, hasAccount };
}
