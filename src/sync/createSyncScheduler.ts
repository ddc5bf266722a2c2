import { noop } from 'es-toolkit';

import { getBackoffDelay } from '../domain/backoff';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { createSyncQueue, type SyncQueue } from './createSyncQueue';
import { findConnectionInterruption } from './interruptions';
import { findNextAttemptTime } from './push/dueOperations';
import type { SyncServices } from './SyncRun';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** The time without a write after which the outbox is sent, so that typing causes one push. */
const EDIT_DEBOUNCE_MS = 3 * SECOND_MS;

export interface SyncScheduler extends SyncQueue {
  /** Syncs now, on reconnect, on foreground, shortly after an edit and on an interval. */
  start(): void;
  /** Removes those triggers. A run in progress continues. */
  stop(): void;
}

type RemoveTrigger = () => void;

export function createSyncScheduler(services: SyncServices): SyncScheduler {
  const queue = createSyncQueue(services);
  let triggerRemovers: RemoveTrigger[] = [];

  function stop(): void {
    triggerRemovers.forEach((removeTrigger) => removeTrigger());
    triggerRemovers = [];
  }

  function start(): void {
    stop();
    triggerRemovers = [
      services.appLifecycle.addForegroundListener(() => void queue.requestSync('foreground')),
      addConnectionTrigger(services, queue),
      addIntervalTrigger(services, queue),
      addOutboxTrigger(services, queue),
    ];
    void queue.requestSync('launch');
  }

  return { ...queue, start, stop };
}

/** Ends a run that the connection no longer allows, and starts another, which also updates the status. */
export async function applyConnectionChange(services: SyncServices, queue: SyncQueue): Promise<void> {
  if (queue.getStatus().isRunning && (await findConnectionInterruption(services))) queue.cancelSync();
  void queue.requestSync('reconnect');
}

function addConnectionTrigger(services: SyncServices, queue: SyncQueue): RemoveTrigger {
  return services.connectivity.addChangeListener(() => {
    applyConnectionChange(services, queue).catch((error) => services.crashReporter.reportError(error));
  });
}

/** Syncs on an interval, and sooner after a failure. An expired session pauses it. */
function addIntervalTrigger({ clock }: SyncServices, queue: SyncQueue): RemoveTrigger {
  let cancelTimeout = noop;
  let failureCount = 0;

  const removeListener = queue.addStatusListener(() => {
    const { isRunning, interruption, progress } = queue.getStatus();
    const hasOnlyPushed = !interruption && progress.push && !progress.tasks;
    if (isRunning || hasOnlyPushed) return;

    cancelTimeout();
    if (interruption?.reason === 'authenticationRequired') return;
    failureCount = interruption && interruption.reason !== 'cancelled' ? failureCount + 1 : 0;
    const delayMs = failureCount > 0 ? Math.min(getBackoffDelay(failureCount), SYNC_INTERVAL_MS) : SYNC_INTERVAL_MS;
    cancelTimeout = clock.setTimeout(() => void queue.requestSync('interval'), delayMs);
  });

  return () => {
    removeListener();
    cancelTimeout();
  };
}

/** Pushes when an operation is due. After a failed run it leaves the next attempt to the interval's backoff. */
function addOutboxTrigger(services: SyncServices, queue: SyncQueue): RemoveTrigger {
  const { clock, crashReporter, database } = services;
  let cancelTimeout = noop;
  let isRemoved = false;

  function scheduleCheck(delayMs: number): void {
    cancelTimeout();
    cancelTimeout = clock.setTimeout(() => checkOutbox().catch((error) => crashReporter.reportError(error)), delayMs);
  }

  async function checkOutbox(): Promise<void> {
    const now = clock.getTime();
    const attemptTime = await findNextAttemptTime(database, now);
    const { isRunning, interruption } = queue.getStatus();
    const hasFailed = interruption !== null && interruption.reason !== 'cancelled';
    if (attemptTime === null || isRemoved || isRunning || hasFailed) return;
    if (attemptTime > now) scheduleCheck(attemptTime - now);
    else await queue.requestSync('outbox');
  }

  const removeDatabaseListener = services.addDatabaseListener(() => scheduleCheck(EDIT_DEBOUNCE_MS));
  const removeStatusListener = queue.addStatusListener(() => scheduleCheck(EDIT_DEBOUNCE_MS));
  return () => {
    isRemoved = true;
    removeDatabaseListener();
    removeStatusListener();
    cancelTimeout();
  };
}
