import { z } from 'zod';

import type { Choice, FieldType, FieldValue } from '../../domain/field';
import { parseResponseValue } from '../client/parseResponseValue';
import { allowEmpty, datetime, formatDatetime, namedRecord, optionalHtml, optionalText } from './valueSchemas';

/** Odoo stores an unanswered number as 0. */
const optionalNumber = allowEmpty(z.number().transform((value) => value || null));

/** The value of a file is read from its attachment, and the rows of a one2many field are records of their own. */
const noValue = z
  .unknown()
  .nonoptional()
  .transform(() => null);

const REPLACE_LINKS_COMMAND = 6;

export const VALUE_SCHEMAS: Record<FieldType, z.ZodType<FieldValue>> = {
  text: optionalText,
  multiline: optionalText,
  html: optionalHtml,
  integer: optionalNumber,
  float: optionalNumber,
  monetary: optionalNumber,
  duration: optionalNumber,
  boolean: z.boolean(),
  date: allowEmpty(z.iso.date()),
  datetime: allowEmpty(datetime),
  selection: optionalText,
  many2one: allowEmpty(namedRecord),
  many2many: allowEmpty(z.array(namedRecord).transform((choices) => (choices.length > 0 ? choices : null))),
  image: noValue,
  file: noValue,
  signature: noValue,
  one2many: noValue,
  unsupported: noValue,
};

/** Converts a value of `web_search_read` or `web_save`. */
export function decodeValue(type: FieldType, serverValue: unknown): FieldValue {
  return parseResponseValue(VALUE_SCHEMAS[type], serverValue);
}

/** Converts a value, other than a file, for `web_save`. */
export function encodeValue(type: FieldType, value: FieldValue): unknown {
  if (type === 'many2many') return [[REPLACE_LINKS_COMMAND, 0, ((value ?? []) as Choice[]).map((choice) => choice.id)]];
  if (value === null) return false;
  if (type === 'many2one') return (value as Choice).id;
  if (type === 'datetime') return formatDatetime(value as number);
  return value;
}
