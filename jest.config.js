// Name prefixes of the packages that ship ES modules, Flow or TypeScript to React Native.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'get-port',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    // Metro also uses the source: the worklets in the compiled build are not transformed.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    '\\.(otf|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
  // React Native loads components lazily, so with a cold cache a file's first test transforms them.
  testTimeout: 60_000,
};
