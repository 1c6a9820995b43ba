import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { revokeCredentials } from './revoke-credentials.ts';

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
  await revokeCredentials(transaction, userId, exemptSessionId);
}
