import type { Database } from '../database/Database';
import { deleteRecord, revertFieldEdit } from '../database/outbox/editRecord';
import { hasFieldEdits, listFieldEdits } from '../database/outbox/fieldEdits';
import { deleteLocalRecord, getLocalRecord, setServerId } from '../database/outbox/localRecords';
import { acknowledgeOperation, enqueueOperation, findOperation, setOperationType } from '../database/outbox/operations';
import { clearPartLineRoute, discardPartLineChange } from '../database/partLines';
import {
  canDiscardOperation,
  isCreatedEntity,
  isEditableEntity,
  type CreatedEntityType,
  type EntityReference,
  type OutboxOperation,
} from '../domain/outbox';
import type { ActionContext } from './ActionContext';

/** Undoes the unsynced change of one record: a creation, an update, a deletion or a completion. */
export async function discardOperation({ database }: ActionContext, reference: EntityReference): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const operation = await findOperation(transaction, reference);
    if (!operation || !canDiscardOperation(operation)) return;
    if (operation.entityType === 'partLine') return discardPartLineChange(transaction, operation);
    if (operation.entityType === 'note') await clearPartLineRoute(transaction, operation.entityId);
    return isCreatedEntity(operation)
      ? discardRecordChange(transaction, operation)
      : revertOperation(transaction, operation);
  });
}

async function discardRecordChange(
  transaction: Database,
  operation: OutboxOperation<CreatedEntityType>,
): Promise<void> {
  // Nothing can be sent for a removed task, not even a deletion.
  if (operation.rejection?.reason === 'taskRemoved') {
    const { serverId } = await getLocalRecord(transaction, operation);
    return serverId === null ? deleteLocalRecord(transaction, operation) : revertOperation(transaction, operation);
  }
  switch (operation.operationType) {
    case 'create':
      return deleteRecord(transaction, operation);
    case 'update':
      return revertOperation(transaction, operation);
    case 'delete':
      return restoreRecord(transaction, operation);
  }
}

/** Ends a deletion, and queues again whatever was unsynced before it. */
async function restoreRecord(transaction: Database, operation: OutboxOperation<CreatedEntityType>): Promise<void> {
  const { serverId } = await getLocalRecord(transaction, operation);
  const isOnServer = serverId !== null && operation.attemptCount === 0;
  if (isOnServer && !(await hasFieldEdits(transaction, operation))) return acknowledgeOperation(transaction, operation);

  // A create returns the server's record if there is one.
  if (!isOnServer) await setServerId(transaction, operation, null);
  const operationType = isOnServer ? 'update' : 'create';
  await setOperationType(transaction, operation.id, operationType);
  await enqueueOperation(transaction, operation, operationType);
}

async function revertOperation(transaction: Database, operation: OutboxOperation): Promise<void> {
  const edits = isEditableEntity(operation) ? await listFieldEdits(transaction, operation) : [];
  for (const edit of edits) await revertFieldEdit(transaction, edit);
  await acknowledgeOperation(transaction, operation);
}
