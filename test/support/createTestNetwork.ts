import type { Fetch, FetchRequest, FetchResponse } from '../../src/platform/Fetch';

export interface RecordedRequest extends FetchRequest {
  /** The position in `TestNetwork.requests`. */
  index: number;
  url: string;
  /** The model of an ORM call. */
  model?: string;
  /** The method of an ORM call, such as `load`. */
  rpcMethod?: string;
}

export type RequestPredicate = (request: RecordedRequest) => boolean;

/** Answers `request` in place of the server. `forwardRequest` sends it to the server, now or later. */
export type Interceptor = (
  request: RecordedRequest,
  forwardRequest: () => Promise<FetchResponse>,
) => Promise<FetchResponse>;

export interface TestNetwork {
  fetch: Fetch;
  /** Every request since the last `reset`, the lost ones included. */
  requests: RecordedRequest[];
  /** When several interceptors match a request, the latest applies. */
  intercept(predicate: RequestPredicate, interceptor: Interceptor): void;
  /** The matching requests fail without reaching the server. */
  loseRequests(predicate: RequestPredicate): void;
  /** The matching requests fail after the server has committed them. */
  loseResponses(predicate: RequestPredicate): void;
  /** The matching requests get an `AccessError` with the message `Access denied`. */
  denyAccess(predicate: RequestPredicate): void;
  /** Resolves when the next matching request is made, with the function that lets it reach the server. */
  holdRequest(predicate: RequestPredicate): Promise<() => void>;
  /** Removes the interceptors and empties `requests`. */
  reset(): void;
}

const ACCESS_ERROR_BODY = {
  jsonrpc: '2.0',
  error: {
    code: 200,
    message: 'Odoo Server Error',
    data: { name: 'odoo.exceptions.AccessError', message: 'Access denied' },
  },
};

function parseCall({ headers, body }: FetchRequest): Pick<RecordedRequest, 'model' | 'rpcMethod'> {
  if (!body || !headers['Content-Type']?.includes('json')) return {};
  const { params } = JSON.parse(body) as { params?: { model?: string; method?: string } };
  return { model: params?.model, rpcMethod: params?.method };
}

/** Returns a `fetch` in front of `serverFetch` that records requests and injects faults. */
export function createTestNetwork(serverFetch: Fetch): TestNetwork {
  const requests: RecordedRequest[] = [];
  const rules: { predicate: RequestPredicate; interceptor: Interceptor }[] = [];

  function intercept(predicate: RequestPredicate, interceptor: Interceptor): void {
    rules.unshift({ predicate, interceptor });
  }

  return {
    requests,
    intercept,
    async fetch(url, fetchRequest) {
      const request = { ...fetchRequest, ...parseCall(fetchRequest), url, index: requests.length };
      requests.push(request);
      const forwardRequest = () => serverFetch(url, fetchRequest);
      const rule = rules.find(({ predicate }) => predicate(request));
      return rule ? rule.interceptor(request, forwardRequest) : forwardRequest();
    },
    loseRequests: (predicate) =>
      intercept(predicate, async () => {
        throw new TypeError('Network request failed');
      }),
    loseResponses: (predicate) =>
      intercept(predicate, async (_request, forwardRequest) => {
        await forwardRequest();
        throw new TypeError('Network request failed');
      }),
    denyAccess: (predicate) => intercept(predicate, async () => Response.json(ACCESS_ERROR_BODY)),
    holdRequest: (predicate) =>
      new Promise((onHold) => {
        let isPending = true;
        intercept(
          (request) => isPending && predicate(request),
          async ({ signal }, forwardRequest) => {
            isPending = false;
            await new Promise<void>((releaseRequest, abortRequest) => {
              signal.addEventListener('abort', abortRequest);
              onHold(releaseRequest);
            });
            return forwardRequest();
          },
        );
      }),
    reset() {
      requests.length = 0;
      rules.length = 0;
    },
  };
}
