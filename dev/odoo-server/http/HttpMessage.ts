export interface HttpRequest {
  method: string;
  url: URL;
  cookie: string;
  body: string;
}

export interface HttpResponse {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string>;
  body: string | Uint8Array;
}

export function createHtmlResponse(status: number, html: string): HttpResponse {
  return { status, headers: { 'content-type': 'text/html; charset=utf-8' }, body: `<!doctype html>\n${html}` };
}

export function createNotFoundResponse(): HttpResponse {
  return createHtmlResponse(404, '<title>404 Not Found</title><h1>Not Found</h1>');
}

export function createRedirectResponse(location: string): HttpResponse {
  return { status: 303, headers: { 'content-type': 'text/html; charset=utf-8', location }, body: '' };
}
