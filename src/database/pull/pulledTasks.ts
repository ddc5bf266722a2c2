import type { Customer } from '../../domain/customer';
import type { Stage, Task, TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { encodeJson } from '../tables/columnTypes';
import { selectValues, upsertRows } from './bulkStatements';

export type TaskState = Pick<
  Task,
  'id' | 'name' | 'plannedStart' | 'plannedEnd' | 'status' | 'removalReason' | 'templateId'
>;

/** Lists every task on the phone, the removed ones included. */
export function listTaskStates(database: Database): Promise<TaskState[]> {
  return database
    .selectFrom('task')
    .select(['id', 'name', 'plannedStart', 'plannedEnd', 'status', 'removalReason', 'templateId'])
    .execute();
}

/** Lists the ids under which the phone holds another task than the one in `serverTasks`. */
export async function listReusedTaskIds(database: Database, serverTasks: Task[]): Promise<TaskId[]> {
  const creationTimes = new Map(serverTasks.map((task) => [task.id, task.serverCreatedAt]));
  const storedTasks = await database
    .selectFrom('task')
    .select(['id', 'serverCreatedAt'])
    .where('id', 'in', selectValues([...creationTimes.keys()]))
    .where('serverCreatedAt', 'is not', null)
    .execute();
  return storedTasks.filter((task) => task.serverCreatedAt !== creationTimes.get(task.id)).map(({ id }) => id);
}

export async function storeTasks(transaction: Database, tasks: Task[]): Promise<void> {
  const rows = tasks.map((task) => ({ ...task, stage: encodeJson(task.stage), signature: encodeJson(task.signature) }));
  await upsertRows(transaction, 'task', rows);
}

export async function markTasksDeleted(transaction: Database, taskIds: TaskId[]): Promise<void> {
  await transaction
    .updateTable('task')
    .set({ removalReason: 'deleted' })
    .where('id', 'in', selectValues(taskIds))
    .execute();
}

export async function storeCustomers(transaction: Database, customers: Customer[]): Promise<void> {
  const rows = customers.map((customer) => ({ ...customer, coordinates: encodeJson(customer.coordinates) }));
  await upsertRows(transaction, 'customer', rows);
}

export async function replaceStages(transaction: Database, stages: Stage[]): Promise<void> {
  const rows = stages.map((stage) => ({ ...stage, projectIds: encodeJson(stage.projectIds) }));
  await transaction.deleteFrom('stage').execute();
  await upsertRows(transaction, 'stage', rows);
}
