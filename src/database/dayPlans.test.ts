import { createTestContext } from '../../test/support/createTestContext';
import { setTimeZone } from '../../test/support/setTimeZone';
import { addTimeEntry } from '../actions/addTimeEntry';
import { deleteTimeEntry } from '../actions/deleteTimeEntry';
import { markTaskDone } from '../actions/markTaskDone';
import { createFormatter } from '../domain/createFormatter';
import { countTasksByDate, getDayPlan } from './dayPlans';
import { listTimeEntries } from './timeEntries';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const EMPTY_PLAN = { scheduled: [], overdue: [], unscheduled: [], removed: [] };
const TIME_ENTRY = { date: MONDAY, hours: 1.5, description: null, isTravel: false };

function createRange(start, end) {
  return { plannedStart: Date.parse(start), plannedEnd: Date.parse(end) };
}

function getMondayPlan({ database }) {
  return getDayPlan(database, MONDAY, MONDAY);
}

test('T1: a task planned on 10 January at 19:30 UTC is listed in Auckland on 11 January at 08:30', async () => {
  setTimeZone('Pacific/Auckland');
  const { context, addTask } = await createTestContext();
  await addTask(createRange('2027-01-10T19:30Z', '2027-01-10T20:30Z'));

  const { scheduled } = await getMondayPlan(context);

  expect(scheduled.map((task) => createFormatter('en-GB').formatTime(task.plannedStart))).toEqual(['08:30']);
});

test('T4: a three-day task is scheduled on its second day', async () => {
  const { context, addTask } = await createTestContext();
  const { taskId } = await addTask(createRange('2027-01-10T08:00', '2027-01-12T16:00'));

  expect(await getMondayPlan(context)).toMatchObject({ ...EMPTY_PLAN, scheduled: [{ id: taskId }] });
});

test("T4: Friday's unfinished task is overdue on Monday", async () => {
  const { context, addTask } = await createTestContext();
  const { taskId } = await addTask(createRange('2027-01-08T14:00', '2027-01-08T16:00'));

  expect(await getMondayPlan(context)).toMatchObject({ ...EMPTY_PLAN, overdue: [{ id: taskId }] });
});

test('T4: a task without a date is unscheduled', async () => {
  const { context, addTask } = await createTestContext();
  const { taskId } = await addTask({ plannedStart: null, plannedEnd: null });

  expect(await getMondayPlan(context)).toMatchObject({ ...EMPTY_PLAN, unscheduled: [{ id: taskId }] });
});

test('a task with only a deadline is scheduled on the day of the deadline', async () => {
  const { context, addTask } = await createTestContext();
  await addTask({ plannedStart: null, plannedEnd: Date.parse('2027-01-12T16:00') });

  expect(await countTasksByDate(context.database, [MONDAY, TUESDAY])).toEqual({ [MONDAY]: 0, [TUESDAY]: 1 });
});

test('a task that ends at midnight is not on the next day', async () => {
  const { context, addTask } = await createTestContext();
  await addTask(createRange('2027-01-11T22:00', '2027-01-12T00:00'));

  expect(await getDayPlan(context.database, TUESDAY, MONDAY)).toEqual(EMPTY_PLAN);
});

test('a task that was done on an earlier day is not overdue', async () => {
  const { context, office, runSync } = await createTestContext();
  office.completeTask(office.createTask(createRange('2027-01-08T14:00', '2027-01-08T16:00')));
  await runSync();

  expect(await getMondayPlan(context)).toEqual(EMPTY_PLAN);
});

test('an overdue task that was finished today stays listed after the sync', async () => {
  const { context, addTask, runSync } = await createTestContext();
  const { taskId } = await addTask(createRange('2027-01-08T14:00', '2027-01-08T16:00'));
  await addTimeEntry(context, taskId, TIME_ENTRY);
  await markTaskDone(context, taskId);
  await runSync();

  expect(await getMondayPlan(context)).toMatchObject({
    overdue: [{ status: 'done', hours: 1.5, syncState: 'synced' }],
  });
});

test('a deleted task of another day is listed as removed while it has unsynced work', async () => {
  const { context, office, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask(createRange('2027-01-13T08:00', '2027-01-13T09:00'));
  await addTimeEntry(context, taskId, TIME_ENTRY);
  office.deleteTask(recordId);
  await runSync();

  expect(await getMondayPlan(context)).toMatchObject({
    ...EMPTY_PLAN,
    removed: [{ id: taskId, syncState: 'rejected' }],
  });
});

test('the hours of a task leave out an entry whose deletion is unsynced', async () => {
  const { context, addTask, runSync } = await createTestContext();
  const { taskId } = await addTask();
  await addTimeEntry(context, taskId, TIME_ENTRY);
  await runSync();
  const [entry] = await listTimeEntries(context.database, taskId);

  await deleteTimeEntry(context, entry);

  expect(await getMondayPlan(context)).toMatchObject({ scheduled: [{ hours: 0, syncState: 'pending' }] });
});
