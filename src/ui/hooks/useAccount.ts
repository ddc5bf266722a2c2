import { useQuery } from '@tanstack/react-query';

import { findAccount } from '../../database/account';
import type { Account } from '../../domain/account';
import { useServices } from './useServices';

/** Returns `null` while signed out. It is `undefined` only at launch, before any screen is mounted. */
export function useAccount(): Account | null | undefined {
  const { database } = useServices();
  // Not useDatabaseQuery: the navigator needs the account outside any screen.
  return useQuery({
    queryKey: ['findAccount'],
    queryFn: () => findAccount(database),
    throwOnError: (_error, query) => query.state.data === undefined,
  }).data;
}
