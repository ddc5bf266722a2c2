import { isEqual } from 'es-toolkit';

import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

/** A phone runs the timer that its technician started last and has not stopped, and no other. */
export function assertSingleRunningTimer({ model, phones }: World): void {
  for (const { database, userId } of phones) {
    const runningIds = database
      .executeStatement('SELECT id FROM timeEntry WHERE isRunning = 1', [])
      .map(({ id }) => id);
    const expectedIds = model.timers.has(userId) ? [model.timers.get(userId).key] : [];
    if (!isEqual(runningIds, expectedIds))
      throw new InvariantViolation(assertSingleRunningTimer, { userId, runningIds, expectedIds });
  }
}
