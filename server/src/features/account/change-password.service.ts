import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { confirmPassword, createWrongPasswordError } from '../auth/confirm-password.ts';
import { hashPassword } from '../auth/passwords.ts';
import { replacePassword } from '../auth/replace-password.ts';
import type { ChangePasswordRequest } from './account.schemas.ts';

export async function changePassword(
  { database }: Dependencies,
  { id: userId, sessionId }: AuthenticatedUser,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const fieldName = 'currentPassword';
  const currentHash = await confirmPassword(database, {
    userId,
    password: currentPassword,
    fieldName,
  });

  const passwordHash = await hashPassword(newPassword);
  await database.transaction(async (transaction) => {
    // A reset that has completed during the hashing must not be overwritten.
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.passwordHash, currentHash)))
      .for('no key update');
    if (!unchangedUser) throw createWrongPasswordError(fieldName);
    await replacePassword(transaction, { userId, passwordHash, exemptSessionId: sessionId });
  });
}
