import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import type { Message } from '../../domain/note';
import { RECORD_FIELDS } from '../../domain/recordFields';
import type { TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { selectValues, upsertRows } from './bulkStatements';

/** Makes the messages of `taskIds` equal to `messages`, and copies their text to the notes that created them. */
export async function replaceMessages(transaction: Database, taskIds: TaskId[], messages: Message[]): Promise<void> {
  const messageIds = selectValues(messages.map(({ id }) => id));
  await transaction
    .deleteFrom('message')
    .where('taskId', 'in', selectValues(taskIds))
    .where('id', 'not in', messageIds)
    .execute();
  await upsertRows(transaction, 'message', messages);

  const notes = await transaction
    .selectFrom('note')
    .innerJoin('message', 'message.id', 'note.serverId')
    .select(['note.id', 'note.text', 'message.body'])
    .where('message.id', 'in', messageIds)
    .execute();
  for (const note of notes) {
    const text = convertHtmlToText(note.body);
    if (areValuesEquivalent(RECORD_FIELDS.note.text, text, note.text)) continue;
    await transaction.updateTable('note').set({ text }).where('id', '=', note.id).execute();
  }
}
