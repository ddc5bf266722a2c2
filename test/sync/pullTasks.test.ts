import { COLLEAGUE_USER_ID, TECHNICIAN_USER_ID } from '../../dev/odoo-server/accounts';
import { editTaskDescription } from '../../src/actions/editTaskDescription';
import { signIn } from '../../src/actions/signIn';
import { getAccount } from '../../src/database/account';
import { listHistoryEntries } from '../../src/database/historyEntries';
import { listTaskStates } from '../../src/database/pull/pulledTasks';
import { findCustomer, findTask, getTask } from '../../src/database/tasks';
import { findTemplate } from '../../src/database/templates';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';

const parseNoon = (date) => new Date(`${date}T12:00`).getTime();
const planAt = (plannedStart) => ({ plannedStart, plannedEnd: plannedStart + HOUR_MS });

test('S4: a task that enters the window without a write arrives with customer, template and history', async () => {
  const { office, clock, addPhone } = await createTestContext({
    isSignedIn: false,
    startTime: parseNoon('2023-05-01'),
  });
  const customerId = office.createCustomer({ name: 'Harbor Bakery' });
  clock.setTime(parseNoon('2026-12-01'));
  const templateId = office.createTemplate({ name: 'Boiler check', fields: [] });
  office.completeTask(office.createTask({ name: 'Last service', customerId, ...planAt(parseNoon('2026-01-20')) }));
  const taskId = `project.task,${office.createTask({ customerId, templateId, ...planAt(parseNoon('2027-01-20')) })}`;
  clock.setTime(parseNoon('2027-01-07') + HOUR_MS);
  const phone = await addPhone();
  const { database } = phone.context;
  expect(await findTask(database, taskId)).toBeNull();

  clock.setTime(parseNoon('2027-01-14'));
  phone.clock.setTime(parseNoon('2027-01-14'));
  await phone.runSync();

  expect(await findTask(database, taskId)).toMatchObject({ customerId });
  expect(await findCustomer(database, customerId)).toMatchObject({ name: 'Harbor Bakery' });
  expect(await findTemplate(database, String(templateId))).toMatchObject({ name: 'Boiler check' });
  expect(await listHistoryEntries(database, taskId)).toMatchObject([{ name: 'Last service' }]);
});

test('a changed address arrives although its task was not written', async () => {
  const { context, office, addTask, runSync } = await createTestContext();
  const customerId = office.createCustomer({ name: 'Harbor Bakery', street: '1 Quay Road' });
  await addTask({ customerId });
  office.updateRecord('res.partner', customerId, { street: '9 Mill Lane' });

  await runSync();

  expect(await findCustomer(context.database, customerId)).toMatchObject({ street: '9 Mill Lane' });
});

test.each([
  ['reassigned', (office, recordId) => office.updateTask(recordId, { userId: COLLEAGUE_USER_ID })],
  ['archived', (office, recordId) => office.archiveTask(recordId)],
  ['deleted', (office, recordId) => office.deleteTask(recordId)],
])('a missing task is classified as %s', async (removalReason, removeTask) => {
  const { context, office, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask();
  removeTask(office, recordId);

  await runSync();

  expect(await findTask(context.database, taskId)).toMatchObject({ removalReason });
});

test('a task that is assigned back is no longer removed', async () => {
  const { context, office, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask();
  office.updateTask(recordId, { userId: COLLEAGUE_USER_ID });
  await runSync();
  office.updateTask(recordId, { userId: TECHNICIAN_USER_ID });

  await runSync();

  expect(await findTask(context.database, taskId)).toMatchObject({ removalReason: null });
});

test('a pull keeps an edit that was saved during its request, and stores the other fields', async () => {
  const { context, office, network, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask({ description: '<p>Original</p>' });
  office.updateTask(recordId, { name: 'Renamed', description: '<p>Office</p>' });
  network.loseRequests(({ model }) => model !== 'project.task');
  const heldRequest = network.holdRequest(({ model }) => model === 'project.task');
  const sync = runSync();
  const releaseRequest = await heldRequest;

  await editTaskDescription(context, await getTask(context.database, taskId), 'Technician');
  releaseRequest();
  await sync;

  expect(await getTask(context.database, taskId)).toMatchObject({ name: 'Renamed', description: '<p>Technician</p>' });
  expect(office.getTask(recordId).description).toBe('<p>Office</p>');
});

test('the first sync makes the app usable before it requests products', async () => {
  const { context, server, office, network } = await createTestContext({ isSignedIn: false });
  office.createTask({});
  const heldRequest = network.holdRequest(
    ({ model, rpcMethod }) => model === 'product.product' && rpcMethod === 'search_read',
  );

  await signIn(context, server.credentials);
  await heldRequest;

  expect((await getAccount(context.database)).lastSyncAt).not.toBeNull();
  expect(context.syncScheduler.getStatus().progress).toMatchObject({
    tasks: { recordCount: 1, isComplete: true },
    products: { isComplete: false },
  });
});

test('the request count does not grow with the number of tasks and customers', async () => {
  async function countRequests(taskCount) {
    const { office, clock, network, runSync } = await createTestContext();
    for (let index = 0; index < taskCount; index += 1) {
      office.createTask({
        customerId: office.createCustomer({ name: `Customer ${index}` }),
        ...planAt(clock.getTime() + DAY_MS),
      });
    }
    await runSync();
    return network.requests.length;
  }

  expect(await countRequests(50)).toBe(await countRequests(1));
});

test('an assigned task template is not a task', async () => {
  const { context, office, runSync } = await createTestContext();
  office.updateRecord('project.task', office.createTask({}), { is_template: true });

  await runSync();

  expect(await listTaskStates(context.database)).toEqual([]);
});
