import { COLLEAGUE_USER_ID, TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { discardOperation } from '../../src/actions/discardOperation';
import { unlockWorksheet } from '../../src/actions/unlockWorksheet';
import { listConflicts } from '../../src/database/outbox/fieldEdits';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createInspectionContext, isCreateRequest, isUpdateRequest } from '../support/createInspectionContext';

/** Syncs while the matching request fails on the phone. Returns a function that lets it reach the server. */
async function syncWithDelayedRequest({ network, runSync }, predicate) {
  let commitRequest;
  network.intercept(predicate, async (_request, forwardRequest) => {
    commitRequest = forwardRequest;
    throw new TypeError('Network request failed');
  });
  await runSync();
  network.reset();
  return commitRequest;
}

test('a create that commits after its retry adds no record', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(2);
  const commitRequest = await syncWithDelayedRequest(phone, isCreateRequest);
  await phone.runSync();

  await commitRequest();

  expect(phone.office.listTimeEntries(phone.recordId)).toHaveLength(1);
});

test('a create that commits after the deletion of its record is deleted again', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(2);
  const commitRequest = await syncWithDelayedRequest(phone, isCreateRequest);
  await deleteTimeEntry(phone.context, (await listTimeEntries(phone.context.database, phone.taskId))[0]);
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toEqual([]);
  expect(await listTimeEntries(phone.context.database, phone.taskId)).toEqual([]);
});

test('a replay of a create that was answered but not acknowledged cannot bring a deleted record back', async () => {
  const phone = await createInspectionContext();
  const { database, sqliteConnection } = phone.context;
  await phone.logHours(2);
  await sqliteConnection.executeStatement(
    "CREATE TRIGGER failAcknowledgement BEFORE DELETE ON outboxOperation BEGIN SELECT raise(ABORT, 'disk full'); END",
    [],
  );
  await expect(phone.runSync()).rejects.toThrow('disk full');
  await sqliteConnection.executeStatement('DROP TRIGGER failAcknowledgement', []);
  const commitRequest = await syncWithDelayedRequest(phone, isCreateRequest);
  await deleteTimeEntry(phone.context, (await listTimeEntries(database, phone.taskId))[0]);
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toEqual([]);
});

test('a write that commits over a newer one raises a conflict that holds the newer value', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_model', 'older');
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  await phone.saveValue('x_model', 'newer');
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(await listConflicts(phone.context.database)).toMatchObject([
    { localValue: 'newer', conflict: { serverValue: 'older' } },
  ]);
});

test('a create that commits after the deletion is kept once the office has edited it', async () => {
  const phone = await createInspectionContext();
  const { context, office, recordId, taskId } = phone;
  await phone.logHours(2);
  const commitRequest = await syncWithDelayedRequest(phone, isCreateRequest);
  await deleteTimeEntry(context, (await listTimeEntries(context.database, taskId))[0]);
  await phone.runSync();
  await commitRequest();
  office.updateRecord('account.analytic.line', office.listTimeEntries(recordId)[0].id, { unit_amount: 3 });

  await phone.runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 3 }]);
});

test.each([
  ['task', { isTravel: true }],
  ['planning', { hours: 3 }],
])('on variant %s, a late write of %j that undoes a newer description raises a conflict', async (variant, changes) => {
  const phone = await createInspectionContext({ variant });
  const { context, taskId } = phone;
  const getEntry = async () => (await listTimeEntries(context.database, taskId))[0];
  await phone.logHours(2);
  await phone.runSync();
  await correctTimeEntry(context, await getEntry(), changes);
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  await correctTimeEntry(context, await getEntry(), { description: 'newer' });
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(await listConflicts(context.database)).toMatchObject([
    { localValue: 'newer', conflict: { serverValue: null } },
  ]);
});

test('S15: a worksheet whose create commits after the office started one is deleted', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_pressure', 1.4);
  const commitRequest = await syncWithDelayedRequest(phone, isCreateRequest);
  phone.office.setAnswers(phone.recordId, { x_model: 'CL42' });
  await commitRequest();

  await phone.runSync();

  expect(phone.office.listWorksheets(phone.recordId)).toMatchObject([{ x_pressure: 1.4, x_model: 'CL42' }]);
});

test('a late write on a reassigned task raises a conflict too', async () => {
  const phone = await createInspectionContext();
  await phone.saveValue('x_model', 'older');
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  await phone.saveValue('x_model', 'newer');
  phone.office.updateTask(phone.recordId, { userId: COLLEAGUE_USER_ID });
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(await listConflicts(phone.context.database)).toMatchObject([{ localValue: 'newer' }]);
});

test('a late write to the answers of a replaced template raises a conflict too', async () => {
  const phone = await createInspectionContext();
  const { context, office, recordId } = phone;
  await phone.saveValue('x_model', 'older');
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  await phone.saveValue('x_model', 'newer');
  await phone.runSync();
  office.updateTask(recordId, { templateId: office.createTemplate({ name: 'Other', fields: [] }) });
  await commitRequest();

  await phone.runSync();

  expect(await listConflicts(context.database)).toMatchObject([{ localValue: 'newer' }]);
});

test('a late Properties write that clears the answer to a newer field raises a conflict', async () => {
  const phone = await createInspectionContext({ variant: 'planning' });
  await phone.saveValue('x_model', 'CL42');
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  phone.office.addTemplateField(phone.templateId, { name: 'x_fuel', label: 'Fuel', type: 'char' });
  await phone.runSync();
  await phone.saveValue('x_fuel', 'Gas');
  await phone.runSync();
  await commitRequest();

  await phone.runSync();

  expect(await listConflicts(phone.context.database)).toMatchObject([{ localValue: 'Gas' }]);
});

test('unlocking keeps the conflict with a withdrawn signature that committed late', async () => {
  const phone = await createInspectionContext();
  const { context, taskId } = phone;
  await phone.signTask();
  const commitRequest = await syncWithDelayedRequest(phone, isUpdateRequest);
  await discardOperation(context, { entityType: 'task', entityId: taskId, taskId });
  await commitRequest();
  await phone.runSync();
  await phone.signTask();

  await unlockWorksheet(context, taskId);

  expect(await listConflicts(context.database)).toMatchObject([{ field: { key: 'signature' }, localValue: null }]);
});

test("a create that is rejected after an unanswered attempt does not hide the office's entries", async () => {
  const phone = await createInspectionContext();
  const { context, network, office, recordId, taskId } = phone;
  await phone.logHours(2);
  await syncWithDelayedRequest(phone, isCreateRequest);
  network.denyAccess(isCreateRequest);
  office.createRecord('account.analytic.line', { task_id: recordId, user_id: TECHNICIAN_USER_ID, unit_amount: 3 });

  await phone.runSync();

  expect(await listTimeEntries(context.database, taskId)).toMatchObject([{ hours: 2 }, { hours: 3 }]);
});
