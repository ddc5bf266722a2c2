const { nodeProject } = require('./nodeProject');

if (!process.env.ODOO_URL) {
  throw new Error('test:odoo requires ODOO_URL, ODOO_DATABASE, ODOO_ADMIN_LOGIN and ODOO_ADMIN_PASSWORD');
}

const ODOO_ADAPTER = process.env.ODOO_ADAPTER ?? 'task';

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/contract/*.test.ts', `<rootDir>/test/contract/${ODOO_ADAPTER}/*.test.ts`],
  testTimeout: 300_000,
};
