import { createFormatter } from '../createFormatter';
import type { FieldValue } from '../field';
import { convertHtmlToText } from '../html/convertHtmlToText';
import { editHtmlText } from '../html/editHtmlText';
import { formatDecimal, isAmbiguousDecimal, parseDecimal } from '../parseDecimal';
import type { TemplateField } from './template';

/** Odoo stores an integer in 32 bits. */
const MAX_INTEGER = 2 ** 31 - 1;

type TypedField = Pick<TemplateField, 'type' | 'widget'>;

export type InputError = 'invalidNumber' | 'ambiguousNumber' | 'invalidInteger' | 'integerTooLarge' | 'invalidDuration';

export interface ParsedAnswer {
  /** `null` after an error, so that a number which the screen no longer shows is not sent. */
  value: FieldValue;
  inputError?: InputError;
}

/** Returns the text with which the editing of `value` starts. */
export function formatAnswerText({ type, widget }: TypedField, value: FieldValue, locale: string): string {
  if (typeof value === 'string') return type === 'html' ? convertHtmlToText(value) : value;
  if (typeof value !== 'number') return '';
  if (type === 'duration') return createFormatter(locale).formatHours(value);
  return formatDecimal(widget === 'percentage' ? value * 100 : value, locale);
}

/** @param initialValue The value before the editing started. An HTML answer keeps its markup. */
export function parseAnswerText(
  field: TypedField,
  text: string,
  initialValue: FieldValue,
  locale: string,
): ParsedAnswer {
  if (field.type === 'html') {
    return { value: editHtmlText(typeof initialValue === 'string' ? initialValue : '', text) || null };
  }
  if (text.trim() === '') return { value: null };
  if (field.type === 'text') return { value: text.trim() };
  if (field.type === 'multiline') return { value: text };
  if (field.type !== 'duration') return parseNumber(field, text, locale);

  const hours = parseHours(text.trim(), locale);
  return hours === null ? { value: null, inputError: 'invalidDuration' } : { value: hours };
}

function parseNumber({ type, widget }: TypedField, text: string, locale: string): ParsedAnswer {
  const isAmbiguous = isAmbiguousDecimal(text, locale);
  if (isAmbiguous && type !== 'integer') return { value: null, inputError: 'ambiguousNumber' };
  // In an integer, the ambiguous separator can only be a group separator.
  const value = parseDecimal(isAmbiguous ? text.replace(/[.,]/, '') : text, locale);
  if (type === 'integer' && !Number.isInteger(value)) return { value: null, inputError: 'invalidInteger' };
  if (value === null) return { value: null, inputError: 'invalidNumber' };
  if (type === 'integer' && Math.abs(value) > MAX_INTEGER) return { value: null, inputError: 'integerTooLarge' };
  return { value: widget === 'percentage' ? Number((value / 100).toPrecision(15)) : value };
}

/** Reads `1:30`, `1h30`, `90 min` and `1.5` as 1.5 hours. */
function parseHours(text: string, locale: string): number | null {
  const clockMatch = /^(-?)(\d{0,6}) ?[:h] ?([0-5]?\d)? ?(min|m|h)?$/i.exec(text);
  if (clockMatch && /\d/.test(text)) {
    const [, sign, hours, minutes = '0'] = clockMatch;
    return (sign ? -1 : 1) * (Number(hours) + Number(minutes) / 60);
  }
  const minutesMatch = /^(\d{1,6}) ?(min|m)$/i.exec(text);
  return minutesMatch ? Number(minutesMatch[1]) / 60 : parseDecimal(text.replace(/h$/i, ''), locale);
}
