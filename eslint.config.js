import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['mobile/**/*.js', 'dev/browser/**/*.js', 'dev/phone/**/*.js', 'dev/app/**/*.js'];

/** Forbids importing the named workspaces, by package name or by relative path. */
function forbidImports(workspaceNames) {
  const regex = `^(@manita/|(\\.\\./)+)(${workspaceNames.join('|')})\\b`;
  const message = 'Imports run one way: dev, e2e, bench and tests → mobile, server → rules.';
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

const TOOLING = ['dev', 'e2e', 'bench', 'test'];

export default defineConfig([
  globalIgnores(['output/', '**/dist/', '**/.expo/']),
  js.configs.recommended,
  { ignores: [...APP_FILES, 'rules/*.js'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: APP_FILES, extends: [expoConfig], languageOptions: { ecmaVersion: 'latest' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // These files pass callbacks to the page.
  { files: ['e2e/**', 'bench/screens/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['rules/*.js'], rules: forbidImports([...TOOLING, 'server', 'mobile']) },
  {
    files: ['server/**'],
    ignores: ['server/test/**'],
    rules: {
      ...forbidImports([...TOOLING, 'mobile']),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="pluck"] > Literal[value=/[A-Z]/]',
          message: 'pluck takes the snake_case column name.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    ignores: ['mobile/test/**'],
    rules: {
      ...forbidImports([...TOOLING, 'server']),
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from styles/theme.js.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|groupBy|ListFormat|RelativeTimeFormat|DisplayNames|Segmenter)$/]',
          message: 'Hermes may not implement this.',
        },
      ],
    },
  },
  { files: ['mobile/styles/theme.js'], rules: { 'no-restricted-syntax': 'off' } },
]);
