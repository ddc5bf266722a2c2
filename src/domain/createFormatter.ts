import { parseISO } from 'date-fns/parseISO';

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

export function createFormatter(locale: string): Formatter {
  return {
    formatTime: (timestamp) => new Date(timestamp).toLocaleTimeString(locale, TIME_FORMAT),
    formatDate: (date, options = DATE_FORMAT) =>
      (typeof date === 'string' ? parseISO(date) : new Date(date)).toLocaleDateString(locale, options),
    formatDateTime: (timestamp) => new Date(timestamp).toLocaleString(locale, { ...DATE_FORMAT, ...TIME_FORMAT }),
    formatNumber: (value) => value.toLocaleString(locale),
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
