import { add } from 'date-fns/add';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isSubset, mapValues } from 'es-toolkit';

import { getLocalDate, isLocalDate } from '../localDate';
import type { Timestamp } from '../time';
import { EvaluationError, requireNumber, type PythonDict } from './pythonValue';

// A date is the string `YYYY-MM-DD` and a datetime the string `YYYY-MM-DD HH:MM:SS` in UTC, like the value of a field.
// A `relativedelta` or `timedelta` is the dict of its keyword arguments.

const DATETIME_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?: (\d\d):(\d\d):(\d\d))?$/;
/** In the order of the groups of `DATETIME_PATTERN`. */
const FORMAT_DIRECTIVES = ['%Y', '%m', '%d', '%H', '%M', '%S'];
const DELTA_UNITS = ['years', 'months', 'weeks', 'days'];

/** Returns the names under which Odoo's web client provides the current date and time. */
export function createDateScope(now: Timestamp): PythonDict {
  const today = getLocalDate(now);
  return { today, current_date: today, now: serializeDateTime(now) };
}

export function serializeDateTime(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}

/** Python's `strftime`. */
export function applyDateFormat(date: string, format: string): string {
  const parts = DATETIME_PATTERN.exec(date)?.slice(1);
  if (!parts) throw new EvaluationError(`value ${date} is not a date`);
  return format.replace(/%./g, (directive) => {
    if (!FORMAT_DIRECTIVES.includes(directive)) throw new EvaluationError(`directive ${directive} is not supported`);
    return parts[FORMAT_DIRECTIVES.indexOf(directive)] ?? '00';
  });
}

export function addDateDelta(date: string, delta: PythonDict, sign: 1 | -1): string {
  const result = add(
    parseISO(date),
    mapValues(delta, (amount) => sign * requireNumber(amount)),
  );
  if (!isLocalDate(date) || !isSubset(DELTA_UNITS, Object.keys(delta)) || !isValid(result)) {
    throw new EvaluationError(`delta ${JSON.stringify(delta)} cannot be added to ${date}`);
  }
  return getLocalDate(result.getTime());
}
