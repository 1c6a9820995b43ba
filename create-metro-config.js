const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for an Expo project at or below this directory. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList.push(/[\\/](server[\\/](node_modules|dist)|\.data|test-results)[\\/]/);
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
