const UNTRANSPILED_PACKAGES = [
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
