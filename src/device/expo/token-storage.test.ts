import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { expoTokenStorage as tokenStorage } from './token-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

beforeEach(async () => {
  await tokenStorage.readValue();
  await tokenStorage.writeValue('tokens');
});

it('reads the written value at the next start', async () => {
  expect(await tokenStorage.readValue()).toBe('tokens');
});

it('reads no value at any start after a reinstall', async () => {
  await AsyncStorage.clear();

  expect([await tokenStorage.readValue(), await tokenStorage.readValue()]).toEqual([null, null]);
});

it('stores a value that stays on this phone and is accessible while it is locked', () => {
  expect(setItemAsync).toHaveBeenLastCalledWith('croquis.auth', 'tokens', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
