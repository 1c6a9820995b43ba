import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The grid measures and drags with Reanimated functions that the mock lacks.
jest.mock('react-native-sortables', () => jest.requireActual('./sortables-mock').Sortable);

// FlashList 2.0.2's setup gives rows a size, but also replaces the list with a removed export.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// jest-expo's native modules return no UUID, no digest and no app manifest.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digest: async (algorithm, bytes) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(bytes).digest(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `croquis://${path.replace(/^\//, '')}`,
}));
