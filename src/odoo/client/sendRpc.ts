import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { AuthenticationRequiredError, RejectedError, RetryableError } from '../OdooError';
import type { HttpResponse, OdooClient } from './OdooClient';
import { parseResponseValue } from './parseResponseValue';
import { retryRead } from './retryRead';
import { classifyRpcError, rpcErrorSchema } from './rpcErrors';

/** A route that needs neither a session nor a database. */
const VERSION_PATH = '/web/webclient/version_info';

/** A method that returns `None` gives neither `result` nor `error`. */
const envelopeSchema = z.object({
  jsonrpc: z.literal('2.0'),
  result: z.unknown().optional(),
  error: rpcErrorSchema.optional(),
});

export type RpcResponse = HttpResponse<z.infer<typeof envelopeSchema>>;

/** Sends one JSON-RPC request, once. `parseRpcResult` interprets the response. */
export async function sendRpc(client: OdooClient, path: string, params: object = {}): Promise<RpcResponse> {
  const text = JSON.stringify({ jsonrpc: '2.0', method: 'call', id: 1, params });
  const response = await client.fetchText({ path, body: { contentType: 'application/json', text } });

  if ([403, 404].includes(response.status) && path !== VERSION_PATH) {
    // A captive portal answers every route alike, which makes this call throw.
    await readRoute(client, VERSION_PATH, {}, z.object({ server_version: z.string() }));
    // A firewall in front of Odoo refuses a request for its content, and would refuse every retry.
    if (response.status === 403) throw new RejectedError({ reason: 'server', message: 'HTTP 403 Forbidden' });
    // Without a session, a multi-database server has no data routes.
    throw new AuthenticationRequiredError('HTTP status 404 from a server that answers as Odoo');
  }

  const contentType = response.headers.get('content-type');
  if (response.status !== 200 || !contentType?.includes('json')) {
    throw new RetryableError('unreachable', `HTTP status ${response.status} with Content-Type ${contentType}`);
  }

  const [syntaxError, json] = attempt((): unknown => JSON.parse(response.body));
  if (syntaxError) throw new RetryableError('invalidResponse', `body of length ${response.body.length} is not JSON`);
  const body = parseResponseValue(envelopeSchema, json);
  if (body.error?.data.name === 'werkzeug.exceptions.RequestEntityTooLarge') {
    throw new RejectedError({ reason: 'tooLarge', byteCount: text.length }, body.error.data.name);
  }
  return { ...response, body };
}

/** Returns the validated result of `response`, or throws its classified error. */
export function parseRpcResult<Result>({ body }: RpcResponse, resultSchema: z.ZodType<Result>): Result {
  if (body.error) throw classifyRpcError(body.error);
  return parseResponseValue(resultSchema, body.result);
}

/** Calls a JSON-RPC route that changes nothing. */
export async function readRoute<Result>(
  client: OdooClient,
  path: string,
  params: object,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  return parseRpcResult(await retryRead(() => sendRpc(client, path, params)), resultSchema);
}
