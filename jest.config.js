const { createJestConfig } = require('@chalkline/config/jest');

const baseConfig = createJestConfig('ios');

module.exports = {
  ...baseConfig,
  testMatch: ['<rootDir>/{apps,packages}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFilesAfterEnv: [
    ...baseConfig.setupFilesAfterEnv,
    '<rootDir>/packages/api-client/test/mock-server.ts',
  ],
};
