import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { RejectedError, RetryableError } from '../OdooError';
import type { CreatedRecord } from '../ServerRecord';
import { callMethod, type MethodCall } from './callMethod';
import { findRecordByExternalId } from './findRecordByExternalId';
import { searchRecords } from './searchRecords';
import { reference } from './valueSchemas';
import { deleteRecord, KEEP_IMAGES_UNCHANGED } from './writeRecord';

/** Odoo never deletes the records of this pseudo-module in an upgrade. */
const EXTERNAL_ID_MODULE = '__import__';

/** Without `mode` and `noupdate` a replay overwrites later edits. Without `tz` datetimes are read as local time. */
const CREATE_ONLY = { mode: 'update', noupdate: true, tz: 'UTC' };

/** `load` reports PostgreSQL's errors as text. These occur when an earlier attempt is still running. */
const TRANSIENT_MESSAGE_PATTERN = /could not serialize access|deadlock detected|could not obtain lock/;

export interface LoadRow {
  /** A local UUID, or another key that is the same in every attempt to create this record. */
  id: string;
  /** Import cells by column. The column `<field>/.id` takes a record id, and `<field>/id` an external id. */
  cells: Record<string, string | number | false>;
}

function getExternalName(id: string): string {
  return `field_service_${id.replace(/\W/g, '_')}`;
}

/** Creates all of `rows` or none, under external ids, so that a replay returns the ids of the existing records. */
export async function loadRecords(
  client: OdooClient,
  model: string,
  rows: LoadRow[],
  context: MethodCall['context'] = {},
): Promise<number[]> {
  if (rows.length === 0) return [];
  const columns = uniq(rows.flatMap((row) => Object.keys(row.cells)));
  const data = rows.map(({ id, cells }) => [
    `${EXTERNAL_ID_MODULE}.${getExternalName(id)}`,
    ...columns.map((column) => (cells[column] === false ? '' : String(cells[column] ?? ''))),
  ]);
  const { ids, messages } = await callMethod(
    client,
    {
      model,
      method: 'load',
      args: [['id', ...columns], data],
      context: { ...CREATE_ONLY, ...KEEP_IMAGES_UNCHANGED, ...context },
    },
    z.object({
      ids: z.union([z.array(z.number()).length(rows.length), z.literal(false)]),
      messages: z.array(z.object({ message: z.string() })),
    }),
  );
  if (ids) return ids;

  const message = uniq(messages.map((entry) => entry.message)).join('\n');
  if (TRANSIENT_MESSAGE_PATTERN.test(message)) {
    throw new RetryableError('serverBusy', `load on model ${model} met a concurrent transaction`);
  }
  throw new RejectedError({ reason: 'server', message });
}

/** Finds the record that `loadRecords` created for `id`. */
export async function findCreatedRecord(client: OdooClient, id: string): Promise<CreatedRecord | null> {
  const record = await findRecordByExternalId(client, EXTERNAL_ID_MODULE, getExternalName(id));
  if (!record) return null;
  return { serverId: record.id, deleteUnlessEdited: () => deleteUnlessEdited(client, record.model, record.id) };
}

async function deleteUnlessEdited(client: OdooClient, model: string, serverId: number): Promise<void> {
  const authorsSchema = z.object({ create_uid: reference, write_uid: reference });
  const [record] = await searchRecords(client, { model, domain: [['id', '=', serverId]] }, authorsSchema);
  if (record && record.write_uid.id === record.create_uid.id) await deleteRecord(client, model, serverId);
}
