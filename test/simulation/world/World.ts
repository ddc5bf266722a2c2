import type { FakeClock } from '../../../dev/fakes/createFakeClock';
import type { FakeCorePlatform } from '../../../dev/fakes/createFakeCorePlatform';
import type { FakeOdooServer } from '../../../dev/odoo-server/createFakeOdooServer';
import type { Fetch } from '../../../src/platform/Fetch';
import type { ReferenceModel } from '../model/ReferenceModel';
import type { TechnicianStep } from '../Week';
import type { Company } from './company';
import type { PooledDatabase } from './databasePool';
import type { AppProcess } from './launchProcess';

export interface Phone {
  login: string;
  userId: number;
  /** What outlives a process: the clock, the files, the secure store and the database. */
  device: FakeCorePlatform;
  database: PooledDatabase;
  appProcess: AppProcess;
  /** Each sync replaces it with a network that has that sync's faults. */
  network: { fetch: Fetch };
  isSyncing: boolean;
  lastStep?: TechnicianStep;
}

export interface World {
  /** The true time, which the server has. */
  clock: FakeClock;
  server: FakeOdooServer;
  company: Company;
  phones: Phone[];
  model: ReferenceModel;
}
