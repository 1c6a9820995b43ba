import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { getLinkingURL } from 'expo-linking';
import type { AuthBrowser } from '../auth-browser';

const PENDING_REQUEST_KEY = 'device/pending-authorization';

/** What a new process needs to accept the redirect of a request that an ended process made. */
type PendingRequest = Required<Pick<AuthRequest, 'state' | 'codeVerifier' | 'redirectUri'>>;

export const expoAuthBrowser: AuthBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, loginHint }) {
    const redirectUri = makeRedirectUri({ scheme: 'croquis', path: 'auth' });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      extraParams: loginHint ? { login_hint: loginHint } : {},
    });
    // This generates `codeVerifier`.
    await request.makeAuthUrlAsync({ authorizationEndpoint });
    const { state, codeVerifier } = request;
    await AsyncStorage.setItem(
      PENDING_REQUEST_KEY,
      JSON.stringify({ state, codeVerifier, redirectUri }),
    );

    const result = await request
      // The page keeps no cookie, and an ephemeral session skips iOS's consent dialog.
      .promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true })
      .finally(() => AsyncStorage.removeItem(PENDING_REQUEST_KEY));
    if (result.type === 'error') throw new Error(`authorization failed: ${result.error?.code}`);
    if (result.type !== 'success' || !result.params.code || !codeVerifier) return null;
    return { code: result.params.code, codeVerifier, redirectUri };
  },

  async recoverAuthorization() {
    const launchUrl = getLinkingURL();
    const json = launchUrl && (await AsyncStorage.getItem(PENDING_REQUEST_KEY));
    if (!json) return null;

    const { state, codeVerifier, redirectUri } = JSON.parse(json) as PendingRequest;
    if (!launchUrl.startsWith(`${redirectUri}?`)) return null;
    const { searchParams } = new URL(launchUrl);
    const code = searchParams.get('code');
    if (!code || searchParams.get('state') !== state) return null;

    await AsyncStorage.removeItem(PENDING_REQUEST_KEY);
    return { code, codeVerifier, redirectUri };
  },
};
