import { sql } from 'kysely';

import { getLocalDate } from '../../domain/localDate';
import type { TaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { Database } from '../Database';
import { selectValues } from './bulkStatements';

/** Lists the tasks with an outbox operation, a running timer, or a deleted record whose create can still commit. */
export async function listUnsyncedTaskIds(database: Database): Promise<TaskId[]> {
  const rows = await database
    .selectFrom('outboxOperation')
    .select('taskId')
    .union(database.selectFrom('timeEntry').select('taskId').where('isRunning', '=', 1))
    .union(database.selectFrom('unansweredCreate').select('taskId').where('deletedAt', 'is not', null))
    .execute();
  return rows.map(({ taskId }) => taskId);
}

/** Lists the tasks with a time entry, an attachment or a note from `since` on. */
export async function listRecentlyWorkedTaskIds(database: Database, since: Timestamp): Promise<TaskId[]> {
  const rows = await database
    .selectFrom('timeEntry')
    .select('taskId')
    .where('date', '>=', getLocalDate(since))
    .union(database.selectFrom('attachment').select('taskId').where('createdAt', '>=', since))
    .union(database.selectFrom('note').select('taskId').where('createdAt', '>=', since))
    .execute();
  return rows.map(({ taskId }) => taskId);
}

/** Deletes the tasks with their records. Rejects when one of them has an outbox operation. */
export async function deleteTasks(transaction: Database, taskIds: TaskId[]): Promise<void> {
  await transaction.deleteFrom('task').where('id', 'in', selectValues(taskIds)).execute();
}

/** Deletes the customers, the templates and the choices to which no task or worksheet refers. */
export async function deleteUnreferencedRows(transaction: Database): Promise<void> {
  await sql`
    DELETE FROM customer WHERE id NOT IN (SELECT customerId FROM task WHERE customerId IS NOT NULL)
  `.execute(transaction);
  await sql`
    DELETE FROM template
    WHERE id NOT IN (SELECT templateId FROM task WHERE templateId IS NOT NULL UNION SELECT templateId FROM worksheet)
  `.execute(transaction);
  await sql`DELETE FROM choiceList WHERE templateId NOT IN (SELECT id FROM template)`.execute(transaction);
}
