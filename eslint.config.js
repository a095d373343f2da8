const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, outermost first. A directory imports only from later layers and theme/. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['repositories', 'services'],
  ['lib', 'data'],
];
const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: toSourcePaths(directories),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run app → components → hooks → stores → repositories, services → lib, data.',
  })),
  { target: './src/theme', from: toSourcePaths(LAYERS.flat()), message: 'theme/ is a leaf.' },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts', './e2e'],
    message: 'Production code must not import development code.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'output/', '**/expo-env.d.ts'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/{lib,data}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'llama.rn'] },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
