import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { FAILURES } from './failurePoints/listFailurePoints';
import { playFailurePoints } from './failurePoints/playFailurePoints';
import { simulateWeeks } from './simulateWeeks';
import { VARIANTS, type Variant } from './Week';

const MAX_SEED = 2 ** 31 - 1;

const optionsSchema = z.object({
  seed: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_SEED)
    .default(() => randomInt(MAX_SEED)),
  runs: z.coerce.number().int().positive().default(200),
  'failure-points': z.enum(VARIANTS).optional(),
});

async function runFailurePoints(variant: Variant): Promise<void> {
  for (const failure of FAILURES) {
    const pointCount = await playFailurePoints(variant, failure);
    console.log(`${variant}, ${Object.values(failure).join(' ')}: ${pointCount} points without a violation`);
  }
}

async function runRandomWeeks(seed: number, runCount: number): Promise<void> {
  const startTime = performance.now();
  const failureReport = await simulateWeeks(seed, runCount);
  if (failureReport) throw new Error(failureReport);
  const seconds = (performance.now() - startTime) / 1000;
  console.log(`Seed ${seed}: ${runCount} weeks without a violation in ${seconds.toFixed(0)} s`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: mapValues(optionsSchema.shape, () => ({ type: 'string' as const })) });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));

  const variant = options['failure-points'];
  await (variant ? runFailurePoints(variant) : runRandomWeeks(options.seed, options.runs));
  process.exitCode = 0;
}

// A promise that never settles empties the event loop, and Node would then exit with code 0.
process.exitCode = 1;
main().catch((error: Error) => console.error(error.message));
