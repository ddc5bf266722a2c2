import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  createHtmlResponse,
  createResultResponse,
  createScriptedClient,
} from '../../../test/support/createScriptedClient';
import { MAX_RESPONSE_BYTES } from './fetchWithLimits';

const REQUEST = { path: '/web/health' };

function createUpload(byteCount: number) {
  return { path: '/upload', body: { contentType: 'text/plain', text: 'x'.repeat(byteCount) } };
}

function waitForAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) => signal.addEventListener('abort', reject));
}

test('a request without a response times out after 20 s', async () => {
  const { client, clock } = createScriptedClient((_, { signal }) => waitForAbort(signal));
  const response = client.fetchText(REQUEST);
  await flushPromises();

  clock.advanceTime(20_000);

  await expect(response).rejects.toMatchObject({ reason: 'timeout' });
});

test('S11: a 400 kB photo does not time out in the 67 s that a 64 kbit/s uplink needs', async () => {
  const { client, clock, fetch } = createScriptedClient((_, { signal }) => waitForAbort(signal));
  void client.fetchText(createUpload(534_000));
  await flushPromises();

  clock.advanceTime(67_000);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(false);
});

test('a response body that stalls times out', async () => {
  const { client, clock } = createScriptedClient(async (_, { signal }) =>
    Object.assign(createResultResponse(true), { text: () => waitForAbort(signal) }),
  );
  const response = client.fetchText(REQUEST);
  await flushPromises();

  clock.advanceMinutes(2);

  await expect(response).rejects.toMatchObject({ reason: 'timeout' });
});

test('at most four requests are in flight', async () => {
  const { client, fetch } = createScriptedClient((_, { signal }) => waitForAbort(signal));

  for (let index = 0; index < 10; index += 1) void client.fetchText(REQUEST);
  await flushPromises();

  expect(fetch).toHaveBeenCalledTimes(4);
});

test.each([408, 429, 500, 502, 503])('S8: HTTP %i is retryable', async (status) => {
  const { client } = createScriptedClient(async () => createHtmlResponse(status));

  await expect(client.fetchText(REQUEST)).rejects.toMatchObject({ name: 'RetryableError', reason: 'serverBusy' });
});

test('S10: HTTP 413 is a rejection that names the size', async () => {
  const { client } = createScriptedClient(async () => createHtmlResponse(413));

  await expect(client.fetchText(createUpload(900_000))).rejects.toMatchObject({
    rejection: { reason: 'tooLarge', byteCount: 900_000 },
  });
});

test('a response that declares 50 MB is refused before its body is read', async () => {
  const response = createResultResponse(true, { 'content-length': '50000000' });
  const { client } = createScriptedClient(async () => response);

  await expect(client.fetchText(REQUEST)).rejects.toMatchObject({ reason: 'responseTooLarge' });
  expect(response.bodyUsed).toBe(false);
});

test('an oversized response without Content-Length is refused', async () => {
  const { client } = createScriptedClient(async () => new Response(new Uint8Array(MAX_RESPONSE_BYTES + 1)));

  await expect(client.fetchBytes(REQUEST)).rejects.toMatchObject({ reason: 'responseTooLarge' });
});

test('a network error does not repeat the native message, which names the server', async () => {
  const { client } = createScriptedClient(() => Promise.reject(new Error('Unable to resolve host odoo.example')));

  await expect(client.fetchText(REQUEST)).rejects.toMatchObject({
    message: expect.not.stringContaining('odoo.example'),
  });
});

test('a rotated session id is sent with the next request', async () => {
  const setCookie = 'frontend_lang=en_US; Expires=Fri, 07 Jan 2028 22:03:47 GMT; Path=/, session_id=rotated; HttpOnly';
  const { client, fetch, cookieStore } = createScriptedClient(async () =>
    createResultResponse(true, { 'set-cookie': setCookie }),
  );
  await cookieStore.setSessionId('initial');

  await client.fetchText(REQUEST);
  await client.fetchText(REQUEST);

  expect(fetch.mock.calls.map(([, { headers }]) => headers.Cookie)).toEqual([
    'session_id=initial',
    'session_id=rotated',
  ]);
});

test('a rotated session id is stored although the body of its response is lost', async () => {
  const response = createResultResponse(true, { 'set-cookie': 'session_id=rotated' });
  const { client, cookieStore } = createScriptedClient(async () =>
    Object.assign(response, { text: () => Promise.reject(new TypeError('Network request failed')) }),
  );

  await expect(client.fetchText(REQUEST)).rejects.toMatchObject({ reason: 'network' });

  expect(await cookieStore.getSessionId()).toBe('rotated');
});

test('a late response does not replace the session id of a newer sign-in', async () => {
  const { client, cookieStore } = createScriptedClient(async () => {
    await cookieStore.setSessionId('signed-in');
    return createResultResponse(true, { 'set-cookie': 'session_id=anonymous' });
  });
  await cookieStore.setSessionId('expired');

  await client.fetchText(REQUEST);

  expect(await cookieStore.getSessionId()).toBe('signed-in');
});
