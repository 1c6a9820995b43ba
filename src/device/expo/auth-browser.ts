import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { AuthBrowser } from '../auth-browser';

export const expoAuthBrowser: AuthBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, loginHint }) {
    const redirectUri = makeRedirectUri({ scheme: 'croquis', path: 'auth' });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      extraParams: loginHint ? { login_hint: loginHint } : {},
    });
    // The page keeps no cookie, and an ephemeral session skips iOS's consent dialog.
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );
    if (result.type === 'error') throw new Error(`authorization failed: ${result.error?.code}`);
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  },
};
