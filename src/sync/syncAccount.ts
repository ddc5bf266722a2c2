import { isEqual } from 'es-toolkit';

import { setAccountLanguage, storeServerProfile } from '../database/account';
import { getSetting, storeSetting } from '../database/settings';
import type { Account } from '../domain/account';
import { getFilePath } from '../domain/storedFile';
import { createOdooClient } from '../odoo/client/createOdooClient';
import type { OdooClient } from '../odoo/client/OdooClient';
import { createOdooGateway } from '../odoo/createOdooGateway';
import { detectServerProfile } from '../odoo/detectServerProfile';
import { AuthenticationRequiredError, RejectedError } from '../odoo/OdooError';
import { readSessionUser } from '../odoo/session/SessionUser';
import { createSecureCookieStore, findSessionId } from './cookieStore';
import { guardTaskIds } from './guardTaskIds';
import { isDailyRefreshDue } from './isDailyRefreshDue';
import type { ReportProgress, SyncRun, SyncServices } from './SyncRun';

interface SyncRequest {
  runSteps(run: SyncRun): Promise<void>;
  reportProgress: ReportProgress;
  /** Fails the requests in flight and every later one. */
  signal: AbortSignal;
}

/** Connects to the server of `account`, keeps its language and profile current, and calls `runSteps`. */
export async function syncAccount(
  services: SyncServices,
  account: Account,
  { runSteps, reportProgress, signal }: SyncRequest,
): Promise<void> {
  const client = await createAccountClient(services, account, signal);
  const detectedAt = await getSetting(services.database, 'profileDetectedAt');
  const currentAccount = isDailyRefreshDue(detectedAt, services.clock.getTime())
    ? await refreshAccount(services, client, account)
    : account;

  try {
    await runSteps(createSyncRun(services, client, currentAccount, reportProgress));
  } catch (error) {
    if (!(error instanceof RejectedError)) throw error;
    // The tasks could not be read, which is how an upgrade of Odoo or a deactivated language shows.
    const refreshedAccount = await refreshAccount(services, client, account);
    if (isEqual(refreshedAccount, currentAccount)) throw error;
    await runSteps(createSyncRun(services, client, refreshedAccount, reportProgress));
  }
}

async function createAccountClient(services: SyncServices, account: Account, signal: AbortSignal): Promise<OdooClient> {
  const sessionId = await findSessionId(services.secureStore);
  if (sessionId === null) throw new AuthenticationRequiredError('the secure store holds no session id');

  return createOdooClient({
    clock: services.clock,
    serverUrl: account.serverUrl,
    cookieStore: createSecureCookieStore(services.secureStore, sessionId),
    async fetch(url, request) {
      if (signal.aborted) throw new Error('the sync was cancelled');
      return services.fetch(url, { ...request, signal: AbortSignal.any([request.signal, signal]) });
    },
  });
}

async function refreshAccount(
  { clock, database, translate }: SyncServices,
  client: OdooClient,
  account: Account,
): Promise<Account> {
  const { language } = await readSessionUser(client);
  const serverProfile = await detectServerProfile({ ...client, language }, account.userId);
  if (!serverProfile) throw new RejectedError({ reason: 'server', message: translate('sync:fieldServiceMissing') });

  await database.transaction().execute(async (transaction) => {
    await setAccountLanguage(transaction, language);
    await storeServerProfile(transaction, serverProfile);
    await storeSetting(transaction, 'profileDetectedAt', clock.getTime());
  });
  return { ...account, language, serverProfile };
}

function createSyncRun(
  services: SyncServices,
  client: OdooClient,
  account: Account,
  reportProgress: ReportProgress,
): SyncRun {
  const { appLifecycle, clock, crashReporter, crypto, database, fileStore, locale, notifier, translate } = services;
  const gateway = createOdooGateway({
    client: { ...client, language: account.language },
    account,
    clock,
    crypto,
    readTaskFile: (taskId, file) => fileStore.readFile(getFilePath(taskId, file)),
  });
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
    gateway: guardTaskIds(services, gateway),
    async notifyInBackground(notification) {
      if (appLifecycle.isInForeground()) return;
      await notifier.showNotification(notification).catch((error) => crashReporter.reportError(error));
    },
  };
}
