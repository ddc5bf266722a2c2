import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { discardOperation } from '../../src/actions/discardOperation';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { retryOperation } from '../../src/actions/retryOperation';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createInspectionContext } from '../support/createInspectionContext';

async function createRejectedTimeEntry() {
  const phone = await createInspectionContext();
  const otherTask = await phone.addTask();
  const removeConstraint = phone.office.addConstraint('account.analytic.line', (line) =>
    line.unit_amount > 10 ? 'At most 10 hours' : null,
  );
  await phone.logHours(11);
  await markTaskDone(phone.context, phone.taskId);
  for (const hours of [1, 2, 3, 4, 5]) await phone.logHours(hours, otherTask.taskId);
  await phone.runSync();
  const [operation] = await phone.listOutbox();
  return { ...phone, otherTask, removeConstraint, operation };
}

test("S7: a rejected operation keeps the server's message", async () => {
  const { operation } = await createRejectedTimeEntry();

  expect(operation.rejection).toEqual({ reason: 'server', message: expect.stringContaining('At most 10 hours') });
});

test('S7: the operations of another task in the same batch are sent', async () => {
  const { office, otherTask } = await createRejectedTimeEntry();

  expect(office.listTimeEntries(otherTask.recordId)).toHaveLength(5);
});

test('S7: a rejected operation blocks the completion of its task', async () => {
  const { office, recordId } = await createRejectedTimeEntry();

  expect(office.getTask(recordId).status).toBe('open');
});

test('S7: a corrected record is sent again', async () => {
  const { context, office, taskId, recordId, runSync } = await createRejectedTimeEntry();

  await correctTimeEntry(context, (await listTimeEntries(context.database, taskId))[0], { hours: 9 });
  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 9 }]);
});

test('a rejected operation is not sent again without a retry', async () => {
  const { office, recordId, removeConstraint, runSync } = await createRejectedTimeEntry();
  removeConstraint();

  await runSync();

  expect(office.listTimeEntries(recordId)).toEqual([]);
});

test('S7: a retry sends the operation again', async () => {
  const { context, office, recordId, operation, removeConstraint, runSync } = await createRejectedTimeEntry();
  removeConstraint();

  await retryOperation(context, operation);
  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 11 }]);
});

test('S7: discarding the operation unblocks the completion', async () => {
  const { context, office, recordId, operation, runSync } = await createRejectedTimeEntry();

  await discardOperation(context, operation);
  await runSync();

  expect(office.getTask(recordId).status).toBe('done');
});

test('a wizard in the response rejects the completion', async () => {
  const { context, office, taskId, recordId, runSync, listOutbox } = await createInspectionContext();
  office.requireCompletionWizard(recordId);
  await markTaskDone(context, taskId);

  await runSync();

  expect(await listOutbox()).toMatchObject([{ rejection: { reason: 'wizardRequired' } }]);
});

test('a retry creates again a corrected time entry that the office has deleted', async () => {
  const { context, office, taskId, recordId, runSync, logHours, listOutbox } = await createInspectionContext();
  await logHours(1);
  await runSync();
  const [entry] = await listTimeEntries(context.database, taskId);
  await correctTimeEntry(context, entry, { hours: 2 });
  office.deleteRecord('account.analytic.line', entry.serverId);
  await runSync();

  await retryOperation(context, (await listOutbox())[0]);
  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 2 }]);
});

test('a shift that the office withdraws during its completion is not completed', async () => {
  const { context, network, office, recordId, runSync, taskId } = await createInspectionContext({
    variant: 'planning',
  });
  await markTaskDone(context, taskId);
  network.intercept(
    ({ rpcMethod }) => rpcMethod === 'web_save',
    (_request, forwardRequest) => {
      office.cancelTask(recordId);
      return forwardRequest();
    },
  );

  await runSync();

  expect(office.getTask(recordId).status).toBe('cancelled');
});
