import { COLLEAGUE_USER_ID } from '../../dev/odoo-server/accounts';
import { dismissTaskChanges } from '../../src/actions/dismissTaskChanges';
import { runBackgroundSync } from '../../src/actions/runBackgroundSync';
import { getSetting } from '../../src/database/settings';
import { DAY_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';
import { TEST_START_TIME } from '../support/createTestPlatform';

const planInDays = (dayCount) => ({ plannedStart: TEST_START_TIME + dayCount * DAY_MS, plannedEnd: null });

test('the first sync reports no change', async () => {
  const { context } = await createTestContext({ hasSampleData: true });

  expect(await getSetting(context.database, 'taskChanges')).toEqual([]);
});

test.each([
  ['planned for tomorrow', ['moved'], (office, id) => office.updateTask(id, planInDays(1))],
  ['planned beyond the window', ['moved'], (office, id) => office.updateTask(id, planInDays(20))],
  ['cancelled', ['cancelled'], (office, id) => office.cancelTask(id)],
  ['reassigned', ['cancelled'], (office, id) => office.updateTask(id, { userId: COLLEAGUE_USER_ID })],
  ['deleted', ['cancelled'], (office, id) => office.deleteTask(id)],
  ['completed', [], (office, id) => office.completeTask(id)],
  ['renamed', [], (office, id) => office.updateTask(id, { name: 'Renamed' })],
])('a task that is %s is reported as %j', async (_description, expectedTypes, changeTask) => {
  const { context, office, addTask, runSync } = await createTestContext();
  const { recordId } = await addTask();
  await dismissTaskChanges(context);
  changeTask(office, recordId);

  await runSync();

  const changes = await getSetting(context.database, 'taskChanges');
  expect(changes.map(({ changeType }) => changeType)).toEqual(expectedTypes);
});

test('a new task that is moved before the technician has seen it is still new', async () => {
  const { context, office, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask({ name: 'Boiler service' });
  office.updateTask(recordId, planInDays(1));

  await runSync();

  expect(await getSetting(context.database, 'taskChanges')).toEqual([
    { taskId, name: 'Boiler service', changeType: 'added', plannedStart: TEST_START_TIME + DAY_MS },
  ]);
});

test('a background sync shows one notification with the counts, and does not repeat it', async () => {
  const { context, office, addTask } = await createTestContext();
  office.cancelTask((await addTask()).recordId);
  office.createTask({});
  office.createTask({});
  context.appLifecycle.enterBackground();

  await runBackgroundSync(context);
  await runBackgroundSync(context);

  expect(context.notifier.notifications).toEqual([
    { title: 'Your schedule has changed', body: '2 new jobs, 1 job cancelled' },
  ]);
});

test('the open app shows no notification', async () => {
  const { context, addTask } = await createTestContext();

  await addTask();

  expect(context.notifier.notifications).toEqual([]);
});
