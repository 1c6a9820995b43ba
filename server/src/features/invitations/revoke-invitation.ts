import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';

/** `scope` limits the lookup to course or staff invitations. A repeated request succeeds. */
export function revokeInvitation(database: Database, id: string, scope: SQL): Promise<void> {
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select({ status: invitations.status })
      .from(invitations)
      .where(and(eq(invitations.id, id), scope))
      .for('update');
    if (requireRecord(row, 'invitation', id).status === 'accepted') {
      throw new ApiError('invitation_accepted', `invitation ${id} is accepted`);
    }
    await transaction.update(invitations).set({ status: 'revoked' }).where(eq(invitations.id, id));
  });
}
