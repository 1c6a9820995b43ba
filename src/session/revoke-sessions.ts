import { getErrorCode, isTransientErrorCode } from '@/lib/app-error';
import { createApiClient, readData } from '@/services/api-client';
import type { Tokens } from '@/services/generated/api';
import type { Session } from './session';

export async function revokeTokens(session: Session, { accessToken }: Tokens): Promise<void> {
  await createApiClient(session, async () => accessToken).POST('/auth/logout');
}

/** Revokes the sessions of past sign-outs. Rejects, and keeps the token, on a transient error. */
export async function revokeSignedOutSessions(session: Session): Promise<void> {
  const { auth } = session;
  for (const refreshToken of auth.store.getState().unrevokedTokens ?? []) {
    try {
      const request = createApiClient(session).POST('/auth/refresh', { body: { refreshToken } });
      await revokeTokens(session, await readData(request));
    } catch (error) {
      if (isTransientErrorCode(getErrorCode(error))) throw error;
    }
    await auth.removeUnrevokedToken(refreshToken);
  }
}
