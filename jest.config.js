const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@formatjs',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  'immer',
  'react-redux',
];

const sharedOptions = {
  setupFilesAfterEnv: ['<rootDir>/test/setup/clearIntervals.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // The default leaves one core idle, which on two cores doubles the run time.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold cache, the first test that renders also transforms React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: [
        '<rootDir>/**/*.test.tsx',
        '<rootDir>/src/native/**/*.test.ts',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/setup/mockSafeArea.js',
      ],
    },
  ],
};
