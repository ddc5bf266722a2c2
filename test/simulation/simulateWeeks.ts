import fc from 'fast-check';

import { playWeek } from './playWeek';
import type { Week } from './Week';
import { weekArbitrary } from './weekArbitrary';

function formatWeek({ variant, days }: Week): string {
  const lines = days.flatMap((steps, dayIndex) =>
    steps.map((step) => `  day ${dayIndex + 1}: ${JSON.stringify(step)}`),
  );
  return [`Minimal sequence on variant ${variant}:`, ...lines].join('\n');
}

/** Plays `runCount` random weeks. Returns `null`, or a report with the seed and a minimal failing sequence. */
export async function simulateWeeks(seed: number, runCount: number): Promise<string | null> {
  const property = fc.asyncProperty(weekArbitrary, (week) => playWeek(week));
  const { failed, counterexample, errorInstance, numRuns } = await fc.check(property, {
    seed,
    numRuns: runCount,
    unbiased: true,
  });
  if (!failed) return null;
  return [
    `Week ${numRuns} failed. To repeat it: npm run simulate -- --seed ${seed} --runs ${numRuns}`,
    formatWeek(counterexample[0]),
    (errorInstance as Error).stack,
  ].join('\n');
}
