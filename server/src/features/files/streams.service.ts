import { addSeconds } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { authSessions, streamTokens } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { getReadableFile, type ReadableFile } from './file-access.service.ts';
import type { StreamToken } from './streams.schemas.ts';

/** A player cannot change its headers without reloading, so the token outlasts a day's viewing. */
const STREAM_TOKEN_LIFETIME_SECONDS = 12 * 60 * 60;

const getStreamTokenQuery = definePreparedQuery((database) =>
  database
    .select({
      expiresAt: streamTokens.expiresAt,
      user: { id: users.id, role: users.role, sessionId: authSessions.id },
    })
    .from(streamTokens)
    .innerJoin(authSessions, eq(authSessions.id, streamTokens.sessionId))
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(
      and(
        eq(streamTokens.tokenHash, sql.placeholder('tokenHash')),
        eq(streamTokens.streamedFileKey, sql.placeholder('fileKey')),
      ),
    )
    .prepare('find_stream_token'),
);

export async function createStreamToken(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  fileKey: string,
): Promise<StreamToken> {
  const { database, clock } = dependencies;
  await getReadableFile(dependencies, user, fileKey);

  const streamToken = generateToken();
  await database.insert(streamTokens).values({
    tokenHash: hashToken(streamToken),
    sessionId: user.sessionId,
    streamedFileKey: fileKey,
    expiresAt: addSeconds(clock.now(), STREAM_TOKEN_LIFETIME_SECONDS),
  });
  return { streamToken, expiresIn: STREAM_TOKEN_LIFETIME_SECONDS };
}

export async function getStreamedFile(
  dependencies: Dependencies,
  streamToken: string,
  fileKey: string,
): Promise<ReadableFile> {
  const { database, clock } = dependencies;
  const tokenHash = hashToken(streamToken);
  const [token] = await getStreamTokenQuery(database).execute({ tokenHash, fileKey });
  if (!token || token.expiresAt <= clock.now()) {
    throw new ApiError(
      'unauthenticated',
      `stream token of file ${fileKey} is missing, invalid or expired`,
    );
  }
  return getReadableFile(dependencies, token.user, fileKey);
}
