import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { authorizationCodes, authSessions, passwordResetTokens } from '../../db/schema/auth.ts';

/** Deletes the user's reset links, authorization codes and sessions. */
export async function revokeCredentials(
  transaction: Transaction,
  userId: string,
  exemptSessionId?: string,
): Promise<void> {
  await transaction.delete(passwordResetTokens).where(eq(passwordResetTokens.userId, userId));
  // Deleting codes first waits for a code exchange in progress, whose session is then visible.
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, userId));
  const isOtherSession = exemptSessionId ? ne(authSessions.id, exemptSessionId) : undefined;
  await transaction
    .delete(authSessions)
    .where(and(eq(authSessions.userId, userId), isOtherSession));
}
