const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['generated', '**/build', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array#toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement Object.groupBy.' },
      ],
    },
  },
  {
    // Only adapters and entries may assume a browser or Node.
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/**', 'src/entry/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'document',
        'localStorage',
        'location',
        'navigator',
        'process',
        'window',
      ],
    },
  },
]);
