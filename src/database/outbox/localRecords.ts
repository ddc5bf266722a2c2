import { sql } from 'kysely';

import type { FieldDefinition, FieldType, FieldValue, FieldValues } from '../../domain/field';
import type { CreatedEntityType, EditableEntityType, EntityReference } from '../../domain/outbox';
import { RECORD_FIELDS } from '../../domain/recordFields';
import type { SqliteValue } from '../../platform/SqliteConnection';
import type { Database } from '../Database';
import { deleteOperation } from './operations';

// An entity type is also the name of its table. A worksheet and its rows keep their fields in one JSON column.
// The other tables have one column for each of their RECORD_FIELDS.

type Row = Record<string, SqliteValue>;

const JSON_FIELD_TYPES: FieldType[] = ['many2one', 'file', 'signature'];

export interface LocalRecord {
  serverId: number | null;
  values: FieldValues;
}

function decodeColumn({ type }: FieldDefinition, column: SqliteValue): FieldValue {
  if (JSON_FIELD_TYPES.includes(type)) return JSON.parse(String(column)) as FieldValue;
  return type === 'boolean' ? column === 1 : column;
}

function encodeColumn({ type }: FieldDefinition, value: FieldValue): SqliteValue {
  if (JSON_FIELD_TYPES.includes(type)) return JSON.stringify(value);
  return type === 'boolean' ? Number(value) : (value as SqliteValue);
}

function decodeRow(entityType: EditableEntityType, row: Row): FieldValues {
  if (entityType === 'worksheet' || entityType === 'worksheetRow') {
    return JSON.parse(String(row.fieldValues)) as FieldValues;
  }
  const fields = Object.values(RECORD_FIELDS[entityType]);
  return Object.fromEntries(fields.map((field) => [field.key, decodeColumn(field, row[field.key] ?? null)]));
}

function encodeRow(entityType: EditableEntityType, values: FieldValues): Row {
  if (entityType === 'worksheet' || entityType === 'worksheetRow') return { fieldValues: JSON.stringify(values) };
  const fields = Object.values(RECORD_FIELDS[entityType]);
  return Object.fromEntries(fields.map((field) => [field.key, encodeColumn(field, values[field.key] ?? null)]));
}

export async function findLocalRecord(
  database: Database,
  { entityType, entityId }: EntityReference<EditableEntityType>,
): Promise<LocalRecord | null> {
  const row = await database.selectFrom(entityType).selectAll().where('id', '=', entityId).executeTakeFirst();
  return row ? { serverId: row.serverId ?? null, values: decodeRow(entityType, row) } : null;
}

export async function getLocalRecord(
  database: Database,
  reference: EntityReference<EditableEntityType>,
): Promise<LocalRecord> {
  const record = await findLocalRecord(database, reference);
  if (!record) throw new RangeError(`no ${reference.entityType} has entityId ${reference.entityId}`);
  return record;
}

/** Changes the row only. An edit that has to reach the server goes through `editRecord`. */
export async function writeLocalValues(
  transaction: Database,
  reference: EntityReference<EditableEntityType>,
  changedValues: FieldValues,
): Promise<void> {
  const { values } = await getLocalRecord(transaction, reference);
  const row = encodeRow(reference.entityType, { ...values, ...changedValues });
  const assignments = Object.entries(row).map(([column, value]) => sql`${sql.id(column)} = ${value}`);
  await sql`
    UPDATE ${sql.table(reference.entityType)} SET ${sql.join(assignments)} WHERE id = ${reference.entityId}
  `.execute(transaction);
}

export async function setServerId(
  database: Database,
  { entityType, entityId }: EntityReference<CreatedEntityType>,
  serverId: number | null,
): Promise<void> {
  await database.updateTable(entityType).set({ serverId }).where('id', '=', entityId).execute();
}

/** Deletes the row and its outbox operation. A deletion that has to reach the server goes through `deleteRecord`. */
export async function deleteLocalRecord(
  transaction: Database,
  reference: EntityReference<CreatedEntityType>,
): Promise<void> {
  await deleteOperation(transaction, reference);
  await transaction.deleteFrom(reference.entityType).where('id', '=', reference.entityId).execute();
}
