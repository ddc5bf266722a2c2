import { Semaphore } from 'es-toolkit';

import type { FetchResponse } from '../../platform/Fetch';
import { RejectedError, RetryableError } from '../OdooError';
import type { CookieStore } from './CookieStore';
import { fetchWithLimits, type ReadBody, type Transport } from './fetchWithLimits';
import type { HttpRequest, HttpResponse, OdooClient } from './OdooClient';

const MAX_CONCURRENT_REQUESTS = 4;

export interface OdooClientOptions extends Transport {
  serverUrl: string;
  cookieStore: CookieStore;
  language?: string;
}

export function createOdooClient(options: OdooClientOptions): OdooClient {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);

  async function enqueueRequest<Body extends string | Uint8Array>(
    request: HttpRequest,
    readBody: ReadBody<Body>,
  ): Promise<HttpResponse<Body>> {
    await semaphore.acquire();
    try {
      return await sendRequest(options, request, readBody);
    } finally {
      semaphore.release();
    }
  }

  return {
    language: options.language,
    fetchText: (request) => enqueueRequest(request, (response) => response.text()),
    fetchBytes: (request) => enqueueRequest(request, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}

async function sendRequest<Body extends string | Uint8Array>(
  options: OdooClientOptions,
  { path, body }: HttpRequest,
  readBody: ReadBody<Body>,
): Promise<HttpResponse<Body>> {
  const sessionId = await options.cookieStore.getSessionId();
  const headers = {
    ...(sessionId && { Cookie: `session_id=${sessionId}` }),
    ...(body && { 'Content-Type': body.contentType }),
  };
  const response = await fetchWithLimits(
    options,
    options.serverUrl + path,
    { headers, body: body?.text },
    { handleHeaders: (responseHeaders) => storeSessionId(options.cookieStore, sessionId, responseHeaders), readBody },
  );

  const { status } = response;
  if (status === 413) throw new RejectedError({ reason: 'tooLarge', byteCount: body?.text.length ?? 0 });
  if (status === 408 || status === 429 || status >= 500)
    throw new RetryableError('serverBusy', `HTTP status ${status}`);
  return response;
}

/** Odoo rotates the session id. A response that arrives after a rotation, a sign-in or a sign-out must not undo it. */
async function storeSessionId(
  cookieStore: CookieStore,
  sentSessionId: string | null,
  headers: FetchResponse['headers'],
): Promise<void> {
  const receivedSessionId = /(?:^|,\s*)session_id=([^;,\s]+)/.exec(headers.get('set-cookie') ?? '')?.[1];
  if (!receivedSessionId || receivedSessionId === sentSessionId) return;
  if ((await cookieStore.getSessionId()) === sentSessionId) await cookieStore.setSessionId(receivedSessionId);
}
