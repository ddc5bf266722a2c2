import type { Fetch } from '../src/platform/Fetch';
import { TECHNICIAN_CREDENTIALS } from './odoo-server/accounts';

export const FAKE_ODOO_PORT = Number(process.env.EXPO_PUBLIC_FAKE_ODOO_PORT ?? 8079);

/** Sends requests for the demo's https address to `fakeServerOrigin`, so that src/ needs no exception for http. */
export function routeDemoRequests(fetch: Fetch, fakeServerOrigin: string): Fetch {
  return (url, request) => {
    const { origin, pathname, search } = new URL(url);
    return fetch(origin === TECHNICIAN_CREDENTIALS.serverUrl ? fakeServerOrigin + pathname + search : url, request);
  };
}
