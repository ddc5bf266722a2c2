import { sortBy } from 'es-toolkit';

import type { Message, Note } from '../domain/note';
import type { TaskId } from '../domain/task';
import type { Database } from './Database';
import { enqueueOperation } from './outbox/operations';
import { addSyncStates, type WithSyncState } from './outbox/syncStates';

/** Inserts `note` and queues its creation. */
export async function insertNote(transaction: Database, note: Omit<Note, 'serverId'>): Promise<void> {
  await transaction.insertInto('note').values(note).execute();
  await enqueueOperation(transaction, { entityType: 'note', entityId: note.id, taskId: note.taskId }, 'create');
}

/** Lists the notes of a task, oldest first. */
export async function listNotes(database: Database, taskId: TaskId): Promise<WithSyncState<Note>[]> {
  const notes = await database
    .selectFrom('note')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('createdAt')
    .execute();
  return addSyncStates(database, { entityType: 'note', taskId }, notes);
}

/** Lists the messages of a task that were not written on this phone, oldest first. */
export async function listTaskMessages(database: Database, taskId: TaskId): Promise<Message[]> {
  const ownMessageIds = database
    .selectFrom('note')
    .select('serverId')
    .where('note.taskId', '=', taskId)
    .where('serverId', 'is not', null);
  return database
    .selectFrom('message')
    .selectAll()
    .where('taskId', '=', taskId)
    .where('id', 'not in', ownMessageIds)
    .orderBy('createdAt')
    .execute();
}

export type NoteOrMessage = WithSyncState<Note> | Message;

/** Lists what anyone has written on a task, newest first. */
export async function listNotesAndMessages(database: Database, taskId: TaskId): Promise<NoteOrMessage[]> {
  const items = [...(await listTaskMessages(database, taskId)), ...(await listNotes(database, taskId))];
  return sortBy(items, ['createdAt']).reverse();
}
