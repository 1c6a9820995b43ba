import { hash, randomBytes } from 'node:crypto';
import type { AuthBrowser } from '@/device/auth-browser';
import type { Dependencies } from '@/device/device';
import type { Credentials } from '@/services/generated/api';

const REDIRECT_URI = 'croquis://auth';

export interface FakeAuthBrowser extends AuthBrowser {
  /** Sets what the user enters on the sign-in page. With null, the default, they close the page. */
  setCredentials(credentials: Credentials | null): void;
  requests: Parameters<AuthBrowser['requestAuthorization']>[0][];
}

export function createFakeAuthBrowser(fetch: Dependencies['fetch']): FakeAuthBrowser {
  const requests: FakeAuthBrowser['requests'] = [];
  let credentials: Credentials | null = null;

  return {
    requests,
    setCredentials(newCredentials) {
      credentials = newCredentials;
    },
    recoverAuthorization: async () => null,
    async requestAuthorization(request) {
      requests.push(request);
      if (!credentials) return null;

      const { email, password } = credentials;
      const codeVerifier = randomBytes(32).toString('base64url');
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: request.clientId,
        redirect_uri: REDIRECT_URI,
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
      });
      const response = await fetch(`${request.authorizationEndpoint}?${query}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({ email, password }).toString(),
        redirect: 'manual',
      });
      const location = response.headers.get('Location');
      const code = location && new URL(location).searchParams.get('code');
      return code ? { code, codeVerifier, redirectUri: REDIRECT_URI } : null;
    },
  };
}
