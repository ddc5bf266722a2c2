import fc from 'fast-check';

import { OUTBOX_COMMANDS } from './commands/outboxCommands';
import { REQUEST_FAULTS } from './steps/requestFaults';
import { VARIANTS, type Week } from './Week';
import { FOCUSED_WORKLOADS, FULL_WORKLOAD, type Workload } from './workloads';

const DAY_COUNT = 5;
const MAX_DAILY_STEP_COUNT = 20;

function createRecord<Model extends object>(model: Model) {
  return fc.record(model, { noNullPrototype: true });
}

/** Shrinks towards the first of `choices`. */
function chooseWeighted(...choices: [weight: number, arbitrary: fc.Arbitrary<unknown>][]) {
  return fc.oneof({ withCrossShrink: true }, ...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function includeSometimes(percentage: number, arbitrary: fc.Arbitrary<unknown>) {
  return chooseWeighted([100 - percentage, fc.constant(undefined)], [percentage, arbitrary]);
}

// Only the task adapter has table rows and the sales order route, so it gets half of the weeks.
const variant = fc.constantFrom('task', ...VARIANTS);

// Low indexes are more frequent, so that people often work on the same task and the same record.
const phoneIndex = fc.constantFrom(0, 0, 0, 1);
const selection = {
  taskIndex: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 1, 2),
  itemIndex: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 1, 2, 3, 4),
  optionIndex: fc.nat(5),
};

function createStorageFault(maxDatabaseWriteIndex: number) {
  const effect = fc.constantFrom('error', 'kill');
  return chooseWeighted(
    [4, createRecord({ resource: fc.constant('database'), writeIndex: fc.nat(maxDatabaseWriteIndex), effect })],
    [1, createRecord({ resource: fc.constant('file'), writeIndex: fc.nat(1), effect })],
  );
}

function createTechnicianStep(commands: string[]) {
  return createRecord({
    type: fc.constant('technician'),
    phoneIndex,
    command: fc.constantFrom(...commands),
    ...selection,
    hasStaleScreen: includeSometimes(5, fc.constant(true)),
    storageFault: includeSometimes(5, createStorageFault(5)),
  });
}

function createSyncStep(concurrentStep: fc.Arbitrary<unknown>) {
  const fault = fc.oneof(
    fc.constantFrom(...Object.keys(REQUEST_FAULTS)),
    fc.constantFrom('loseResponse', 'commitLate'),
  );
  const effects = { concurrentStep: includeSometimes(60, concurrentStep), fault: includeSometimes(60, fault) };
  const event = chooseWeighted(
    [3, createRecord({ counter: fc.constant('write'), index: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 2, 3), ...effects })],
    [1, createRecord({ counter: fc.constant('request'), index: fc.nat(6), ...effects })],
    [1, createRecord({ counter: fc.constant('request'), index: fc.nat(30), ...effects })],
  );
  return createRecord({
    type: fc.constant('sync'),
    phoneIndex,
    trigger: fc.constantFrom('manual', 'interval', 'outbox', 'outbox', 'outbox'),
    events: fc.array(event, { maxLength: 4 }),
    storageFault: includeSometimes(12, createStorageFault(30)),
  });
}

function createWeek(workload: Workload) {
  const technicianStep = createTechnicianStep(workload.technician);
  const outboxStep = createTechnicianStep(Object.keys(OUTBOX_COMMANDS));
  const dispatcherStep = createRecord({
    type: fc.constant('dispatcher'),
    command: fc.constantFrom(...workload.dispatcher),
    ...selection,
  });
  const environmentStep = chooseWeighted(
    [2, fc.constant({ type: 'commitLateRequests' })],
    [1, fc.constant({ type: 'expireSessions' })],
    [1, createRecord({ type: fc.constant('setClock'), phoneIndex, offsetHours: fc.integer({ min: -9, max: 9 }) })],
  );
  const concurrentStep = chooseWeighted(
    [4, technicianStep],
    [6, createRecord({ type: fc.constant('repeatCommand'), phoneIndex })],
    [2, outboxStep],
    [2, dispatcherStep],
    [1, environmentStep],
    [1, createRecord({ type: fc.constant('sync'), phoneIndex })],
  );
  const step = chooseWeighted(
    [24, technicianStep],
    [6, outboxStep],
    [5, dispatcherStep],
    [12, createSyncStep(concurrentStep)],
    [2, environmentStep],
    [1, createRecord({ type: fc.constant('restartApp'), phoneIndex })],
  );
  const day = fc.array(step, { maxLength: MAX_DAILY_STEP_COUNT, size: 'max' });
  return createRecord({ days: fc.tuple(...Array(DAY_COUNT).fill(day)), variant });
}

export const weekArbitrary = fc.oneof(
  { weight: 3, arbitrary: createWeek(FULL_WORKLOAD) },
  ...FOCUSED_WORKLOADS.map((workload) => ({ weight: 1, arbitrary: createWeek(workload) })),
) as fc.Arbitrary<Week>;
