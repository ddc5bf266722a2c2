import type { StorageFault } from '../Week';
import { relaunchIfKilled } from '../world/createWorld';
import { InjectedStorageError } from '../world/launchProcess';
import type { Phone } from '../world/World';

/** Calls `runWork` until it ends, fails from `fault` or is killed. After a kill the app is launched again. */
export async function runWithStorageFault(
  phone: Phone,
  fault: StorageFault | undefined,
  runWork: () => Promise<void>,
): Promise<void> {
  const { appProcess } = phone;
  appProcess.setStorageFault(fault);
  try {
    await appProcess.runUntilKilled(runWork);
  } catch (error) {
    if (!(error instanceof InjectedStorageError)) throw error;
  }
  await relaunchIfKilled(phone);
}
