import { withdrawCompletion } from '../database/withdrawCompletion';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

/** Undoes `markTaskDone`. `taskDone`: the completion has or may have reached the server. */
export async function reopenTask(
  { database }: ActionContext,
  taskId: TaskId,
): Promise<{ outcome: 'reopened' | 'taskDone' }> {
  const isWithdrawn = await database.transaction().execute((transaction) => withdrawCompletion(transaction, taskId));
  return { outcome: isWithdrawn ? 'reopened' : 'taskDone' };
}
