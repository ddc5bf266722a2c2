import { textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';

import { formatDatetime, parseDatetime } from '../orm/datetime';
import type { Environment } from '../orm/Environment';
import type { Values } from '../orm/Model';
import { filterRecords } from '../orm/registry';
import { createRecord } from '../orm/writeRecords';

/** Converts a value for a write: `undefined` is left out, and `null` empties the field. */
export function encodeOptional<Value>(value: Value | null | undefined, encode: (value: Value) => unknown): unknown {
  return value === undefined || value === null ? value : encode(value);
}

export function encodeTimestamp(timestamp: number | null | undefined): unknown {
  return encodeOptional(timestamp, formatDatetime);
}

export function decodeTimestamp(value: unknown): number | null {
  return typeof value === 'string' ? parseDatetime(value) : null;
}

export function decodeText(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

export function decodeId(value: unknown): number | null {
  return typeof value === 'number' ? value : null;
}

export function getIdByName(environment: Environment, modelName: string, name: string): number {
  const [record] = filterRecords(environment, modelName, (candidate) => candidate.name === name);
  if (!record) throw new RangeError(`no ${modelName} record has name ${JSON.stringify(name)}`);
  return record.id;
}

/** Returns the id of the record that has `values`, which it creates if there is none. */
export function ensureRecord(environment: Environment, modelName: string, values: Values): number {
  const [record] = filterRecords(environment, modelName, (candidate) =>
    Object.entries(values).every(([fieldName, value]) => candidate[fieldName] === value),
  );
  return record?.id ?? createRecord(environment, modelName, values);
}

export function extractText(html: unknown): string {
  return textContent(parseDocument(String(html).replace(/<br>|<\/p><p>/g, '\n')));
}
