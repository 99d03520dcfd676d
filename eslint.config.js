// Expo's rules, plus the project's floors: each imports only from those below it, never in a circle.

const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const FLOORS = [
  './src/navigation',
  './src/screens',
  './src/components',
  './src/hooks',
  './src/store',
  './src/services',
  ['./src/documents', './src/lists'],
  './src/utils',
  ['./src/constants', './src/config', './src/i18n'],
  './functions/domain',
];

const zones = [
  ...FLOORS.slice(1).map((target, above) => ({ target, from: FLOORS.slice(0, above + 1).flat() })),
  { target: ['./src', './functions/domain', './App.js', './index.js'], from: './functions/src' },
  { target: ['./src', './functions', './App.js', './index.js'], from: ['./dev', './test'] },
  { target: './functions', from: './src' },
];

module.exports = [
  { ignores: ['.local/', '**/.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    rules: {
      'import/no-cycle': ['error', { commonjs: true, ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'test/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads a fixture's needs from its parameter, even when it has none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
