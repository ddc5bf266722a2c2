import { findAccount } from '../database/account';
import { clearBackoff } from '../database/outbox/operations';
import type { SyncInterruption, SyncStatus } from '../domain/syncStatus';
import { createExclusiveRunner } from './createExclusiveRunner';
import { findConnectionInterruption, findErrorInterruption } from './interruptions';
import { syncAccount } from './syncAccount';
import type { ReportProgress, SyncServices } from './SyncRun';
import { pushAndPull, pushOutbox } from './syncSteps';

/** `outbox`: an operation is due. It is the only trigger after which nothing is pulled. */
export type SyncTrigger = 'manual' | 'launch' | 'reconnect' | 'foreground' | 'background' | 'interval' | 'outbox';

const BACKOFF_CLEARING_TRIGGERS: SyncTrigger[] = ['manual', 'launch', 'reconnect'];

const IDLE_STATUS: SyncStatus = { isRunning: false, progress: {}, interruption: null };

export interface SyncQueue {
  /** Requests that arrive before a run starts share it. Resolves with the status after that run, and never rejects. */
  requestSync(trigger?: SyncTrigger): Promise<SyncStatus>;
  /** Cancels the current run and the queued one. What they have not sent stays in the outbox. */
  cancelSync(): void;
  /** Cancels, calls `action` while no sync runs, and resets the status. */
  resetSync(action: () => Promise<void>): Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  /** Returns a function that removes `listener`. */
  addStatusListener(listener: () => void): () => void;
}

interface QueuedRun {
  triggers: SyncTrigger[];
  result: Promise<SyncStatus>;
}

/** Returns the queue through which one sync runs at a time. */
export function createSyncQueue(services: SyncServices): SyncQueue {
  const { crashReporter, database } = services;
  const runExclusively = createExclusiveRunner();
  const listeners = new Set<() => void>();
  let status = IDLE_STATUS;
  let queuedRun: QueuedRun | null = null;
  let controller = new AbortController();

  function updateStatus(changes: Partial<SyncStatus>): SyncStatus {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
    return status;
  }

  const reportProgress: ReportProgress = (stage, changes) => {
    const progress = { recordCount: 0, totalCount: null, isComplete: false, ...status.progress[stage], ...changes };
    crashReporter.setSyncStage(stage);
    updateStatus({ progress: { ...status.progress, [stage]: progress } });
  };

  async function attemptSync(triggers: SyncTrigger[], signal: AbortSignal): Promise<SyncInterruption | null> {
    const account = await findAccount(database);
    if (!account) return null;
    const connectionInterruption = await findConnectionInterruption(services);
    if (connectionInterruption) return connectionInterruption;

    updateStatus({ isRunning: true, progress: {} });
    if (triggers.some((trigger) => BACKOFF_CLEARING_TRIGGERS.includes(trigger))) await clearBackoff(database);
    const runSteps = triggers.every((trigger) => trigger === 'outbox') ? pushOutbox : pushAndPull;
    await syncAccount(services, account, { runSteps, reportProgress, signal });
    return null;
  }

  async function executeRun(triggers: SyncTrigger[], signal: AbortSignal): Promise<SyncStatus> {
    if (queuedRun?.triggers === triggers) queuedRun = null;
    const interruption = await attemptSync(triggers, signal).catch((error: unknown): SyncInterruption => {
      if (signal.aborted) return { reason: 'cancelled' };
      const expectedInterruption = findErrorInterruption(services, error);
      if (!expectedInterruption) crashReporter.reportError(error);
      return expectedInterruption ?? { reason: 'failed', message: null };
    });
    crashReporter.setSyncStage(null);
    // Expo's AbortSignal.any leaves a listener on the signal for each request, so an idle queue drops the signal.
    if (!queuedRun) controller = new AbortController();
    return updateStatus({ isRunning: false, interruption });
  }

  function enqueueRun(): QueuedRun {
    const triggers: SyncTrigger[] = [];
    const { signal } = controller;
    return { triggers, result: runExclusively(() => executeRun(triggers, signal)) };
  }

  function cancelSync(): void {
    controller.abort();
    controller = new AbortController();
    queuedRun = null;
  }

  return {
    requestSync(trigger = 'manual') {
      queuedRun ??= enqueueRun();
      queuedRun.triggers.push(trigger);
      return queuedRun.result;
    },
    cancelSync,
    resetSync(action) {
      cancelSync();
      return runExclusively(async () => {
        await action();
        updateStatus(IDLE_STATUS);
      });
    },
    getStatus: () => status,
    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
