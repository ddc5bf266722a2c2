import { enqueueOperation } from '../database/outbox/operations';
import { getTask } from '../database/tasks';
import { getWorksheetState } from '../database/worksheetState';
import { listCompletionBlockers, type CompletionBlocker } from '../domain/completionBlockers';
import type { TaskId } from '../domain/task';
import { isTaskActionable } from '../domain/taskSummary';
import type { ActionContext } from './ActionContext';
import { stopRunningTimer, type RealEndRequest } from './stopTimer';

/** `taskClosed`: the server has the task as done or cancelled, or it is no longer assigned to the technician. */
export type MarkTaskDoneResult =
  { outcome: 'done'; isTimerDiscarded: boolean } | { outcome: CompletionBlocker | 'taskClosed' } | RealEndRequest;

/** Stops the task's timer and queues its completion. Any outcome but `done` changes nothing. */
export async function markTaskDone({ clock, database }: ActionContext, taskId: TaskId): Promise<MarkTaskDoneResult> {
  return database.transaction().execute(async (transaction) => {
    if (!isTaskActionable(await getTask(transaction, taskId))) return { outcome: 'taskClosed' };
    const [blocker] = listCompletionBlockers(await getWorksheetState(transaction, taskId, clock.getTime()));
    if (blocker) return { outcome: blocker };

    const timerResult = await stopRunningTimer(transaction, clock, taskId);
    if (timerResult.outcome === 'needsRealEnd') return timerResult;
    await enqueueOperation(transaction, { entityType: 'completion', entityId: taskId, taskId }, 'create');
    return { outcome: 'done', isTimerDiscarded: timerResult.outcome === 'discarded' };
  });
}
