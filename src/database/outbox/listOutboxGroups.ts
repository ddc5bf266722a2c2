import { groupBy, partition } from 'es-toolkit';

import type { Task } from '../../domain/task';
import type { Database } from '../Database';
import { listUnsyncedOperations, type UnsyncedOperation } from './syncStates';

export interface OutboxGroup {
  task: Pick<Task, 'id' | 'name' | 'removalReason'> & { customerName: string | null };
  operations: UnsyncedOperation[];
}

/** Lists the outbox by task. What needs the technician comes before what only waits for the network. */
export async function listOutboxGroups(database: Database): Promise<OutboxGroup[]> {
  const operations = partition(
    await listUnsyncedOperations(database),
    ({ syncState }) => syncState !== 'pending',
  ).flat();
  const operationsByTask = groupBy(operations, (operation) => operation.taskId);
  const tasks = await database
    .selectFrom('task')
    .leftJoin('customer', 'customer.id', 'task.customerId')
    .select(['task.id', 'task.name', 'task.removalReason', 'customer.name as customerName'])
    .where('task.id', 'in', Object.keys(operationsByTask))
    .execute();

  return Object.entries(operationsByTask).flatMap(([taskId, taskOperations]) => {
    const task = tasks.find(({ id }) => id === taskId);
    return task ? { task, operations: taskOperations } : [];
  });
}
