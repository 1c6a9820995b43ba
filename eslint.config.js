const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

/** Forbids imports from the `src` directories that `upperLayers` matches. */
function restrictImports(files, upperLayers) {
  const patterns = [
    { regex: '^@dev/|^(\\.\\.?/)+dev/', message: 'Product code does not import dev/.' },
    { regex: '^@server/(?!.*\\.rules$)', message: 'Import only *.rules from the server.' },
    { regex: '^\\.\\./\\.\\./', message: 'Import other directories through @/.' },
  ];
  if (upperLayers) {
    patterns.push({ regex: `^@/(${upperLayers})/`, message: 'See docs/architecture.md.' });
  }
  const paths = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles all that a barrel exports.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', '.cache', '.data', '**/generated', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, and the rules parse every imported package to do so.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    // The preview and Jest have these APIs, so only a phone would report their use.
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        { property: 'toSorted', message: 'Not every Hermes release has it.' },
        { property: 'throwIfAborted', message: 'React Native’s AbortSignal lacks it.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**']),
  restrictImports(['src/features/**', 'src/components/**'], 'navigation|features'),
  restrictImports(['src/{hooks,queries}/**'], 'navigation|features|components'),
  restrictImports(
    ['src/{offline,services,stores}/**'],
    'navigation|features|components|hooks|queries|providers',
  ),
  restrictImports(
    ['src/{device,lib,theme,i18n}/**', 'src/components/ui/**'],
    'navigation|features|components|hooks|queries|providers|offline|stores|services(?!/generated)',
  ),
);
