import { insertAccount } from '../database/account';
import { storeSetting } from '../database/settings';
import type { Credentials } from '../domain/account';
import { detectServerProfile } from '../odoo/detectServerProfile';
import { storeSessionId } from '../sync/cookieStore';
import type { AccountContext } from './AccountContext';
import { openSession } from './openSession';
import type { SignInResult } from './SignInResult';

/** Signs in on a phone without an account, and starts the first sync. The password is never stored. */
export function signIn(
  context: AccountContext,
  credentials: Credentials,
  { isDemo } = { isDemo: false },
): Promise<SignInResult> {
  const { clock, crashReporter, database, notifier, secureStore, syncScheduler } = context;
  const { serverUrl, databaseName } = credentials;

  return openSession(context, credentials, async ({ user, client, cookieStore }) => {
    const serverProfile = await detectServerProfile(client, user.userId);
    if (!serverProfile) return { status: 'refused', reason: 'fieldServiceMissing' };

    // The cookie is stored last and inside the transaction, so it never replaces that of an existing account.
    await database.transaction().execute(async (transaction) => {
      await insertAccount(transaction, { ...user, serverUrl, databaseName, isDemo, serverProfile, lastSyncAt: null });
      await storeSetting(transaction, 'profileDetectedAt', clock.getTime());
      await storeSessionId(secureStore, await cookieStore.getSessionId());
    });
    void syncScheduler.requestSync();
    notifier.requestPermission().catch((error) => crashReporter.reportError(error));
    return { status: 'signedIn' };
  });
}
