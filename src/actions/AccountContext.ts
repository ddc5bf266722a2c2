import type { SyncScheduler } from '../sync/createSyncScheduler';
import type { SyncServices } from '../sync/SyncRun';

/** What the actions that sign in, sign out or control sync need. Unlike `ActionContext`, it has the network. */
export interface AccountContext extends SyncServices {
  syncScheduler: SyncScheduler;
}
