import { chunk } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { reapplyFieldEdits } from '../../database/outbox/reapplyFieldEdits';
import { replaceDocuments } from '../../database/pull/pulledDocuments';
import { replaceMessages } from '../../database/pull/pulledMessages';
import { replaceTimeEntries } from '../../database/pull/pulledTimeEntries';
import type { Task, TaskId } from '../../domain/task';
import type { ServerTimeEntry } from '../../odoo/OdooGateway';
import { settleAll } from '../settleAll';
import type { SyncRun } from '../SyncRun';
import { identifyRejectedCreates } from './identifyRejectedCreates';
import { ignoreRejection } from './ignoreRejection';

/** Bounds the size of a response and of its transaction. */
const TASKS_PER_REQUEST = 200;

/** Stores the documents, the messages and the technician's own time entries of `tasks`. */
export async function pullActivity(run: SyncRun, tasks: Task[]): Promise<void> {
  const taskIds = tasks.map(({ id }) => id);
  await settleAll(chunk(taskIds, TASKS_PER_REQUEST).map((batch) => pullActivityBatch(run, batch)));
}

async function pullActivityBatch(run: SyncRun, taskIds: TaskId[]): Promise<void> {
  const { crypto, database, gateway } = run;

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

  async function listTimeEntries(): Promise<ServerTimeEntry[]> {
    const entries = await gateway.listTimeEntries(taskIds);
    await identifyRejectedCreates(run, 'timeEntry', taskIds);
    return entries;
  }

  await settleAll([
    storeListing(gateway.listDocuments(taskIds), (transaction, items) => replaceDocuments(transaction, taskIds, items)),
    storeListing(gateway.listMessages(taskIds), (transaction, items) => replaceMessages(transaction, taskIds, items)),
    storeListing(listTimeEntries(), (transaction, items) => replaceTimeEntries(transaction, crypto, taskIds, items)),
  ]);
}
