import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import { createSearchMatcher } from '../domain/normalizeSearchText';
import type { TaskSummary } from '../domain/taskSummary';
import type { Timestamp } from '../domain/time';
import type { Database } from './Database';
import { listTaskSummaries, PLANNED_START } from './taskSummaries';

export const MAX_TASK_RESULT_COUNT = 30;

/** Lists the tasks whose name or customer details contain every word of `searchText`, nearest to `now` first. */
export async function searchTasks(database: Database, searchText: string, now: Timestamp): Promise<TaskSummary[]> {
  const rows = await database
    .selectFrom('task')
    .leftJoin('customer', 'customer.id', 'task.customerId')
    .select(['task.id', 'task.name', 'customer.name as customerName', 'street', 'zip', 'city', 'email', 'phone'])
    .orderBy(sql`abs(coalesce(${PLANNED_START}, 0) - ${now})`)
    .execute();

  // SQLite folds neither diacritics nor non-ASCII case, so the comparison runs here.
  const matchesSearch = createSearchMatcher(searchText);
  const taskIds = rows
    .filter(({ id, phone, ...texts }) =>
      matchesSearch([...Object.values(texts), phone, phone?.replace(/[^\d+]/g, '')].join(' ')),
    )
    .slice(0, MAX_TASK_RESULT_COUNT)
    .map((row) => row.id);
  const summaries = await listTaskSummaries(database, sql`id IN (${sql.join(taskIds)})`);
  return sortBy(summaries, [(summary) => taskIds.indexOf(summary.id)]);
}
