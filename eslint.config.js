const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

// In both lists, an entry may import only from the entries before it.
const LAYER_ORDER = [
  'data',
  'routes.ts',
  'theme',
  'i18n',
  'services',
  'redux',
  'components',
  'features',
  'navigation',
  'App.tsx',
];
const FEATURE_ORDER = [
  'stores',
  'products',
  'prices',
  'lists',
  'inventory',
  'scanner',
  'backup',
  'settings',
];

function createImportZones(directory, order) {
  const paths = order.map(name => `${directory}/${name}`);
  return paths
    .slice(0, -1)
    .map((target, index) => ({ target, from: paths.slice(index + 1) }));
}

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescriptEslint.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
    plugins: { 'import-x': importX, 'simple-import-sort': simpleImportSort },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
            ['^@app/', '^@test/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createImportZones('app', LAYER_ORDER),
            ...createImportZones('app/features', FEATURE_ORDER),
            { target: 'app', from: ['bench', 'dev', 'e2e', 'test'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Locale' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'supportedValuesOf' },
          { object: 'Object', property: 'groupBy' },
          { property: 'formatToParts' },
          { property: 'toSorted' },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        {
          property: 'localeCompare',
          message: 'Hermes builds a collator per call. Use getCollator.',
        },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['app/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Color literals belong in app/theme.',
        },
      ],
    },
  },
);
