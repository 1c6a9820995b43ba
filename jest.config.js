const expoPreset = require('jest-expo/jest-preset');

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const UNTRANSPILED_PACKAGES = 'lucide-react-native|nativewind|@shopify/flash-list|@gorhom';

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'dev', 'pdf-viewer'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    ignoredPackages.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
  testTimeout: 60_000,
};
