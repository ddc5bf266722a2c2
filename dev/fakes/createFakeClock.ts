import { minBy } from 'es-toolkit';

import { MINUTE_MS, type Timestamp } from '../../src/domain/time';
import type { Clock } from '../../src/platform/Clock';

export interface FakeClock extends Clock {
  /** Lets `durationMs` pass, and synchronously runs each timer that becomes due, in order. */
  advanceTime(durationMs: number): void;
  advanceMinutes(minuteCount: number): void;
  /** Advances to the earliest timer and runs it. Returns `false` when no timer is pending. */
  advanceToNextTimer(): boolean;
  /** Sets the wall clock as a user would. As on a phone, pending timers keep their remaining delay. */
  setTime(time: Timestamp): void;
}

interface Timer {
  dueUptimeMs: number;
  callback: () => void;
}

export function createFakeClock(startTime: Timestamp): FakeClock {
  const timers = new Set<Timer>();
  let bootTime = startTime;
  let uptimeMs = 0;

  function runNextTimer(maxUptimeMs: number): boolean {
    const timer = minBy([...timers], ({ dueUptimeMs }) => dueUptimeMs);
    if (!timer || timer.dueUptimeMs > maxUptimeMs) return false;
    timers.delete(timer);
    uptimeMs = timer.dueUptimeMs;
    timer.callback();
    return true;
  }

  function advanceTime(durationMs: number): void {
    const endUptimeMs = uptimeMs + durationMs;
    let hasRunTimer = true;
    while (hasRunTimer) hasRunTimer = runNextTimer(endUptimeMs);
    uptimeMs = endUptimeMs;
  }

  return {
    getTime: () => bootTime + uptimeMs,
    getUptime: () => uptimeMs,
    setTimeout(callback, delayMs) {
      const timer = { dueUptimeMs: uptimeMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime,
    advanceMinutes: (minuteCount) => advanceTime(minuteCount * MINUTE_MS),
    advanceToNextTimer: () => runNextTimer(Infinity),
    setTime(time) {
      bootTime = time - uptimeMs;
    },
  };
}
