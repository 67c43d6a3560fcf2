import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const fromServer = {
  group: ['@laeretid/server', '**/server/src/**'],
  message: 'Imports point one way: mobile → domain ← server.',
};
const fromMobile = { group: ['@laeretid/mobile', '**/mobile/src/**'], message: fromServer.message };

// The type check accepts these, but Hermes cannot be counted on to have them.
const missingOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'RelativeTimeFormat', 'PluralRules'].map((property) => ({
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((name) => ({ ...name, message: 'Not available on every phone.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'data', 'test-results']),
  {
    files: ['apps/mobile/**/*.{js,mjs,ts,tsx}'],
    extends: [expo],
    // The type check already resolves every import, and these rules parse each library again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts,mjs}', '*.js'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|otf|png)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  { files: ['apps/mobile/src/**'], rules: forbidImports(fromServer) },
  { files: ['apps/server/src/**'], rules: forbidImports(fromMobile) },
  {
    files: ['packages/domain/src/**'],
    rules: forbidImports(
      { regex: '^(?!\\.|zod$)', message: 'The domain package has no I/O and no React.' },
      fromServer,
      fromMobile,
    ),
  },
);
