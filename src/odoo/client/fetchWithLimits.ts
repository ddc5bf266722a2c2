import { SECOND_MS } from '../../domain/time';
import type { Clock } from '../../platform/Clock';
import type { Fetch, FetchRequest, FetchResponse } from '../../platform/Fetch';
import { RetryableError } from '../OdooError';
import type { HttpResponse } from './OdooClient';

export const MAX_RESPONSE_BYTES = 32_000_000;

const BASE_TIMEOUT_MS = 20 * SECOND_MS;
/** 32 kbit/s. */
const MIN_BYTES_PER_SECOND = 4000;
/** Sets the timeout of a compressed or chunked response, which has no `Content-Length`. */
const ASSUMED_RESPONSE_BYTES = 250_000;

export interface Transport {
  fetch: Fetch;
  clock: Clock;
}

export type ReadBody<Body> = (response: FetchResponse) => Promise<Body>;

interface ResponseHandlers<Body> {
  /** Runs even if the body then fails to arrive. */
  handleHeaders(headers: FetchResponse['headers']): Promise<void>;
  readBody: ReadBody<Body>;
}

/** Sends one request. The upload and the download each have a timeout that grows with their size. */
export async function fetchWithLimits<Body extends string | Uint8Array>(
  { fetch, clock }: Transport,
  url: string,
  request: Pick<FetchRequest, 'headers' | 'body'>,
  { handleHeaders, readBody }: ResponseHandlers<Body>,
): Promise<HttpResponse<Body>> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runTransfer<Result>(byteCount: number, startTransfer: () => Promise<Result>): Promise<Result> {
    const timeoutMs = BASE_TIMEOUT_MS + Math.floor(byteCount / MIN_BYTES_PER_SECOND) * SECOND_MS;
    const cancelTimeout = clock.setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await startTransfer();
    } catch {
      // The native error is dropped because its message names the server, which a crash report must not contain.
      if (signal.aborted) throw new RetryableError('timeout', `byteCount ${byteCount} exceeded timeoutMs ${timeoutMs}`);
      throw new RetryableError('network', `transfer of byteCount ${byteCount} failed`);
    } finally {
      cancelTimeout();
    }
  }

  function assertResponseSize(byteCount: number): void {
    if (byteCount <= MAX_RESPONSE_BYTES) return;
    controller.abort();
    throw new RetryableError(
      'responseTooLarge',
      `byteCount ${byteCount} exceeds MAX_RESPONSE_BYTES ${MAX_RESPONSE_BYTES}`,
    );
  }

  const method = request.body === undefined ? 'GET' : 'POST';
  const response = await runTransfer(request.body?.length ?? 0, () =>
    fetch(url, { ...request, method, signal, credentials: 'omit', redirect: 'manual' }),
  );
  await handleHeaders(response.headers);
  const expectedByteCount = Number(response.headers.get('content-length')) || ASSUMED_RESPONSE_BYTES;
  assertResponseSize(expectedByteCount);
  const body = await runTransfer(expectedByteCount, () => readBody(response));
  assertResponseSize(body.length);
  return { status: response.status, headers: response.headers, body };
}
