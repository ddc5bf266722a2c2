import { deleteRecord } from '../database/outbox/editRecord';
import { deleteLocalRecord, findLocalRecord } from '../database/outbox/localRecords';
import { findRunningTimer, getTimeEntryReference } from '../database/timeEntries';
import type { TimeEntry } from '../domain/timeEntry';
import type { ActionContext } from './ActionContext';

/** Deletes a stopped entry, or discards the running timer. */
export async function deleteTimeEntry(
  { database }: ActionContext,
  entry: Pick<TimeEntry, 'id' | 'taskId'>,
): Promise<void> {
  const reference = getTimeEntryReference(entry);
  await database.transaction().execute(async (transaction) => {
    if (!(await findLocalRecord(transaction, reference))) return;
    const isRunning = (await findRunningTimer(transaction))?.id === entry.id;
    await (isRunning ? deleteLocalRecord(transaction, reference) : deleteRecord(transaction, reference));
  });
}
