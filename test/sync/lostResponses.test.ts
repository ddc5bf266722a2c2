import { addNote } from '../../src/actions/addNote';
import { addWorksheetRow } from '../../src/actions/addWorksheetRow';
import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deletePhoto } from '../../src/actions/deletePhoto';
import { discardOperation } from '../../src/actions/discardOperation';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createInspectionContext, isCreateRequest, isUpdateRequest } from '../support/createInspectionContext';

async function syncWithLostResponses({ network, runSync, restartApp }, predicate) {
  network.loseResponses(predicate);
  await runSync();
  expect(network.requests.some(predicate)).toBe(true);
  network.reset();
  await restartApp();
}

test('S1: a time entry is created once', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(1.5);
  await syncWithLostResponses(phone, isCreateRequest);

  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toMatchObject([{ unit_amount: 1.5 }]);
  expect(await listTimeEntries(phone.context.database, phone.taskId)).toMatchObject([
    { hours: 1.5, syncState: 'synced' },
  ]);
});

test('S1: a photo is created once, without a second upload', async () => {
  const phone = await createInspectionContext();
  await phone.attachPhoto();
  await syncWithLostResponses(phone, isCreateRequest);

  await phone.runSync();

  expect(phone.office.listAttachments(phone.recordId)).toHaveLength(1);
  expect(phone.network.requests.filter(isCreateRequest)).toEqual([]);
  expect(await phone.listOutbox()).toEqual([]);
});

test('S1: a note is created once', async () => {
  const phone = await createInspectionContext();
  await addNote(phone.context, phone.taskId, 'Valve is worn');
  await syncWithLostResponses(phone, isCreateRequest);

  await phone.runSync();

  expect(phone.office.listNotes(phone.recordId)).toMatchObject([{ body: '<p>Valve is worn</p>' }]);
});

test('S1: a worksheet is created once', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_pressure', 1.4);
  await syncWithLostResponses(phone, isCreateRequest);

  await phone.runSync();

  expect(phone.office.listWorksheets(phone.recordId)).toMatchObject([{ x_pressure: 1.4 }]);
});

test('S1: a worksheet row is created once', async () => {
  const phone = await createInspectionContext();
  phone.office.setAnswers(phone.recordId, {});
  const table = { taskId: phone.taskId, fieldKey: 'x_readings' };
  const { rowId } = await addWorksheetRow(phone.context, table);
  await saveAnswer(phone.context, { ...table, cell: { rowId, columnKey: 'x_value' }, value: 7 });
  const writes = [];
  phone.office.addWriteListener((write) => writes.push(write));
  await syncWithLostResponses(phone, isCreateRequest);

  await phone.runSync();

  expect(writes).toMatchObject([{ operation: 'create', values: { x_value: 7 } }]);
  expect(await phone.listOutbox()).toEqual([]);
});

test('a correction after the lost response of a create follows as an update', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(1);
  await syncWithLostResponses(phone, isCreateRequest);
  const [entry] = await listTimeEntries(phone.context.database, phone.taskId);
  await correctTimeEntry(phone.context, entry, { hours: 3 });

  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toMatchObject([{ unit_amount: 3 }]);
});

test('our own write is no conflict with a later edit', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_model', 'first');
  await syncWithLostResponses(phone, isUpdateRequest);
  await phone.saveValue('x_model', 'second');

  await phone.runSync();

  expect(phone.office.listWorksheets(phone.recordId)).toMatchObject([{ x_model: 'second' }]);
});

test('an answer that is cleared after its write committed is cleared on the server', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_model', 'first');
  await syncWithLostResponses(phone, isUpdateRequest);
  await phone.saveValue('x_model', null);

  await phone.runSync();

  expect(phone.office.listWorksheets(phone.recordId)).toMatchObject([{ x_model: false }]);
});

test('the completion action is not repeated', async () => {
  const isCompletionRequest = ({ rpcMethod }) => rpcMethod === 'action_fsm_validate';
  const phone = await createInspectionContext();
  await markTaskDone(phone.context, phone.taskId);
  await syncWithLostResponses(phone, isCompletionRequest);

  await phone.runSync();

  expect(phone.network.requests.filter(isCompletionRequest)).toEqual([]);
  expect(await phone.listOutbox()).toEqual([]);
});

test('S14: a photo that is deleted after its upload committed leaves no attachment', async () => {
  const phone = await createInspectionContext();
  const id = await phone.attachPhoto();
  await syncWithLostResponses(phone, isCreateRequest);
  await deletePhoto(phone.context, { id, taskId: phone.taskId });

  await phone.runSync();

  expect(phone.office.listAttachments(phone.recordId)).toEqual([]);
  expect(await phone.listOutbox()).toEqual([]);
});

test('a time entry that is discarded after its create committed is deleted on the server', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(1);
  await syncWithLostResponses(phone, isCreateRequest);
  await discardOperation(phone.context, (await phone.listOutbox())[0]);

  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toEqual([]);
});
