import { round, union, without } from 'es-toolkit';

import type { Environment } from './Environment';
import { getEmptyValue } from './getFieldValue';
import type { Field, Values } from './Model';
import { OdooException, VALIDATION_ERROR, VALUE_ERROR } from './OdooException';
import { convertProperties } from './properties';
import { findRecord } from './registry';
import { sanitizeHtml } from './sanitizeHtml';

export const Command = { CREATE: 0, UPDATE: 1, UNLINK: 3, LINK: 4, CLEAR: 5, SET: 6 };

function createValueError(field: Field, value: unknown): OdooException {
  return new OdooException(VALUE_ERROR, `Wrong value for ${field.type} '${field.string}': ${JSON.stringify(value)}`);
}

function convertReference(environment: Environment, field: Field, id: unknown): number {
  if (typeof id !== 'number') throw createValueError(field, id);
  if (findRecord(environment, field.relation, id)) return id;
  throw new OdooException(
    VALIDATION_ERROR,
    `The operation cannot be completed: the record ${id} of '${field.string}' does not exist.`,
  );
}

function applyCommand(field: Field, ids: unknown[], command: unknown): unknown[] {
  const [commandType, id, newIds] = command as [number, number, number[]];
  if (commandType === Command.SET) return newIds;
  if (commandType === Command.CLEAR) return [];
  if (commandType === Command.LINK) return union(ids, [id]);
  if (commandType === Command.UNLINK) return without(ids, id);
  throw createValueError(field, command);
}

function convertMany2many(environment: Environment, field: Field, value: unknown, currentIds: unknown[]): number[] {
  if (!Array.isArray(value)) throw createValueError(field, value);
  const isIdList = value.length > 0 && !Array.isArray(value[0]);
  const ids = isIdList
    ? value
    : value.reduce<unknown[]>((list, command) => applyCommand(field, list, command), currentIds);
  return ids.map((id) => convertReference(environment, field, id)).sort((left, right) => left - right);
}

function convertNumber(field: Field, value: unknown): number {
  const number = Number(value);
  if (Number.isNaN(number)) throw createValueError(field, value);
  if (field.type === 'integer') return Math.trunc(number);
  const scale = field.type === 'monetary' ? 2 : field.digits?.[1];
  return scale === undefined ? number : round(number, scale);
}

function matchFormat(field: Field, value: unknown, pattern: RegExp): string {
  const match = pattern.exec(String(value));
  if (!match) throw createValueError(field, value);
  return match[0];
}

/** Validates a written `value` and returns it as stored. */
export function convertValue(environment: Environment, field: Field, value: unknown, currentValue: unknown): unknown {
  if (value === false || value === null) return getEmptyValue(field);
  switch (field.type) {
    case 'char':
    case 'text':
      return String(value);
    case 'html':
      return sanitizeHtml(String(value));
    case 'boolean':
      return Boolean(value);
    case 'integer':
    case 'float':
    case 'monetary':
      return convertNumber(field, value);
    case 'date':
      return matchFormat(field, value, /^\d{4}-\d\d-\d\d/);
    case 'datetime':
      return matchFormat(field, value, /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
    case 'selection':
      if (field.selection?.some(([key]) => key === value)) return value;
      throw createValueError(field, value);
    case 'binary':
      if (typeof value === 'string' && value.length % 4 === 0 && !/[^\w+/=]/.test(value)) return value || false;
      throw new OdooException('binascii.Error', 'Invalid base64-encoded string');
    case 'many2one':
      return convertReference(environment, field, value);
    case 'many2many':
      return convertMany2many(environment, field, value, (currentValue ?? []) as unknown[]);
    case 'properties':
      return convertProperties(value as Values | Values[]);
    case 'one2many':
    case 'properties_definition':
      return value;
  }
}
