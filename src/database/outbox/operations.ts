import type { Selectable } from 'kysely';

import type { EntityReference, EntityType, OperationType, OutboxOperation, Rejection } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { Database, Tables } from '../Database';
import { decodeJson, encodeJson } from '../tables/columnTypes';

function decodeOperation(row: Selectable<Tables['outboxOperation']>): OutboxOperation {
  return { ...row, rejection: row.rejection && decodeJson(row.rejection) };
}

/** Lists the operations of `taskId`, or of every task, oldest first. */
export async function listOperations(database: Database, taskId?: TaskId): Promise<OutboxOperation[]> {
  const query = database.selectFrom('outboxOperation').selectAll().orderBy('id');
  const rows = await (taskId === undefined ? query : query.where('taskId', '=', taskId)).execute();
  return rows.map(decodeOperation);
}

export async function findOperation<Type extends EntityType>(
  database: Database,
  { entityType, entityId }: EntityReference<Type>,
): Promise<OutboxOperation<Type> | null> {
  const row = await database
    .selectFrom('outboxOperation')
    .selectAll()
    .where('entityType', '=', entityType)
    .where('entityId', '=', entityId)
    .executeTakeFirst();
  return row ? { ...decodeOperation(row), entityType } : null;
}

/**
 * Records that `reference` has changes to send. An existing operation gets a new revision and loses its rejection
 * and backoff. It keeps its type, unless `operationType` is `delete`.
 */
export async function enqueueOperation(
  transaction: Database,
  { entityType, entityId, taskId }: EntityReference,
  operationType: OperationType,
): Promise<void> {
  await transaction
    .insertInto('outboxOperation')
    .values({ entityType, entityId, taskId, operationType })
    .onConflict((conflict) =>
      conflict.columns(['entityType', 'entityId']).doUpdateSet((expression) => ({
        operationType: operationType === 'delete' ? operationType : undefined,
        revision: expression('outboxOperation.revision', '+', 1),
        nextAttemptAt: null,
        rejection: null,
      })),
    )
    .execute();
}

/** Call it before the request is sent: the process can end at any time afterwards. */
export async function incrementAttemptCount(database: Database, operationId: number): Promise<void> {
  await database
    .updateTable('outboxOperation')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', operationId)
    .execute();
}

/** Takes back an attempt that the server definitely refused. */
export async function decrementAttemptCounts(database: Database, entityIds: string[]): Promise<void> {
  await database
    .updateTable('outboxOperation')
    .set((expression) => ({ attemptCount: expression('attemptCount', '-', 1) }))
    .where('entityId', 'in', entityIds)
    .execute();
}

export async function setOperationType(
  database: Database,
  operationId: number,
  operationType: OperationType,
): Promise<void> {
  await database.updateTable('outboxOperation').set({ operationType }).where('id', '=', operationId).execute();
}

/** Deletes `operation` with its field edits, unless its record was edited since `operation` was read. */
export async function acknowledgeOperation(database: Database, { id, revision }: OutboxOperation): Promise<void> {
  await database.deleteFrom('outboxOperation').where('id', '=', id).where('revision', '=', revision).execute();
}

/** Deletes the operation of a record with its field edits, whatever its revision. */
export async function deleteOperation(transaction: Database, { entityType, entityId }: EntityReference): Promise<void> {
  await transaction
    .deleteFrom('outboxOperation')
    .where('entityType', '=', entityType)
    .where('entityId', '=', entityId)
    .execute();
}

/** Does nothing if the record was edited since `operation` was read: the server may accept the new revision. */
export async function rejectOperation(
  database: Database,
  { id, revision }: OutboxOperation,
  rejection: Rejection,
): Promise<void> {
  await database
    .updateTable('outboxOperation')
    .set({ rejection: encodeJson(rejection) })
    .where('id', '=', id)
    .where('revision', '=', revision)
    .execute();
}

export async function deferOperation(database: Database, operationId: number, nextAttemptAt: Timestamp): Promise<void> {
  await database
    .updateTable('outboxOperation')
    .set((expression) => ({ nextAttemptAt, failureCount: expression('failureCount', '+', 1) }))
    .where('id', '=', operationId)
    .execute();
}

/** Makes every deferred operation due, for a manual sync or a new connection. */
export async function clearBackoff(database: Database): Promise<void> {
  await database
    .updateTable('outboxOperation')
    .set({ nextAttemptAt: null })
    .where('nextAttemptAt', 'is not', null)
    .execute();
}
