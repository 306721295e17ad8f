// Packages that publish ES modules, Flow or JSX under the "react-native" export condition.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const ESBUILD_PACKAGES = ['@react-navigation', 'react-native-reanimated', 'react-native-svg'];

const SCREEN_FILES = './src/screens/**/*Screen.tsx';

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/jest', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  // With --coverage, the run fails for each screen that no test has rendered.
  collectCoverageFrom: [SCREEN_FILES],
  coverageThreshold: { [SCREEN_FILES]: { functions: 1 } },
  coverageReporters: ['none'],
  testTimeout: 60_000,
  fakeTimers: {
    enableGlobally: true,
    now: Date.parse('2027-07-16T08:00:00Z'),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  },
  globalSetup: './jest/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./jest/setup.js'],
  transform: {
    [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(js|tsx?)$`]:
      './jest/transformWithEsbuild.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
