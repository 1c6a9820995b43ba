import { hash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openAuthSessionAsync } from 'expo-web-browser';
import { setLaunchUrl } from '@dev/testing/launch-url';
import { expoAuthBrowser as authBrowser } from './auth-browser';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => nodeCrypto.hash('sha256', text, 'base64'),
  };
});

const OPTIONS = {
  authorizationEndpoint: 'https://learn.example.edu/auth/authorize',
  clientId: 'croquis',
};

const getParameter = (url, name) => new URL(url).searchParams.get(name);
const getPageParameter = (name) => getParameter(openAuthSessionAsync.mock.lastCall[0], name);
const createRedirectUrl = (pageUrl) =>
  `croquis://auth?code=abc&state=${getParameter(pageUrl, 'state')}`;

beforeEach(async () => {
  await AsyncStorage.clear();
  openAuthSessionAsync.mockImplementation(async (pageUrl) => ({
    type: 'success',
    url: createRedirectUrl(pageUrl),
  }));
});

it('resolves to the code of the redirect', async () => {
  expect(await authBrowser.requestAuthorization(OPTIONS)).toMatchObject({
    code: 'abc',
    redirectUri: 'croquis://auth',
  });
});

it('resolves to the verifier of the page’s challenge', async () => {
  const { codeVerifier } = await authBrowser.requestAuthorization(OPTIONS);

  expect(hash('sha256', codeVerifier, 'base64url')).toBe(getPageParameter('code_challenge'));
});

it('keeps a plus sign in the login hint', async () => {
  await authBrowser.requestAuthorization({ ...OPTIONS, loginHint: 'asha+design@example.com' });

  expect(getPageParameter('login_hint')).toBe('asha+design@example.com');
});

it.each(['cancel', 'dismiss'])('resolves to null for the browser result %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await authBrowser.requestAuthorization(OPTIONS)).toBeNull();
});

it('rejects a redirect with another state', async () => {
  const url = 'croquis://auth?code=abc&state=other';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });

  await expect(authBrowser.requestAuthorization(OPTIONS)).rejects.toThrow('state_mismatch');
});

describe('after the process ended while the page was open', () => {
  let redirectUrl, closePage, pendingRequest;

  beforeEach(async () => {
    redirectUrl = await new Promise((resolve) => {
      openAuthSessionAsync.mockImplementation((pageUrl) => {
        resolve(createRedirectUrl(pageUrl));
        return new Promise((resolveResult) => (closePage = resolveResult));
      });
      pendingRequest = authBrowser.requestAuthorization(OPTIONS);
    });
  });

  // The library allows one open page at a time.
  afterEach(async () => {
    closePage({ type: 'dismiss' });
    await pendingRequest;
  });

  it('recovers the verifier of the page’s challenge from the launch URL', async () => {
    setLaunchUrl(redirectUrl);

    const { codeVerifier } = await authBrowser.recoverAuthorization();

    expect(hash('sha256', codeVerifier, 'base64url')).toBe(getPageParameter('code_challenge'));
  });

  it('recovers the code once', async () => {
    setLaunchUrl(redirectUrl);

    expect(await authBrowser.recoverAuthorization()).toMatchObject({ code: 'abc' });
    expect(await authBrowser.recoverAuthorization()).toBeNull();
  });

  it.each([null, 'croquis://courses/1', 'croquis://auth?code=abc&state=other'])(
    'recovers nothing from the launch URL %s',
    async (launchUrl) => {
      setLaunchUrl(launchUrl);

      expect(await authBrowser.recoverAuthorization()).toBeNull();
    },
  );
});
