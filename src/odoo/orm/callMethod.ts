import type { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { retryRead } from '../client/retryRead';
import { parseRpcResult, sendRpc, type RpcResponse } from '../client/sendRpc';

/** The methods that are safe to repeat. A write is sent once, because the outbox has to record every attempt. */
const READ_METHODS = [
  'check_object_reference',
  'default_get',
  'fields_get',
  'get_views',
  'search_count',
  'search_read',
  'web_search_read',
];

export interface MethodCall {
  model: string;
  method: string;
  args?: unknown[];
  kwargs?: Record<string, unknown>;
  context?: Record<string, unknown>;
}

export function sendMethodCall(
  client: OdooClient,
  { model, method, args = [], kwargs, context }: MethodCall,
): Promise<RpcResponse> {
  const path = `/web/dataset/call_kw/${model}/${method}`;
  const params = { model, method, args, kwargs: { ...kwargs, context: { lang: client.language, ...context } } };
  return READ_METHODS.includes(method) ? retryRead(() => sendRpc(client, path, params)) : sendRpc(client, path, params);
}

export async function callMethod<Result>(
  client: OdooClient,
  call: MethodCall,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  return parseRpcResult(await sendMethodCall(client, call), resultSchema);
}
