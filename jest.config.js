const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'marked',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
  'whatwg-url-minimum',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/engine/', '<rootDir>/test/e2e/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/jestSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
