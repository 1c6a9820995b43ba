import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';

/** The `fullName` of the user that `userId` refers to. Null after that account is deleted. */
export function selectUserName(userId: Column): SQL<string | null> {
  return sql`${subquery.select({ fullName: users.fullName }).from(users).where(eq(users.id, userId))}`;
}
