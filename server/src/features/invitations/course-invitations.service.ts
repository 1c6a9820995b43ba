import { and, eq, gt, inArray, isNotNull, lte, notInArray, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { buildPage, parseCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { lockCourse } from '../courses/course-locks.ts';
import { selectStudentIds } from '../notifications/recipients.ts';
import { foldEmailColumn } from '../users/email-lookup.ts';
import { foldEmail } from '../users/users.rules.ts';
import { invitationColumns, isInvitationOpen } from './invitations.columns.ts';
import type { SkipReason } from './invitations.rules.ts';
import {
  invitationSortKeySchema,
  type CreateInvitationsRequest,
  type Invitation,
  type InvitationBatch,
} from './invitations.schemas.ts';
import { calculateExpiry, issueInvitations } from './issue-invitations.ts';
import { revokeInvitation } from './revoke-invitation.ts';
import { sendInvitationMailJob } from './send-invitation-mail.job.ts';

const isCourseInvitation = isNotNull(invitations.courseId);
const userEmail = foldEmailColumn(users.email);

function buildEnrolledCondition(courseId: string): SQL {
  return inArray(users.id, selectStudentIds(courseId));
}

async function getSkipReasonsByEmail(
  transaction: Transaction,
  courseId: string,
): Promise<Map<string, SkipReason>> {
  const invitees = await transaction
    .select({ email: invitations.email })
    .from(invitations)
    .where(and(eq(invitations.courseId, courseId), isInvitationOpen));
  const members = await transaction
    .select({ email: userEmail, role: users.role })
    .from(users)
    .where(or(eq(users.role, 'staff'), buildEnrolledCondition(courseId)));
  return new Map<string, SkipReason>([
    ...invitees.map(({ email }) => [email, 'already_invited'] as const),
    ...members.map(
      ({ email, role }) =>
        [email, role === 'staff' ? 'staff_account' : 'already_enrolled'] as const,
    ),
  ]);
}

/** A repeated request mails nobody twice. An expired invitation is replaced. */
export function inviteStudents(
  { database, clock }: Dependencies,
  invitedBy: string,
  courseId: string,
  request: CreateInvitationsRequest,
): Promise<InvitationBatch> {
  const emails = [...new Set(request.emails.map(foldEmail))];
  const invitedAt = clock.now();
  return database.transaction(async (transaction) => {
    await lockCourse(transaction, courseId);
    await transaction
      .delete(invitations)
      .where(
        and(
          eq(invitations.courseId, courseId),
          inArray(invitations.email, emails),
          lte(invitations.expiresAt, invitedAt),
        ),
      );
    const skipReasons = await getSkipReasonsByEmail(transaction, courseId);
    const recipients = emails
      .filter((email) => !skipReasons.has(email))
      .map((email) => ({ email, fullName: request.fullNames?.[email] ?? null }));
    return {
      items: await issueInvitations(transaction, recipients, { courseId, invitedBy, invitedAt }),
      skipped: emails.flatMap((email) => {
        const reason = skipReasons.get(email);
        return reason ? [{ email, reason }] : [];
      }),
    };
  });
}

/** Omits an invitee who has a seat through an application. */
export async function listOpenInvitations(
  { database }: Dependencies,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Invitation>> {
  const sortKey = parseCursor(cursor, invitationSortKeySchema);
  const enrolledEmails = database
    .select({ email: userEmail })
    .from(users)
    .where(buildEnrolledCondition(courseId));
  const rows = await database
    .select(invitationColumns)
    .from(invitations)
    .where(
      and(
        eq(invitations.courseId, courseId),
        isInvitationOpen,
        notInArray(invitations.email, enrolledEmails),
        sortKey && gt(invitations.email, sortKey[0]),
      ),
    )
    .orderBy(invitations.email)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ email }) => [email]);
}

export function resendInvitation(
  { database, clock }: Dependencies,
  invitedBy: string,
  id: string,
): Promise<Invitation> {
  const invitedAt = clock.now();
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .update(invitations)
      .set({ invitedBy, invitedAt, expiresAt: calculateExpiry(invitedAt), tokenHash: null })
      .where(and(eq(invitations.id, id), isCourseInvitation, isInvitationOpen))
      .returning(invitationColumns);
    const invitation = requireRecord(row, 'open course invitation', id);
    await enqueueJob(transaction, sendInvitationMailJob, { invitationId: id });
    return invitation;
  });
}

export function revokeCourseInvitation({ database }: Dependencies, id: string): Promise<void> {
  return revokeInvitation(database, id, isCourseInvitation);
}
