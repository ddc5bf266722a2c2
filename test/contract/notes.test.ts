import { randomUUID } from 'node:crypto';

import { addNote } from '../../src/actions/addNote';
import { reportIncompleteTask } from '../../src/actions/reportIncompleteTask';
import { listTaskMessages } from '../../src/database/notes';
import { setUpGateway } from './support/connectGateway';
import { setUpPhone } from './support/connectPhone';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  test.each(['a <b c & "d"\nsecond line', 'first\n\nthird', '=1+1 é 🔧', '> quoted\n--\nhttps://example.com'])(
    'I7: the note %j reads back as the same text',
    async (text) => {
      const { gateway, task } = await setUpGateway(fixture);

      const [serverId] = await gateway.notes.createRecords([{ id: randomUUID(), task, values: { text } }]);

      expect((await gateway.notes.openRecord(task.id, serverId))?.values).toEqual({ text });
    },
  );

  test('the author can correct a note', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const [serverId] = await gateway.notes.createRecords([{ id: randomUUID(), task, values: { text: '1 valve' } }]);
    const record = await gateway.notes.openRecord(task.id, serverId);

    await record?.updateRecord({ text: '3 valves' });

    expect(await office.listNotes(recordId)).toMatchObject([{ body: '<p>3 valves</p>' }]);
  });

  test('the author can delete a note', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const [serverId] = await gateway.notes.createRecords([{ id: randomUUID(), task, values: { text: '1 valve' } }]);
    const record = await gateway.notes.openRecord(task.id, serverId);

    await record?.deleteRecord();

    expect(await office.listNotes(recordId)).toEqual([]);
  });

  test('a note is internal and notifies nobody', async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    await addNote(context, taskId, 'The dog bites');

    await runSync();

    expect(await office.listNotes(recordId)).toMatchObject([
      { subtype_id: [await office.resolveExternalId('mail.mt_note'), 'Note'], notified_partner_ids: [] },
    ]);
  });

  test("the office's note is stored on the phone", async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    await office.postNote(recordId, 'Gate code 4711');

    await runSync();

    expect(await listTaskMessages(context.database, taskId)).toMatchObject([
      { body: expect.stringContaining('Gate code 4711'), authorName: expect.any(String) },
    ]);
  });

  test('an incomplete task stays open, with a note that gives the reason', async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    await reportIncompleteTask(context, { taskId, reason: 'partsNeeded', comment: 'Needs a new pump' });

    await runSync();

    expect(await office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('Needs a new pump') }]);
    expect(await office.readTask(recordId)).toMatchObject({ isDone: false });
  });
});
