import { HOUR_MS } from '../../src/domain/time';
import { TEST_START_TIME } from './createTestPlatform';

/** Returns the planned times of a one-hour task that starts `startOffsetMs` after `TEST_START_TIME`. */
export function planTaskAt(startOffsetMs: number) {
  return { plannedStart: TEST_START_TIME + startOffsetMs, plannedEnd: TEST_START_TIME + startOffsetMs + HOUR_MS };
}
