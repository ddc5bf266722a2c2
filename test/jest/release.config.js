const { nodeProject } = require('./nodeProject');

module.exports = { ...nodeProject, testMatch: ['<rootDir>/test/release/**/*.test.ts'], testTimeout: 600_000 };
