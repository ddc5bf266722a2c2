import type { TaskId } from '../domain/task';
import type { Database } from './Database';

export async function isOrderQuantityUncertain(
  database: Database,
  taskId: TaskId,
  productId: number,
): Promise<boolean> {
  const row = await database
    .selectFrom('uncertainOrderQuantity')
    .select('productId')
    .where('taskId', '=', taskId)
    .where('productId', '=', productId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function markOrderQuantityUncertain(database: Database, taskId: TaskId, productId: number): Promise<void> {
  await database.replaceInto('uncertainOrderQuantity').values({ taskId, productId }).execute();
}
