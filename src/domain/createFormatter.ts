import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';

import type { LocalDate, Timestamp } from './time';

/** Formats values for one locale, in the phone's time zone. The examples are for `en-GB`. */
export interface Formatter {
  /** `08:30` */
  formatTime(timestamp: Timestamp): string;
  /** `11 Jan 2027`, or the parts that `options` select. */
  formatDate(date: LocalDate | Timestamp, options?: Intl.DateTimeFormatOptions): string;
  /** `11 Jan 2027, 08:30` */
  formatDateTime(timestamp: Timestamp): string;
  /** `1,234.5` */
  formatNumber(value: number): string;
  /** `1:30` for 1.5 hours. */
  formatHours(hours: number): string;
  /** `900 kB`, `1.2 MB` */
  formatByteCount(byteCount: number): string;
}

// Not dateStyle and timeStyle, which Hermes lacks on some Android versions.
const DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit' };

// Creating an Intl formatter costs far more than using one.
const getNumberFormat = memoize((locale: string) => new Intl.NumberFormat(locale));
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A formatter keeps the time zone in which it was created, so the key includes the current offset.
  const key = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
  const format = dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

export function createFormatter(locale: string): Formatter {
  return {
    formatTime: (timestamp) => getDateTimeFormat(locale, TIME_FORMAT).format(timestamp),
    formatDate: (date, options = DATE_FORMAT) =>
      getDateTimeFormat(locale, options).format(typeof date === 'string' ? parseISO(date) : date),
    formatDateTime: (timestamp) => getDateTimeFormat(locale, { ...DATE_FORMAT, ...TIME_FORMAT }).format(timestamp),
    formatNumber: (value) => getNumberFormat(locale).format(value),
    formatHours(hours) {
      const minuteCount = Math.round(Math.abs(hours) * 60);
      return `${hours < 0 ? '-' : ''}${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
    },
    formatByteCount: (byteCount) =>
      byteCount < 1e6
        ? `${Math.ceil(byteCount / 1e3).toLocaleString(locale)} kB`
        : `${(byteCount / 1e6).toLocaleString(locale, { maximumFractionDigits: 1 })} MB`,
  };
}
