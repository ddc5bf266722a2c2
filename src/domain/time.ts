/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A half-open interval: `start` is included, `end` is not. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
