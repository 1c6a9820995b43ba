const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

/** The directories of `src`, from the top layer down. See docs/architecture.md. */
const LAYERS = [
  ['App.tsx', 'navigation', 'providers'],
  ['features'],
  ['components'],
  ['queries', 'hooks'],
  ['session'],
  ['offline', 'services', 'stores'],
  ['domain'],
  ['components/ui'],
  ['device', 'lib', 'theme', 'i18n'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperDirectory) => ({
      target: layer,
      from: upperDirectory,
      // `components/ui` is a layer of its own, and every layer may import the generated API types.
      except: { components: ['ui'], services: ['generated'] }[upperDirectory] ?? [],
      message: 'A layer does not import those above it. See docs/architecture.md.',
    })),
);

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `features/${feature}`,
  from: 'features',
  except: [feature],
  message: 'Features do not import each other. Move the shared code to a lower layer.',
}));

const restrictedImportPatterns = [
  { regex: '^@dev/|^(\\.\\.?/)+dev/', message: 'Product code does not import dev/.' },
  { regex: '^@server/(?!.*\\.rules$)', message: 'Import only *.rules from the server.' },
  { regex: '^\\.\\./\\.\\./', message: 'Import other directories through @/.' },
  {
    regex: '^(lucide-react-native|date-fns|es-toolkit(/[^/]+)?)$',
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles all that a barrel exports.',
  },
];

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
  {
    files: ['src/**'],
    // Nothing imports a test, so none is in a cycle. The rule would rebuild the module graph for each.
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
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
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        // Event handlers, passed as props or in an action object, can be async.
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-restricted-imports': ['error', { patterns: restrictedImportPatterns }],
      'import/no-restricted-paths': [
        'error',
        { basePath: `${__dirname}/src`, zones: [...layerZones, ...featureZones] },
      ],
      'no-console': 'error',
    },
  },
  { files: ['src/lib/logger.ts'], rules: { 'no-console': 'off' } },
);
