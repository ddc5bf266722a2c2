import type { SyncTrigger } from '../../src/sync/createSyncQueue';
import type { DispatcherCommandName } from './commands/dispatcherCommands';
import type { TechnicianCommandName } from './commands/technicianCommands';
import type { RequestFaultName } from './steps/requestFaults';

export const VARIANTS = ['task', 'oca', 'planning'] as const;
export type Variant = (typeof VARIANTS)[number];

/** Makes the write at `writeIndex`, counted within one step, throw or kill the process. */
export interface StorageFault {
  resource: 'database' | 'file';
  writeIndex: number;
  effect: 'error' | 'kill';
}

/** What happens to one request of a sync. */
export interface RequestEvent {
  /** Whether `index` counts every request of the sync or only its writes. */
  counter: 'request' | 'write';
  index: number;
  /** Runs after the app has sent the request and before the server receives it. */
  concurrentStep?: Step;
  fault?: RequestFaultName;
}

/** Indexes wrap around, so a step stays valid when shrinking removes the steps before it. */
export interface Selection {
  taskIndex: number;
  itemIndex: number;
  optionIndex: number;
}

export interface TechnicianStep extends Selection {
  type: 'technician';
  phoneIndex: number;
  command: TechnicianCommandName;
  /** Whether a sync runs between the opening of an editor and the save. */
  hasStaleScreen?: boolean;
  storageFault?: StorageFault;
}

export interface SyncStep {
  type: 'sync';
  phoneIndex: number;
  trigger?: SyncTrigger;
  events?: RequestEvent[];
  storageFault?: StorageFault;
}

export type Step =
  | TechnicianStep
  | SyncStep
  | ({ type: 'dispatcher'; command: DispatcherCommandName } & Selection)
  /** Plays the phone's last technician step again. During a sync, it edits the record that is in flight. */
  | { type: 'repeatCommand'; phoneIndex: number }
  | { type: 'restartApp'; phoneIndex: number }
  | { type: 'setClock'; phoneIndex: number; offsetHours: number }
  | { type: 'expireSessions' }
  | { type: 'commitLateRequests' };

/** The whole input of one simulation run. Playing it is deterministic. */
export interface Week {
  variant: Variant;
  days: Step[][];
  /** The default is one phone for each technician. */
  phoneCount?: number;
}
