import { pick } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { deleteFieldEdit, listFieldEdits } from '../../database/outbox/fieldEdits';
import { deleteLocalRecord, findLocalRecord, setServerId, writeLocalValues } from '../../database/outbox/localRecords';
import {
  decrementAttemptCounts,
  findOperation,
  incrementAttemptCount,
  rejectOperation,
} from '../../database/outbox/operations';
import { insertUnansweredCreate, markUnansweredCreateDeleted } from '../../database/outbox/unansweredCreates';
import type { FieldDefinition } from '../../domain/field';
import type { CreatedEntityType, OutboxOperation } from '../../domain/outbox';
import { RejectedError } from '../../odoo/OdooError';
import type { RecordCollection, ServerRecord } from '../../odoo/ServerRecord';
import type { SyncContext } from '../SyncContext';
import { hasUnseenChange } from './hasUnseenChange';

type DeleteOperation = OutboxOperation<CreatedEntityType>;

/** The server records of one entity type, and the fields in which a colleague's change stops a deletion. */
export interface PushedCollection {
  collection: RecordCollection;
  comparedFields: FieldDefinition[];
}

/** Deletes a record on the server if it exists there, and then its tombstone. */
export async function pushDelete(
  { database, gateway, clock }: SyncContext,
  { collection, comparedFields }: PushedCollection,
  operation: DeleteOperation,
): Promise<void> {
  const localRecord = await findLocalRecord(database, operation);
  if (!localRecord) return;
  if (localRecord.serverId === null) await insertUnansweredCreate(database, operation);
  const serverId = localRecord.serverId ?? (await gateway.findCreatedRecord(operation.entityId))?.serverId;
  const record = serverId === undefined ? null : await collection.openRecord(operation.taskId, serverId);
  if ((await findOperation(database, operation))?.operationType !== 'delete') return;

  if (record && (await hasUnseenChange(database, operation, comparedFields, record.values))) {
    return rejectChangedRecord(database, operation, comparedFields, record);
  }
  if (!(await startAttempt(database, operation))) return;
  await record?.deleteRecord().catch(async (error: unknown) => {
    if (error instanceof RejectedError) await decrementAttemptCounts(database, [operation.entityId]);
    throw error;
  });
  await database.transaction().execute(async (transaction) => {
    await markUnansweredCreateDeleted(transaction, operation.entityId, clock.getTime());
    await deleteLocalRecord(transaction, operation);
  });
}

/** Returns `false` if the technician has discarded the deletion since `operation` was read. */
function startAttempt(database: Database, operation: DeleteOperation): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const currentOperation = await findOperation(transaction, operation);
    if (currentOperation?.operationType !== 'delete') return false;
    await incrementAttemptCount(transaction, currentOperation.id);
    return true;
  });
}

/** Makes the tombstone equal to the server's record, so that the technician sees the change and a retry passes. */
async function rejectChangedRecord(
  database: Database,
  operation: DeleteOperation,
  fields: FieldDefinition[],
  { serverId, values }: ServerRecord,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const edit of await listFieldEdits(transaction, operation)) await deleteFieldEdit(transaction, edit);
    await writeLocalValues(
      transaction,
      operation,
      pick(
        values,
        fields.map((field) => field.key),
      ),
    );
    await setServerId(transaction, operation, serverId);
    // Without the rejection in this transaction, a kill would let the next push delete the record unasked.
    await rejectOperation(transaction, operation, { reason: 'changedOnServer' });
  });
}
