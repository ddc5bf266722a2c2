import { sql, type SelectQueryBuilder } from 'kysely';

import type { EditableEntityType, EntityReference, FieldEdit } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import type { Database, Tables } from '../Database';
import { decodeJson, encodeJson } from '../tables/columnTypes';

type EditedRecord = EntityReference<EditableEntityType>;

function decodeFieldEdit(row: Tables['fieldEdit']): FieldEdit {
  return {
    entityType: row.entityType,
    entityId: row.entityId,
    taskId: row.taskId,
    field: decodeJson(row.field),
    baseValue: decodeJson(row.baseValue),
    localValue: decodeJson(row.localValue),
    attemptedValues: decodeJson(row.attemptedValues),
    conflict: row.conflictingValue && { serverValue: decodeJson(row.conflictingValue) },
  };
}

function selectFieldEdits(
  database: Database,
  { entityType, entityId }: EditedRecord,
): SelectQueryBuilder<Tables, 'fieldEdit', Tables['fieldEdit']> {
  return database
    .selectFrom('fieldEdit')
    .selectAll()
    .where('entityType', '=', entityType)
    .where('entityId', '=', entityId);
}

/** Lists the edits of one record, oldest first. */
export async function listFieldEdits(database: Database, record: EditedRecord): Promise<FieldEdit[]> {
  const rows = await selectFieldEdits(database, record)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(decodeFieldEdit);
}

export async function hasFieldEdits(database: Database, record: EditedRecord): Promise<boolean> {
  return (await selectFieldEdits(database, record).limit(1).executeTakeFirst()) !== undefined;
}

export async function findFieldEdit(
  database: Database,
  record: EditedRecord,
  fieldKey: string,
): Promise<FieldEdit | null> {
  const row = await selectFieldEdits(database, record).where('fieldKey', '=', fieldKey).executeTakeFirst();
  return row ? decodeFieldEdit(row) : null;
}

/** Lists the edits of every record of a task, oldest first. */
export async function listTaskFieldEdits(database: Database, taskId: TaskId): Promise<FieldEdit[]> {
  const rows = await database
    .selectFrom('fieldEdit')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(decodeFieldEdit);
}

/** Lists the edits that have a `conflict`, oldest first. */
export async function listConflicts(database: Database): Promise<FieldEdit[]> {
  const rows = await database
    .selectFrom('fieldEdit')
    .selectAll()
    .where('conflictingValue', 'is not', null)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(decodeFieldEdit);
}

/** Inserts or replaces `edit`. Its record must have an outbox operation. */
export async function storeFieldEdit(transaction: Database, edit: FieldEdit): Promise<void> {
  const { entityType, entityId, taskId, field, conflict } = edit;
  const columns = {
    field: encodeJson(field),
    baseValue: encodeJson(edit.baseValue),
    localValue: encodeJson(edit.localValue),
    attemptedValues: encodeJson(edit.attemptedValues),
    conflictingValue: conflict && encodeJson(conflict.serverValue),
  };
  await transaction
    .insertInto('fieldEdit')
    .values({ entityType, entityId, taskId, fieldKey: field.key, ...columns })
    .onConflict((keyConflict) => keyConflict.doUpdateSet(columns))
    .execute();
}

export async function deleteFieldEdit(transaction: Database, edit: FieldEdit): Promise<void> {
  await transaction
    .deleteFrom('fieldEdit')
    .where('entityType', '=', edit.entityType)
    .where('entityId', '=', edit.entityId)
    .where('fieldKey', '=', edit.field.key)
    .execute();
}
