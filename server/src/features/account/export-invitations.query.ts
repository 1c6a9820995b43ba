import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { invitationColumns } from '../invitations/invitations.columns.ts';
import type { Invitation } from '../invitations/invitations.schemas.ts';
import { foldEmail } from '../users/users.rules.ts';

/** Only an acceptance proves that the account's owner received the invitation. */
export function readAcceptedInvitations(
  transaction: Transaction,
  email: string,
): Promise<Invitation[]> {
  return transaction
    .select(invitationColumns)
    .from(invitations)
    .where(and(eq(invitations.email, foldEmail(email)), eq(invitations.status, 'accepted')))
    .orderBy(invitations.invitedAt);
}
