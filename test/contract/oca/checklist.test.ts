import { markTaskDone } from '../../../src/actions/markTaskDone';
import { saveAnswer } from '../../../src/actions/saveAnswer';
import { listConflicts } from '../../../src/database/outbox/fieldEdits';
import { getWorksheetState } from '../../../src/database/worksheetState';
import { connectGateway } from '../support/connectGateway';
import { connectPhone, setUpPhone } from '../support/connectPhone';
import { createOffice } from '../support/createOffice';
import { ocaFixture } from './ocaFixture';

/** Returns a phone with one order, whose template has one required activity. */
async function setUpChecklist() {
  const office = await createOffice(ocaFixture);
  const templateId = await office.createRecord('fsm.template', {
    name: 'Service',
    instructions: '<p>Isolate the gas.</p>',
  });
  await office.createRecord('fsm.activity', { name: 'Check the flue', required: true, fsm_template_id: templateId });
  const { recordId, taskId } = await office.createTask({ templateId });
  const [{ id: activityId }] = await office.searchRecords('fsm.activity', [['fsm_order_id', '=', recordId]], ['id']);
  const phone = await connectPhone(office);
  return {
    ...phone,
    office,
    templateId,
    recordId,
    taskId,
    activityId,
    getState: () => getWorksheetState(phone.context.database, taskId, phone.context.clock.getTime()),
    answerActivity: (value: string | null) =>
      saveAnswer(phone.context, { taskId, fieldKey: `activity_${activityId}`, value }),
    readActivity: () => office.readRecord('fsm.activity', activityId, ['state', 'completed', 'completed_by']),
  };
}

test("the worksheet shows the order's instructions", async () => {
  const { getState } = await setUpChecklist();

  expect((await getState()).items).toContainEqual(expect.objectContaining({ kind: 'text', text: 'Isolate the gas.' }));
});

test('an open required activity is a missing answer', async () => {
  const { getState } = await setUpChecklist();

  expect((await getState()).missingFields).toMatchObject([{ label: 'Check the flue' }]);
});

test("Odoo's refusal to complete with an open required activity is a rejection that names it", async () => {
  const { office, taskId } = await setUpChecklist();
  const gateway = await connectGateway(office);
  const [task] = await gateway.readTasks([taskId]);

  await expect(gateway.completeTask(task, [])).rejects.toMatchObject({
    rejection: { message: expect.stringContaining('Check the flue') },
  });
});

test('a done activity records who completed it', async () => {
  const { answerActivity, office, readActivity, runSync } = await setUpChecklist();

  await answerActivity('done');
  await runSync();

  expect(await readActivity()).toMatchObject({
    state: 'done',
    completed: true,
    completed_by: [office.technician.userId, 'Tess Technician'],
  });
});

test('clearing the answer opens the activity again', async () => {
  const { answerActivity, readActivity, runSync } = await setUpChecklist();
  await answerActivity('done');
  await runSync();

  await answerActivity(null);
  await runSync();

  expect(await readActivity()).toMatchObject({ state: 'todo', completed: false, completed_by: false });
});

test('a checklist that was answered offline lets the order complete in the same sync', async () => {
  const { answerActivity, context, office, recordId, runSync, taskId } = await setUpChecklist();

  await answerActivity('cancel');
  await markTaskDone(context, taskId);
  await runSync();

  expect(await office.readTask(recordId)).toMatchObject({ isDone: true });
});

test('an activity that the office cancelled meanwhile is a conflict', async () => {
  const { activityId, answerActivity, context, office, runSync } = await setUpChecklist();
  await answerActivity('done');

  await office.updateRecord('fsm.activity', activityId, { state: 'cancel' });
  await runSync();

  expect(await listConflicts(context.database)).toMatchObject([
    { localValue: 'done', conflict: { serverValue: 'cancel' } },
  ]);
});

test('6: an activity that the office adds appears after a sync', async () => {
  const { getState, office, recordId, runSync } = await setUpChecklist();

  await office.createRecord('fsm.activity', { name: 'Test the alarm', required: true, fsm_order_id: recordId });
  await runSync();

  expect((await getState()).missingFields).toMatchObject([{ label: 'Check the flue' }, { label: 'Test the alarm' }]);
});

test('S15: the answer to an activity of a replaced template goes to the order as a note', async () => {
  const { answerActivity, office, recordId, runSync } = await setUpChecklist();
  await answerActivity('done');

  await office.updateTask(recordId, { templateId: await office.createRecord('fsm.template', { name: 'Repair' }) });
  await runSync();

  expect(await office.listNotes(recordId)).toMatchObject([
    { body: expect.stringContaining('Check the flue: Completed') },
  ]);
});

test('a technician who is limited to own documents, and so cannot read activities, sends the resolution', async () => {
  const technicianGroups = ['fieldservice.group_fsm_user_own'];
  const { context, office, recordId, runSync, taskId } = await setUpPhone({ ...ocaFixture, technicianGroups });
  await office.createRecord('fsm.activity', { name: 'Check the flue', fsm_order_id: recordId });

  await saveAnswer(context, { taskId, fieldKey: 'resolution', value: '<p>Descaled</p>' });
  const { interruption } = await runSync();

  expect(interruption).toBeNull();
  expect(await office.readRecord('fsm.order', recordId, ['resolution'])).toMatchObject({
    resolution: '<p>Descaled</p>',
  });
});

test('the request count of a sync does not grow with the number of orders', async () => {
  const { network, office, runSync, templateId } = await setUpChecklist();
  async function countRequestsAfterAdding(orderCount: number) {
    for (let index = 0; index < orderCount; index += 1) await office.createTask({ templateId });
    network.reset();
    await runSync();
    return network.requests.length;
  }
  await countRequestsAfterAdding(1);

  expect(await countRequestsAfterAdding(8)).toBe(await countRequestsAfterAdding(1));
});
