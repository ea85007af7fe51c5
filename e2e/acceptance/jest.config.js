const { createJestConfig } = require('@chalkline/config/jest');

module.exports = {
  globalSetup: '<rootDir>/../support/start-server.js',
  globalTeardown: '<rootDir>/../support/stop-server.js',
  testTimeout: 180_000,
  verbose: true,
  projects: ['ios', 'android'].map((platform) => ({
    ...createJestConfig(platform),
    testMatch: ['<rootDir>/e2e/acceptance/*.test.{ts,tsx}'],
  })),
};
