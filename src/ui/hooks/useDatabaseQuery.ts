import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../../database/Database';
import { useServices } from './useServices';

/**
 * Runs `readData`, and runs it again after database writes. A covered screen catches up when it is focused again.
 *
 * @param queryKey The name of the query function, followed by its arguments. Equal keys share one result.
 * @param readData It must query only the `database` that it is given.
 * @param keepsPreviousData Keeps the last result while a changed `queryKey` loads, as a search needs.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    // Holding the connection gives one consistent result, and waits for a running sync once instead of per statement.
    queryFn: () => database.connection().execute(readData),
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
