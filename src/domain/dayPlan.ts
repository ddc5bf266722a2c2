import { partition } from 'es-toolkit';

import { getDayRange, getLocalDate } from './localDate';
import { findPlannedRange, isTaskActionable, type TaskSummary } from './taskSummary';
import { HOUR_MS, type LocalDate, type TimeRange, type Timestamp } from './time';

/** How long before its start an appointment takes precedence over a task that continues from an earlier day. */
const APPOINTMENT_LEAD_TIME_MS = HOUR_MS;

/** The tasks of one day. Each list is in planned order. */
export interface DayPlan {
  scheduled: TaskSummary[];
  overdue: TaskSummary[];
  unscheduled: TaskSummary[];
  removed: TaskSummary[];
}

function classifyTask(task: TaskSummary, day: TimeRange): Exclude<keyof DayPlan, 'removed'> | 'upcoming' {
  const range = findPlannedRange(task);
  if (!range) return 'unscheduled';
  if (range.start >= day.end) return 'upcoming';
  return range.start >= day.start || range.end > day.start ? 'scheduled' : 'overdue';
}

/** Groups `tasks`, which must be in planned order, by how they relate to `date`. */
export function createDayPlan(tasks: TaskSummary[], date: LocalDate): DayPlan {
  const day = getDayRange(date);
  const [removed, assigned] = partition(tasks, (task) => task.removalReason !== null);
  return {
    scheduled: assigned.filter((task) => classifyTask(task, day) === 'scheduled'),
    overdue: assigned.filter((task) => classifyTask(task, day) === 'overdue'),
    unscheduled: assigned.filter((task) => classifyTask(task, day) === 'unscheduled'),
    removed,
  };
}

/** Returns the task of today's `plan` that the technician is working on, or should go to next. */
export function findCurrentTask(plan: DayPlan, now: Timestamp): TaskSummary | null {
  const todayStart = getDayRange(getLocalDate(now)).start;
  const tasks = [...plan.scheduled, ...plan.overdue, ...plan.unscheduled];
  const candidates = tasks.filter((task) => isTaskActionable(task) && (task.reportedIncompleteAt ?? 0) < todayStart);
  const dueAppointment = candidates.find(
    ({ plannedStart }) =>
      plannedStart !== null && plannedStart >= todayStart && plannedStart <= now + APPOINTMENT_LEAD_TIME_MS,
  );
  return tasks.find((task) => task.isTimerRunning) ?? dueAppointment ?? candidates[0] ?? null;
}
