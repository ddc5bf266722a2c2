import type { Customer } from '../domain/customer';
import type { Task, TaskId, TaskStatus } from '../domain/task';
import type { Database } from './Database';
import { decodeJson } from './tables/columnTypes';
import type { CustomerRow, TaskRow } from './tables/pulledTables';

function decodeTask(row: TaskRow): Task {
  return { ...row, stage: decodeJson(row.stage), signature: decodeJson(row.signature) };
}

export function decodeCustomer(row: CustomerRow): Customer {
  return { ...row, coordinates: decodeJson(row.coordinates) };
}

export async function findTask(database: Database, taskId: TaskId): Promise<Task | null> {
  const row = await database.selectFrom('task').selectAll().where('id', '=', taskId).executeTakeFirst();
  return row ? decodeTask(row) : null;
}

export async function getTask(database: Database, taskId: TaskId): Promise<Task> {
  const task = await findTask(database, taskId);
  if (!task) throw new RangeError(`no task has taskId ${taskId}`);
  return task;
}

export async function findCustomer(database: Database, customerId: number | null): Promise<Customer | null> {
  if (customerId === null) return null;
  const row = await database.selectFrom('customer').selectAll().where('id', '=', customerId).executeTakeFirst();
  return row ? decodeCustomer(row) : null;
}

export async function setTaskStatus(database: Database, taskId: TaskId, status: TaskStatus): Promise<void> {
  await database.updateTable('task').set({ status }).where('id', '=', taskId).execute();
}
