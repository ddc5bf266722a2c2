import { omit, pick } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';

import type { EntityReference } from '../domain/outbox';
import type { TaskId } from '../domain/task';
import type { LocalDate } from '../domain/time';
import { sumHours, type RunningTimer, type TimeEntry } from '../domain/timeEntry';
import type { Database, Tables } from './Database';
import { enqueueOperation } from './outbox/operations';
import { addSyncStates, type WithSyncState } from './outbox/syncStates';
import { encodeBoolean } from './tables/columnTypes';

function decodeTimeEntry(row: Tables['timeEntry']): TimeEntry {
  return { ...omit(row, ['startUptimeMs']), isTravel: row.isTravel === 1, isRunning: row.isRunning === 1 };
}

export function getTimeEntryReference({ id, taskId }: Pick<TimeEntry, 'id' | 'taskId'>): EntityReference<'timeEntry'> {
  return { entityType: 'timeEntry', entityId: id, taskId };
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

export async function findRunningTimer(database: Database): Promise<RunningTimer | null> {
  const timer = await database
    .selectFrom('timeEntry')
    .innerJoin('task', 'task.id', 'timeEntry.taskId')
    .select(['timeEntry.id', 'taskId', 'startedAt', 'startUptimeMs', 'task.name as taskName'])
    .where('isRunning', '=', sql.lit(1))
    .$narrowType<{ startedAt: NotNull; startUptimeMs: NotNull }>()
    .executeTakeFirst();
  return timer ?? null;
}

/** Returns the hours of every task on `date`, without the running timer. */
export async function getDayHours(database: Database, date: LocalDate): Promise<number> {
  const entries = await database
    .selectFrom('timeEntry')
    .leftJoin('outboxOperation', (join) =>
      join.on('entityType', '=', 'timeEntry').onRef('entityId', '=', 'timeEntry.id'),
    )
    .select('hours')
    .where('date', '=', date)
    .where('operationType', 'is not', 'delete')
    .execute();
  return sumHours(entries);
}

/** Inserts `entry` and, unless it is running, queues its creation. */
export async function insertTimeEntry(
  transaction: Database,
  entry: Omit<TimeEntry, 'serverId'> & { startUptimeMs?: number },
): Promise<void> {
  await transaction
    .insertInto('timeEntry')
    .values({ ...entry, isTravel: encodeBoolean(entry.isTravel), isRunning: encodeBoolean(entry.isRunning) })
    .execute();
  if (!entry.isRunning) await enqueueOperation(transaction, getTimeEntryReference(entry), 'create');
}

/** Inserts the row of a synced `entry` again if a pull has deleted it. */
export async function restoreTimeEntry(transaction: Database, entry: TimeEntry): Promise<void> {
  const columns = pick(entry, ['id', 'taskId', 'serverId', 'startedAt', 'date', 'hours', 'description']);
  await transaction
    .insertInto('timeEntry')
    .orIgnore()
    .values({ ...columns, isTravel: encodeBoolean(entry.isTravel), isRunning: encodeBoolean(false) })
    .execute();
}

/** Turns `timer` into an entry of `hours` and queues its creation. */
export async function finishTimer(transaction: Database, timer: RunningTimer, hours: number): Promise<void> {
  await transaction.updateTable('timeEntry').set({ hours, isRunning: 0 }).where('id', '=', timer.id).execute();
  await enqueueOperation(transaction, getTimeEntryReference(timer), 'create');
}
