/** Name prefixes of the packages that publish ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'uuid',
  'supercluster',
  'kdbush',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/jest.setup.js',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    // Babel loads these packages itself.
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first test of a file also pays for the transformation of lazily required modules.
  testTimeout: 60_000,
};
