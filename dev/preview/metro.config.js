const path = require('node:path');
const { createMetroConfig } = require('../../create-metro-config');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

/** react-native-web has no font scale, so the app's imports of these modules get one added. */
const FONT_SCALE_MODULES = new Map([
  ['react-native-web/dist/exports/Text', path.join(__dirname, 'font-scale/ScaledText')],
  [
    'react-native-web/dist/exports/useWindowDimensions',
    path.join(__dirname, 'font-scale/use-scaled-dimensions'),
  ],
]);

const config = createMetroConfig(__dirname);
const { resolveRequest } = config.resolver;

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isAppImport = context.originModulePath.startsWith(SOURCE_DIRECTORY);
  const replacement = isAppImport ? FONT_SCALE_MODULES.get(moduleName) : undefined;
  return resolveRequest(context, replacement ?? moduleName, platform);
};

module.exports = config;
