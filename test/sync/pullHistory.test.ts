import { findEquipment } from '../../src/database/equipment';
import { countHistoryEntries, listHistoryEntries } from '../../src/database/historyEntries';
import { DAY_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';

const isHistoryPage = ({ model, body }) => model === 'project.task' && body.includes('child_of');

async function createContextWithCustomer(options = {}) {
  const testContext = await createTestContext(options);
  const { office, clock } = testContext;
  const customerId = office.createCustomer({ name: 'Harbor Bakery' });

  function createPastTask({ ageInDays = 100, ...values } = {}) {
    const plannedStart = clock.getTime() - ageInDays * DAY_MS;
    const recordId = office.createTask({ customerId, plannedStart, plannedEnd: plannedStart, ...values });
    office.completeTask(recordId);
    return recordId;
  }

  return { ...testContext, customerId, createPastTask };
}

test('the history covers 24 months', async () => {
  const { context, customerId, createPastTask, addTask } = await createContextWithCustomer();
  createPastTask({ name: 'Within', ageInDays: 725 });
  createPastTask({ name: 'Before', ageInDays: 735 });

  const { taskId } = await addTask({ customerId });

  expect(await listHistoryEntries(context.database, taskId)).toMatchObject([{ name: 'Within' }]);
});

test('the summary lists the answers in the locale of the phone', async () => {
  const { context, office, customerId, createPastTask, addTask } = await createContextWithCustomer({ locale: 'de-DE' });
  const fields = [{ name: 'x_pressure', label: 'Pressure', type: 'float' }];
  const templateId = office.createTemplate({ name: 'Boiler check', fields });
  office.setAnswers(createPastTask({ templateId }), { x_pressure: 1.25 });

  const { taskId } = await addTask({ customerId });

  expect(await listHistoryEntries(context.database, taskId)).toMatchObject([{ summary: 'Pressure: 1,25' }]);
});

test('a new customer gets the history that was written before the cursor', async () => {
  const { context, office, clock, customerId, createPastTask, addTask } = await createContextWithCustomer();
  createPastTask();
  clock.advanceMinutes(60);
  await addTask({ customerId: office.createCustomer({ name: 'Mill Dairy' }) });

  const { taskId } = await addTask({ customerId });

  expect(await countHistoryEntries(context.database, taskId)).toBe(1);
});

test('customers that arrived in different syncs share one request afterwards', async () => {
  const { office, network, customerId, addTask, runSync } = await createContextWithCustomer();
  await addTask({ customerId });
  await addTask({ customerId: office.createCustomer({ name: 'Mill Dairy' }) });
  network.reset();

  await runSync();

  expect(network.requests.filter(isHistoryPage)).toHaveLength(1);
});

test('an interrupted pass resumes at its page', async () => {
  const { context, network, customerId, createPastTask, addTask, runSync } = await createContextWithCustomer();
  for (let index = 0; index < 600; index += 1) createPastTask();
  network.loseRequests((request) => isHistoryPage(request) && !request.body.includes('["id",">",0]'));
  const { taskId } = await addTask({ customerId });
  network.reset();

  await runSync();

  expect(network.requests.filter(isHistoryPage)).toHaveLength(1);
  expect(await countHistoryEntries(context.database, taskId)).toBe(600);
});

test('a deleted past task is deleted by the weekly reconciliation', async () => {
  const { context, office, clock, customerId, createPastTask, addTask, runSync } = await createContextWithCustomer();
  const deletedId = createPastTask();
  createPastTask({ name: 'Kept' });
  const { taskId } = await addTask({ customerId });
  office.deleteTask(deletedId);

  for (let day = 0; day < 8; day += 1) {
    clock.advanceTime(DAY_MS);
    await runSync();
  }

  expect(await listHistoryEntries(context.database, taskId)).toMatchObject([{ name: 'Kept' }]);
});

test('the history of a customer without a task is pruned', async () => {
  const { context, office, customerId, createPastTask, addTask, runSync } = await createContextWithCustomer();
  createPastTask();
  office.deleteTask((await addTask({ customerId })).recordId);

  await runSync();

  expect(await context.database.selectFrom('historyEntry').selectAll().execute()).toEqual([]);
});

test('the equipment of a customer is stored where the technician can read it', async () => {
  const { context, office, customerId, addTask } = await createContextWithCustomer({ canReadEquipment: true });
  office.createEquipment({ customerId, name: 'Boiler', serial: 'SN-1' });

  const { taskId } = await addTask({ customerId });

  expect(await findEquipment(context.database, taskId, 'SN-1')).toMatchObject({ name: 'Boiler' });
});
