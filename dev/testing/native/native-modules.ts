import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

// Only what a phone implements in native code is replaced. Each library runs its own JavaScript.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// jest-expo's modules are those of Expo Go, and the app is tested as a store build.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: async () => 16_000_000_000,
  getInfoAsync: jest.fn(async () => ({ exists: true, md5: 'md5' })),
}));

// A copy whose functions `setLaunchUrl` can replace.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking') }));

// The test renderer gives a view no native tag.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view) => (view ? 1 : null),
}));

// Metro bundles this source. The worklets of the CommonJS build capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// FlashList 2.0.2's setup gives rows a size, but also replaces the list with a removed export.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

NativeModules.PermissionsAndroid = { checkPermission: async () => false };
NativeModules.RNCWebViewModule = {};
NativeModules.KeyboardController = {
  getConstants: () => ({ keyboardBorderRadius: 0 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  preload: jest.fn(),
  setDefaultMode: jest.fn(),
  setInputMode: jest.fn(),
};

const { modules, SharedObject } = globalThis.expo;
const secureValues = new Map();

modules.CalendarNext = {
  ExpoCalendar: SharedObject,
  ExpoCalendarAttendee: SharedObject,
  ExpoCalendarEvent: SharedObject,
  ExpoCalendarReminder: SharedObject,
};
modules.ExponentConstants = {
  executionEnvironment: 'bare',
  manifest: { scheme: 'croquis', extra: { apiUrl: 'https://api.croquis.test' } },
};
modules.ExpoNotificationsEmitter = {
  getLastNotificationResponse: () => null,
  removeListeners: jest.fn(),
};
modules.ExpoNotificationChannelGroupManager = {};
modules.ExpoNotificationChannelManager = {};
modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void secureValues.set(key, value),
  deleteValueWithKeyAsync: async (key) => void secureValues.delete(key),
};
modules.ExpoVideo = {
  VideoPlayer: class extends SharedObject {
    play() {}
    pause() {}
    async replaceAsync() {}
  },
};

// Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);
