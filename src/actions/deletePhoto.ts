import { deleteUnsyncedRecord } from '../database/deleteUnsyncedRecord';
import type { Attachment } from '../domain/attachment';
import type { ActionContext } from './ActionContext';

export async function deletePhoto(
  { database }: ActionContext,
  { id, taskId }: Pick<Attachment, 'id' | 'taskId'>,
): Promise<{ outcome: 'deleted' | 'alreadySynced' }> {
  const isDeleted = await database
    .transaction()
    .execute((transaction) => deleteUnsyncedRecord(transaction, { entityType: 'attachment', entityId: id, taskId }));
  return { outcome: isDeleted ? 'deleted' : 'alreadySynced' };
}
