import { z } from 'zod';

import {
  createErrorResponse,
  createHtmlResponse,
  createJsonResponse,
  createResultResponse,
  createScriptedClient,
} from '../../../test/support/createScriptedClient';
import { AuthenticationRequiredError } from '../OdooError';
import { callMethod } from './callMethod';

const READ = { model: 'project.task', method: 'search_count' };
const WRITE = { model: 'project.task', method: 'web_save' };

function callWithResponse(createResponse: (url: string) => Response) {
  const { client } = createScriptedClient(async (url) => createResponse(url));
  return callMethod(client, READ, z.number());
}

test("S8: an AccessError is a rejection with the server's message", async () => {
  const call = callWithResponse(() => createErrorResponse('odoo.exceptions.AccessError', 'Accès refusé'));

  await expect(call).rejects.toMatchObject({ rejection: { reason: 'server', message: 'Accès refusé' } });
});

test('S8: error code 100 requires authentication', async () => {
  const call = callWithResponse(() => createErrorResponse('odoo.http.SessionExpiredException', 'Session expired', 100));

  await expect(call).rejects.toThrow(AuthenticationRequiredError);
});

test('HTTP 404 from a server that still answers as Odoo requires authentication', async () => {
  const call = callWithResponse((url) =>
    url.endsWith('/version_info') ? createResultResponse({ server_version: '19.0' }) : createHtmlResponse(404),
  );

  await expect(call).rejects.toThrow(AuthenticationRequiredError);
});

test('HTTP 403 from a server that still answers as Odoo is a rejection', async () => {
  const call = callWithResponse((url) =>
    url.endsWith('/version_info') ? createResultResponse({ server_version: '19.0' }) : createHtmlResponse(403),
  );

  await expect(call).rejects.toMatchObject({ rejection: { reason: 'server', message: 'HTTP 403 Forbidden' } });
});

test.each([200, 302, 403, 404])('S9: an HTML page with HTTP %i for every route means unreachable', async (status) => {
  await expect(callWithResponse(() => createHtmlResponse(status))).rejects.toMatchObject({ reason: 'unreachable' });
});

test('S9: a redirect to another host is not followed', async () => {
  const { client, fetch } = createScriptedClient(async () =>
    createHtmlResponse(302, { location: 'https://portal.example' }),
  );

  await expect(callMethod(client, READ, z.number())).rejects.toThrow();

  expect(fetch.mock.calls).toMatchObject([[expect.stringMatching('^https://odoo.example/'), { redirect: 'manual' }]]);
});

test('a serialization failure is retryable', async () => {
  const call = callWithResponse(() => createErrorResponse('psycopg2.errors.SerializationFailure'));

  await expect(call).rejects.toMatchObject({ reason: 'serverBusy' });
});

test("S10: Odoo's own size limit is a rejection for size", async () => {
  const call = callWithResponse(() => createErrorResponse('werkzeug.exceptions.RequestEntityTooLarge'));

  await expect(call).rejects.toMatchObject({ rejection: { reason: 'tooLarge' } });
});

test.each([
  ['truncated JSON', '{"jsonrpc":"2.0","result":1'],
  ['an empty body', ''],
  ['JSON that is not JSON-RPC', '{"result":1}'],
  ['a result of another type', '{"jsonrpc":"2.0","result":"1"}'],
  ['a missing result', '{"jsonrpc":"2.0"}'],
  ['a malformed error', '{"jsonrpc":"2.0","error":"failed"}'],
])('%s is an invalid response', async (_, body) => {
  await expect(callWithResponse(() => createJsonResponse(body))).rejects.toMatchObject({ reason: 'invalidResponse' });
});

test('a read is sent three times before a network failure is reported', async () => {
  const { client, fetch } = createScriptedClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(callMethod(client, READ, z.number())).rejects.toMatchObject({ reason: 'network' });

  expect(fetch).toHaveBeenCalledTimes(3);
});

test('a write is sent once', async () => {
  const { client, fetch } = createScriptedClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(callMethod(client, WRITE, z.unknown())).rejects.toMatchObject({ reason: 'network' });

  expect(fetch).toHaveBeenCalledTimes(1);
});
