import { canDiscardOperation } from '../domain/outbox';
import type { TaskId } from '../domain/task';
import type { Database } from './Database';
import { acknowledgeOperation, findOperation } from './outbox/operations';
import { getTask } from './tasks';

/** Removes a queued completion. Returns `false`, and changes nothing, when the task is or may be done on the server. */
export async function withdrawCompletion(transaction: Database, taskId: TaskId): Promise<boolean> {
  if ((await getTask(transaction, taskId)).status === 'done') return false;
  const completion = await findOperation(transaction, { entityType: 'completion', entityId: taskId, taskId });
  if (!completion) return true;
  if (!canDiscardOperation(completion)) return false;
  await acknowledgeOperation(transaction, completion);
  return true;
}
