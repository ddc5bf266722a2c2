import { createInspectionContext } from '../../test/support/createInspectionContext';
import { listNotesAndMessages } from '../database/notes';
import { convertHtmlToText } from '../domain/html/convertHtmlToText';
import { addNote } from './addNote';
import { deleteNote } from './deleteNote';

test('I7: a note has the same text in Odoo', async () => {
  const { context, office, taskId, recordId, runSync } = await createInspectionContext();

  await addNote(context, taskId, 'a <b c & "d"\nsecond line');
  await runSync();

  expect(office.listNotes(recordId).map(({ body }) => convertHtmlToText(body))).toEqual(['a <b c & "d"\nsecond line']);
});

test.each([
  { outcome: 'empty', text: ' \n ' },
  { outcome: 'tooLong', text: 'a'.repeat(10_001) },
])('a note that is $outcome is refused', async ({ outcome, text }) => {
  const { context, taskId, listOutbox } = await createInspectionContext();

  expect(await addNote(context, taskId, text)).toEqual({ outcome });
  expect(await listOutbox()).toEqual([]);
});

test('a synced note is listed once, above an older message', async () => {
  const { clock, context, office, taskId, recordId, runSync } = await createInspectionContext();
  office.postMessage(recordId, '<p>Gate code 4711</p>');
  await clock.advanceMinutes(1);
  await addNote(context, taskId, 'The code has changed');

  await runSync();

  expect(await listNotesAndMessages(context.database, taskId)).toMatchObject([
    { text: 'The code has changed', syncState: 'synced' },
    { body: '<p>Gate code 4711</p>' },
  ]);
});

test('a note that is deleted before a sync is not sent', async () => {
  const { context, office, taskId, recordId, runSync } = await createInspectionContext();
  const { noteId } = await addNote(context, taskId, 'Wrong job');

  await deleteNote(context, { id: noteId, taskId });
  await runSync();

  expect(office.listNotes(recordId)).toEqual([]);
});
