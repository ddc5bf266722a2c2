import { createTestContext } from '../../test/support/createTestContext';
import { TEST_START_TIME } from '../../test/support/createTestPlatform';
import { DAY_MS } from '../domain/time';
import { searchTasks } from './taskSearch';

async function searchTaskNames({ database }, searchText) {
  return (await searchTasks(database, searchText, TEST_START_TIME)).map((task) => task.name);
}

async function createSearchContext() {
  const { context, office, addTask } = await createTestContext();
  const customerId = office.createCustomer({ name: 'Müller', street: 'Hauptstraße 5', phone: '+49 30 555-0101' });
  await addTask({ name: 'Boiler service', customerId });
  await addTask({ name: 'Radiator repair' });
  return context;
}

test.each(['muller', ' MÜLLER ', 'mueller', 'hauptstrasse', 'muller boiler', '5550101', '555-0101'])(
  'I4: %j finds the task at Müller',
  async (searchText) => {
    expect(await searchTaskNames(await createSearchContext(), searchText)).toEqual(['Boiler service']);
  },
);

test.each(['muller radiator', '%', "' OR 1=1 --"])('%j finds nothing', async (searchText) => {
  expect(await searchTaskNames(await createSearchContext(), searchText)).toEqual([]);
});

test('the result nearest to now comes first', async () => {
  const { context, addTask } = await createTestContext();
  for (const dayOffset of [-5, 1, 3]) {
    const plannedStart = TEST_START_TIME + dayOffset * DAY_MS;
    await addTask({ name: `Service ${dayOffset}`, plannedStart, plannedEnd: plannedStart });
  }

  expect(await searchTaskNames(context, 'service')).toEqual(['Service 1', 'Service 3', 'Service -5']);
});
