const { nodeProject } = require('./nodeProject');

module.exports = { ...nodeProject, testMatch: ['<rootDir>/test/e2e/**/*.test.ts'], testTimeout: 180_000 };
