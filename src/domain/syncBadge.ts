import { compact } from 'es-toolkit';

import type { SyncStatus } from './syncStatus';

export interface OutboxCounts {
  pending: number;
  /** Counts fields, since each one needs a choice. The other two count operations. */
  conflict: number;
  rejected: number;
}

export type SyncBadgeState =
  keyof OutboxCounts | 'authenticationRequired' | 'syncing' | 'offline' | 'waitingForWifi' | 'unfinished' | 'synced';

function findConnectionState({ isRunning, interruption }: SyncStatus): SyncBadgeState | null {
  if (isRunning) return 'syncing';
  if (!interruption) return null;
  const { reason } = interruption;
  return reason === 'cancelled' || reason === 'serverBusy' || reason === 'failed' ? 'unfinished' : reason;
}

/** Lists the states of the sync badge, most urgent first. It is `synced` only when no other state applies. */
export function listSyncBadgeStates(status: SyncStatus, counts: OutboxCounts): [SyncBadgeState, ...SyncBadgeState[]] {
  const [firstState = 'synced', ...otherStates] = compact<SyncBadgeState | false | null>([
    counts.conflict > 0 && 'conflict',
    counts.rejected > 0 && 'rejected',
    findConnectionState(status),
    counts.pending > 0 && 'pending',
  ]);
  return [firstState, ...otherStates];
}
