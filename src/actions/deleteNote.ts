import { deleteUnsyncedRecord } from '../database/deleteUnsyncedRecord';
import type { Note } from '../domain/note';
import type { ActionContext } from './ActionContext';

export async function deleteNote(
  { database }: ActionContext,
  { id, taskId }: Pick<Note, 'id' | 'taskId'>,
): Promise<{ outcome: 'deleted' | 'alreadySynced' }> {
  const isDeleted = await database
    .transaction()
    .execute((transaction) => deleteUnsyncedRecord(transaction, { entityType: 'note', entityId: id, taskId }));
  return { outcome: isDeleted ? 'deleted' : 'alreadySynced' };
}
