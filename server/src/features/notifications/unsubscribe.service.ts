import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

export async function readMailSetting({ database }: Dependencies, token: string): Promise<boolean> {
  const user = await database.query.users.findFirst({
    columns: { isNotificationMailEnabled: true },
    where: eq(users.unsubscribeToken, token),
  });
  if (!user) throw new ApiError('not_found', 'no user has this unsubscribeToken');
  return user.isNotificationMailEnabled;
}

export async function disableNotificationMail(
  { database }: Dependencies,
  token: string,
): Promise<void> {
  await database
    .update(users)
    .set({ isNotificationMailEnabled: false })
    .where(eq(users.unsubscribeToken, token));
}
