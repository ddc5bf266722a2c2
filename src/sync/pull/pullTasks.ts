import { differenceBy } from 'es-toolkit';

import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { listUnansweredWrites } from '../../database/outbox/unansweredWrites';
import { listUnsyncedTaskIds } from '../../database/pull/pruning';
import {
  listTaskStates,
  markTasksDeleted,
  replaceStages,
  storeCustomers,
  storeTasks,
} from '../../database/pull/pulledTasks';
import type { Task, TaskId } from '../../domain/task';
import { getTaskWindow } from '../../domain/taskWindow';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';
import { pruneTasks } from './pruneTasks';
import { reportTaskChanges } from './reportTaskChanges';

/** Stores the assigned tasks with their customers. Returns the tasks that are both on the server and on the phone. */
export async function pullTasks(run: SyncRun): Promise<Task[]> {
  const { clock, database, gateway } = run;
  run.reportProgress('tasks');
  const { tasks, customers } = await gateway.listTasks(getTaskWindow(clock.getTime()));
  const missingTaskIds = await listMissingTaskIds(run, tasks);
  const unlistedTasks = await gateway.readTasks(missingTaskIds);

  await database.transaction().execute(async (transaction) => {
    await storeCustomers(transaction, customers);
    // The missing tasks that still exist get their own `removalReason` from the next statement.
    await markTasksDeleted(transaction, missingTaskIds);
    await storeTasks(transaction, [...tasks, ...unlistedTasks]);
    await reapplyFieldEdits(transaction);
  });
  run.reportProgress('tasks', { recordCount: tasks.length, isComplete: true });
  run.reportProgress('customers', { recordCount: customers.length, isComplete: true });

  await reportTaskChanges(run);
  const prunedTaskIds = await pruneTasks(run, tasks);
  return [...tasks, ...unlistedTasks.filter(({ id }) => !prunedTaskIds.includes(id))];
}

/**
 * Lists the stored tasks that need a classification. A removed one is read again only while it has unsynced work, or
 * a write without a response, whose late commit only a pull can notice.
 */
async function listMissingTaskIds({ database }: SyncRun, listedTasks: Task[]): Promise<TaskId[]> {
  const unansweredWrites = await listUnansweredWrites(database);
  const unsyncedTaskIds = [...(await listUnsyncedTaskIds(database)), ...unansweredWrites.map(({ taskId }) => taskId)];
  return differenceBy(await listTaskStates(database), listedTasks, ({ id }) => id)
    .filter(({ removalReason }) => removalReason !== 'migrated')
    .filter(({ id, removalReason }) => removalReason === null || unsyncedTaskIds.includes(id))
    .map(({ id }) => id);
}

export async function pullStages({ database, gateway }: SyncRun): Promise<void> {
  const stages = await gateway.listStages().catch(ignoreRejection);
  if (stages) await database.transaction().execute((transaction) => replaceStages(transaction, stages));
}
