import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const FIRST_BACKOFF_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

export const MAX_BACKOFF_DELAY_MS = HOUR_MS;

/** Returns the delay after `failureCount` consecutive failures, counted from 1. */
export function getBackoffDelay(failureCount: number): number {
  return FIRST_BACKOFF_DELAYS_MS[failureCount - 1] ?? MAX_BACKOFF_DELAY_MS;
}
