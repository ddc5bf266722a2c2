import type { Clock } from '../platform/Clock';

export const clock: Clock = {
  getTime: () => Date.now(),
  getUptime: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
