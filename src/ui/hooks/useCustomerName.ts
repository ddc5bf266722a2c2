import { findCustomer, findTask } from '../../database/tasks';
import type { TaskId } from '../../domain/task';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCustomerName(taskId: TaskId): string | undefined {
  return useDatabaseQuery(['findTaskCustomer', taskId], async (database) => {
    const task = await findTask(database, taskId);
    return task && findCustomer(database, task.customerId);
  }).data?.name;
}
