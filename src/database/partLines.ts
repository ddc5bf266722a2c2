import { sql } from 'kysely';

import type { EntityReference, OutboxOperation } from '../domain/outbox';
import type { PartLine, PartLineValues } from '../domain/partLine';
import type { TaskId } from '../domain/task';
import type { Database, Tables } from './Database';
import { listNotes } from './notes';
import { deleteOperation, enqueueOperation } from './outbox/operations';
import { addSyncStates, type WithSyncState } from './outbox/syncStates';
import { decodeJson, encodeJson } from './tables/columnTypes';

export type NewPartLine = PartLineValues &
  Pick<PartLine, 'id' | 'taskId' | 'productId' | 'name' | 'freeTextReference' | 'createdAt'>;

function decodePartLine(row: Tables['partLine']): PartLine {
  return { ...row, pushedValues: decodeJson(row.pushedValues), quantityAttempt: decodeJson(row.quantityAttempt) };
}

function encodePartLine(line: PartLine): Tables['partLine'] {
  return { ...line, pushedValues: encodeJson(line.pushedValues), quantityAttempt: encodeJson(line.quantityAttempt) };
}

export function getPartLineReference({ id, taskId }: Pick<PartLine, 'id' | 'taskId'>): EntityReference<'partLine'> {
  return { entityType: 'partLine', entityId: id, taskId };
}

export async function findPartLine(database: Database, lineId: string): Promise<PartLine | null> {
  const row = await database.selectFrom('partLine').selectAll().where('id', '=', lineId).executeTakeFirst();
  return row ? decodePartLine(row) : null;
}

export async function getPartLine(database: Database, lineId: string): Promise<PartLine> {
  const line = await findPartLine(database, lineId);
  if (!line) throw new RangeError(`no part line has lineId ${lineId}`);
  return line;
}

/** Lists the lines of a task, oldest first, tombstones included. */
export async function listStoredPartLines(database: Database, taskId: TaskId): Promise<PartLine[]> {
  const rows = await database
    .selectFrom('partLine')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(decodePartLine);
}

/**
 * Lists the lines of a task as the screens show them. A line that a note reports is only as synced as that note,
 * and has no `route` once the technician has discarded the note.
 */
export async function listPartLines(database: Database, taskId: TaskId): Promise<WithSyncState<PartLine>[]> {
  const lines = await addSyncStates(
    database,
    { entityType: 'partLine', taskId },
    await listStoredPartLines(database, taskId),
  );
  const notes = lines.some((line) => line.noteId) ? await listNotes(database, taskId) : [];
  return lines.map((line) => {
    if (!line.noteId || line.syncState !== 'synced') return line;
    const note = notes.find(({ id }) => id === line.noteId);
    return note ? { ...line, syncState: note.syncState } : { ...line, route: null };
  });
}

/** Inserts `newLine` and queues its push. */
export async function insertPartLine(transaction: Database, newLine: NewPartLine): Promise<PartLine> {
  const line = { ...newLine, route: null, pushedValues: null, orderedQuantity: 0, quantityAttempt: null, noteId: null };
  await transaction.insertInto('partLine').values(encodePartLine(line)).execute();
  await enqueueOperation(transaction, getPartLineReference(line), 'create');
  return line;
}

/** Changes the row only. A change by the technician goes through `changePartLine`. */
export async function updatePartLine(
  transaction: Database,
  lineId: string,
  changes: Partial<PartLine>,
): Promise<PartLine> {
  const line = { ...(await getPartLine(transaction, lineId)), ...changes };
  await transaction.updateTable('partLine').set(encodePartLine(line)).where('id', '=', lineId).execute();
  return line;
}

/** Applies the technician's `changes` and queues their push. */
export async function changePartLine(
  transaction: Database,
  lineId: string,
  changes: Partial<PartLineValues>,
): Promise<PartLine> {
  const line = await updatePartLine(transaction, lineId, changes);
  await enqueueOperation(transaction, getPartLineReference(line), 'update');
  return line;
}

/** Deletes the row and its outbox operation. */
export async function deletePartLine(transaction: Database, reference: EntityReference): Promise<void> {
  await deleteOperation(transaction, reference);
  await transaction.deleteFrom('partLine').where('id', '=', reference.entityId).execute();
}

/** Shows the line as not sent, because the technician gave up the change of the note with `noteId`. */
export async function clearPartLineRoute(transaction: Database, noteId: string): Promise<void> {
  await transaction.updateTable('partLine').set({ route: null }).where('noteId', '=', noteId).execute();
}

/** Drops the unsent change of a line and restores what the office has. A line that the office never got is deleted. */
export async function discardPartLineChange(transaction: Database, operation: OutboxOperation): Promise<void> {
  const { id, noteId, orderedQuantity, pushedValues } = await getPartLine(transaction, operation.entityId);
  if (operation.attemptCount > 0 && !operation.rejection) {
    // The sales order may have the change already, so a push has to undo it.
    if (pushedValues) await changePartLine(transaction, id, pushedValues);
    else await enqueueOperation(transaction, operation, 'delete');
    return;
  }
  if (!noteId && orderedQuantity === 0) return deletePartLine(transaction, operation);

  const orderedValues: Partial<PartLine> = noteId
    ? {}
    : { kind: 'part', quantity: orderedQuantity, route: 'salesOrder' };
  await updatePartLine(transaction, id, { ...pushedValues, ...orderedValues });
  await deleteOperation(transaction, operation);
}
