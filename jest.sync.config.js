const [{ roots, transformIgnorePatterns }] = require('./jest.config').projects;

// The app's sync code against the real server and PostgreSQL, without React Native.
module.exports = {
  roots,
  transformIgnorePatterns,
  testMatch: ['<rootDir>/test/sync/**/*.test.ts'],
  globalSetup: '<rootDir>/test/support/sync/buildServer.ts',
};
