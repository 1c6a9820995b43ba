import { createFakeTokenStorage } from '@dev/fakes/device/token-storage';
import { openAuthStore, selectExpiredAccount, selectSignedInAccount } from './auth.store';

const ACCOUNT = {
  id: 'user-1',
  role: 'student',
  email: 'asha@example.com',
  fullName: 'Asha Verma',
};
const FIRST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1', expiresIn: 900 };
const SECOND_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2', expiresIn: 900 };

let tokenStorage, auth;

async function readStateAfterRestart() {
  return (await openAuthStore(tokenStorage)).store.getState();
}

beforeEach(async () => {
  tokenStorage = createFakeTokenStorage();
  auth = await openAuthStore(tokenStorage);
  await auth.saveSignIn({ ...FIRST_TOKENS, user: { ...ACCOUNT, bio: 'Knitwear' } });
});

it('restores the signed-in account, without the rest of its profile', async () => {
  expect(selectSignedInAccount(await readStateAfterRestart())).toEqual(ACCOUNT);
});

it('restores the account of an expired sign-in', async () => {
  await auth.saveRefreshResult('refresh-1', null);

  expect(selectExpiredAccount(await readStateAfterRestart())).toEqual(ACCOUNT);
});

it('ignores a refresh that finishes after sign-out', async () => {
  await auth.clearSignIn();

  await auth.saveRefreshResult('refresh-1', SECOND_TOKENS);

  expect(await readStateAfterRestart()).toEqual({
    account: null,
    tokens: null,
    unrevokedTokens: ['refresh-1'],
  });
});

it('ignores the rejection of an earlier sign-in’s token', async () => {
  await auth.saveSignIn({ ...SECOND_TOKENS, user: ACCOUNT });

  await auth.saveRefreshResult('refresh-1', null);

  expect(auth.store.getState().tokens.refreshToken).toBe('refresh-2');
});

it('does not use refreshed tokens that could not be stored', async () => {
  jest.spyOn(tokenStorage, 'writeValue').mockRejectedValue(new Error('keychain is locked'));

  await expect(auth.saveRefreshResult('refresh-1', SECOND_TOKENS)).rejects.toThrow('locked');

  expect(auth.store.getState().tokens.refreshToken).toBe('refresh-1');
});

it('starts signed out when the stored value cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(tokenStorage, 'readValue').mockRejectedValue(new Error('could not decrypt'));

  expect(await readStateAfterRestart()).toEqual({ account: null, tokens: null });
});
