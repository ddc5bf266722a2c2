import { DAY_MS, type Timestamp } from '../domain/time';

/** The distance is absolute, so that a clock that was set back does not postpone the refresh. */
export function isDailyRefreshDue(refreshedAt: Timestamp | null, now: Timestamp): boolean {
  return refreshedAt === null || Math.abs(now - refreshedAt) >= DAY_MS;
}
