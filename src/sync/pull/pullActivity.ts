import type { Database } from '../../database/Database';
import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { replaceDocuments } from '../../database/pull/pulledDocuments';
import { replaceMessages } from '../../database/pull/pulledMessages';
import { replaceTimeEntries } from '../../database/pull/pulledTimeEntries';
import type { Task } from '../../domain/task';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';

/** Stores the documents, the messages and the technician's own time entries of `tasks`. */
export async function pullActivity({ crypto, database, gateway }: SyncRun, tasks: Task[]): Promise<void> {
  const taskIds = tasks.map(({ id }) => id);

  async function storeListing<Item>(
    listing: Promise<Item[]>,
    storeItems: (transaction: Database, items: Item[]) => Promise<void>,
  ): Promise<void> {
    const items = await listing.catch(ignoreRejection);
    if (!items) return;
    await database.transaction().execute(async (transaction) => {
      await storeItems(transaction, items);
      await reapplyFieldEdits(transaction);
    });
  }

  await settleAll([
    storeListing(gateway.listDocuments(taskIds), (transaction, items) => replaceDocuments(transaction, taskIds, items)),
    storeListing(gateway.listMessages(taskIds), (transaction, items) => replaceMessages(transaction, taskIds, items)),
    storeListing(gateway.listTimeEntries(taskIds), (transaction, items) =>
      replaceTimeEntries(transaction, crypto, taskIds, items),
    ),
  ]);
}
