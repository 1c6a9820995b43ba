import type { AuthorizationGrant } from '@/device/auth-browser';
import type { Dependencies } from '@/device/device';
import { createApiClient, readData } from './api-client';
import type { AuthResult } from './generated/api';

const CLIENT_ID = 'croquis';

async function redeemGrant(
  dependencies: Dependencies,
  grant: AuthorizationGrant,
): Promise<AuthResult> {
  const tokens = await readData(
    createApiClient(dependencies).POST('/auth/token', {
      body: {
        grant_type: 'authorization_code',
        client_id: CLIENT_ID,
        redirect_uri: grant.redirectUri,
        code: grant.code,
        code_verifier: grant.codeVerifier,
      },
    }),
  );
  const userApi = createApiClient(dependencies, async () => tokens.access_token);
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresIn: tokens.expires_in,
    user: await readData(userApi.GET('/me')),
  };
}

/** Runs the authorization code flow. Resolves to null when the user closes the hosted page. */
export async function signInWithHostedPage(
  dependencies: Dependencies,
  loginHint?: string,
): Promise<AuthResult | null> {
  const { apiUrl, device } = dependencies;
  const authorizationEndpoint = `${apiUrl}/auth/authorize`;
  // Rejects if the phone really is offline, where the browser would open on its own error page.
  if (!device.connectivity.getState().isOnline) await createApiClient(dependencies).GET('/health');

  const grant = await device.authBrowser.requestAuthorization({
    authorizationEndpoint,
    clientId: CLIENT_ID,
    loginHint,
  });
  return grant && redeemGrant(dependencies, grant);
}

/** Finishes the flow whose redirect launched the app. Resolves to null after any other launch. */
export async function recoverSignIn(dependencies: Dependencies): Promise<AuthResult | null> {
  const grant = await dependencies.device.authBrowser.recoverAuthorization();
  return grant && redeemGrant(dependencies, grant);
}
