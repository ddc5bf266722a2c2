import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { BackOffice } from './backOffice/BackOffice';
import { handleBackOfficeRequest } from './backOffice/handleBackOfficeRequest';
import type { FakeOdooServer } from './createFakeOdooServer';
import { createHtmlResponse, type HttpRequest, type HttpResponse } from './http/HttpMessage';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
  'access-control-max-age': '3600',
};

/** Returns `null` when the simulated network loses the request or its response. */
function forwardOdooRequest({ odooServer, networkMode }: BackOffice, request: HttpRequest): HttpResponse | null {
  if (networkMode === 'dropRequests') return null;
  if (networkMode === 'captivePortal') return createHtmlResponse(200, '<h1>Sign in to the guest Wi-Fi</h1>');
  if (networkMode === 'unavailable') return createHtmlResponse(503, '<h1>Service Unavailable</h1>');
  const response = odooServer.handleRequest(request);
  // Reads get their response, or a sync would stop before its first write.
  const isWrite = /\/(load|web_save|write|unlink|action_\w+|set_fsm_quantity)$/.test(request.url.pathname);
  return networkMode === 'dropResponses' && isWrite ? null : response;
}

/** A page can read neither `Set-Cookie` nor a redirect, so the browser preview gets them in other headers. */
function adaptResponseForBrowser({ status, headers, body }: HttpResponse): HttpResponse {
  const { 'set-cookie': cookie, ...otherHeaders } = headers;
  const relayHeaders = { 'x-status': String(status), ...(cookie && { 'x-set-cookie': cookie }) };
  return { status: 200, headers: { ...otherHeaders, ...CORS_HEADERS, ...relayHeaders }, body };
}

async function createResponse(backOffice: BackOffice, message: IncomingMessage): Promise<HttpResponse | null> {
  if (message.method === 'OPTIONS') return { status: 204, headers: CORS_HEADERS, body: '' };
  const browserCookie = message.headers['x-cookie'];
  const request: HttpRequest = {
    method: String(message.method),
    url: new URL(String(message.url), 'http://localhost'),
    cookie: String(browserCookie ?? message.headers.cookie ?? ''),
    body: await text(message),
  };
  if (!request.url.pathname.startsWith('/web/')) return handleBackOfficeRequest(backOffice, request);
  const response = forwardOdooRequest(backOffice, request);
  return response && browserCookie !== undefined ? adaptResponseForBrowser(response) : response;
}

function sendResponse(serverResponse: ServerResponse, response: HttpResponse | null): void {
  if (response) serverResponse.writeHead(response.status, response.headers).end(response.body);
  else serverResponse.destroy();
}

export interface HttpServerOptions {
  odooServer: FakeOdooServer;
  port: number;
  /** The default is every interface, since a phone connects over the local network. */
  host?: string;
}

/** Serves `odooServer` under /web/, and its back-office page at the root. */
export async function startHttpServer({ odooServer, port, host }: HttpServerOptions): Promise<Server> {
  const backOffice: BackOffice = { odooServer, networkMode: 'normal' };
  const httpServer = createServer((message, serverResponse) => {
    void createResponse(backOffice, message)
      .catch((error: unknown) => {
        console.error(error);
        return createHtmlResponse(500, '<h1>Internal Server Error</h1>');
      })
      .then((response) => sendResponse(serverResponse, response));
  });
  await once(httpServer.listen(port, host), 'listening');
  return httpServer;
}
