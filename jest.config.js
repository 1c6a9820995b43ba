const expoPreset = require('jest-expo/jest-preset');

const CONTRACT_DIRECTORY = '<rootDir>/dev/testing/contract';
const NATIVE_DIRECTORY = '<rootDir>/dev/testing/native';
const UNTRANSPILED_PACKAGES =
  'lucide-react-native|nativewind|@shopify/flash-list|@gorhom|node-diff3';

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['./dev/testing/setup.ts'],
  transform: { '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    ignoredPackages.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  // A worker retains about 100 MB for each test file, so a single one would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['src', 'dev', 'pdf-viewer'],
      testPathIgnorePatterns: [CONTRACT_DIRECTORY, NATIVE_DIRECTORY],
      setupFiles: ['./dev/testing/library-mocks.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: [NATIVE_DIRECTORY],
      setupFiles: [`${NATIVE_DIRECTORY}/native-modules.ts`],
      transform: {
        ...sharedOptions.transform,
        '\\.css$': `${NATIVE_DIRECTORY}/css-transformer.js`,
      },
    })),
    {
      // The Expo preset replaces `fetch`, which these tests need to reach the real server.
      displayName: 'contract',
      roots: [CONTRACT_DIRECTORY],
      moduleNameMapper: expoPreset.moduleNameMapper,
      transform: { '\\.[jt]s$': babelTransform },
      transformIgnorePatterns: ['/node_modules/(?!get-port)'],
    },
  ],
};
