export type SyncStage = 'push' | 'tasks' | 'customers' | 'templates' | 'history' | 'products' | 'attachments';

export interface StageProgress {
  recordCount: number;
  /** `null` while the total is unknown. */
  totalCount: number | null;
  isComplete: boolean;
}

/** Why the last sync did not finish. */
export type SyncInterruption =
  | { reason: 'offline' | 'waitingForWifi' | 'authenticationRequired' | 'cancelled' | 'serverBusy' }
  /** `message` is the server's own, when it gave one. */
  | { reason: 'failed'; message: string | null };

export interface SyncStatus {
  isRunning: boolean;
  /** The stages that the current or the last sync has started. */
  progress: Partial<Record<SyncStage, StageProgress>>;
  interruption: SyncInterruption | null;
}
