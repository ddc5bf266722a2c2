import { isEqual, pick } from 'es-toolkit';

import type { FieldDefinition, FieldValue } from '../../domain/field';
import type { CreatedEntityType, EditableEntityType, EntityReference, FieldEdit } from '../../domain/outbox';
import type { Database } from '../Database';
import { deleteFieldEdit, findFieldEdit, hasFieldEdits, listFieldEdits, storeFieldEdit } from './fieldEdits';
import { deleteLocalRecord, writeLocalValues } from './localRecords';
import { acknowledgeOperation, enqueueOperation, findOperation } from './operations';
import { storeUnansweredWrites } from './unansweredWrites';

export interface FieldChange {
  field: FieldDefinition;
  /** The value that the screen showed before the change. A pull may have stored a newer one that nobody saw. */
  baseValue: FieldValue;
  localValue: FieldValue;
}

/** Applies the technician's `change` to the row and queues it for the three-way merge. */
export async function editRecord(
  transaction: Database,
  reference: EntityReference<EditableEntityType>,
  { field, baseValue, localValue }: FieldChange,
): Promise<void> {
  if (isEqual(baseValue, localValue)) return;
  await writeLocalValues(transaction, reference, { [field.key]: localValue });
  await enqueueOperation(transaction, reference, 'update');
  const earlierEdit = await findFieldEdit(transaction, reference, field.key);
  // An unsent create will carry the new value, except that of a worksheet row, which cannot carry every type.
  if (!earlierEdit && reference.entityType !== 'worksheetRow' && (await isUnsentCreate(transaction, reference))) return;

  const edit: FieldEdit = {
    ...(earlierEdit ?? { ...reference, baseValue, attemptedValues: [], conflict: null }),
    field: pick(field, ['key', 'label', 'type', 'options', 'decimalDigitCount']),
    localValue,
  };
  const isReverted = isEqual(edit.baseValue, localValue) && edit.attemptedValues.length === 0 && !edit.conflict;
  await (isReverted ? closeFieldEdit(transaction, edit, localValue) : storeFieldEdit(transaction, edit));
}

/** Deletes a record. If it may exist on the server, its row stays as a tombstone until it is deleted there too. */
export async function deleteRecord(
  transaction: Database,
  reference: EntityReference<CreatedEntityType>,
): Promise<void> {
  if (await isUnsentCreate(transaction, reference)) return deleteLocalRecord(transaction, reference);

  await enqueueOperation(transaction, reference, 'delete');
  for (const edit of await listFieldEdits(transaction, reference)) {
    await storeFieldEdit(transaction, { ...edit, conflict: null });
  }
}

/** Ends `edit` with `finalValue` in the row, and ends the record's update if no other edit is left. */
export async function closeFieldEdit(transaction: Database, edit: FieldEdit, finalValue: FieldValue): Promise<void> {
  await writeLocalValues(transaction, edit, { [edit.field.key]: finalValue });
  await storeUnansweredWrites(transaction, edit, finalValue);
  await deleteFieldEdit(transaction, edit);

  const operation = await findOperation(transaction, edit);
  if (operation?.operationType === 'update' && !(await hasFieldEdits(transaction, edit))) {
    await acknowledgeOperation(transaction, operation);
  }
}

/** Ends `edit` without sending it, and restores the last known server value. */
export async function revertFieldEdit(transaction: Database, edit: FieldEdit): Promise<void> {
  await closeFieldEdit(transaction, edit, edit.conflict ? edit.conflict.serverValue : edit.baseValue);
}

async function isUnsentCreate(database: Database, reference: EntityReference): Promise<boolean> {
  const operation = await findOperation(database, reference);
  return operation?.operationType === 'create' && operation.attemptCount === 0;
}
