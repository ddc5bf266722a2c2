import type { Database } from '../database/Database';
import type { StageProgress, SyncStage } from '../domain/syncStatus';
import type { Translate } from '../domain/translate';
import type { CorePlatform } from '../platform/Platform';
import type { SyncContext } from './SyncContext';

/** What the scheduler needs to start a run. */
export interface SyncServices extends CorePlatform {
  database: Database;
  addDatabaseListener(listener: () => void): () => void;
  translate: Translate;
}

/** Starts `stage` if necessary, and updates the given parts of its progress. */
export type ReportProgress = (stage: SyncStage, progress?: Partial<StageProgress>) => void;

export interface SyncRun extends SyncContext {
  isFirstSync: boolean;
  reportProgress: ReportProgress;
  /** Shows a notification unless the app is open. */
  notifyInBackground(notification: { title: string; body: string }): Promise<void>;
}
