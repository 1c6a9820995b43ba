import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { attachFile, releaseFiles } from '../files/file-references.service.ts';
import { normalizeSearchText } from '../search/search.rules.ts';
import { findAccountByEmail } from './email-lookup.ts';
import { userColumns } from './users.columns.ts';
import { foldEmail } from './users.rules.ts';
import { updateProfileSchema, type UpdateProfileRequest, type User } from './users.schemas.ts';

export function buildUserSearchText(user: Pick<User, 'fullName' | 'email'>): string {
  return normalizeSearchText(`${user.fullName} ${user.email}`);
}

function createEmailTakenError(): ApiError {
  return new ApiError('email_taken', 'a user with this email already exists', {
    fieldErrors: { email: 'email_taken' },
  });
}

export async function assertEmailAvailable(executor: QueryExecutor, email: string): Promise<void> {
  if (await findAccountByEmail(executor, email)) throw createEmailTakenError();
}

/** Stores `email` folded, so the unique index also refuses a concurrent insert of another spelling. */
export async function createUser(
  executor: QueryExecutor,
  values: Omit<typeof users.$inferInsert, 'searchText'>,
): Promise<User> {
  await assertEmailAvailable(executor, values.email);
  const [user] = await executor
    .insert(users)
    .values({ ...values, email: foldEmail(values.email), searchText: buildUserSearchText(values) })
    .onConflictDoNothing({ target: users.email })
    .returning(userColumns);
  if (!user) throw createEmailTakenError();
  return user;
}

const getProfileQuery = definePreparedQuery((database) =>
  database
    .select(userColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_profile'),
);

export async function getProfile({ database }: Dependencies, userId: string): Promise<User> {
  const [user] = await getProfileQuery(database).execute({ userId });
  return requireRecord(user, 'user', userId);
}

export function updateProfile(
  { database }: Dependencies,
  userId: string,
  request: UpdateProfileRequest,
): Promise<User> {
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select(userColumns)
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    const user = requireRecord(row, 'user', userId);
    const changes = checkExpectedValues(user, request, updateProfileSchema);

    const { photoKey } = changes;
    if (photoKey) await attachFile(transaction, { fileKey: photoKey, userId, purpose: 'photo' });
    const updatedRows = await transaction
      .update(users)
      .set({ ...changes, searchText: buildUserSearchText({ ...user, ...changes }) })
      .where(eq(users.id, userId))
      .returning(userColumns);
    if (photoKey !== undefined) await releaseFiles(transaction, [user.photoKey]);
    return getOnlyRow(updatedRows);
  });
}
