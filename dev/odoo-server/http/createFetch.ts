import type { HttpRequest, HttpResponse } from './HttpMessage';

export type InProcessFetch = (
  url: string,
  request: { method: string; headers: Record<string, string>; body?: string; signal?: AbortSignal },
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}>;

/** Returns a `fetch` that ignores the host, and has committed by the time the call returns its promise. */
export function createFetch(handleRequest: (request: HttpRequest) => HttpResponse): InProcessFetch {
  return async (url, { method, headers, body = '', signal }) => {
    if (signal?.aborted) throw new Error(`request to ${url} was aborted`);
    const response = handleRequest({ method, url: new URL(url), cookie: headers.Cookie ?? headers.cookie ?? '', body });
    const content = response.body;
    return {
      status: response.status,
      headers: { get: (name) => response.headers[name.toLowerCase()] ?? null },
      text: async () => (typeof content === 'string' ? content : new TextDecoder().decode(content)),
      arrayBuffer: async () =>
        (typeof content === 'string' ? new TextEncoder().encode(content) : content).slice().buffer,
    };
  };
}
