const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** Imports run one way: app → components → services → domain. Only dev/ and tests import dev/. */
const LAYER_ZONES = [
  { target: ['./domain', './constants'], from: ['./services', './modules'] },
  { target: ['./domain', './constants', './services', './modules'], from: './components' },
  { target: ['./domain', './constants', './services', './modules', './components'], from: './app' },
  {
    target: [
      './domain',
      './constants',
      './services',
      './modules',
      './components',
      './app',
      './index.ts',
    ],
    from: ['./dev', './test'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
]);
