// Differs from the fake clock's zone, so code that reads the process's zone fails.
process.env.TZ = 'America/Los_Angeles';

// Packages that ship ES modules, JSX or Flow. Babel skips all others.
const TRANSFORMED_PACKAGES = [
  '@formatjs',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'fast-check',
  'gifted-charts-core',
  'immer',
  'pure-rand',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  // Jest's default of 5 s includes Babel's first pass over lazily loaded modules.
  testTimeout: 60_000,
  // Screen tests load the whole app; a worker is replaced before it grows further.
  workerIdleMemoryLimit: '1GB',
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
