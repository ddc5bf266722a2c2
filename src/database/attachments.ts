import type { Attachment } from '../domain/attachment';
import type { TaskId } from '../domain/task';
import type { Database } from './Database';
import { enqueueOperation } from './outbox/operations';
import { addSyncStates, type WithSyncState } from './outbox/syncStates';
import { decodeJson, encodeJson } from './tables/columnTypes';

/** Inserts `attachment` and queues its upload. Its file must be written first. */
export async function insertAttachment(transaction: Database, attachment: Omit<Attachment, 'serverId'>): Promise<void> {
  const { id, taskId, file } = attachment;
  await transaction
    .insertInto('attachment')
    .values({ ...attachment, file: encodeJson(file) })
    .execute();
  await enqueueOperation(transaction, { entityType: 'attachment', entityId: id, taskId }, 'create');
}

/** Lists the attachments of a task, oldest first. */
export async function listAttachments(database: Database, taskId: TaskId): Promise<WithSyncState<Attachment>[]> {
  const rows = await database
    .selectFrom('attachment')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('createdAt')
    .execute();
  const attachments = rows.map((row) => ({ ...row, file: decodeJson(row.file) }));
  return addSyncStates(database, { entityType: 'attachment', taskId }, attachments);
}
