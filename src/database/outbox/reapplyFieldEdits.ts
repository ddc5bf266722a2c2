import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import { isEditableEntity } from '../../domain/outbox';
import type { Database } from '../Database';
import { findFieldEdit, listFieldEdits, storeFieldEdit } from './fieldEdits';
import { findLocalRecord, writeLocalValues } from './localRecords';
import { enqueueOperation, findOperation, listOperations } from './operations';
import { listUnansweredWrites, storeUnansweredWrites, type UnansweredWrites } from './unansweredWrites';

/**
 * Restores the unsynced values in rows that a pull has just overwritten with the server's.
 * Call it last in every transaction that stores tasks, worksheets, worksheet rows, time entries, notes or attachments.
 */
export async function reapplyFieldEdits(transaction: Database): Promise<void> {
  for (const writes of await listUnansweredWrites(transaction)) await detectLateCommit(transaction, writes);

  for (const operation of (await listOperations(transaction)).filter(isEditableEntity)) {
    const edits = await listFieldEdits(transaction, operation);
    const localValues = Object.fromEntries(edits.map((edit) => [edit.field.key, edit.localValue]));
    if (edits.length > 0) await writeLocalValues(transaction, operation, localValues);
  }
}

/**
 * Raises a conflict when the server has gone back to a value that we sent without a response. Either that request
 * committed late or a colleague chose the same value, and only the technician can tell.
 */
async function detectLateCommit(transaction: Database, writes: UnansweredWrites): Promise<void> {
  const { field, attemptedValues, confirmedValue } = writes;
  const record = await findLocalRecord(transaction, writes);
  const isDeleted = (await findOperation(transaction, writes))?.operationType === 'delete';
  if (!record || isDeleted || (await findFieldEdit(transaction, writes, field.key))) return;

  const serverValue = record.values[field.key] ?? null;
  if (areValuesEquivalent(field, serverValue, confirmedValue)) return;
  if (!attemptedValues.some((value) => areValuesEquivalent(field, serverValue, value))) {
    return storeUnansweredWrites(transaction, { ...writes, attemptedValues: [] }, serverValue);
  }

  await enqueueOperation(transaction, writes, 'update');
  await storeFieldEdit(transaction, {
    ...writes,
    baseValue: confirmedValue,
    localValue: confirmedValue,
    attemptedValues: [],
    conflict: { serverValue },
  });
}
