import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, TimeRange, Timestamp } from './time';

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text);
}

/** Returns the date of `timestamp` in the phone's time zone. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount).getTime());
}

/** Returns the interval of `date` in the phone's time zone: 23 or 25 hours on a daylight saving transition. */
export function getDayRange(date: LocalDate): TimeRange {
  return { start: parseISO(date).getTime(), end: parseISO(addLocalDays(date, 1)).getTime() };
}
