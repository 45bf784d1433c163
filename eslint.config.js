import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

const forbidWorkspace = name => ({
  regex: `^(@sonnensoll/${name}(/|$)|(\\.\\./)+${name}/${name === 'app' ? '|@/' : ''})`,
  message: `This workspace may not import from ${name}/.`,
});

const forbidNodeBuiltins = {
  regex: '^node:',
  message: 'This code runs on Hermes, which has no Node built-ins.',
};

const forbidParentImports = {
  regex: '^\\.\\./',
  message: 'Import from other directories through "@/".',
};

// tsconfig.json declares the DOM and Node for all workspaces, so tsc accepts these.
const NON_HERMES_GLOBALS = [
  '__dirname',
  '__filename',
  'addEventListener',
  'alert',
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'caches',
  'CompressionStream',
  'confirm',
  'crypto',
  'DecompressionStream',
  'devicePixelRatio',
  'document',
  'DOMParser',
  'EventSource',
  'FinalizationRegistry',
  'getComputedStyle',
  'history',
  'HTMLElement',
  'Image',
  'indexedDB',
  'innerHeight',
  'innerWidth',
  'IntersectionObserver',
  'Iterator',
  'localStorage',
  'location',
  'matchMedia',
  'MessageChannel',
  'MutationObserver',
  'navigator',
  'OffscreenCanvas',
  'open',
  'process',
  'prompt',
  'removeEventListener',
  'ResizeObserver',
  'screen',
  'sessionStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
  'Worker',
];

const NON_HERMES_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  globalThis: NON_HERMES_GLOBALS,
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const NON_HERMES_METHODS = [
  'formatRange',
  'formatToParts',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];

const NON_HERMES_MESSAGE =
  'Hermes does not provide it on both iOS and Android.';

const restrictToHermes = {
  files: ['{app,core}/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...NON_HERMES_GLOBALS.map(name => ({
        name,
        message: NON_HERMES_MESSAGE,
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(NON_HERMES_STATIC_MEMBERS).flatMap(
        ([object, properties]) =>
          properties.map(property => ({
            object,
            property,
            message: NON_HERMES_MESSAGE,
          })),
      ),
      ...NON_HERMES_METHODS.map(property => ({
        property,
        message: NON_HERMES_MESSAGE,
      })),
    ],
  },
};

const restrictImports = (workspace, patterns) => ({
  files: [`${workspace}/**`],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  tseslint.configs.stylistic,
  {
    languageOptions: {
      parserOptions: {
        project: './tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react'],
            ['^@?\\w'],
            ['^@sonnensoll/'],
            ['^@/'],
            ['^\\.'],
          ],
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      // react-native-svg marks the standard x and y of shapes as deprecated.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      // Returning z.NEVER is how a zod transform fails.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[importKind="type"]',
          message: 'Use a separate "import type" statement.',
        },
      ],
    },
  },
  { files: ['{app,dev}/**'], ...reactHooks.configs.flat.recommended },
  restrictImports('core', [
    ...['app', 'server', 'dev', 'test'].map(forbidWorkspace),
    forbidNodeBuiltins,
  ]),
  restrictImports('app', [
    ...['server', 'dev', 'test'].map(forbidWorkspace),
    forbidNodeBuiltins,
    forbidParentImports,
  ]),
  restrictToHermes,
  restrictImports('server', ['app', 'dev', 'test'].map(forbidWorkspace)),
  restrictImports('dev', [forbidWorkspace('test')]),
  {
    files: ['**/*.{test,spec}.{ts,tsx}', '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: false } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
