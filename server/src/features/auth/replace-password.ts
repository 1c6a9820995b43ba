import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { authorizationCodes, authSessions, passwordResetTokens } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';

interface PasswordReplacement {
  userId: string;
  passwordHash: string;
  exemptSessionId?: string;
}

/** Stores the new password, and revokes the user's reset links, codes and other sessions. */
export async function replacePassword(
  transaction: Transaction,
  { userId, passwordHash, exemptSessionId }: PasswordReplacement,
): Promise<void> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await transaction.delete(passwordResetTokens).where(eq(passwordResetTokens.userId, userId));
  // Deleting codes first waits for a code exchange in progress, whose session is then visible.
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, userId));
  const isOtherSession = exemptSessionId ? ne(authSessions.id, exemptSessionId) : undefined;
  await transaction
    .delete(authSessions)
    .where(and(eq(authSessions.userId, userId), isOtherSession));
}
