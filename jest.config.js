const expoPreset = require('jest-expo/jest-preset');

// Set before the workers start. `npm run test:zones` repeats the date tests in other zones.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'uuid',
  'victory',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/mockLibraries.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/configureTests.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  testTimeout: 120_000,
  // A worker with a larger heap needs more than the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '512MB',
};
