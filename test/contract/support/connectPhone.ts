import { randomUUID } from 'node:crypto';

import { listUnsyncedOperations } from '../../../src/database/outbox/syncStates';
import { createTestPhone, type TestPhone } from '../../support/createTestPhone';
import type { AdapterFixture, TaskValues } from './AdapterFixture';
import { createOffice, NOW, type Office } from './createOffice';

const MAX_SYNC_COUNT = 20;

/** Returns the app, signed in as `technician` and synced. Its UUIDs differ from those of every earlier run. */
export function connectPhone(office: Office, { credentials } = office.technician) {
  return createTestPhone({ fetch: office.fetch, credentials, startTime: NOW, seed: randomUUID() });
}

/** Returns a phone whose technician has one task. */
export async function setUpPhone(fixture: AdapterFixture, values: Partial<TaskValues> = {}) {
  const office = await createOffice(fixture);
  const task = await office.createTask(values);
  return { office, ...task, ...(await connectPhone(office)) };
}

export async function syncUntilOutboxIsEmpty({ context, runSync }: TestPhone) {
  for (let syncCount = 0; syncCount < MAX_SYNC_COUNT; syncCount += 1) {
    await runSync();
    if ((await listUnsyncedOperations(context.database)).length === 0) return;
  }
  const operations = await listUnsyncedOperations(context.database);
  throw new Error(`operations remain after MAX_SYNC_COUNT ${MAX_SYNC_COUNT}: ${JSON.stringify(operations)}`);
}
