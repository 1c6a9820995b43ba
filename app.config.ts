import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.croquis.mobile';
const BRAND_COLOR = '#047857';

/** The project template and the libraries declare these for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // The launcher badges of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  const isReleaseBuild = process.env.NODE_ENV === 'production' || Boolean(process.env.EAS_BUILD);
  if (isReleaseBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs API_URL to be an https:// URL; received "${apiUrl ?? ''}".`,
    );
  }
  return apiUrl;
}

const config: ExpoConfig = {
  name: 'Croquis',
  slug: 'croquis',
  version: '1.2.1',
  scheme: 'croquis',
  platforms: ['ios', 'android'],
  // The navigator locks each screen to portrait, except the viewers.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The system picker lists every photo, so limited access needs no prompt to select more.
      PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
      // A link material may be http://. The API stays https:// outside the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-video',
    'expo-web-browser',
    // An app built with the iOS 27 SDK stops at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Croquis keeps your milestones in a calendar of its own.',
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './config-plugins/remove-push-entitlement.js',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Croquis uses the camera to take photos of your work, for your profile and for courses that you teach.',
        photosPermission: 'Croquis uploads only the photos and videos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#09090B' },
      },
    ],
  ],
};

/** A function, because `expo export` loads this module before it sets NODE_ENV. */
export default function createAppConfig(): ExpoConfig {
  return { ...config, extra: { apiUrl: readApiUrl() } };
}
