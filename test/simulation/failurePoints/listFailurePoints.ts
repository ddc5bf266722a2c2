import { range } from 'es-toolkit';

import { playWeek } from '../playWeek';
import type { RequestFaultName } from '../steps/requestFaults';
import type { Step, StorageFault, Variant } from '../Week';
import { FULL_DAY } from './fullDay';

export type Failure = { fault: RequestFaultName } | Omit<StorageFault, 'writeIndex'>;

export const FAILURES: Failure[] = [
  { fault: 'loseRequest' },
  { fault: 'loseResponse' },
  { fault: 'commitLate' },
  { fault: 'killBeforeCommit' },
  { fault: 'killAfterCommit' },
  { resource: 'database', effect: 'error' },
  { resource: 'database', effect: 'kill' },
  { resource: 'file', effect: 'error' },
  { resource: 'file', effect: 'kill' },
];

/** The step of the full day at `stepIndex`, with one failure in it. */
export interface FailurePoint {
  stepIndex: number;
  failingStep: Step;
}

/** Plays the day without a failure, and returns the number of requests and writes of each step. */
async function countStepEffects(variant: Variant): Promise<Record<'request' | StorageFault['resource'], number>[]> {
  const counts = [];
  let earlierRequestCount = 0;
  await playWeek({ variant, days: [FULL_DAY], phoneCount: 1 }, ({ model, phones }) => {
    counts.push({ ...phones[0].appProcess.writeCounts, request: model.requests.length - earlierRequestCount });
    earlierRequestCount = model.requests.length;
    phones[0].appProcess.setStorageFault(undefined);
  });
  return counts;
}

/** Lists every request, or every write, of the full day as a point at which `failure` can happen. */
export async function listFailurePoints(variant: Variant, failure: Failure): Promise<FailurePoint[]> {
  const counts = await countStepEffects(variant);
  return FULL_DAY.flatMap((step, stepIndex) => {
    const faults =
      'fault' in failure
        ? range(counts[stepIndex].request).map((index) => ({ events: [{ counter: 'request', index, ...failure }] }))
        : range(counts[stepIndex][failure.resource]).map((writeIndex) => ({
            storageFault: { ...failure, writeIndex },
          }));
    return faults.map((fault) => ({ stepIndex, failingStep: { ...step, ...fault } as Step }));
  });
}
