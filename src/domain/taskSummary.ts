import type { Customer } from './customer';
import type { SyncState } from './outbox';
import type { Task, TaskStatus } from './task';
import type { TimeRange, Timestamp } from './time';

/** What a list shows of a task. */
export interface TaskSummary extends Pick<
  Task,
  'id' | 'name' | 'plannedStart' | 'plannedEnd' | 'stage' | 'removalReason'
> {
  /** Unlike `Task.status`, it is `done` as soon as the completion is in the outbox. */
  status: TaskStatus;
  customer: Customer | null;
  /** The logged hours, without the running timer. */
  hours: number;
  isTimerRunning: boolean;
  /** When the technician last reported that the task cannot be finished, unless a timer was started since. */
  reportedIncompleteAt: Timestamp | null;
  /** The most urgent state among the task's records. */
  syncState: SyncState;
}

/** Returns `null` for an unscheduled task, and an empty range for a task that has only a start or only a deadline. */
export function findPlannedRange({
  plannedStart,
  plannedEnd,
}: Pick<Task, 'plannedStart' | 'plannedEnd'>): TimeRange | null {
  const start = plannedStart ?? plannedEnd;
  return start === null ? null : { start, end: Math.max(start, plannedEnd ?? start) };
}

export function isTaskActionable({ status, removalReason }: Pick<TaskSummary, 'status' | 'removalReason'>): boolean {
  return status === 'open' && removalReason === null;
}

export function hasTrackedTime({ hours, isTimerRunning }: TaskSummary): boolean {
  return isTimerRunning || hours > 0;
}
