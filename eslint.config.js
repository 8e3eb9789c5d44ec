const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const forbid = (message, ...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.expo/', '.cache/', 'android/', 'ios/', 'expo-env.d.ts']),
  expo,
  {
    files: ['*.js', '{scripts,test}/**', 'server/scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{src,core/src,server/src}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['core/src/**'],
    rules: forbid(
      'core is pure: no app, server, React or I/O.',
      '@/*',
      '**/server/**',
      '../**/src/**',
      'react*',
      'expo*',
      'node:*',
    ),
  },
  {
    files: ['server/src/**'],
    rules: forbid(
      'The server reaches core as @kfan/core, and never the app.',
      '@/*',
      '**/core/src/**',
      '../**/src/**',
      'react*',
    ),
  },
  {
    files: ['src/**'],
    rules: forbid(
      'The app reaches core as @kfan/core, and the server over HTTP.',
      '**/server/**',
      '**/core/src/**',
      'kfan-server',
    ),
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'spoken',
              'title',
              'text',
              'hint',
              'description',
              'detail',
              'action',
              'alt',
              'placeholder',
              'aria-label',
              'accessibilityLabel',
            ],
          },
          words: { exclude: ['[0-9!-/:-@[-`{-~\\s·→–]+', 'center', '© KTO'] },
          callees: { exclude: ['t', 'require'] },
        },
      ],
    },
  },
]);
