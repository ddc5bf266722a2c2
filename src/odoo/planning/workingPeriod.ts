import { round, sumBy } from 'es-toolkit';

import { getDayRange, getLocalDate } from '../../domain/localDate';
import { HOUR_MS, SECOND_MS, type TimeRange } from '../../domain/time';
import type { TimeEntry } from '../../domain/timeEntry';
import { datetime, formatDatetime } from '../orm/valueSchemas';

/** What a shift bills. `hours` is less than the interval when the work had breaks. */
export interface WorkingPeriod extends TimeRange {
  hours: number;
}

const PERIOD_PATTERN = /(\d[\d-]+ [\d:]+) – (\d[\d-]+ [\d:]+) UTC, ([\d.]+) h/;

/** Returns the period that covers `timeEntries`, or `plannedPeriod` when there are none. */
export function getWorkingPeriod(
  timeEntries: Pick<TimeEntry, 'date' | 'hours' | 'startedAt'>[],
  plannedPeriod: WorkingPeriod,
): WorkingPeriod {
  if (timeEntries.length === 0) return plannedPeriod;
  const timedEntries = timeEntries.filter(
    ({ startedAt, date }) => startedAt !== null && getLocalDate(startedAt) === date,
  );
  const plannedTimeOfDay = plannedPeriod.start - getDayRange(getLocalDate(plannedPeriod.start)).start;

  const ranges = timeEntries.map((entry) => {
    // An entry that was typed has only a date. It starts with that day's timer, or else at the planned time of day.
    const timedEntry = timedEntries.includes(entry) ? entry : timedEntries.find(({ date }) => date === entry.date);
    const start = timedEntry?.startedAt ?? getDayRange(entry.date).start + plannedTimeOfDay;
    return { start, end: start + entry.hours * HOUR_MS };
  });
  const hours = round(
    sumBy(timeEntries, (entry) => entry.hours),
    2,
  );
  const start = Math.min(...ranges.map((range) => range.start));
  const end = Math.max(start + hours * HOUR_MS, ...ranges.map((range) => range.end));
  return { start: round(start / SECOND_MS) * SECOND_MS, end: round(end / SECOND_MS) * SECOND_MS, hours };
}

/** The text is the same in every language, and equal for periods that Odoo stores alike. */
export function formatPeriod({ start, end, hours }: WorkingPeriod): string {
  return `${formatDatetime(start)} – ${formatDatetime(end)} UTC, ${round(hours, 2)} h`;
}

export function parsePeriod(text: string): WorkingPeriod | null {
  const [, startText, endText, hours] = PERIOD_PATTERN.exec(text) ?? [];
  const start = datetime.safeParse(startText).data;
  const end = datetime.safeParse(endText).data;
  return start && end ? { start, end, hours: Number(hours) } : null;
}
