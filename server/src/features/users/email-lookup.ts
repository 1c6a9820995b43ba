import { desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { userColumns } from './users.columns.ts';
import { CURLY_APOSTROPHE_PATTERN, foldEmail } from './users.rules.ts';
import type { User } from './users.schemas.ts';

export interface Account {
  user: User;
  passwordHash: string;
  isActive: boolean;
}

/** `foldEmail` for a stored address. */
export function foldEmailColumn(column: Column): SQL<string> {
  return sql`regexp_replace(${column}, ${CURLY_APOSTROPHE_PATTERN.source}, '''', 'g')`;
}

/** Matches every spelling of the normalized address `email` in `column`. */
function buildEmailCondition(column: Column, email: string): SQL {
  const foldedEmail = foldEmail(email);
  // An address without an apostrophe has one spelling, so the comparison can use the column's index.
  if (!foldedEmail.includes("'")) return eq(column, foldedEmail);
  return eq(foldEmailColumn(column), foldedEmail);
}

/** Two stored addresses can differ only in their apostrophes. Prefers an exact match, then the oldest. */
export async function findAccountByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<Account | undefined> {
  const [account] = await executor
    .select({ user: userColumns, passwordHash: users.passwordHash, isActive: users.isActive })
    .from(users)
    .where(buildEmailCondition(users.email, email))
    .orderBy(desc(eq(users.email, email)), users.createdAt)
    .limit(1);
  return account;
}

/** Every spelling that resolves to one account, or to none, shares its rate limits. */
export function getRateLimitSubject(email: string, account: Account | undefined): string {
  return account?.user.email ?? foldEmail(email);
}
