import { findLocalRecord, setServerId } from '../../database/outbox/localRecords';
import { listOperations } from '../../database/outbox/operations';
import { hasEntityType, type CreatedEntityType } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import type { SyncContext } from '../SyncContext';

/**
 * Looks up the records of `taskIds` whose create got no response before its operation was rejected, since no push
 * will. Call it between a listing and `matchRecords`, which can then tell them from a colleague's records.
 */
export async function identifyRejectedCreates(
  { database, gateway }: SyncContext,
  entityType: CreatedEntityType,
  taskIds: TaskId[],
): Promise<void> {
  const operations = (await listOperations(database))
    .filter(hasEntityType(entityType))
    .filter(({ attemptCount, rejection, taskId }) => rejection && attemptCount > 0 && taskIds.includes(taskId));
  for (const operation of operations) {
    if ((await findLocalRecord(database, operation))?.serverId !== null) continue;
    const record = await gateway.findCreatedRecord(operation.entityId);
    if (record) await setServerId(database, operation, record.serverId);
  }
}
