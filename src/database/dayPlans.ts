import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { createDayPlan, type DayPlan } from '../domain/dayPlan';
import { getDayRange } from '../domain/localDate';
import type { LocalDate, TimeRange } from '../domain/time';
import type { Database } from './Database';
import { HAS_UNSYNCED_WORK, listTaskSummaries, PLANNED_START } from './taskSummaries';

function createOverlapCondition({ start, end }: TimeRange): RawBuilder<SqlBool> {
  return sql`(${PLANNED_START} < ${end} AND (${PLANNED_START} >= ${start} OR plannedEnd > ${start}))`;
}

/** Returns the tasks that overlap `date`. The plan of `today` also has the overdue, unscheduled and removed ones. */
export async function getDayPlan(database: Database, date: LocalDate, today: LocalDate): Promise<DayPlan> {
  const day = getDayRange(date);
  const conditions = [createOverlapCondition(day)];
  if (date === today) {
    const isPastOrUnscheduled = sql`coalesce(${PLANNED_START}, 0) < ${day.start}`;
    // An overdue task that was finished today stays, so that the day's hours can be traced to their tasks.
    const hasTimeToday = sql`id IN (SELECT taskId FROM timeEntry WHERE date = ${date})`;
    conditions.push(
      sql`(removalReason IS NULL AND ${isPastOrUnscheduled} AND (task.status = 'open' OR ${hasTimeToday}))`,
      sql`(removalReason IS NOT NULL AND ${HAS_UNSYNCED_WORK})`,
    );
  }
  return createDayPlan(await listTaskSummaries(database, sql`${sql.join(conditions, sql` OR `)}`), date);
}

/** Returns, for each of `dates`, the number of its tasks that are neither removed nor cancelled. */
export async function countTasksByDate(database: Database, dates: LocalDate[]): Promise<Record<LocalDate, number>> {
  const start = Math.min(...dates.map((date) => getDayRange(date).start));
  return database
    .selectFrom('task')
    .select(
      dates.map((date) => sql<number>`count(*) FILTER (WHERE ${createOverlapCondition(getDayRange(date))})`.as(date)),
    )
    .where(createOverlapCondition({ start, end: Number.MAX_SAFE_INTEGER }))
    .where('removalReason', 'is', null)
    .where('status', '!=', 'cancelled')
    .executeTakeFirstOrThrow();
}
