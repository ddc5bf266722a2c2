import type { SelectQueryBuilder } from 'kysely';

import type { HistoryEntry } from '../domain/customer';
import type { TaskId } from '../domain/task';
import type { Database, Tables } from './Database';

function selectHistoryEntries(database: Database, taskId: TaskId): SelectQueryBuilder<Tables, 'historyEntry', object> {
  const commercialId = database
    .selectFrom('task')
    .innerJoin('customer', 'customer.id', 'task.customerId')
    .select('customer.commercialId')
    .where('task.id', '=', taskId);
  return database.selectFrom('historyEntry').where('commercialId', '=', commercialId).where('taskId', '!=', taskId);
}

/** Lists the other past tasks at a task's customer and its contacts, newest first. */
export async function listHistoryEntries(database: Database, taskId: TaskId): Promise<HistoryEntry[]> {
  return selectHistoryEntries(database, taskId).selectAll().orderBy('performedAt', 'desc').execute();
}

export async function countHistoryEntries(database: Database, taskId: TaskId): Promise<number> {
  const { entryCount } = await selectHistoryEntries(database, taskId)
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  return entryCount;
}
