import { AppError, getErrorCode } from '@/lib/app-error';
import type { AuthStore, StoredTokens } from '@/stores/auth.store';
import { readData, type AccessTokenProvider, type ApiClient } from './api-client';

const EXPIRY_MARGIN_MS = 30_000;

/**
 * Provides the tokens of `userId` only, so that a request that outlives a sign-out is never sent as
 * the next user. Concurrent callers share one refresh.
 */
export function createAccessTokenProvider(
  auth: AuthStore,
  visitorApi: ApiClient,
  userId: string,
  onAccountDeleted: () => void,
): AccessTokenProvider {
  let activeRefresh: Promise<void> | null = null;

  function requireTokens(): StoredTokens {
    const { account, tokens } = auth.store.getState();
    if (account?.id !== userId || !tokens) {
      throw new AppError('session_ended', `user ${userId} is not signed in`);
    }
    return tokens;
  }

  async function refreshTokens(refreshToken: string): Promise<void> {
    try {
      const tokens = await readData(visitorApi.POST('/auth/refresh', { body: { refreshToken } }));
      await auth.saveRefreshResult(refreshToken, tokens);
    } catch (error) {
      if (getErrorCode(error) === 'account_deleted') {
        if (auth.store.getState().account?.id === userId) onAccountDeleted();
        throw new AppError('session_ended', `the account of user ${userId} was deleted`);
      }
      if (getErrorCode(error) !== 'invalid_refresh_token') throw error;
      await auth.saveRefreshResult(refreshToken, null);
    } finally {
      activeRefresh = null;
    }
  }

  return async (rejectedToken) => {
    const { accessToken, refreshToken, expiresAt } = requireTokens();
    if (accessToken === rejectedToken || Date.now() > expiresAt - EXPIRY_MARGIN_MS) {
      activeRefresh ??= refreshTokens(refreshToken);
      await activeRefresh;
    }
    return requireTokens().accessToken;
  };
}
