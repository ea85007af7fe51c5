const { resolve } = require('node:path');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'phosphor-react-native',
  'standard-navigation',
  'uuid',
];

/** Returns the Jest configuration for `platform`, which is 'ios' or 'android'. */
function createJestConfig(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/e2e'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The React Native build of axios needs XMLHttpRequest, which Jest only mocks.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/apps/staff-app/test/setup.ts'],
  };
}

module.exports = { createJestConfig };
