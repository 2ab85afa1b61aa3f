const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**/*.ts', 'test/**/*.tsx'];

/** A directory of src/ imports only from itself and from those after it. */
const SOURCE_LAYERS = [
  'navigation',
  'features',
  'runtime',
  'components',
  'theme',
  'services',
  'storage',
  'bridge',
  'adapters',
  'domain',
].map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...SOURCE_LAYERS.map((target, index) => ({
    target,
    from: ['./src/App.tsx', ...SOURCE_LAYERS.slice(0, index)],
  })),
  { target: './webview', from: './src', except: ['./domain', './bridge'] },
  { target: ['./src', './index.ts'], from: './webview' },
  { target: ['./src', './webview', './index.ts'], from: ['./dev', './test'] },
];

// Node and Chromium have these, so tests would not reveal that Hermes and React Native lack them.
const HERMES_MESSAGE = 'Hermes does not provide this API.';
const MISSING_GLOBALS = ['WebAssembly', 'crypto', 'TextDecoder', 'Buffer', 'document', 'DOMParser'];
const MISSING_PROPERTIES = [
  ...['toSorted', 'toBase64', 'throwIfAborted'].map((property) => ({ property })),
  ...Object.entries({
    AbortSignal: ['any', 'timeout'],
    Array: ['fromAsync'],
    Intl: ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Uint8Array: ['fromBase64'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', 'generated', 'test/fixtures', 'test-results', '.expo'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-nested-ternary': 'error',
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports the same faults without parsing every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
