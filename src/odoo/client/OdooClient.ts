import type { FetchResponse } from '../../platform/Fetch';

export interface HttpRequest {
  /** Starts with a slash. */
  path: string;
  /** Makes the request a POST. */
  body?: { contentType: string; text: string };
}

export interface HttpResponse<Body> extends Pick<FetchResponse, 'status' | 'headers'> {
  body: Body;
}

/**
 * Sends HTTP requests to one Odoo server with the session cookie, and follows no redirect. A method rejects with
 * `RetryableError` for a network failure, a timeout, an oversized response or HTTP 408, 429 or 5xx, and with
 * `RejectedError` for HTTP 413.
 */
export interface OdooClient {
  /** The language of labels and error messages, such as `de_DE`. Unknown before sign-in. */
  language?: string;
  fetchText(request: HttpRequest): Promise<HttpResponse<string>>;
  fetchBytes(request: HttpRequest): Promise<HttpResponse<Uint8Array>>;
}
