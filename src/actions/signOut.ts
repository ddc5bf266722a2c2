import { noop } from 'es-toolkit';

import { getAccount } from '../database/account';
import { compactDatabase, deleteAllRows } from '../database/storage';
import { createMemoryCookieStore } from '../odoo/client/CookieStore';
import { createOdooClient } from '../odoo/client/createOdooClient';
import { destroySession } from '../odoo/session/destroySession';
import { findSessionId, storeSessionId } from '../sync/cookieStore';
import type { AccountContext } from './AccountContext';

/** Deletes the cookie, every row and every file, unsynced work included. The caller confirms that first. */
export async function signOut(context: AccountContext): Promise<void> {
  const { database, fileStore, secureStore, syncScheduler } = context;

  await syncScheduler.resetSync(async () => {
    const { serverUrl } = await getAccount(database);
    // A cookie that cannot be decrypted can still be deleted.
    const sessionId = await findSessionId(secureStore).catch(() => null);
    await storeSessionId(secureStore, null);
    // Signing out works offline, so it neither waits for the server nor fails with it.
    if (sessionId !== null) endServerSession(context, serverUrl, sessionId).catch(noop);

    // The account goes last, so an interrupted sign-out can be repeated and leaves no file behind.
    await fileStore.deleteAllFiles();
    await database.transaction().execute(deleteAllRows);
    await compactDatabase(database);
  });
}

async function endServerSession({ clock, fetch }: AccountContext, serverUrl: string, sessionId: string): Promise<void> {
  const cookieStore = createMemoryCookieStore(sessionId);
  await destroySession(createOdooClient({ clock, fetch, serverUrl, cookieStore }));
}
