import { sumBy } from 'es-toolkit';

import type { TaskRecord } from './taskRecord';
import { HOUR_MS, MINUTE_MS, type LocalDate, type Timestamp } from './time';

/** The fields of a time entry that the server stores. */
export type TimeEntryValues = {
  date: LocalDate;
  hours: number;
  description: string | null;
  isTravel: boolean;
};

export interface TimeEntry extends TaskRecord, TimeEntryValues {
  /** `null` for an entry that was not timed on this phone. */
  startedAt: Timestamp | null;
  /** A running entry has 0 `hours` and no outbox operation. At most one entry is running. */
  isRunning: boolean;
}

export interface RunningTimer extends Pick<TimeEntry, 'id' | 'taskId'> {
  taskName: string;
  startedAt: Timestamp;
  /** `Clock.getUptime` at the start. */
  startUptimeMs: number;
}

export const MAX_ENTRY_HOURS = 24;
/** A timer that ran longer was probably forgotten. */
export const MAX_TIMER_HOURS = 12;
const CLOCK_DRIFT_TOLERANCE_MS = MINUTE_MS;

/** Why the phone's clock cannot tell when a timer ended. */
export type UnknownEndReason = 'tooLong' | 'clockMovedBack';

/** `elapsedUptimeMs` misses deep sleep and restarts, so it is only a lower bound of the real duration. */
export function findUnknownEndReason(elapsedMs: number, elapsedUptimeMs: number): UnknownEndReason | null {
  if (elapsedMs < 0 || elapsedMs < elapsedUptimeMs - CLOCK_DRIFT_TOLERANCE_MS) return 'clockMovedBack';
  return elapsedMs > MAX_TIMER_HOURS * HOUR_MS ? 'tooLong' : null;
}

/** Rounds to 0.01 h. */
export function convertToHours(durationMs: number): number {
  return Math.round(durationMs / (HOUR_MS / 100)) / 100;
}

/** Odoo itself accepts negative hours and more than a day. */
export function areHoursValid(hours: number): boolean {
  return hours > 0 && hours <= MAX_ENTRY_HOURS;
}

export function sumHours(entries: Pick<TimeEntry, 'hours'>[]): number {
  return convertToHours(sumBy(entries, (entry) => entry.hours) * HOUR_MS);
}
