export interface FetchRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** The app stores the cookie itself, so the native cookie jar stays off. */
  credentials: 'omit';
  /** A followed redirect could carry the cookie to another host. */
  redirect: 'manual';
}

export interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** The subset of the Fetch API that the app uses. Rejects on a network failure or when `signal` aborts. */
export type Fetch = (url: string, request: FetchRequest) => Promise<FetchResponse>;
