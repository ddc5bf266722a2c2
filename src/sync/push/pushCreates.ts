import { chunk } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { hasFieldEdits, listFieldEdits, storeFieldEdit } from '../../database/outbox/fieldEdits';
import { getLocalRecord, setServerId } from '../../database/outbox/localRecords';
import {
  acknowledgeOperation,
  decrementAttemptCounts,
  findOperation,
  incrementAttemptCount,
  setOperationType,
} from '../../database/outbox/operations';
import { insertUnansweredCreate } from '../../database/outbox/unansweredCreates';
import { addAttemptedValue } from '../../domain/merge/attemptedValues';
import type { CreatedEntityType, OutboxOperation } from '../../domain/outbox';
import { RejectedError } from '../../odoo/OdooError';
import type { NewRecord, RecordCollection } from '../../odoo/ServerRecord';
import { attemptOperations, type PushRun } from './PushRun';

type CreateOperation = OutboxOperation<CreatedEntityType>;

const MAX_BATCH_SIZE = 100;

/** Creates the records of `operations` in batches. A rejected batch is sent again record by record. */
export async function pushCreates(
  run: PushRun,
  collection: RecordCollection,
  operations: CreateOperation[],
): Promise<void> {
  for (const batch of chunk(operations, MAX_BATCH_SIZE)) {
    let isBatchRejected = false;
    await attemptOperations(run, batch, async () => {
      try {
        await sendCreates(run, collection, batch);
        await acknowledgeCreates(run.database, batch);
      } catch (error) {
        isBatchRejected = error instanceof RejectedError && batch.length > 1;
        if (!isBatchRejected) throw error;
      }
    });
    if (!isBatchRejected) continue;
    for (const operation of batch) await pushCreates(run, collection, [operation]);
  }
}

/** Sends one create request and stores the ids that it returns. */
export async function sendCreates(
  run: PushRun,
  collection: RecordCollection,
  operations: CreateOperation[],
): Promise<void> {
  const records = await run.database
    .transaction()
    .execute((transaction) => startAttempts(run, transaction, operations));
  if (records.length === 0) return;
  const serverIds = await collection.createRecords(records).catch(async (error: unknown) => {
    const entityIds = records.map((record) => record.id);
    if (error instanceof RejectedError) await decrementAttemptCounts(run.database, entityIds);
    throw error;
  });
  const serverIdsByEntityId = new Map(records.map((record, index) => [record.id, serverIds[index]]));

  await run.database.transaction().execute(async (transaction) => {
    for (const operation of operations) {
      const serverId = serverIdsByEntityId.get(operation.entityId);
      if (serverId !== undefined) await setServerId(transaction, operation, serverId);
    }
  });
}

/** Ends the creates. A replay ignores new values, so a record that was edited after an attempt continues as an update. */
export async function acknowledgeCreates(database: Database, operations: CreateOperation[]): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const sentOperation of operations) {
      const operation = await findOperation(transaction, sentOperation);
      if (operation?.operationType !== 'create') continue;
      if (await hasFieldEdits(transaction, operation)) await setOperationType(transaction, operation.id, 'update');
      else await acknowledgeOperation(transaction, operation);
    }
  });
}

/** Records the attempt and reads the payload in one transaction, leaving out the records deleted in the meantime. */
async function startAttempts(run: PushRun, transaction: Database, operations: CreateOperation[]): Promise<NewRecord[]> {
  const records: NewRecord[] = [];
  for (const operation of operations) {
    const task = run.serverTasks.get(operation.taskId);
    if (!task || (await findOperation(transaction, operation))?.operationType !== 'create') continue;

    // Of two requests for one record, either can commit after the other has been confirmed.
    if (operation.attemptCount > 0) await insertUnansweredCreate(transaction, operation);
    await incrementAttemptCount(transaction, operation.id);
    for (const edit of await listFieldEdits(transaction, operation)) {
      await storeFieldEdit(transaction, addAttemptedValue(edit));
    }
    const { values } = await getLocalRecord(transaction, operation);
    records.push({ id: operation.entityId, task, values });
  }
  return records;
}
