import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '../../domain/syncStatus';
import { useServices } from './useServices';

export function useSyncStatus(): SyncStatus {
  const { syncScheduler } = useServices();
  return useSyncExternalStore(syncScheduler.addStatusListener, syncScheduler.getStatus);
}
