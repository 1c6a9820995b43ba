import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { expoPermissions } from './permissions';

jest.mock('expo-image-picker');
afterEach(() => jest.restoreAllMocks());

it.each([
  [{ granted: true, accessPrivileges: 'all' }, true],
  [{ granted: true, accessPrivileges: 'limited' }, true],
  [{ granted: false, accessPrivileges: 'none' }, false],
])('reads the library response %j as %s', async (response, expectedResult) => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue(response);

  expect(await expoPermissions.requestPermission('library')).toBe(expectedResult);
});

it.each([
  [28, false],
  [29, true],
])(
  'on Android API level %i reads the camera without storage access as %s',
  async (apiLevel, expectedResult) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoPermissions.requestPermission('camera')).toBe(expectedResult);
  },
);
