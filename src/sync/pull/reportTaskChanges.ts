import { listTaskStates } from '../../database/pull/pulledTasks';
import { getSetting, storeSetting } from '../../database/settings';
import { getSchedule, listTaskChanges, mergeTaskChanges, TASK_CHANGE_TYPES } from '../../domain/taskChanges';
import type { SyncRun } from '../SyncRun';

/** Stores what changed in the schedule since the last pull, and announces it when the app is not open. */
export async function reportTaskChanges({ database, notifyInBackground, translate }: SyncRun): Promise<void> {
  const changes = await database.transaction().execute(async (transaction) => {
    const tasks = await listTaskStates(transaction);
    const previousSchedule = await getSetting(transaction, 'schedule');
    const newChanges = previousSchedule ? listTaskChanges(previousSchedule, tasks) : [];
    const earlierChanges = await getSetting(transaction, 'taskChanges');
    await storeSetting(transaction, 'taskChanges', mergeTaskChanges(earlierChanges, newChanges));
    await storeSetting(transaction, 'schedule', getSchedule(tasks));
    return newChanges;
  });
  if (changes.length === 0) return;

  // Counts only: a notification shows on the lock screen, where a customer's name does not belong.
  const lines = TASK_CHANGE_TYPES.flatMap((changeType) => {
    const count = changes.filter((change) => change.changeType === changeType).length;
    return count > 0 ? translate(`sync:changes.${changeType}`, { count }) : [];
  });
  await notifyInBackground({ title: translate('sync:changes.title'), body: lines.join(', ') });
}
