import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from './paths';
import { spawnExpo } from './processes/expo';

const readText = (filePath) => readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');

/** Gradle merges these into the app's manifest, with those of their Maven dependencies. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readText(manifestPath).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

let android, ios;

beforeAll(async () => {
  const { stdout } = spawnExpo(
    ROOT_DIRECTORY,
    ['config', '--type', 'introspect', '--json'],
    { API_URL: 'https://learn.example.edu' },
    ['ignore', 'pipe', 'inherit'],
  );
  ({ android, ios } = (await json(stdout))._internal.modResults);
});

it('requests only the Android permissions that the app uses', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('describes only the calendar, the camera and the photo library on iOS', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('declares the scene delegate that the iOS 27 SDK requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});
