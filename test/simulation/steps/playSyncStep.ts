import { reauthenticate } from '../../../src/actions/reauthenticate';
import { waitForSyncEnd } from '../../support/createTestPhone';
import type { Step, SyncStep } from '../Week';
import { relaunchIfKilled } from '../world/createWorld';
import type { Phone, World } from '../world/World';
import { createSyncNetwork } from './createSyncNetwork';
import { runWithStorageFault } from './runWithStorageFault';

/** A technician who is asked for the password types it, which starts a sync. */
async function runSync({ appProcess: { services }, login }: Phone, trigger: SyncStep['trigger']): Promise<void> {
  const { interruption } = await services.syncScheduler.requestSync(trigger);
  if (interruption?.reason !== 'authenticationRequired') return;
  const { status } = await reauthenticate(services, login);
  if (status === 'signedIn') await waitForSyncEnd(services);
}

export async function playSyncStep(
  world: World,
  { phoneIndex, trigger, events = [], storageFault }: SyncStep,
  playStep: (step: Step) => Promise<void>,
): Promise<void> {
  const phone = world.phones[phoneIndex];
  if (phone.isSyncing) return;
  const network = createSyncNetwork(world, phone, events, playStep);
  phone.network.fetch = network.fetch;

  phone.isSyncing = true;
  await runWithStorageFault(phone, storageFault, () => runSync(phone, trigger));
  await network.close();
  await relaunchIfKilled(phone);
  phone.isSyncing = false;
}
