const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = ['./index.tsx', './app', './src', './domain', './server', './web'];

/** Imports run one way: app → src → domain; server → domain; web → domain and the tokens. */
const IMPORT_ZONES = [
  { target: SOURCE, from: ['./dev', './test', './bench'] },
  { target: './domain', from: ['./app', './src', './server', './web'] },
  { target: './server', from: ['./app', './src', './web'] },
  { target: './web', from: ['./app', './server'] },
  { target: './web', from: './src', except: ['./design-system'] },
  { target: ['./app', './src'], from: ['./server', './web'] },
  { target: './src', from: './app' },
  { target: ['./app/**', './src/!(device)/**'], from: './src/device' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These parse every imported package to find what the type checker already reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**', 'src/**', 'domain/**', 'web/**', 'server/src/**'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['src/components/*/index.ts', 'domain/src/index.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration',
          message: 'Name the exports: `export *` runs the file at start, before anything needs it.',
        },
      ],
    },
  },
  {
    // Only Metro replaces `process.env` at build time.
    files: ['{server,test,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
