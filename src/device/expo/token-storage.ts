import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStorage } from '../token-storage';

const KEY = 'croquis.auth';
const INSTALL_MARKER_KEY = 'device/install-marker';
// A refresh can finish just after the phone locks, and its tokens must still be written.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Uninstalling deletes async-storage, but on iOS it leaves the Keychain. */
async function deleteValueOfPreviousInstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) return;
  await deleteItemAsync(KEY, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export const expoTokenStorage: TokenStorage = {
  async readValue() {
    await deleteValueOfPreviousInstall();
    return getItemAsync(KEY, OPTIONS);
  },
  writeValue: (value) => setItemAsync(KEY, value, OPTIONS),
};
