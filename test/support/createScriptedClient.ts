import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createMemoryCookieStore } from '../../src/odoo/client/CookieStore';
import { createOdooClient } from '../../src/odoo/client/createOdooClient';
import type { Fetch } from '../../src/platform/Fetch';

/** Returns the real Odoo client on a `fetch` that the test scripts, for responses that the fake server never gives. */
export function createScriptedClient(handleRequest: Fetch) {
  const fetch = jest.fn(handleRequest);
  const clock = createFakeClock(0);
  const cookieStore = createMemoryCookieStore();
  const client = createOdooClient({ fetch, clock, cookieStore, serverUrl: 'https://odoo.example' });
  return { client, fetch, clock, cookieStore };
}

export function createJsonResponse(text: string, headers = {}) {
  return new Response(text, {
    headers: { 'content-type': 'application/json', date: new Date(0).toUTCString(), ...headers },
  });
}

export function createResultResponse(result: unknown, headers = {}) {
  return createJsonResponse(JSON.stringify({ jsonrpc: '2.0', id: 1, result }), headers);
}

export function createErrorResponse(name: string, message = '', code = 0) {
  return createJsonResponse(JSON.stringify({ jsonrpc: '2.0', id: 1, error: { code, data: { name, message } } }));
}

export function createHtmlResponse(status: number, headers = {}) {
  return new Response('<html></html>', { status, headers: { 'content-type': 'text/html', ...headers } });
}
