const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** What each folder may import, besides itself and packages. */
const BASE = ['core', 'src/theme', 'src/locales'];
const SERVICES = ['src/api', 'src/db', 'src/sync', 'src/device'];
const STATE = ['src/auth', 'src/stores', 'src/hooks'];
const MAY_IMPORT = {
  app: ['src/features', 'src/components', ...STATE, ...BASE],
  'src/features': ['src/components', ...STATE, ...SERVICES, ...BASE],
  'src/hooks': ['src/auth', 'src/stores', ...SERVICES, ...BASE],
  'src/auth': ['src/stores', ...SERVICES, ...BASE],
  'src/stores': ['src/device', ...BASE],
  'src/components': BASE,
  'src/device': ['src/db', ...BASE],
  'src/sync': ['src/db', 'src/api', 'core'],
  'src/db': ['core'],
  'src/api': ['core'],
  'src/locales': ['core'],
  'src/theme': [],
  server: ['core'],
  core: [],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: Object.keys(MAY_IMPORT).filter((from) => from !== target && !allowed.includes(from)),
  message: `${target} may import only: ${allowed.join(', ') || 'packages'}.`,
}));

const NOT_IN_HERMES = 'Hermes, the engine on phones, does not have it.';
const REACT = ['react', 'react-native', 'expo', 'expo-*', 'zustand', '@tanstack/*'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'ios', 'android', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    // TypeScript checks these, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommended],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,core,src}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'Buffer', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((rule) => ({ ...rule, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['core/**', 'src/{api,db,sync}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...REACT, 'node:*'], message: 'This folder runs anywhere.' }] },
      ],
    },
  },
  {
    // Jest's mock factories must require, and Playwright's fixtures must destructure.
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['*.js', '**/*.{cjs,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
