const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the Tailwind stylesheet for a phone, as NativeWind's Metro transformer does. */
module.exports = {
  // The output depends on every source file, so it is not cached.
  getCacheKey: () => randomUUID(),

  process(_source, filePath, { config }) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', filePath, '--no-autoprefixer'],
      { env: { ...process.env, NATIVEWIND_OS: config.haste.defaultPlatform }, stdio: 'pipe' },
    );
    const stylesheet = cssToReactNativeRuntime(css, { inlineRem: 16 });
    return {
      code: `module.exports = ${JSON.stringify(stylesheet)};
        require('nativewind').StyleSheet.registerCompiled(module.exports);`,
    };
  },
};
