import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from '../token-storage';

const KEY = 'croquis.auth';
// A refresh can finish just after the phone locks, and its tokens must still be written.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoTokenStorage: TokenStorage = {
  readValue: () => getItemAsync(KEY, OPTIONS),
  writeValue: (value) => setItemAsync(KEY, value, OPTIONS),
};
