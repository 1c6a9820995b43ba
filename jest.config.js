const expoPreset = require('jest-expo/jest-preset');

const CONTRACT_DIRECTORY = '<rootDir>/dev/testing/contract';
const UNTRANSPILED_PACKAGES = 'lucide-react-native|nativewind|@shopify/flash-list|@gorhom';

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['src', 'dev', 'pdf-viewer'],
      testPathIgnorePatterns: [CONTRACT_DIRECTORY],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['./dev/testing/library-mocks.ts'],
      setupFilesAfterEnv: ['./dev/testing/setup.ts'],
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        ignoredPackages.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
        ...otherIgnorePatterns,
      ],
    },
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
