import { useRef } from 'react';
import { getErrorCode, isTransientErrorCode } from '@/lib/app-error';
import { createApiClient, readData } from '@/services/api-client';
import type { AuthResult, Credentials } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

type CredentialCheck = (error: unknown, credentials: Partial<Credentials>) => Promise<AuthResult>;

/**
 * Handles the `error` of a request that sets a password. After a lost response the request may have
 * been applied, and the server would then refuse its repeat. From then on the returned function
 * tries the new `credentials`: it resolves to a new sign-in, or else rejects with `error`.
 */
export function useCredentialCheck(): CredentialCheck {
  const session = useSession();
  const hasLostResponseRef = useRef(false);

  return async (error, { email, password }) => {
    const code = getErrorCode(error);
    if (isTransientErrorCode(code) && code !== 'rate_limited') hasLostResponseRef.current = true;
    if (!hasLostResponseRef.current || !email || !password) throw error;
    const request = createApiClient(session).POST('/auth/login', { body: { email, password } });
    return readData(request).catch(() => Promise.reject(error));
  };
}
