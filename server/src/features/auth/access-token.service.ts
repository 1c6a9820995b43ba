import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { accessTokens, authSessions } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { hashToken } from '../../tokens.ts';

const getAccessTokenQuery = definePreparedQuery((database) =>
  database
    .select({
      expiresAt: accessTokens.expiresAt,
      user: { id: users.id, role: users.role, sessionId: authSessions.id },
    })
    .from(accessTokens)
    .innerJoin(authSessions, eq(authSessions.id, accessTokens.sessionId))
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_access_token'),
);

export async function findUserByAccessToken(
  { database, clock }: Dependencies,
  accessToken: string,
): Promise<AuthenticatedUser | undefined> {
  const tokenHash = hashToken(accessToken);
  const [token] = await getAccessTokenQuery(database).execute({ tokenHash });
  return token && token.expiresAt > clock.now() ? token.user : undefined;
}
