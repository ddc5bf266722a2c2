import { sql } from 'kysely';

import type { TaskId } from '../domain/task';
import type { TimeEntry } from '../domain/timeEntry';
import type { Database, Tables } from './Database';
import { addSyncStates, type WithSyncState } from './outbox/syncStates';

function decodeTimeEntry(row: Tables['timeEntry']): TimeEntry {
  return { ...row, isTravel: row.isTravel === 1, isRunning: row.isRunning === 1 };
}

/** Lists the time entries of a task, oldest first, the running one included. */
export async function listTimeEntries(database: Database, taskId: TaskId): Promise<WithSyncState<TimeEntry>[]> {
  const rows = await database
    .selectFrom('timeEntry')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('date')
    .orderBy(sql`rowid`)
    .execute();
  return addSyncStates(database, { entityType: 'timeEntry', taskId }, rows.map(decodeTimeEntry));
}
