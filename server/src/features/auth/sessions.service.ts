import { addDays, addSeconds } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { accessTokens, authSessions } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { generateToken, hashToken } from './tokens.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const SESSION_LIFETIME_DAYS = 60;

const getUserByAccessTokenQuery = definePreparedQuery((database) =>
  database
    .select({ id: users.id, role: users.role, sessionId: authSessions.id })
    .from(accessTokens)
    .innerJoin(authSessions, eq(authSessions.id, accessTokens.sessionId))
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_user_by_access_token'),
);

export async function findUserByAccessToken(
  { database, clock }: Dependencies,
  accessToken: string,
): Promise<AuthenticatedUser | undefined> {
  const [user] = await getUserByAccessTokenQuery(database).execute({
    tokenHash: hashToken(accessToken),
    now: clock.now().toISOString(),
  });
  return user;
}

export async function createSession(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<{ accessToken: string; expiresIn: number }> {
  const session = getOnlyRow(
    await executor
      .insert(authSessions)
      .values({ userId, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
      .returning(),
  );
  const accessToken = generateToken();
  await executor.insert(accessTokens).values({
    tokenHash: hashToken(accessToken),
    sessionId: session.id,
    expiresAt: addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS),
  });
  return { accessToken, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS };
}
