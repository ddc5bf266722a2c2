import { storeSetting } from '../database/settings';
import { applyConnectionChange } from '../sync/createSyncScheduler';
import type { AccountContext } from './AccountContext';

/** On a cellular connection the setting takes effect at once: it stops or resumes sync. */
export async function setWifiOnly(context: AccountContext, isWifiOnly: boolean): Promise<void> {
  await storeSetting(context.database, 'isWifiOnly', isWifiOnly);
  const connectionType = await context.connectivity.getConnectionType();
  if (connectionType === 'cellular') await applyConnectionChange(context, context.syncScheduler);
}
