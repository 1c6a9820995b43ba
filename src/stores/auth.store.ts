import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TokenStorage } from '@/device/token-storage';
import { createFailureLogger } from '@/lib/logger';
import type { AuthResult, Tokens, User } from '@/services/generated/api';
import { parseStoredValue, serializeStoredValue } from './stored-format';

export type Account = Pick<User, 'id' | 'role' | 'email' | 'fullName'>;

export interface StoredTokens {
  accessToken: string;
  refreshToken: string;
  /** When `accessToken` expires, in milliseconds on the phone's clock. */
  expiresAt: number;
}

/** An `account` without `tokens` is a sign-in that the server has expired. */
interface AuthState {
  account: Account | null;
  tokens: StoredTokens | null;
  /** The refresh tokens of sign-outs that the server has not acknowledged. */
  unrevokedTokens?: string[];
}

export interface AuthStore {
  store: StoreApi<AuthState>;
  saveSignIn(result: AuthResult): Promise<void>;
  /** Stores the result of refreshing `refreshToken`: new tokens, or null when it was rejected. */
  saveRefreshResult(refreshToken: string, tokens: Tokens | null): Promise<void>;
  renameAccount(id: string, fullName: string): Promise<void>;
  /** Moves the refresh token to `unrevokedTokens`. */
  clearSignIn(): Promise<void>;
  removeUnrevokedToken(refreshToken: string): Promise<void>;
}

const SIGNED_OUT_STATE: AuthState = { account: null, tokens: null };

export function selectSignedInAccount({ account, tokens }: AuthState): Account | null {
  return tokens ? account : null;
}

export function selectExpiredAccount({ account, tokens }: AuthState): Account | null {
  return tokens ? null : account;
}

function convertToStoredTokens({ accessToken, refreshToken, expiresIn }: Tokens): StoredTokens {
  return { accessToken, refreshToken, expiresAt: Date.now() + expiresIn * 1000 };
}

export async function openAuthStore(tokenStorage: TokenStorage): Promise<AuthStore> {
  // Android can lose the key of its encrypted storage. A new sign-in replaces the unreadable value.
  const storedText = await tokenStorage
    .readValue()
    .catch(createFailureLogger('read the saved sign-in'));
  const store = createStore<AuthState>(() =>
    storedText ? (parseStoredValue(storedText, 'auth') as AuthState) : SIGNED_OUT_STATE,
  );
  const writeMutex = new Mutex();

  function updateState(getNextState: (state: AuthState) => AuthState): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const nextState = getNextState(store.getState());
      await tokenStorage.writeValue(serializeStoredValue(nextState));
      store.setState(nextState);
    });
  }

  return {
    store,
    saveSignIn: ({ user: { id, role, email, fullName }, ...tokens }) =>
      updateState((state) => ({
        ...state,
        account: { id, role, email, fullName },
        tokens: convertToStoredTokens(tokens),
      })),
    saveRefreshResult: (refreshToken, tokens) =>
      updateState((state) => {
        // The user may have signed out while the refresh was in flight.
        if (state.tokens?.refreshToken !== refreshToken) return state;
        return { ...state, tokens: tokens && convertToStoredTokens(tokens) };
      }),
    renameAccount: (id, fullName) =>
      updateState((state) =>
        state.account?.id === id ? { ...state, account: { ...state.account, fullName } } : state,
      ),
    clearSignIn: () =>
      updateState(({ tokens, unrevokedTokens = [] }) => ({
        ...SIGNED_OUT_STATE,
        unrevokedTokens: tokens ? [...unrevokedTokens, tokens.refreshToken] : unrevokedTokens,
      })),
    removeUnrevokedToken: (refreshToken) =>
      updateState((state) => ({
        ...state,
        unrevokedTokens: state.unrevokedTokens?.filter((token) => token !== refreshToken),
      })),
  };
}
