import { sql, type Expression, type SqlBool } from 'kysely';

import type { SyncState } from '../domain/outbox';
import type { TaskId } from '../domain/task';
import type { TaskSummary } from '../domain/taskSummary';
import type { Timestamp } from '../domain/time';
import type { Database } from './Database';
import { decodeJson, type SqliteBoolean } from './tables/columnTypes';
import { decodeCustomer } from './tasks';

const TASK_OPERATIONS = sql`SELECT 1 FROM outboxOperation WHERE taskId = task.id`;

const STATUS = sql<TaskSummary['status']>`
  CASE WHEN status = 'open' AND EXISTS (${TASK_OPERATIONS} AND entityType = 'completion') THEN 'done' ELSE status END`;

const SYNC_STATE = sql<SyncState>`CASE
  WHEN EXISTS (${TASK_OPERATIONS} AND rejection IS NOT NULL) THEN 'rejected'
  WHEN EXISTS (SELECT 1 FROM fieldEdit WHERE taskId = task.id AND conflictingValue IS NOT NULL) THEN 'conflict'
  WHEN EXISTS (${TASK_OPERATIONS}) THEN 'pending'
  ELSE 'synced' END`;

const HOURS = sql<number>`(
  SELECT round(total(hours), 2) FROM timeEntry WHERE taskId = task.id
  AND NOT EXISTS (${TASK_OPERATIONS} AND entityId = timeEntry.id AND operationType = 'delete'))`;

const IS_TIMER_RUNNING = sql<SqliteBoolean>`EXISTS (SELECT 1 FROM timeEntry WHERE taskId = task.id AND isRunning = 1)`;

const REPORTED_INCOMPLETE_AT = sql<Timestamp | null>`(
  SELECT max(createdAt) FROM note WHERE taskId = task.id AND kind = 'incomplete'
  AND NOT EXISTS (SELECT 1 FROM timeEntry WHERE taskId = task.id AND startedAt > note.createdAt))`;

export const HAS_UNSYNCED_WORK = sql<SqlBool>`
  id IN (SELECT taskId FROM outboxOperation UNION SELECT taskId FROM timeEntry WHERE isRunning = 1)`;

export const PLANNED_START = sql<Timestamp | null>`coalesce(plannedStart, plannedEnd)`;

/** Lists the tasks that meet `condition` in planned order, the unscheduled ones first. */
export async function listTaskSummaries(database: Database, condition: Expression<SqlBool>): Promise<TaskSummary[]> {
  const rows = await database
    .selectFrom('task')
    .select(['id', 'name', 'customerId', 'plannedStart', 'plannedEnd', 'stage', 'removalReason'])
    .select([STATUS.as('status'), SYNC_STATE.as('syncState'), HOURS.as('hours')])
    .select([IS_TIMER_RUNNING.as('isTimerRunning'), REPORTED_INCOMPLETE_AT.as('reportedIncompleteAt')])
    .where(condition)
    .orderBy(PLANNED_START)
    .orderBy('id')
    .execute();
  const customerIds = rows.flatMap((row) => row.customerId ?? []);
  const customerRows = await database.selectFrom('customer').selectAll().where('id', 'in', customerIds).execute();
  const customersById = new Map<number | null, TaskSummary['customer']>(
    customerRows.map((row) => [row.id, decodeCustomer(row)]),
  );

  return rows.map(({ customerId, stage, isTimerRunning, ...row }) => ({
    ...row,
    customer: customersById.get(customerId) ?? null,
    stage: decodeJson(stage),
    isTimerRunning: isTimerRunning === 1,
  }));
}

/** Lists the tasks that have an outbox operation or the running timer. */
export async function listUnsyncedTasks(database: Database): Promise<TaskSummary[]> {
  return listTaskSummaries(database, HAS_UNSYNCED_WORK);
}

export async function findTaskSummary(database: Database, taskId: TaskId): Promise<TaskSummary | null> {
  const [summary] = await listTaskSummaries(database, sql`id = ${taskId}`);
  return summary ?? null;
}
