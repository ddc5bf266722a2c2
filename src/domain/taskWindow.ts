import { addLocalDays, getDayRange, getLocalDate } from './localDate';
import type { Task } from './task';
import { findPlannedRange } from './taskSummary';
import type { TimeRange, Timestamp } from './time';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 7;

/** Returns the local day that is `dayOffset` days after the day of `now`. */
export function getRelativeDayRange(now: Timestamp, dayOffset: number): TimeRange {
  return getDayRange(addLocalDays(getLocalDate(now), dayOffset));
}

/** Returns the interval whose tasks the phone holds. */
export function getTaskWindow(now: Timestamp): TimeRange {
  return {
    start: getRelativeDayRange(now, -PAST_DAY_COUNT).start,
    end: getRelativeDayRange(now, FUTURE_DAY_COUNT).end,
  };
}

/** Returns `false` for a task without a date. */
export function isPlannedWithin(task: Pick<Task, 'plannedStart' | 'plannedEnd'>, range: TimeRange): boolean {
  const plannedRange = findPlannedRange(task);
  return plannedRange !== null && plannedRange.start < range.end && plannedRange.end >= range.start;
}
