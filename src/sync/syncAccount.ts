import { isEqual } from 'es-toolkit';

import { storeServerProfile } from '../database/account';
import { getSetting, storeSetting } from '../database/settings';
import type { Account, ServerProfile } from '../domain/account';
import { getFilePath } from '../domain/storedFile';
import { createOdooClient } from '../odoo/client/createOdooClient';
import type { OdooClient } from '../odoo/client/OdooClient';
import { createOdooGateway } from '../odoo/createOdooGateway';
import { detectServerProfile } from '../odoo/detectServerProfile';
import { AuthenticationRequiredError, RejectedError } from '../odoo/OdooError';
import { createSecureCookieStore, findSessionId } from './cookieStore';
import { isDailyRefreshDue } from './isDailyRefreshDue';
import type { ReportProgress, SyncRun, SyncServices } from './SyncRun';

interface SyncRequest {
  runSteps(run: SyncRun): Promise<void>;
  reportProgress: ReportProgress;
  /** Fails the requests in flight and every later one. */
  signal: AbortSignal;
}

/** Connects to the server of `account`, keeps its profile current, and calls `runSteps`. */
export async function syncAccount(
  services: SyncServices,
  account: Account,
  { runSteps, reportProgress, signal }: SyncRequest,
): Promise<void> {
  const client = await createAccountClient(services, account, signal);
  const detectedAt = await getSetting(services.database, 'profileDetectedAt');
  const serverProfile = isDailyRefreshDue(detectedAt, services.clock.getTime())
    ? await refreshServerProfile(services, client, account)
    : account.serverProfile;

  try {
    await runSteps(createSyncRun(services, client, { ...account, serverProfile }, reportProgress));
  } catch (error) {
    if (!(error instanceof RejectedError)) throw error;
    // The tasks could not be read, which is how an upgrade of Odoo shows.
    const currentProfile = await refreshServerProfile(services, client, account);
    if (isEqual(currentProfile, serverProfile)) throw error;
    await runSteps(createSyncRun(services, client, { ...account, serverProfile: currentProfile }, reportProgress));
  }
}

async function createAccountClient(services: SyncServices, account: Account, signal: AbortSignal): Promise<OdooClient> {
  const sessionId = await findSessionId(services.secureStore);
  if (sessionId === null) throw new AuthenticationRequiredError('the secure store holds no session id');

  return createOdooClient({
    clock: services.clock,
    serverUrl: account.serverUrl,
    language: account.language,
    cookieStore: createSecureCookieStore(services.secureStore, sessionId),
    async fetch(url, request) {
      if (signal.aborted) throw new Error('the sync was cancelled');
      return services.fetch(url, { ...request, signal: AbortSignal.any([request.signal, signal]) });
    },
  });
}

async function refreshServerProfile(
  { clock, database, translate }: SyncServices,
  client: OdooClient,
  account: Account,
): Promise<ServerProfile> {
  const serverProfile = await detectServerProfile(client, account.userId);
  if (!serverProfile) throw new RejectedError({ reason: 'server', message: translate('sync:fieldServiceMissing') });

  await database.transaction().execute(async (transaction) => {
    await storeServerProfile(transaction, serverProfile);
    await storeSetting(transaction, 'profileDetectedAt', clock.getTime());
  });
  return serverProfile;
}

function createSyncRun(
  services: SyncServices,
  client: OdooClient,
  account: Account,
  reportProgress: ReportProgress,
): SyncRun {
  const { appLifecycle, clock, crashReporter, crypto, database, fileStore, locale, notifier, translate } = services;
  return {
    clock,
    crypto,
    database,
    fileStore,
    locale,
    translate,
    reportProgress,
    serverProfile: account.serverProfile,
    isFirstSync: account.lastSyncAt === null,
    gateway: createOdooGateway({
      client,
      account,
      clock,
      crypto,
      readTaskFile: (taskId, file) => fileStore.readFile(getFilePath(taskId, file)),
    }),
    async notifyInBackground(notification) {
      if (appLifecycle.isInForeground()) return;
      await notifier.showNotification(notification).catch((error) => crashReporter.reportError(error));
    },
  };
}
