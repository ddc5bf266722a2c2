import type { Database } from '../database/Database';
import { deleteLocalRecord } from '../database/outbox/localRecords';
import { findRunningTimer, finishTimer, getTimeEntryReference } from '../database/timeEntries';
import type { TaskId } from '../domain/task';
import { MINUTE_MS, type Timestamp } from '../domain/time';
import {
  areHoursValid,
  convertToHours,
  findUnknownEndReason,
  type RunningTimer,
  type UnknownEndReason,
} from '../domain/timeEntry';
import type { Clock } from '../platform/Clock';
import type { ActionContext } from './ActionContext';

/** The timer keeps running until `stopTimerAt` gives it an end. */
export interface RealEndRequest {
  outcome: 'needsRealEnd';
  reason: UnknownEndReason;
  timer: RunningTimer;
}

/** `discarded`: the timer ran for less than a minute. */
export type StopTimerResult =
  { outcome: 'notRunning' | 'discarded' } | { outcome: 'saved'; hours: number } | RealEndRequest;

export async function stopTimer({ database, clock }: ActionContext): Promise<StopTimerResult> {
  return database.transaction().execute((transaction) => stopRunningTimer(transaction, clock));
}

/** Stops the timer within another action's `transaction`. With `taskId`, it stops only a timer of that task. */
export async function stopRunningTimer(transaction: Database, clock: Clock, taskId?: TaskId): Promise<StopTimerResult> {
  const timer = await findRunningTimer(transaction);
  if (!timer || (taskId !== undefined && timer.taskId !== taskId)) return { outcome: 'notRunning' };

  const elapsedMs = clock.getTime() - timer.startedAt;
  const reason = findUnknownEndReason(elapsedMs, clock.getUptime() - timer.startUptimeMs);
  if (reason) return { outcome: 'needsRealEnd', reason, timer };
  if (elapsedMs < MINUTE_MS) {
    await deleteLocalRecord(transaction, getTimeEntryReference(timer));
    return { outcome: 'discarded' };
  }
  const hours = convertToHours(elapsedMs);
  await finishTimer(transaction, timer, hours);
  return { outcome: 'saved', hours };
}

/** Stops the timer at the real end that the technician gave. */
export async function stopTimerAt(
  { database }: ActionContext,
  endedAt: Timestamp,
): Promise<{ outcome: 'saved' | 'notRunning' | 'invalidHours' }> {
  return database.transaction().execute(async (transaction) => {
    const timer = await findRunningTimer(transaction);
    if (!timer) return { outcome: 'notRunning' };
    const hours = convertToHours(endedAt - timer.startedAt);
    if (!areHoursValid(hours)) return { outcome: 'invalidHours' };
    await finishTimer(transaction, timer, hours);
    return { outcome: 'saved' };
  });
}
