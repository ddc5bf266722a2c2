import type { Account, ServerProfile } from '../domain/account';
import type { Timestamp } from '../domain/time';
import type { Database } from './Database';
import { decodeJson, encodeBoolean, encodeJson } from './tables/columnTypes';

/** Returns `null` while nobody is signed in. */
export async function findAccount(database: Database): Promise<Account | null> {
  const row = await database.selectFrom('account').selectAll().executeTakeFirst();
  if (!row) return null;
  const { id, isDemo, serverProfile, ...account } = row;
  return { ...account, isDemo: isDemo === 1, serverProfile: decodeJson(serverProfile) };
}

export async function getAccount(database: Database): Promise<Account> {
  const account = await findAccount(database);
  if (!account) throw new RangeError('no account is stored');
  return account;
}

/** Rejects when an account exists already: the stored rows belong to that one. */
export async function insertAccount(transaction: Database, account: Account): Promise<void> {
  const { isDemo, serverProfile } = account;
  await transaction
    .insertInto('account')
    .values({ ...account, id: 1, isDemo: encodeBoolean(isDemo), serverProfile: encodeJson(serverProfile) })
    .execute();
}

/** Stores `serverProfile` and marks the tasks of any other model as `migrated`, so that their ids are never sent. */
export async function storeServerProfile(transaction: Database, serverProfile: ServerProfile): Promise<void> {
  await transaction
    .updateTable('account')
    .set({ serverProfile: encodeJson(serverProfile) })
    .execute();
  await transaction
    .updateTable('task')
    .set({ removalReason: 'migrated' })
    .where('id', 'not like', `${serverProfile.taskModel},%`)
    .execute();
}

export async function setLastSyncTime(database: Database, lastSyncAt: Timestamp): Promise<void> {
  await database.updateTable('account').set({ lastSyncAt }).execute();
}

export async function setAccountLanguage(database: Database, language: string): Promise<void> {
  await database.updateTable('account').set({ language }).execute();
}
