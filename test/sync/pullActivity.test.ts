import { addNote } from '../../src/actions/addNote';
import { addPhoto } from '../../src/actions/addPhoto';
import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { listAttachments } from '../../src/database/attachments';
import { listNotes, listTaskMessages } from '../../src/database/notes';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createTestContext } from '../support/createTestContext';

const TIME_ENTRY = { date: '2027-01-11', hours: 1.5, description: null, isTravel: false };

async function createContextWithTask() {
  const testContext = await createTestContext();
  return { ...testContext, ...(await testContext.addTask()) };
}

describe('a synced time entry', () => {
  async function createContextWithTimeEntry() {
    const testContext = await createContextWithTask();
    const { context, taskId } = testContext;
    const listEntries = () => listTimeEntries(context.database, taskId);
    await addTimeEntry(context, taskId, TIME_ENTRY);
    await testContext.runSync();
    return { ...testContext, listEntries, entry: (await listEntries())[0] };
  }

  test('takes a correction by the office', async () => {
    const { office, entry, runSync, listEntries } = await createContextWithTimeEntry();
    office.updateRecord('account.analytic.line', entry.serverId, { unit_amount: 2 });

    await runSync();

    expect(await listEntries()).toEqual([{ ...entry, hours: 2 }]);
  });

  test('is deleted when the office deletes it', async () => {
    const { office, entry, runSync, listEntries } = await createContextWithTimeEntry();
    office.deleteRecord('account.analytic.line', entry.serverId);

    await runSync();

    expect(await listEntries()).toEqual([]);
  });

  test('with an unsynced correction is kept when the office deletes it', async () => {
    const { context, office, entry, runSync, listEntries } = await createContextWithTimeEntry();
    await correctTimeEntry(context, entry, { hours: 3 });
    office.deleteRecord('account.analytic.line', entry.serverId);

    await runSync();

    expect(await listEntries()).toMatchObject([{ hours: 3, syncState: 'rejected' }]);
  });

  test('does not come back while its deletion is pending', async () => {
    const { context, network, entry, runSync, listEntries } = await createContextWithTimeEntry();
    await deleteTimeEntry(context, entry);
    network.loseRequests(({ rpcMethod }) => rpcMethod === 'unlink');

    await runSync();

    expect(await listEntries()).toEqual([]);
  });

  test('appears on another phone of the technician', async () => {
    const { taskId, addPhone } = await createContextWithTimeEntry();

    const { context } = await addPhone();

    expect(await listTimeEntries(context.database, taskId)).toMatchObject([{ ...TIME_ENTRY, syncState: 'synced' }]);
  });
});

test('a time entry whose response was lost is not listed twice', async () => {
  const { context, office, network, taskId, recordId, runSync } = await createContextWithTask();
  await addTimeEntry(context, taskId, TIME_ENTRY);
  network.loseResponses(({ rpcMethod }) => rpcMethod === 'load');

  await runSync();

  expect(office.listTimeEntries(recordId)).toHaveLength(1);
  expect(await listTimeEntries(context.database, taskId)).toMatchObject([{ syncState: 'pending' }]);
});

test('the messages follow those of the server', async () => {
  const { context, office, taskId, recordId, runSync } = await createContextWithTask();
  const messageId = office.postMessage(recordId, '<p>Gate code 1234</p>');
  await runSync();
  office.deleteRecord('mail.message', messageId);
  office.postMessage(recordId, '<p>Gate code 9876</p>');

  await runSync();

  expect(await listTaskMessages(context.database, taskId)).toMatchObject([{ body: '<p>Gate code 9876</p>' }]);
});

test('a synced note takes the text of its message', async () => {
  const { context, office, taskId, recordId, runSync } = await createContextWithTask();
  await addNote(context, taskId, 'Valve replaced');
  await runSync();
  office.updateRecord('mail.message', office.listNotes(recordId)[0].id, { body: '<p>Pump replaced</p>' });

  await runSync();

  expect(await listNotes(context.database, taskId)).toMatchObject([{ text: 'Pump replaced' }]);
});

test('a synced photo takes the caption of its document', async () => {
  const { context, office, taskId, recordId, runSync } = await createContextWithTask();
  await addPhoto(context, { taskId, tag: 'found', uri: 'file:///camera/1.jpg', caption: 'Leak' });
  await runSync();
  office.updateRecord('ir.attachment', office.listAttachments(recordId)[0].id, { description: 'Leak at the pump' });

  await runSync();

  expect(await listAttachments(context.database, taskId)).toMatchObject([{ caption: 'Leak at the pump' }]);
});
