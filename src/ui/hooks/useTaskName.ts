import { findTask } from '../../database/tasks';
import type { TaskId } from '../../domain/task';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTaskName(taskId: TaskId): string | undefined {
  return useDatabaseQuery(['findTask', taskId], (database) => findTask(database, taskId)).data?.name;
}
