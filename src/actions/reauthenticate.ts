import { getAccount } from '../database/account';
import { storeSetting } from '../database/settings';
import { storeSessionId } from '../sync/cookieStore';
import type { AccountContext } from './AccountContext';
import { openSession } from './openSession';
import type { SignInResult } from './SignInResult';

/** Replaces the expired session of the stored account, and resumes sync. Rows and outbox are untouched. */
export async function reauthenticate(context: AccountContext, password: string): Promise<SignInResult> {
  const { database, secureStore, syncScheduler } = context;
  const { serverUrl, databaseName, login, userId } = await getAccount(database);

  return openSession(context, { serverUrl, databaseName, login, password }, async ({ user, cookieStore }) => {
    if (user.userId !== userId) return { status: 'refused', reason: 'differentUser' };

    await syncScheduler.resetSync(async () => {
      // An upgrade of Odoo is one reason for an expired session.
      await storeSetting(database, 'profileDetectedAt', null);
      await storeSessionId(secureStore, await cookieStore.getSessionId());
    });
    void syncScheduler.requestSync();
    return { status: 'signedIn' };
  });
}
