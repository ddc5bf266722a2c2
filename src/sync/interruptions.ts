import { getSetting } from '../database/settings';
import type { SyncInterruption } from '../domain/syncStatus';
import { AuthenticationRequiredError, RejectedError, RetryableError } from '../odoo/OdooError';
import { SecureStoreUnavailableError } from './cookieStore';
import type { SyncServices } from './SyncRun';

/** Returns why the current connection allows no sync, or `null` when it allows one. */
export async function findConnectionInterruption(services: SyncServices): Promise<SyncInterruption | null> {
  const connectionType = await services.connectivity.getConnectionType();
  if (connectionType === 'none') return { reason: 'offline' };
  const needsWifi = connectionType === 'cellular' && (await getSetting(services.database, 'isWifiOnly'));
  return needsWifi ? { reason: 'waitingForWifi' } : null;
}

/** Returns `null` for an `error` that neither the network, the server nor a locked phone explains. */
export function findErrorInterruption({ translate }: SyncServices, error: unknown): SyncInterruption | null {
  if (error instanceof AuthenticationRequiredError) return { reason: 'authenticationRequired' };
  if (error instanceof SecureStoreUnavailableError) return { reason: 'failed', message: translate('sync:phoneLocked') };
  if (error instanceof RejectedError) {
    return { reason: 'failed', message: error.rejection.reason === 'server' ? error.rejection.message : null };
  }
  if (!(error instanceof RetryableError)) return null;
  if (error.reason === 'invalidResponse') return { reason: 'failed', message: translate('sync:invalidResponse') };
  return { reason: error.reason === 'serverBusy' ? 'serverBusy' : 'offline' };
}
