import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { editTaskDescription } from '../../src/actions/editTaskDescription';
import { resolveConflicts } from '../../src/actions/resolveConflicts';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { listConflicts } from '../../src/database/outbox/fieldEdits';
import { getTask } from '../../src/database/tasks';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createInspectionContext, isUpdateRequest } from '../support/createInspectionContext';

async function createDescriptionConflict() {
  const phone = await createInspectionContext();
  const { context, office, taskId, recordId } = phone;
  await editTaskDescription(context, await getTask(context.database, taskId), 'Local');
  office.updateTask(recordId, { description: '<p>Office</p>' });
  await phone.runSync();
  const [edit] = await listConflicts(context.database);
  return { ...phone, edit };
}

test("a conflicting edit leaves the colleague's value on the server", async () => {
  const { office, recordId, edit } = await createDescriptionConflict();

  expect(edit).toMatchObject({ localValue: '<p>Local</p>', conflict: { serverValue: '<p>Office</p>' } });
  expect(office.getTask(recordId).description).toBe('<p>Office</p>');
});

test.each([
  ['local', '<p>Local</p>'],
  ['server', '<p>Office</p>'],
  ['both', '<p>Office</p><p>Local</p>'],
])('the choice "%s" ends with %s on both sides', async (choice, expectedDescription) => {
  const { context, office, taskId, recordId, edit, runSync } = await createDescriptionConflict();

  await resolveConflicts(context, [{ edit, choice }]);
  await runSync();

  expect(office.getTask(recordId).description).toBe(expectedDescription);
  expect((await getTask(context.database, taskId)).description).toBe(expectedDescription);
});

test('a server value that changes again before the push is a new conflict', async () => {
  const { context, office, recordId, edit, runSync } = await createDescriptionConflict();
  await resolveConflicts(context, [{ edit, choice: 'local' }]);
  office.updateTask(recordId, { description: '<p>Office again</p>' });

  await runSync();

  expect(await listConflicts(context.database)).toMatchObject([{ conflict: { serverValue: '<p>Office again</p>' } }]);
});

test('a value that is pulled while the editor is open is not overwritten', async () => {
  const { context, office, taskId, recordId, runSync } = await createInspectionContext();
  const displayedTask = await getTask(context.database, taskId);
  office.updateTask(recordId, { description: '<p>Office</p>' });
  await runSync();

  await editTaskDescription(context, displayedTask, 'Local');
  await runSync();

  expect(office.getTask(recordId).description).toBe('<p>Office</p>');
  expect(await listConflicts(context.database)).toHaveLength(1);
});

test('an edit during the write of an earlier value is sent afterwards', async () => {
  const { network, office, recordId, runSync, saveValue } = await createInspectionContext();
  await saveValue('x_model', 'first');
  network.intercept(isUpdateRequest, async (_request, forwardRequest) => {
    await saveValue('x_model', 'second');
    return forwardRequest();
  });
  await runSync();

  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_model: 'second' }]);
});

test('S12: two technicians fill one worksheet, and only the field that both answered conflicts', async () => {
  const { addPhone, office, taskId, recordId, runSync, saveValue } = await createInspectionContext();
  const otherPhone = await addPhone();
  await saveValue('x_pressure', 1.4);
  await saveValue('x_model', 'A');
  await saveAnswer(otherPhone.context, { taskId, fieldKey: 'x_remarks', value: 'Noisy pump' });
  await saveAnswer(otherPhone.context, { taskId, fieldKey: 'x_model', value: 'B' });

  await runSync();
  await otherPhone.runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 1.4, x_model: 'A', x_remarks: 'Noisy pump' }]);
  expect(await listConflicts(otherPhone.context.database)).toMatchObject([{ field: { key: 'x_model' } }]);
});

test("I6: an untouched number is no conflict with the server's 0", async () => {
  const { office, recordId, runSync, saveValue } = await createInspectionContext();
  await saveValue('x_pressure', 2);
  office.setAnswers(recordId, { x_pressure: 0 });

  await runSync();

  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 2 }]);
});

describe('after the office has corrected a time entry', () => {
  async function createCorrectedEntry() {
    const phone = await createInspectionContext();
    await phone.logHours(1);
    await phone.runSync();
    const [entry] = await listTimeEntries(phone.context.database, phone.taskId);
    phone.office.updateRecord('account.analytic.line', entry.serverId, { unit_amount: 2 });
    return { ...phone, entry };
  }

  test("the technician's correction is a conflict", async () => {
    const { context, entry, runSync } = await createCorrectedEntry();

    await correctTimeEntry(context, entry, { hours: 3 });
    await runSync();

    expect(await listConflicts(context.database)).toMatchObject([{ localValue: 3, conflict: { serverValue: 2 } }]);
  });

  test("the technician's deletion is rejected", async () => {
    const { context, entry, office, recordId, runSync, listOutbox } = await createCorrectedEntry();

    await deleteTimeEntry(context, entry);
    await runSync();

    expect(await listOutbox()).toMatchObject([{ rejection: { reason: 'changedOnServer' } }]);
    expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 2 }]);
  });
});
