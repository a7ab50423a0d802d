// Imports point one way: a layer may import only the layers listed after it.
const LAYERS = [
  ['screens'],
  ['redux'],
  ['reminders', 'sync', 'report', 'coach'],
  ['domain'],
];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const NATIVE_ADAPTER_ZONE = {
  target: ['./App.tsx', './src/!(services)/**', './src/services/*', './dev'],
  from: './src/services/native',
  message: 'Only index.js imports native adapters; use Services.',
};

const TOOLING_ZONE = {
  target: ['./index.js', './App.tsx', './src'],
  from: ['./dev', './e2e', './test'],
  message: 'App code must not import dev/, e2e/ or test/.',
};

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/server/',
    '/test-results/',
    '/vendor/',
    '*.generated.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mjs'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'dev/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [NATIVE_ADAPTER_ZONE, TOOLING_ZONE, ...LAYER_ZONES],
          },
        ],
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: HERMES_MESSAGE },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Array', property: 'fromAsync' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(member => ({ ...member, message: HERMES_MESSAGE })),
        ],
      },
    },
  ],
};
