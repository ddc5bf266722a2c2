import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { getDayHours, listTimeEntries } from '../../src/database/timeEntries';
import { createTestContext } from '../support/createTestContext';

const VALUES = { date: '2027-01-11', hours: 1.5, description: 'Bled the radiators', isTravel: false };

async function createSyncedEntry() {
  const testContext = await createTestContext();
  const task = await testContext.addTask();
  await addTimeEntry(testContext.context, task.taskId, VALUES);
  await testContext.runSync();
  const [entry] = await listTimeEntries(testContext.context.database, task.taskId);
  return { ...testContext, ...task, entry };
}

test('an entry added by hand becomes a timesheet', async () => {
  const { office, recordId } = await createSyncedEntry();

  expect(office.listTimeEntries(recordId)).toMatchObject([
    { date: '2027-01-11', unit_amount: 1.5, name: 'Bled the radiators' },
  ]);
});

test.each([0, -1, 24.01, NaN])('an entry of %d hours is refused', async (hours) => {
  const { context, taskId } = await createSyncedEntry();

  expect(await addTimeEntry(context, taskId, { ...VALUES, hours })).toEqual({ outcome: 'invalidHours' });
});

test('a correction updates the same timesheet', async () => {
  const { context, entry, office, recordId, runSync } = await createSyncedEntry();

  await correctTimeEntry(context, entry, { hours: 2 });
  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ id: entry.serverId, unit_amount: 2 }]);
});

test('an entry marked as travel is still travel after a pull', async () => {
  const { context, entry, taskId, runSync } = await createSyncedEntry();

  await correctTimeEntry(context, entry, { isTravel: true });
  await runSync();

  expect(await listTimeEntries(context.database, taskId)).toMatchObject([
    { ...VALUES, isTravel: true, syncState: 'synced' },
  ]);
});

test('deleting an entry deletes its timesheet', async () => {
  const { context, entry, office, recordId, runSync } = await createSyncedEntry();

  await deleteTimeEntry(context, entry);
  await runSync();

  expect(office.listTimeEntries(recordId)).toEqual([]);
});

test("the day's total leaves out other days and deleted entries", async () => {
  const { context, entry, taskId, addTask } = await createSyncedEntry();
  const otherTask = await addTask();
  await addTimeEntry(context, taskId, { ...VALUES, hours: 0.1 });
  await addTimeEntry(context, otherTask.taskId, { ...VALUES, hours: 0.2 });
  await addTimeEntry(context, taskId, { ...VALUES, date: '2027-01-10' });

  await deleteTimeEntry(context, entry);

  expect(await getDayHours(context.database, '2027-01-11')).toBe(0.3);
});

test('a correction is kept when a pull deletes the entry during the edit', async () => {
  const { context, entry, office, runSync, taskId } = await createSyncedEntry();
  office.deleteRecord('account.analytic.line', entry.serverId);
  await runSync();

  await correctTimeEntry(context, entry, { hours: 2 });
  await runSync();

  expect(await listTimeEntries(context.database, taskId)).toMatchObject([{ hours: 2, syncState: 'rejected' }]);
});

test("a deletion does not pass over the office's change when its rejection cannot be stored", async () => {
  const { context, entry, office, recordId, runSync } = await createSyncedEntry();
  const { executeStatement } = context.sqliteConnection;
  office.updateRecord('account.analytic.line', entry.serverId, { unit_amount: 2 });
  await deleteTimeEntry(context, entry);
  await executeStatement(
    "CREATE TRIGGER failure BEFORE UPDATE OF rejection ON outboxOperation BEGIN SELECT RAISE(FAIL, 'full'); END",
    [],
  );
  await context.syncScheduler.requestSync();
  await executeStatement('DROP TRIGGER failure', []);

  await runSync();

  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 2 }]);
});
