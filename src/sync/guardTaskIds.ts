import { difference } from 'es-toolkit';

import { deleteTasks, listUnsyncedTaskIds } from '../database/pull/pruning';
import { listReusedTaskIds } from '../database/pull/pulledTasks';
import { getTaskDirectory } from '../domain/storedFile';
import type { Task } from '../domain/task';
import type { OdooGateway } from '../odoo/OdooGateway';
import type { SyncContext } from './SyncContext';

/**
 * After Odoo is restored from a backup, the id of a lost task can name a new one. The returned gateway deletes the lost
 * task from the phone. While that task has unsynced work it hides the new one instead, so that the work is not sent.
 */
export function guardTaskIds(
  { database, fileStore }: Pick<SyncContext, 'database' | 'fileStore'>,
  gateway: OdooGateway,
): OdooGateway {
  async function resolveReusedIds(tasks: Task[]): Promise<Task[]> {
    const reusedIds = await listReusedTaskIds(database, tasks);
    if (reusedIds.length === 0) return tasks;
    const deletedIds = await database.transaction().execute(async (transaction) => {
      const taskIds = difference(reusedIds, await listUnsyncedTaskIds(transaction));
      await deleteTasks(transaction, taskIds);
      return taskIds;
    });
    for (const taskId of deletedIds) await fileStore.deletePath(getTaskDirectory(taskId));
    const hiddenIds = difference(reusedIds, deletedIds);
    return tasks.filter(({ id }) => !hiddenIds.includes(id));
  }

  return {
    ...gateway,
    async listTasks(window) {
      const { tasks, customers } = await gateway.listTasks(window);
      return { tasks: await resolveReusedIds(tasks), customers };
    },
    readTasks: async (taskIds) => resolveReusedIds(await gateway.readTasks(taskIds)),
  };
}
