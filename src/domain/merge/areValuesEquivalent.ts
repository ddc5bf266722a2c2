import type { Choice, FieldDefinition, FieldValue } from '../field';
import { normalizeHtml } from '../html/normalizeHtml';
import type { StoredFile } from '../storedFile';
import { SECOND_MS } from '../time';

type ComparedField = Pick<FieldDefinition, 'type' | 'decimalDigitCount'>;

const MAX_DECIMAL_DIGIT_COUNT = 9;

/** Rounds half away from zero after removing the binary representation error, as Odoo's `float_round` does. */
function roundNumber(value: number, decimalDigitCount: number): number {
  const scaledValue = Number((Math.abs(value) * 10 ** decimalDigitCount).toPrecision(15));
  return Math.sign(value) * Math.round(scaledValue);
}

/** Returns a key that is the same for values that the server stores alike. `null` stands for every empty value. */
function normalizeValue(field: ComparedField, value: FieldValue): boolean | number | string | null {
  if (value === null) return null;
  if (Array.isArray(value))
    return (
      value
        .map(({ id }) => JSON.stringify(id))
        .sort()
        .join() || null
    );
  if (typeof value === 'object') return (value as StoredFile).checksum ?? (value as Choice).id;
  if (typeof value === 'boolean') return value || null;

  if (typeof value === 'string') {
    if (field.type === 'html') return normalizeHtml(value);
    return value.trim() === '' ? null : value.replace(/\r\n/g, '\n');
  }
  if (field.type === 'selection') return value;
  if (field.type === 'datetime') return Math.floor(value / SECOND_MS);
  return roundNumber(value, field.decimalDigitCount ?? MAX_DECIMAL_DIGIT_COUNT) || null;
}

/** Compares two values as the server stores them: an empty number equals 0, and HTML equals its sanitized form. */
export function areValuesEquivalent(field: ComparedField, first: FieldValue, second: FieldValue): boolean {
  return first === second || normalizeValue(field, first) === normalizeValue(field, second);
}
