import { setImmediate } from 'node:timers/promises';

/** A step waits for no timer and no I/O, so it needs only a few turns of the event loop. */
const MAX_TURN_COUNT = 1000;

export async function rejectOnDeadlock(work: Promise<void>): Promise<void> {
  const settlement = work.then(() => true);
  for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount += 1) {
    if (await Promise.race([settlement, setImmediate(false)])) return;
  }
  throw new Error(`deadlock: the step is pending after MAX_TURN_COUNT ${MAX_TURN_COUNT} turns of the event loop`);
}
