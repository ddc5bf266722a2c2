import { isEqual } from 'es-toolkit';

import type { Database } from '../../database/Database';
import {
  listUnansweredWrites,
  storeUnansweredWrites,
  takeUnansweredWrites,
} from '../../database/outbox/unansweredWrites';
import type { FieldValue } from '../../domain/field';
import type { FieldEdit } from '../../domain/outbox';
import type { UpdatableRecord } from '../../odoo/ServerRecord';

/** An unchanged value that a write sends along. If that write commits late, it undoes any newer answer. */
type RewrittenValue = Pick<FieldEdit, 'entityType' | 'entityId' | 'taskId' | 'field'> & { value: FieldValue };

export function listRewrittenValues(record: UpdatableRecord, sentEdits: FieldEdit[]): RewrittenValue[] {
  const [firstEdit] = sentEdits;
  if (!firstEdit || !record.rewrittenFields) return [];
  const { entityType, entityId, taskId } = firstEdit;
  return record.rewrittenFields
    .filter(({ key }) => !sentEdits.some((edit) => edit.field.key === key))
    .map((field) => ({ entityType, entityId, taskId, field, value: record.values[field.key] ?? null }));
}

/** Records `rewrittenValues` as unanswered before their write, so that a pull notices its late commit. */
export function addUnansweredValues(transaction: Database, rewrittenValues: RewrittenValue[]): Promise<void> {
  return updateAttemptedValues(transaction, rewrittenValues, (values, value) => [...values, value]);
}

/** An unanswered write of all answers lacks the fields that were added since, so its late commit clears them. */
export async function addUnansweredClearings(
  transaction: Database,
  record: UpdatableRecord,
  sentEdits: FieldEdit[],
): Promise<void> {
  const [firstEdit] = sentEdits;
  if (firstEdit?.entityType !== 'worksheet' || !record.rewrittenFields) return;
  const unansweredKeys = [...(await listUnansweredWrites(transaction)), ...sentEdits]
    .filter(({ entityId, attemptedValues }) => entityId === firstEdit.entityId && attemptedValues.length > 0)
    .map(({ field }) => field.key);
  if (unansweredKeys.length === 0) return;
  for (const edit of sentEdits.filter(({ field }) => !unansweredKeys.includes(field.key))) {
    await storeUnansweredWrites(transaction, { ...edit, attemptedValues: [null] }, edit.baseValue);
  }
}

/** Undoes `addUnansweredValues` once the response has arrived. */
export function removeUnansweredValues(transaction: Database, rewrittenValues: RewrittenValue[]): Promise<void> {
  return updateAttemptedValues(transaction, rewrittenValues, (values, value) => {
    const answeredIndex = values.findIndex((candidate) => isEqual(candidate, value));
    return values.filter((_, index) => index !== answeredIndex);
  });
}

async function updateAttemptedValues(
  transaction: Database,
  rewrittenValues: RewrittenValue[],
  update: (attemptedValues: FieldValue[], value: FieldValue) => FieldValue[],
): Promise<void> {
  if (rewrittenValues.length === 0) return;
  const storedWrites = await listUnansweredWrites(transaction);
  for (const { value, ...target } of rewrittenValues) {
    const writes = storedWrites.find(
      ({ entityId, field }) => entityId === target.entityId && field.key === target.field.key,
    );
    const attemptedValues = update(await takeUnansweredWrites(transaction, target), value);
    await storeUnansweredWrites(transaction, { ...target, attemptedValues }, writes ? writes.confirmedValue : value);
  }
}
