import type { AccountContext } from './AccountContext';

/** Runs one sync for the system's background task. Returns whether it finished. */
export async function runBackgroundSync({ syncScheduler }: AccountContext): Promise<boolean> {
  const { interruption } = await syncScheduler.requestSync('background');
  return interruption === null;
}
