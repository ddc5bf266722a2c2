import { insertNote } from '../database/notes';
import { MAX_NOTE_LENGTH } from '../domain/note';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

export type AddNoteResult = { outcome: 'saved'; noteId: string } | { outcome: 'empty' | 'tooLong' };

export async function addNote(
  { clock, crypto, database }: ActionContext,
  taskId: TaskId,
  typedText: string,
): Promise<AddNoteResult> {
  const text = typedText.trim();
  if (text === '') return { outcome: 'empty' };
  if (text.length > MAX_NOTE_LENGTH) return { outcome: 'tooLong' };

  const id = crypto.createUuid();
  await database
    .transaction()
    .execute((transaction) =>
      insertNote(transaction, { id, taskId, kind: 'comment', text, createdAt: clock.getTime() }),
    );
  return { outcome: 'saved', noteId: id };
}
