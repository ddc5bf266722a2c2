import { uniq } from 'es-toolkit';

import { listOperations, rejectOperation } from '../../database/outbox/operations';
import type { OutboxOperation } from '../../domain/outbox';
import { parseTaskId, type Task } from '../../domain/task';
import type { PushRun } from './PushRun';

/** A reassigned or archived task still gets the technician's records, but the task itself is no longer theirs. */
function isOperationAllowed({ entityType }: OutboxOperation, serverTask: Task | undefined): boolean {
  if (!serverTask) return false;
  return serverTask.removalReason === null || (entityType !== 'task' && entityType !== 'completion');
}

/** Re-reads the tasks of `operations` into `run.serverTasks`, and rejects what their removal rules out. */
export async function readServerTasks(run: PushRun, operations: OutboxOperation[]): Promise<void> {
  const taskIds = uniq(operations.map(({ taskId }) => taskId)).filter((taskId) => !run.serverTasks.has(taskId));
  const readableTaskIds = taskIds.filter((taskId) => parseTaskId(taskId).model === run.serverProfile.taskModel);
  for (const task of await run.gateway.readTasks(readableTaskIds)) run.serverTasks.set(task.id, task);

  for (const taskId of taskIds) {
    for (const operation of await listOperations(run.database, taskId)) {
      if (isOperationAllowed(operation, run.serverTasks.get(taskId))) continue;
      await rejectOperation(run.database, operation, { reason: 'taskRemoved' });
    }
  }
}
