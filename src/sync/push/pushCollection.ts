import { getLocalRecord } from '../../database/outbox/localRecords';
import type { CreatedEntityType, OutboxOperation } from '../../domain/outbox';
import type { RecordCollection } from '../../odoo/ServerRecord';
import { pushCreates } from './pushCreates';
import { pushDelete, type PushedCollection } from './pushDelete';
import { pushEdits } from './pushEdits';
import { attemptOperations, type PushRun } from './PushRun';

/** Sends the creates that `listOperations` returns, and then the updates and deletes, since a create can become one. */
export async function pushCollection(
  run: PushRun,
  pushedCollection: PushedCollection,
  listOperations: () => Promise<OutboxOperation<CreatedEntityType>[]>,
): Promise<void> {
  const { collection } = pushedCollection;
  const creates = (await listOperations()).filter((operation) => operation.operationType === 'create');
  await pushCreates(run, collection, creates);

  for (const operation of await listOperations()) {
    if (operation.operationType === 'update') {
      await attemptOperations(run, [operation], () => pushUpdate(run, collection, operation));
    } else if (operation.operationType === 'delete') {
      await attemptOperations(run, [operation], () => pushDelete(run, pushedCollection, operation));
    }
  }
}

function pushUpdate(
  { database }: PushRun,
  collection: RecordCollection,
  operation: OutboxOperation<CreatedEntityType>,
): Promise<void> {
  return pushEdits(database, {
    reference: operation,
    async openRecord() {
      const { serverId } = await getLocalRecord(database, operation);
      return serverId === null ? null : collection.openRecord(operation.taskId, serverId);
    },
  });
}
