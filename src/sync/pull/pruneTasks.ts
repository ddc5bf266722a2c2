import { difference, differenceBy } from 'es-toolkit';

import {
  deleteTasks,
  deleteUnreferencedRows,
  listRecentlyWorkedTaskIds,
  listUnsyncedTaskIds,
} from '../../database/pull/pruning';
import { listTaskStates } from '../../database/pull/pulledTasks';
import { getTaskDirectory } from '../../domain/storedFile';
import type { Task, TaskId } from '../../domain/task';
import { getRelativeDayRange, getTaskWindow, isPlannedWithin } from '../../domain/taskWindow';
import type { SyncRun } from '../SyncRun';

/**
 * Deletes the tasks that have left the window, with their records and files, and returns their ids. It keeps a task
 * with unsynced work, and one with work since yesterday, which still counts in the day's total.
 */
export async function pruneTasks({ clock, database, fileStore }: SyncRun, listedTasks: Task[]): Promise<TaskId[]> {
  const now = clock.getTime();
  const taskWindow = getTaskWindow(now);

  const prunedTaskIds = await database.transaction().execute(async (transaction) => {
    const outdatedTaskIds = differenceBy(await listTaskStates(transaction), listedTasks, ({ id }) => id)
      .filter((task) => task.removalReason === 'migrated' || !isPlannedWithin(task, taskWindow))
      .map(({ id }) => id);
    const taskIds = difference(outdatedTaskIds, [
      ...(await listUnsyncedTaskIds(transaction)),
      ...(await listRecentlyWorkedTaskIds(transaction, getRelativeDayRange(now, -1).start)),
    ]);
    await deleteTasks(transaction, taskIds);
    await deleteUnreferencedRows(transaction);
    return taskIds;
  });

  for (const taskId of prunedTaskIds) await fileStore.deletePath(getTaskDirectory(taskId));
  return prunedTaskIds;
}
