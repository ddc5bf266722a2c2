import type { TaskId } from '../domain/task';
import type { Signature } from '../domain/worksheet/worksheet';
import type { Database } from './Database';
import { decodeJson, encodeJson } from './tables/columnTypes';

export async function findSignature(database: Database, taskId: TaskId): Promise<Signature | null> {
  const row = await database.selectFrom('signature').select('content').where('taskId', '=', taskId).executeTakeFirst();
  return row ? decodeJson(row.content) : null;
}

export async function insertSignature(transaction: Database, signature: Signature): Promise<void> {
  await transaction
    .insertInto('signature')
    .values({ taskId: signature.taskId, content: encodeJson(signature) })
    .execute();
}

export async function deleteSignature(transaction: Database, taskId: TaskId): Promise<void> {
  await transaction.deleteFrom('signature').where('taskId', '=', taskId).execute();
}
