import type { Database } from '../database/Database';
import { deleteRecord, revertFieldEdit } from '../database/outbox/editRecord';
import { listFieldEdits } from '../database/outbox/fieldEdits';
import { deleteLocalRecord, getLocalRecord } from '../database/outbox/localRecords';
import { acknowledgeOperation, findOperation } from '../database/outbox/operations';
import { discardPartLineChange } from '../database/partLines';
import { type EntityReference, isCreatedEntity, isEditableEntity, type OutboxOperation } from '../domain/outbox';
import type { ActionContext } from './ActionContext';

/** Undoes the unsynced change of one record: a creation, an update, a deletion or a completion. */
export async function discardOperation({ database }: ActionContext, reference: EntityReference): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const operation = await findOperation(transaction, reference);
    if (!operation) return;
    if (operation.entityType === 'partLine') return discardPartLineChange(transaction, operation);
    if (!isCreatedEntity(operation)) return revertOperation(transaction, operation);

    // Nothing can be sent for a removed task, not even a deletion.
    const canSendDeletion = operation.rejection?.reason !== 'taskRemoved';
    if (operation.operationType === 'create' && canSendDeletion) return deleteRecord(transaction, operation);
    const { serverId } = await getLocalRecord(transaction, operation);
    return serverId === null ? deleteLocalRecord(transaction, operation) : revertOperation(transaction, operation);
  });
}

async function revertOperation(transaction: Database, operation: OutboxOperation): Promise<void> {
  const edits = isEditableEntity(operation) ? await listFieldEdits(transaction, operation) : [];
  for (const edit of edits) await revertFieldEdit(transaction, edit);
  await acknowledgeOperation(transaction, operation);
}
