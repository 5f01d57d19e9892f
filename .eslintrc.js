// Each layer may import the layers after it in this list, and none before it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['store'],
  ['services'],
  ['repositories'],
  ['constants', 'theme', 'utils'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv-storage',
  'react-native-share',
  'react-native-view-shot',
];

const toImportPatterns = directories =>
  directories.flatMap(name => [`./${name}/**`, `../**/${name}/**`]);

const restrictImports = (files, directories, libraries) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: libraries.map(name => ({
          name,
          message: 'Use the adapter on the platform object instead.',
        })),
        patterns: [
          {
            group: toImportPatterns(directories),
            message: 'This layer must not import that directory.',
          },
        ],
      },
    ],
  },
});

const NON_PRODUCT_DIRECTORIES = ['dev', 'test'];
const INJECTED_DIRECTORIES = ['platform', ...NON_PRODUCT_DIRECTORIES];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'playwright-report/', '*.d.ts'],
  env: { es2022: true },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    ...LAYERS.map((directories, index) =>
      restrictImports(
        directories.map(name => `${name}/**/*.js`),
        [...LAYERS.slice(0, index).flat(), ...INJECTED_DIRECTORIES],
        DEVICE_LIBRARIES,
      ),
    ),
    restrictImports(['App.js'], INJECTED_DIRECTORIES, DEVICE_LIBRARIES),
    restrictImports(
      ['./index.js', 'platform/**/*.js'],
      NON_PRODUCT_DIRECTORIES,
      [],
    ),
    { files: ['platform/specs/*.js'], parser: 'hermes-eslint' },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
