const { nodeProject } = require('./nodeProject');

module.exports = {
  ...nodeProject,
  globalSetup: '<rootDir>/test/jest/startPreview.js',
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  testTimeout: 420_000,
};
