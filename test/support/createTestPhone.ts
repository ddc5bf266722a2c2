import type { FakeClock } from '../../dev/fakes/createFakeClock';
import type { FakeCorePlatform, FakeCorePlatformOptions } from '../../dev/fakes/createFakeCorePlatform';
import { signIn } from '../../src/actions/signIn';
import { createServices, type Services } from '../../src/createServices';
import type { Credentials } from '../../src/domain/account';
import type { SyncStatus } from '../../src/domain/syncStatus';
import type { Fetch } from '../../src/platform/Fetch';
import type { SyncTrigger } from '../../src/sync/createSyncQueue';
import { createTestNetwork, type TestNetwork } from './createTestNetwork';
import { createTestPlatform } from './createTestPlatform';

export interface TestPhoneOptions extends Partial<FakeCorePlatformOptions> {
  fetch: Fetch;
  /** `null` leaves the phone signed out. */
  credentials: Credentials | null;
}

export interface TestPhone {
  /** The scheduler is not started. */
  context: Services & FakeCorePlatform;
  clock: FakeClock;
  network: TestNetwork;
  /** Runs one sync, by default a manual one. It throws what the sync reported as a crash. */
  runSync(trigger?: SyncTrigger): Promise<SyncStatus>;
  /** Replaces, within `context`, everything that lives only as long as the process. */
  restartApp(): Promise<void>;
}

/** Resolves when the run that is queued or in progress has ended. */
export function waitForSyncEnd({ syncScheduler }: Services): Promise<SyncStatus> {
  return new Promise((resolve) => {
    const removeListener = syncScheduler.addStatusListener(() => {
      if (syncScheduler.getStatus().isRunning) return;
      removeListener();
      resolve(syncScheduler.getStatus());
    });
  });
}

/** Returns the real services on a fake phone that is signed in to the server behind `fetch` and fully synced. */
export async function createTestPhone({ fetch, credentials, ...options }: TestPhoneOptions): Promise<TestPhone> {
  const network = createTestNetwork(fetch);
  const platform = createTestPlatform({ ...options, fetch: network.fetch });
  const context = { ...(await createServices(platform)), ...platform };
  const { reports } = platform.crashReporter;

  if (credentials) {
    const result = await signIn(context, credentials);
    if (result.status !== 'signedIn') throw new Error(`signIn returned ${JSON.stringify(result)}`);
    const { interruption } = await waitForSyncEnd(context);
    if (interruption) throw reports[0]?.error ?? new Error(`the first sync ended with ${JSON.stringify(interruption)}`);
    network.reset();
  }

  return {
    context,
    clock: platform.clock,
    network,
    async runSync(trigger) {
      const earlierReportCount = reports.length;
      const status = await context.syncScheduler.requestSync(trigger);
      const report = reports[earlierReportCount];
      if (report) throw report.error;
      return status;
    },
    async restartApp() {
      context.syncScheduler.stop();
      await context.syncScheduler.resetSync(async () => {
        Object.assign(context, await createServices(platform));
      });
    },
  };
}
