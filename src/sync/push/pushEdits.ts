import { isEqual } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { closeFieldEdit } from '../../database/outbox/editRecord';
import { findFieldEdit, listFieldEdits, storeFieldEdit } from '../../database/outbox/fieldEdits';
import { findOperation } from '../../database/outbox/operations';
import { findSignature } from '../../database/signatures';
import type { FieldValue, FieldValues } from '../../domain/field';
import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import { addAttemptedValue, rebaseEdit, removeAttemptedValue } from '../../domain/merge/attemptedValues';
import { mergeField } from '../../domain/merge/mergeField';
import type { EditableEntityType, EntityReference, FieldEdit } from '../../domain/outbox';
import { isSignatureEdit } from '../../domain/taskOutbox';
import type { Signature } from '../../domain/worksheet/worksheet';
import { RejectedError } from '../../odoo/OdooError';
import type { UpdatableRecord } from '../../odoo/ServerRecord';
import {
  addUnansweredClearings,
  addUnansweredValues,
  listRewrittenValues,
  removeUnansweredValues,
} from './rewrittenFields';

interface EditTarget {
  reference: EntityReference<EditableEntityType>;
  /** Re-reads the record. It must read at least `fieldKeys`. */
  openRecord(fieldKeys: string[]): Promise<UpdatableRecord | null>;
  /** The customer's signature is held back unless it is this one. */
  verifiedSignature?: Signature | null;
}

/** Updates one record through the three-way merge: re-read, store the conflicts, send the rest. */
export async function pushEdits(database: Database, target: EditTarget): Promise<void> {
  const fieldKeys = (await listSendableEdits(database, target)).map((edit) => edit.field.key);
  if (fieldKeys.length === 0) return;
  const record = await target.openRecord(fieldKeys);
  if (!record) throw new RejectedError({ reason: 'deletedOnServer' });

  const sentEdits = await database.transaction().execute(async (transaction) => {
    // The technician may have edited the record during the read.
    const edits = (await listSendableEdits(transaction, target)).filter((edit) => fieldKeys.includes(edit.field.key));
    const mergedEdits = await mergeEdits(transaction, edits, record.values);
    await addUnansweredClearings(transaction, record, mergedEdits);
    await addUnansweredValues(transaction, listRewrittenValues(record, mergedEdits));
    return mergedEdits;
  });
  if (sentEdits.length === 0) return;

  const storedValues = await record.updateRecord(
    Object.fromEntries(sentEdits.map((edit) => [edit.field.key, edit.localValue])),
  );
  const storedEdits = sentEdits.filter((edit) => !isValueDropped(edit, storedValues[edit.field.key] ?? null));
  await database.transaction().execute(async (transaction) => {
    await removeUnansweredValues(transaction, listRewrittenValues(record, sentEdits));
    for (const edit of storedEdits) await acknowledgeEdit(transaction, edit, storedValues[edit.field.key] ?? null);
  });
  if (storedEdits.length < sentEdits.length) throw new RejectedError({ reason: 'notConfirmed' });
}

/** Odoo reports no error for a property that the office has removed since the re-read. */
function isValueDropped({ field, localValue }: FieldEdit, storedValue: FieldValue): boolean {
  return areValuesEquivalent(field, storedValue, null) && !areValuesEquivalent(field, localValue, null);
}

async function listSendableEdits(
  database: Database,
  { reference, verifiedSignature }: EditTarget,
): Promise<FieldEdit[]> {
  if ((await findOperation(database, reference))?.operationType !== 'update') return [];
  const signature = await findSignature(database, reference.taskId);
  const heldSignature = isEqual(signature, verifiedSignature) ? null : signature;
  const edits = await listFieldEdits(database, reference);
  return edits.filter((edit) => !edit.conflict && !isSignatureEdit(heldSignature, edit));
}

/** Returns the edits to send, each stored as attempted, so that our own write is no conflict if its response is lost. */
async function mergeEdits(transaction: Database, edits: FieldEdit[], serverValues: FieldValues): Promise<FieldEdit[]> {
  const sentEdits: FieldEdit[] = [];
  for (const edit of edits) {
    const serverValue = serverValues[edit.field.key] ?? null;
    switch (mergeField(edit, serverValue)) {
      case 'conflict':
        await storeFieldEdit(transaction, { ...edit, conflict: { serverValue } });
        break;
      case 'acknowledge':
        await closeFieldEdit(transaction, rebaseEdit(edit, serverValue), chooseFinalValue(edit, serverValue));
        break;
      case 'send':
        await storeFieldEdit(transaction, addAttemptedValue(rebaseEdit(edit, serverValue)));
        sentEdits.push(edit);
    }
  }
  return sentEdits;
}

/** Acknowledges the value that was sent. A newer local value stays pending, with `storedValue` as its base. */
async function acknowledgeEdit(transaction: Database, sentEdit: FieldEdit, storedValue: FieldValue): Promise<void> {
  const currentEdit = await findFieldEdit(transaction, sentEdit, sentEdit.field.key);
  if (!currentEdit) return;
  const edit = { ...removeAttemptedValue(currentEdit, sentEdit.localValue), baseValue: storedValue };
  if (isEqual(edit.localValue, sentEdit.localValue)) {
    await closeFieldEdit(transaction, edit, chooseFinalValue(edit, storedValue));
  } else {
    await storeFieldEdit(transaction, edit);
  }
}

/** Keeps an equivalent local value that says more than the server's: a typed 0, or a file with its local name. */
function chooseFinalValue({ field, localValue }: FieldEdit, serverValue: FieldValue): FieldValue {
  const isLessDetailed = serverValue === null || typeof serverValue === 'object';
  return isLessDetailed && areValuesEquivalent(field, localValue, serverValue) ? localValue : serverValue;
}
