import { QueryCache, QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Services } from '../../createServices';

/** The pause between two refetches, which keeps a long sync from occupying the database with screen queries. */
const REFETCH_INTERVAL_MS = 150;

function createQueryClient({ crashReporter }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.reportError(error) }),
    // With gcTime 0, a form that opens again never starts from an outdated result.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

/** Returns a function that refetches the queries. Calls during a refetch are merged into one further refetch. */
function createRefetchTrigger(queryClient: QueryClient): () => Promise<void> {
  let isStale = false;
  let isRefetching = false;
  return async () => {
    isStale = true;
    if (isRefetching) return;
    isRefetching = true;
    while (isStale) {
      isStale = false;
      // invalidateQueries would adopt the result of a first fetch that began before the write, so wait for those.
      await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
      await queryClient.invalidateQueries();
      await delay(REFETCH_INTERVAL_MS);
    }
    isRefetching = false;
  };
}

/** Returns a query client whose queries are refetched after every database write. */
export function useDatabaseQueryClient(services: Services): QueryClient {
  const [queryClient] = useState(() => createQueryClient(services));
  useEffect(() => services.addDatabaseListener(createRefetchTrigger(queryClient)), [services, queryClient]);
  return queryClient;
}
