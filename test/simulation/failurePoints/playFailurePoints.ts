import { deepStrictEqual } from 'node:assert';

import { playWeek } from '../playWeek';
import type { Step, Variant } from '../Week';
import type { World } from '../world/World';
import { FULL_DAY } from './fullDay';
import { listFailurePoints, type Failure, type FailurePoint } from './listFailurePoints';

const LAST_STEP: Step = { type: 'commitLateRequests' };

/** Nobody else edits the technician's records on this day, so it has to end with no conflict and no rejection. */
function assertDayIsDelivered({ company, phones }: World): void {
  const operationCount = phones[0].database.executeStatement('SELECT id FROM outboxOperation', []).length;
  const { signature, status } = company.office.getTask(1);
  deepStrictEqual(
    { operationCount, status, isSigned: signature !== null },
    { operationCount: 0, status: 'done', isSigned: company.variant !== 'planning' },
  );
}

/** The technician repeats a sync or an action that failed. A late request commits after that retry. */
function playFailurePoint(variant: Variant, { stepIndex, failingStep }: FailurePoint): Promise<void> {
  const recovery: Step[] = [FULL_DAY[stepIndex], { type: 'commitLateRequests' }];
  const steps = [...FULL_DAY.toSpliced(stepIndex, 1, failingStep, ...recovery), LAST_STEP];
  return playWeek({ variant, days: [steps], phoneCount: 1 }, (world, step) => {
    if (step === LAST_STEP) assertDayIsDelivered(world);
  });
}

/** Plays the full day once for every `stride`th point at which `failure` can happen. Returns the number of plays. */
export async function playFailurePoints(variant: Variant, failure: Failure, stride = 1): Promise<number> {
  const points = (await listFailurePoints(variant, failure)).filter((_, index) => index % stride === 0);
  for (const point of points) {
    await playFailurePoint(variant, point).catch((cause: Error) => {
      throw new Error(`variant ${variant} fails at ${JSON.stringify(point)}\n${cause.stack}`);
    });
  }
  return points.length;
}
