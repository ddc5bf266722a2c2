import { parseDecimal } from './parseDecimal';
import { HOUR_MS, MINUTE_MS } from './time';

/** A duration as it is typed. An empty part counts as 0. */
export interface DurationText {
  hours: string;
  minutes: string;
}

export const EMPTY_DURATION_TEXT: DurationText = { hours: '', minutes: '' };

export function formatDurationText(hours: number): DurationText {
  const minuteCount = Math.round(hours * 60);
  return { hours: String(Math.trunc(minuteCount / 60)), minutes: String(minuteCount % 60) };
}

/** Returns milliseconds, or `null` when a part is negative or not a number. */
export function parseDurationText(text: DurationText, locale: string): number | null {
  const hours = parseDecimal(text.hours.trim() || '0', locale);
  const minutes = parseDecimal(text.minutes.trim() || '0', locale);
  if (hours === null || minutes === null || hours < 0 || minutes < 0) return null;
  return hours * HOUR_MS + minutes * MINUTE_MS;
}
