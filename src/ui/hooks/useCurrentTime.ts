import { useEffect, useState } from 'react';

import type { Timestamp } from '../../domain/time';
import { useServices } from './useServices';

/** Returns the phone's time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number): Timestamp {
  const { appLifecycle, clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());

  useEffect(() => {
    let cancelTimeout = clock.setTimeout(updateTime, intervalMs);
    function updateTime(): void {
      setCurrentTime(clock.getTime());
      cancelTimeout();
      cancelTimeout = clock.setTimeout(updateTime, intervalMs);
    }
    const removeListener = appLifecycle.addForegroundListener(updateTime);
    return () => {
      cancelTimeout();
      removeListener();
    };
  }, [appLifecycle, clock, intervalMs]);

  return currentTime;
}
