import { insertNote } from '../database/notes';
import { MAX_NOTE_LENGTH } from '../domain/note';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

export type AddNoteResult = { status: 'saved'; noteId: string } | { status: 'empty' | 'tooLong' };

export async function addNote(
  { clock, crypto, database }: ActionContext,
  taskId: TaskId,
  typedText: string,
): Promise<AddNoteResult> {
  const text = typedText.trim();
  if (text === '') return { status: 'empty' };
  if (text.length > MAX_NOTE_LENGTH) return { status: 'tooLong' };

  const id = crypto.createUuid();
  await database
    .transaction()
    .execute((transaction) =>
      insertNote(transaction, { id, taskId, kind: 'comment', text, createdAt: clock.getTime() }),
    );
  return { status: 'saved', noteId: id };
}
