import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '../../domain/syncStatus';
import { useServices } from './useServices';

export function useSyncStatus(): SyncStatus {
  const { syncScheduler } = useServices();
  return useSyncExternalStore(syncScheduler.addStatusListener, syncScheduler.getStatus);
}

/** Whether the Odoo session has expired. Unlike `useSyncStatus`, it causes no render when a sync makes progress. */
export function useNeedsPassword(): boolean {
  const { addStatusListener, getStatus } = useServices().syncScheduler;
  return useSyncExternalStore(addStatusListener, () => getStatus().interruption?.reason === 'authenticationRequired');
}
