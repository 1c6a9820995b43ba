import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { accessTokens, authSessions } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { hashToken } from './tokens.ts';

// The subquery hides the array's length, so PostgreSQL reuses a generic plan instead of replanning.
const requestedHashes = sql`array(select unnest(${sql.placeholder('tokenHashes')}::text[]))`;

/** Requests that arrive in one turn of the event loop share a statement. No result is reused. */
const getTokenLoader = definePreparedQuery((database) => {
  const query = database
    .select({
      tokenHash: accessTokens.tokenHash,
      expiresAt: accessTokens.expiresAt,
      user: { id: users.id, role: users.role, sessionId: authSessions.id },
    })
    .from(accessTokens)
    .innerJoin(authSessions, eq(authSessions.id, accessTokens.sessionId))
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(sql`${accessTokens.tokenHash} = any(${requestedHashes})`)
    .prepare('find_access_tokens');

  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const tokens = await query.execute({ tokenHashes });
      const tokensByHash = new Map(tokens.map((token) => [token.tokenHash, token]));
      return tokenHashes.map((tokenHash) => tokensByHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (loadBatch) => setImmediate(loadBatch) },
  );
});

export async function findUserByAccessToken(
  { database, clock }: Dependencies,
  accessToken: string,
): Promise<AuthenticatedUser | undefined> {
  const token = await getTokenLoader(database).load(hashToken(accessToken));
  return token && token.expiresAt > clock.now() ? token.user : undefined;
}
