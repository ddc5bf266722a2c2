import type { Task, TaskId } from './task';
import type { Timestamp } from './time';

export const TASK_CHANGE_TYPES = ['added', 'moved', 'cancelled'] as const;

/** `cancelled` includes a task that was reassigned, archived or deleted. */
export type TaskChangeType = (typeof TASK_CHANGE_TYPES)[number];

/** What the office changed in the technician's schedule. It outlives the task's row. */
export interface TaskChange extends Pick<Task, 'name' | 'plannedStart'> {
  taskId: TaskId;
  changeType: TaskChangeType;
}

/** The planned start of every open task that is assigned to the technician. */
export type Schedule = Record<TaskId, Timestamp | null>;

type ScheduledTask = Pick<Task, 'id' | 'name' | 'plannedStart' | 'status' | 'removalReason'>;

function isScheduled({ status, removalReason }: ScheduledTask): boolean {
  return status === 'open' && removalReason === null;
}

export function getSchedule(tasks: ScheduledTask[]): Schedule {
  return Object.fromEntries(tasks.filter(isScheduled).map(({ id, plannedStart }) => [id, plannedStart]));
}

function findChangeType(previousSchedule: Schedule, task: ScheduledTask): TaskChangeType | null {
  if (!(task.id in previousSchedule)) return isScheduled(task) ? 'added' : null;
  if (isScheduled(task)) return previousSchedule[task.id] === task.plannedStart ? null : 'moved';
  return task.status === 'done' || task.removalReason === 'migrated' ? null : 'cancelled';
}

export function listTaskChanges(previousSchedule: Schedule, tasks: ScheduledTask[]): TaskChange[] {
  return tasks.flatMap((task) => {
    const changeType = findChangeType(previousSchedule, task);
    return changeType ? { taskId: task.id, name: task.name, plannedStart: task.plannedStart, changeType } : [];
  });
}

/** Keeps the latest change of each task. A task that was added and then moved is still new. */
export function mergeTaskChanges(earlierChanges: TaskChange[], laterChanges: TaskChange[]): TaskChange[] {
  const changes = new Map(earlierChanges.map((change) => [change.taskId, change]));
  for (const change of laterChanges) {
    const isStillNew = change.changeType === 'moved' && changes.get(change.taskId)?.changeType === 'added';
    changes.set(change.taskId, isStillNew ? { ...change, changeType: 'added' } : change);
  }
  return [...changes.values()];
}
