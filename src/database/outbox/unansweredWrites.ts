import type { FieldValue } from '../../domain/field';
import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import { isSameEntity, type FieldEdit } from '../../domain/outbox';
import type { Database } from '../Database';
import { decodeJson, encodeJson } from '../tables/columnTypes';

/** A request that timed out can commit after later ones. These values identify such a write when a pull meets it. */
export interface UnansweredWrites extends Omit<FieldEdit, 'baseValue' | 'localValue' | 'conflict'> {
  /** The value that the field should keep. */
  confirmedValue: FieldValue;
}

export async function listUnansweredWrites(database: Database): Promise<UnansweredWrites[]> {
  const rows = await database.selectFrom('unansweredWrite').selectAll().execute();
  return rows.map(({ entityType, entityId, taskId, field, attemptedValues, confirmedValue }) => ({
    entityType,
    entityId,
    taskId,
    field: decodeJson(field),
    attemptedValues: decodeJson(attemptedValues),
    confirmedValue: decodeJson(confirmedValue),
  }));
}

/** Whether this phone sent `value` for the field of `edit` and got no response. */
export async function isUnansweredValue(database: Database, edit: FieldEdit, value: FieldValue): Promise<boolean> {
  return (await listUnansweredWrites(database))
    .filter((writes) => isSameEntity(writes, edit) && writes.field.key === edit.field.key)
    .flatMap(({ attemptedValues }) => attemptedValues)
    .some((attemptedValue) => areValuesEquivalent(edit.field, attemptedValue, value));
}

/** Deletes the unanswered writes of one field and returns their values. */
export async function takeUnansweredWrites(
  transaction: Database,
  { entityType, entityId, field }: Pick<FieldEdit, 'entityType' | 'entityId' | 'field'>,
): Promise<FieldValue[]> {
  const rows = await transaction
    .deleteFrom('unansweredWrite')
    .where('entityType', '=', entityType)
    .where('entityId', '=', entityId)
    .where('fieldKey', '=', field.key)
    .returning('attemptedValues')
    .execute();
  return rows.flatMap((row) => decodeJson(row.attemptedValues));
}

/** Adds `writes.attemptedValues` to those already stored for the field, and updates its `confirmedValue`. */
export async function storeUnansweredWrites(
  transaction: Database,
  writes: Omit<UnansweredWrites, 'confirmedValue'>,
  confirmedValue: FieldValue,
): Promise<void> {
  const { entityType, entityId, taskId, field } = writes;
  const attemptedValues = [...(await takeUnansweredWrites(transaction, writes)), ...writes.attemptedValues];
  if (attemptedValues.length === 0) return;
  await transaction
    .insertInto('unansweredWrite')
    .values({
      entityType,
      entityId,
      taskId,
      fieldKey: field.key,
      field: encodeJson(field),
      attemptedValues: encodeJson(attemptedValues),
      confirmedValue: encodeJson(confirmedValue),
    })
    .execute();
}
