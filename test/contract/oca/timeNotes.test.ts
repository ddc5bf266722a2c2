import { randomUUID } from 'node:crypto';

import { setUpGateway } from '../support/connectGateway';
import { ocaFixture } from './ocaFixture';

const ENTRY = { date: '2027-01-05', hours: 1.5, description: 'a <b c & "d"', isTravel: true };

/** Sends one time entry to an order without a project. `taskWithProject` is that order as it was before. */
async function setUpTimeNote() {
  const { gateway, office, recordId, task: taskWithProject } = await setUpGateway(ocaFixture);
  await office.updateRecord('fsm.order', recordId, { project_id: false });
  const [task] = await gateway.readTasks([taskWithProject.id]);
  const newRecord = { id: randomUUID(), task, values: ENTRY };
  const [serverId] = await gateway.timeEntries.createRecords([newRecord]);
  return { gateway, office, recordId, task, taskWithProject, newRecord, serverId };
}

test('the time of an order without a project goes to it as a note', async () => {
  const { office, recordId } = await setUpTimeNote();

  expect(await office.listNotes(recordId)).toMatchObject([
    { body: expect.stringContaining('[Time] 2027-01-05, 1.5 h') },
  ]);
});

test('I7: a time note reads back as the same entry', async () => {
  const { gateway, serverId, task } = await setUpTimeNote();

  expect(await gateway.listTimeEntries([task.id])).toEqual([{ ...ENTRY, serverId, taskId: task.id }]);
});

test('a correction rewrites the note', async () => {
  const { gateway, office, recordId, serverId, task } = await setUpTimeNote();
  const record = await gateway.timeEntries.openRecord(task.id, serverId);

  await record!.updateRecord({ hours: 2 });

  expect(await office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('[Time] 2027-01-05, 2 h') }]);
});

test('S1: a replay after the order got a project returns the note and adds no timesheet line', async () => {
  const { gateway, newRecord, office, recordId, serverId, taskWithProject } = await setUpTimeNote();

  const serverIds = await gateway.timeEntries.createRecords([{ ...newRecord, task: taskWithProject }]);

  expect(serverIds).toEqual([serverId]);
  expect(await office.listTimesheets(recordId)).toEqual([]);
});
