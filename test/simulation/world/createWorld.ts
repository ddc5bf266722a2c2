import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeCorePlatform } from '../../../dev/fakes/createFakeCorePlatform';
import { createFakeOdooServer, type FakeOdooServer } from '../../../dev/odoo-server/createFakeOdooServer';
import { signIn } from '../../../src/actions/signIn';
import { waitForSyncEnd } from '../../support/createTestPhone';
import { TEST_START_TIME } from '../../support/createTestPlatform';
import { recordCommit } from '../model/commits';
import { createReferenceModel } from '../model/ReferenceModel';
import type { Variant } from '../Week';
import { createCompany, TECHNICIANS } from './company';
import { acquireDatabase } from './databasePool';
import { launchProcess } from './launchProcess';
import type { Phone, World } from './World';

async function createPhone(server: FakeOdooServer, { login, userId }: (typeof TECHNICIANS)[number]): Promise<Phone> {
  const database = acquireDatabase();
  const network = { fetch: server.fetch };
  const device = createFakeCorePlatform({
    seed: login,
    startTime: TEST_START_TIME,
    fetch: (url, request) => network.fetch(url, request),
    sqliteConnection: { executeStatement: async (sql, parameters) => database.executeStatement(sql, parameters) },
  });
  const appProcess = await launchProcess(device, database.rollBack);
  await signIn(appProcess.services, { ...server.credentials, login, password: login });
  await waitForSyncEnd(appProcess.services);
  return { login, userId, device, database, appProcess, network, isSyncing: false };
}

/** Returns a fake Odoo and phones that are signed in and synced, on Monday morning. */
export async function createWorld(variant: Variant, phoneCount = TECHNICIANS.length): Promise<World> {
  const clock = createFakeClock(TEST_START_TIME);
  const server = createFakeOdooServer({
    getTime: clock.getTime,
    variant,
    hasSalesOrderRoute: variant === 'task',
    canReadEquipment: true,
  });
  const company = createCompany(server.office, variant);
  const world: World = { clock, server, company, phones: [], model: createReferenceModel() };
  for (const technician of TECHNICIANS.slice(0, phoneCount)) world.phones.push(await createPhone(server, technician));
  recordCommit(world, null);
  return world;
}

export function destroyWorld({ phones }: World): void {
  for (const { appProcess, database } of phones) {
    appProcess.kill();
    database.release();
  }
}

export function advanceTime({ clock, phones }: World, durationMs: number): void {
  clock.advanceTime(durationMs);
  for (const { device } of phones) device.clock.advanceTime(durationMs);
}

export async function relaunchIfKilled(phone: Phone): Promise<void> {
  if (!phone.appProcess.isAlive) phone.appProcess = await launchProcess(phone.device, phone.database.rollBack);
}
