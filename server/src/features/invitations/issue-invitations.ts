import { addDays } from 'date-fns';
import type { Transaction } from '../../db/database.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { enqueueJobBatch } from '../../jobs/enqueue-job-batch.ts';
import { invitationColumns } from './invitations.columns.ts';
import { INVITATION_LIFETIME_DAYS } from './invitations.rules.ts';
import type { Invitation } from './invitations.schemas.ts';
import type { Recipient } from './recipient-list.rules.ts';
import { sendInvitationMailJob } from './send-invitation-mail.job.ts';

interface InvitationSource {
  courseId: string | null;
  invitedBy: string;
  invitedAt: Date;
}

export function calculateExpiry(invitedAt: Date): Date {
  return addDays(invitedAt, INVITATION_LIFETIME_DAYS);
}

/** Stores an invitation for each of `recipients`, and enqueues its mail. */
export async function issueInvitations(
  transaction: Transaction,
  recipients: Recipient[],
  source: InvitationSource,
): Promise<Invitation[]> {
  if (recipients.length === 0) return [];
  const expiresAt = calculateExpiry(source.invitedAt);
  const rows = await transaction
    .insert(invitations)
    .values(recipients.map((recipient) => ({ ...recipient, ...source, expiresAt })))
    .returning(invitationColumns);
  const payloads = rows.map(({ id }) => ({ invitationId: id }));
  await enqueueJobBatch(transaction, sendInvitationMailJob, payloads);
  return rows;
}
