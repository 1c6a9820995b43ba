import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { Permissions } from '../permissions';

const ANDROID_10_API_LEVEL = 29;

async function requestLibraryPermission(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

async function requestCameraPermission(): Promise<boolean> {
  const { granted } = await requestCameraPermissionsAsync();
  // Before Android 10, `launchCameraAsync` also rejects without the storage permission.
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return granted && needsStorage ? requestLibraryPermission() : granted;
}

export const expoPermissions: Permissions = {
  requestPermission: (permission) =>
    permission === 'camera' ? requestCameraPermission() : requestLibraryPermission(),
  openSettings,
};
