import { randomUUID } from 'node:crypto';

import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { listTimeEntries } from '../../src/database/timeEntries';
import { RejectedError } from '../../src/odoo/OdooError';
import { setUpGateway } from './support/connectGateway';
import { setUpPhone } from './support/connectPhone';
import { FIXTURES, listFixturesWith } from './support/fixtures';

const ENTRY = { date: '2027-01-05', hours: 1.5, description: 'Descaling', isTravel: false };

describe.each(FIXTURES)('$name adapter', (fixture) => {
  test.each([
    { description: 'Descaling', isTravel: false },
    { description: null, isTravel: false },
    { description: 'From the depot', isTravel: true },
    { description: null, isTravel: true },
  ])('an entry with %j reads back unchanged', async (change) => {
    const { gateway, task } = await setUpGateway(fixture);
    const values = { ...ENTRY, ...change };

    const [serverId] = await gateway.timeEntries.createRecords([{ id: randomUUID(), task, values }]);

    expect(await gateway.listTimeEntries([task.id])).toEqual([{ ...values, serverId, taskId: task.id }]);
  });

  test("an id that names another task's entry opens nothing", async () => {
    const { gateway, office, task } = await setUpGateway(fixture);
    const [serverId] = await gateway.timeEntries.createRecords([{ id: randomUUID(), task, values: ENTRY }]);
    const { taskId: otherTaskId } = await office.createTask();

    expect(await gateway.timeEntries.openRecord(otherTaskId, serverId)).toBeNull();
  });
});

describe.each(listFixturesWith('timesheets'))('$name adapter', (fixture) => {
  async function setUpSyncedEntry() {
    const setup = await setUpPhone(fixture);
    await addTimeEntry(setup.context, setup.taskId, ENTRY);
    await setup.runSync();
    const [entry] = await listTimeEntries(setup.context.database, setup.taskId);
    return { ...setup, entry };
  }

  test("S1: a replay leaves one entry, with the office's correction", async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const newRecord = { id: randomUUID(), task, values: ENTRY };
    const [serverId] = await gateway.timeEntries.createRecords([newRecord]);
    await office.updateRecord('account.analytic.line', serverId, { unit_amount: 2 });

    await gateway.timeEntries.createRecords([newRecord]);

    expect(await office.listTimesheets(recordId)).toMatchObject([{ unit_amount: 2 }]);
  });

  test('the cleanup of a late create keeps an entry that the office has edited', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const newRecord = { id: randomUUID(), task, values: ENTRY };
    const [serverId] = await gateway.timeEntries.createRecords([newRecord]);
    await office.updateRecord('account.analytic.line', serverId, { unit_amount: 2 });

    await (await gateway.findCreatedRecord(newRecord.id)).deleteUnlessEdited();

    expect(await office.listTimesheets(recordId)).toMatchObject([{ unit_amount: 2 }]);
  });

  test('concurrent attempts leave one entry, and none is rejected', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const newRecord = { id: randomUUID(), task, values: ENTRY };

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => gateway.timeEntries.createRecords([newRecord])),
    );

    expect(results).not.toContainEqual({ status: 'rejected', reason: expect.any(RejectedError) });
    expect(await office.listTimesheets(recordId)).toHaveLength(1);
  });

  test('a batch with one invalid entry creates none', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const absentTask = { ...task, id: `${fixture.taskModel},999999999` };

    const creation = gateway.timeEntries.createRecords([
      { id: randomUUID(), task, values: ENTRY },
      { id: randomUUID(), task: absentTask, values: ENTRY },
    ]);

    await expect(creation).rejects.toThrow(RejectedError);
    expect(await office.listTimesheets(recordId)).toEqual([]);
  });

  test("the entry of a user without an employee is rejected with Odoo's message", async () => {
    const { gateway, office, task } = await setUpGateway(fixture);
    await office.deleteRecord('hr.employee', office.technician.employeeId);

    const creation = gateway.timeEntries.createRecords([{ id: randomUUID(), task, values: ENTRY }]);

    await expect(creation).rejects.toMatchObject({ rejection: { message: expect.stringContaining('employee') } });
  });

  test('a correction on the phone changes the timesheet', async () => {
    const { context, entry, office, recordId, runSync } = await setUpSyncedEntry();
    await correctTimeEntry(context, entry, { hours: 0.75, isTravel: true });

    await runSync();

    expect(await office.listTimesheets(recordId)).toMatchObject([
      { date: '2027-01-05', unit_amount: 0.75, name: '[Travel] Descaling' },
    ]);
  });

  test('a deletion on the phone deletes the timesheet', async () => {
    const { context, entry, office, recordId, runSync } = await setUpSyncedEntry();
    await deleteTimeEntry(context, entry);

    await runSync();

    expect(await office.listTimesheets(recordId)).toEqual([]);
  });
});
