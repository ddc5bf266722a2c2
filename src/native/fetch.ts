import { fetch as expoFetch } from 'expo/fetch';

import type { Fetch } from '../platform/Fetch';

/** Both systems keep an HTTP cache on disk that signing out does not clear, and iOS stores the request in it too. */
export const fetch: Fetch = (url, request) =>
  expoFetch(url, { ...request, headers: { ...request.headers, 'Cache-Control': 'no-store, no-cache' } });
