import { groupBy } from 'es-toolkit';

import type { OutboxOperation } from '../../domain/outbox';
import { isOperationBlocked, type TaskOutbox } from '../../domain/taskOutbox';
import type { TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { findSignature } from '../signatures';
import { listTaskFieldEdits } from './fieldEdits';
import { listOperations } from './operations';

async function addTaskEdits(database: Database, taskId: TaskId, operations: OutboxOperation[]): Promise<TaskOutbox> {
  return {
    operations,
    edits: await listTaskFieldEdits(database, taskId),
    signature: await findSignature(database, taskId),
  };
}

export async function getTaskOutbox(database: Database, taskId: TaskId): Promise<TaskOutbox> {
  return addTaskEdits(database, taskId, await listOperations(database, taskId));
}

/** Lists the operations of `taskId`, or of every task, that wait for nothing but the network, oldest first. */
export async function listUnblockedOperations(database: Database, taskId?: TaskId): Promise<OutboxOperation[]> {
  const operationsByTask = groupBy(await listOperations(database, taskId), (operation) => operation.taskId);
  const outboxes = await Promise.all(
    Object.entries(operationsByTask).map(([id, operations]) => addTaskEdits(database, id, operations)),
  );
  return outboxes
    .flatMap((outbox) => outbox.operations.filter((operation) => !isOperationBlocked(outbox, operation)))
    .sort((first, second) => first.id - second.id);
}
