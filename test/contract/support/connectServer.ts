import { createFakeOdooServer, type FakeOdooOptions } from '../../../dev/odoo-server/createFakeOdooServer';
import type { Credentials } from '../../../src/domain/account';
import type { Fetch } from '../../../src/platform/Fetch';

function requireVariable(name: string, value: string | undefined) {
  if (!value) throw new Error(`environment variable ${name} is required with ODOO_URL`);
  return value;
}

/** Returns the server at `ODOO_URL`, or else a new fake server, with the credentials of its administrator. */
export function connectServer(fakeOptions: Partial<FakeOdooOptions>): { fetch: Fetch; credentials: Credentials } {
  if (!process.env.ODOO_URL) {
    const { fetch, credentials } = createFakeOdooServer({ getTime: Date.now, ...fakeOptions });
    return { fetch, credentials: { ...credentials, login: 'admin', password: 'admin' } };
  }
  return {
    fetch,
    credentials: {
      serverUrl: new URL(process.env.ODOO_URL).origin,
      databaseName: requireVariable('ODOO_DATABASE', process.env.ODOO_DATABASE),
      login: requireVariable('ODOO_ADMIN_LOGIN', process.env.ODOO_ADMIN_LOGIN),
      password: requireVariable('ODOO_ADMIN_PASSWORD', process.env.ODOO_ADMIN_PASSWORD),
    },
  };
}
