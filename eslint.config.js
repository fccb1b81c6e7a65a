import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Pattern that forbids importing the named workspaces, by package name or by relative path. */
function forbidWorkspaces(...workspaceNames) {
  const alternatives = workspaceNames.join('|');
  return {
    regex: `^(@fullflame/|(\\.\\./)+)(${alternatives})(/|$)`,
    message: 'Imports run one way: dev imports mobile and server, which import domain.',
  };
}

function restrictImports({ patterns, paths = [] }) {
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

const TOOLING = ['dev', 'preview', 'e2e', 'bench'];

const WHOLE_PACKAGE_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/manrope'].map(
  (name) => ({
    name,
    message: 'A root import bundles the whole package. Import the subpath.',
  }),
);

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['domain/src/**', 'mobile/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**', 'dev/preview/**'].map((directory) => `${directory}/*.js`),
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], process: 'readonly' },
    },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: [
      'dev/preview/**/*.js',
      'dev/console/public/**/*.js',
      'dev/testing/previewBundle.js',
      'e2e/**/*.js',
      'bench/app/**/*.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['domain/src/**/*.js'],
    rules: restrictImports({
      patterns: [
        forbidWorkspaces(...TOOLING, 'mobile', 'server'),
        { group: ['node:*'], message: 'domain performs no I/O and runs on Hermes too.' },
      ],
    }),
  },
  {
    files: ['server/src/**/*.js'],
    rules: restrictImports({ patterns: [forbidWorkspaces(...TOOLING, 'mobile')] }),
  },
  {
    files: ['mobile/index.js', 'mobile/src/adapters/**/*.js'],
    rules: restrictImports({
      patterns: [forbidWorkspaces(...TOOLING, 'server')],
      paths: WHOLE_PACKAGE_IMPORTS,
    }),
  },
  {
    files: ['mobile/App.js', 'mobile/src/**/*.js'],
    ignores: ['mobile/src/adapters/**'],
    rules: restrictImports({
      patterns: [
        forbidWorkspaces(...TOOLING, 'server'),
        { regex: '/adapters(/|$)', message: 'Only index.js imports adapters. Call useAdapters().' },
      ],
      paths: WHOLE_PACKAGE_IMPORTS,
    }),
  },
];
