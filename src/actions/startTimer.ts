import { findRunningTimer, insertTimeEntry } from '../database/timeEntries';
import { getLocalDate } from '../domain/localDate';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';
import { stopRunningTimer, type StopTimerResult } from './stopTimer';

/**
 * Starts the timer of a task, and returns what became of another task's timer.
 * Nothing starts while that one needs its real end.
 */
export async function startTimer({ database, clock, crypto }: ActionContext, taskId: TaskId): Promise<StopTimerResult> {
  return database.transaction().execute(async (transaction) => {
    const runningTimer = await findRunningTimer(transaction);
    if (runningTimer?.taskId === taskId) return { outcome: 'notRunning' };

    const stopResult = await stopRunningTimer(transaction, clock);
    if (stopResult.outcome === 'needsRealEnd') return stopResult;

    const startedAt = clock.getTime();
    await insertTimeEntry(transaction, {
      id: crypto.createUuid(),
      taskId,
      startedAt,
      startUptimeMs: clock.getUptime(),
      isRunning: true,
      date: getLocalDate(startedAt),
      hours: 0,
      description: null,
      isTravel: false,
    });
    return stopResult;
  });
}
