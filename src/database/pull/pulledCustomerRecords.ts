import { sql } from 'kysely';

import type { Equipment, HistoryEntry } from '../../domain/customer';
import type { Timestamp } from '../../domain/time';
import type { Database } from '../Database';
import { selectValues, upsertRows } from './bulkStatements';

/** The record id within a `TaskId`. It must match the expression of the index `historyEntryByRecordId`. */
const HISTORY_RECORD_ID = sql<number>`CAST(substr(taskId, instr(taskId, ',') + 1) AS INTEGER)`;

/** Lists the top-level companies of the customers of the tasks that are assigned to the technician. */
export async function listCommercialIds(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('task')
    .innerJoin('customer', 'customer.id', 'task.customerId')
    .select('commercialId')
    .distinct()
    .where('removalReason', 'is', null)
    .orderBy('commercialId')
    .execute();
  return rows.map(({ commercialId }) => commercialId);
}

export async function replaceEquipment(transaction: Database, equipment: Equipment[]): Promise<void> {
  await transaction.deleteFrom('equipment').execute();
  await upsertRows(transaction, 'equipment', equipment);
}

export async function storeHistoryEntries(transaction: Database, entries: HistoryEntry[]): Promise<void> {
  await upsertRows(transaction, 'historyEntry', entries);
}

/** Deletes the entries of `commercialIds` whose record id is above `afterId` and at most `lastId`, if that is set. */
export async function deleteHistoryRange(
  transaction: Database,
  commercialIds: number[],
  { afterId, lastId }: { afterId: number; lastId: number | null },
): Promise<void> {
  // The unary plus keeps SQLite from using the customer index, which would visit every entry for every page.
  await transaction
    .deleteFrom('historyEntry')
    .where(HISTORY_RECORD_ID, '>', afterId)
    .where(HISTORY_RECORD_ID, '<=', lastId ?? Number.MAX_SAFE_INTEGER)
    .where(sql<number>`+commercialId`, 'in', selectValues(commercialIds))
    .execute();
}

/** Deletes the entries before `since`, and those of any customer but `commercialIds`. */
export async function pruneHistory(transaction: Database, commercialIds: number[], since: Timestamp): Promise<void> {
  await transaction
    .deleteFrom('historyEntry')
    .where((where) => where('performedAt', '<', since).or('commercialId', 'not in', selectValues(commercialIds)))
    .execute();
}
