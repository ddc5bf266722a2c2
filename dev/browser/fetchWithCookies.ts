import { mapKeys } from 'es-toolkit';

import type { FetchRequest, FetchResponse } from '../../src/platform/Fetch';

/**
 * A page can neither set `Cookie` nor read `Set-Cookie` or a redirect. The fake Odoo server therefore carries them as
 * `X-Cookie`, `X-Set-Cookie` and `X-Status` for each request that has an `X-Cookie` header.
 */
export async function fetchWithCookies(url: string, request: FetchRequest): Promise<FetchResponse> {
  const { cookie = '', ...headers } = mapKeys(request.headers, (_value, name) => name.toLowerCase());
  const response = await fetch(url, { ...request, headers: { ...headers, 'x-cookie': cookie } });
  return {
    status: Number(response.headers.get('x-status') ?? response.status),
    headers: { get: (name) => response.headers.get(name.toLowerCase() === 'set-cookie' ? 'x-set-cookie' : name) },
    text: () => response.text(),
    arrayBuffer: () => response.arrayBuffer(),
  };
}
