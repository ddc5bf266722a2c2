import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { TEST_START_TIME } from '../support/createTestPlatform';
import { assertNoCrashReports } from './invariants/assertNoCrashReports';
import { assertNoDuplicates } from './invariants/assertNoDuplicates';
import { assertNoEarlyCompletion } from './invariants/assertNoEarlyCompletion';
import { assertNoSilentOverwrite } from './invariants/assertNoSilentOverwrite';
import { assertNoWorkLost, assertNoWorkLostSoFar } from './invariants/assertNoWorkLost';
import { assertOperationsSettled } from './invariants/assertOperationsSettled';
import { assertPhonesMatchServer } from './invariants/assertPhonesMatchServer';
import { assertSignaturesMatchAnswers } from './invariants/assertSignaturesMatchAnswers';
import { assertSingleRunningTimer } from './invariants/assertSingleRunningTimer';
import { rejectOnDeadlock } from './rejectOnDeadlock';
import { playStep } from './steps/playStep';
import type { Step, Week } from './Week';
import { advanceTime, createWorld, destroyWorld } from './world/createWorld';
import type { World } from './world/World';

const STEP_DURATION_MS = 15 * MINUTE_MS;

/** Once faults stop, one sync of each phone sends its work, and a second one fetches what the other phone sent. */
const CONVERGENCE_SYNC_COUNT = 2;

const FINAL_INVARIANTS = [
  assertNoCrashReports,
  assertNoDuplicates,
  assertNoSilentOverwrite,
  assertNoEarlyCompletion,
  assertSignaturesMatchAnswers,
  assertOperationsSettled,
  assertNoWorkLost,
  assertPhonesMatchServer,
  assertSingleRunningTimer,
];

async function convergePhones(world: World): Promise<void> {
  for (let syncCount = 0; syncCount < CONVERGENCE_SYNC_COUNT; syncCount += 1) {
    for (const phoneIndex of world.phones.keys()) await rejectOnDeadlock(playStep(world, { type: 'sync', phoneIndex }));
  }
}

/** Plays `week`, lets the phones converge, and rejects if an invariant does not hold. */
export async function playWeek(
  { variant, days, phoneCount }: Week,
  afterStep?: (world: World, step: Step) => void,
): Promise<void> {
  const world = await createWorld(variant, phoneCount);
  try {
    for (const [dayIndex, steps] of days.entries()) {
      advanceTime(world, TEST_START_TIME + dayIndex * DAY_MS - world.clock.getTime());
      for (const step of steps) {
        await rejectOnDeadlock(playStep(world, step));
        assertSingleRunningTimer(world);
        if (step.type === 'sync') await assertNoWorkLostSoFar(world, world.phones[step.phoneIndex]);
        afterStep?.(world, step);
        advanceTime(world, STEP_DURATION_MS);
      }
      await playStep(world, { type: 'commitLateRequests' });
    }
    await convergePhones(world);
    for (const assertInvariant of FINAL_INVARIANTS) await assertInvariant(world);
  } finally {
    destroyWorld(world);
  }
}
