import { hash } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { QueryExecutor } from '../../db/database.ts';
import { authorizationCodes } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthorizationRequest, TokenRequest, TokenResponse } from './oauth.schemas.ts';
import { createSession } from './sessions.service.ts';
import { generateToken, hashToken } from '../../tokens.ts';

const CODE_LIFETIME_MINUTES = 5;

export function assertRedirectUriAllowed(config: Config, redirectUri: string): void {
  if (config.AUTH_REDIRECT_URIS.includes(redirectUri)) return;
  throw new ApiError('invalid_input', 'redirect_uri is not in AUTH_REDIRECT_URIS', {
    fieldErrors: { redirect_uri: 'invalid' },
  });
}

/** Returns the redirect URL that delivers the code to the client. */
export async function issueAuthorizationCode(
  executor: QueryExecutor,
  userId: string,
  request: AuthorizationRequest,
  now: Date,
): Promise<string> {
  const code = generateToken();
  await executor.insert(authorizationCodes).values({
    codeHash: hashToken(code),
    userId,
    codeChallenge: request.code_challenge,
    redirectUri: request.redirect_uri,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  });

  const redirectUrl = new URL(request.redirect_uri);
  redirectUrl.searchParams.set('code', code);
  if (request.state !== undefined) redirectUrl.searchParams.set('state', request.state);
  return redirectUrl.href;
}

/** A refusal rolls back the deletion, so an app that intercepts a code cannot invalidate it. */
export function exchangeAuthorizationCode(
  { database, clock }: Dependencies,
  request: TokenRequest,
): Promise<TokenResponse> {
  const now = clock.now();
  const codeHash = hashToken(request.code);
  const codeChallenge = hash('sha256', request.code_verifier, 'base64url');

  return database.transaction(async (transaction) => {
    const [grant] = await transaction
      .delete(authorizationCodes)
      .where(and(eq(authorizationCodes.codeHash, codeHash), gt(authorizationCodes.expiresAt, now)))
      .returning();
    if (grant?.codeChallenge !== codeChallenge || grant.redirectUri !== request.redirect_uri) {
      throw new ApiError(
        'invalid_grant',
        'code is unknown, expired, used, or bound to another code_verifier or redirect_uri',
      );
    }

    const tokens = await createSession(transaction, grant.userId, now);
    return {
      token_type: 'Bearer',
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken,
      expires_in: tokens.expiresIn,
    };
  });
}
