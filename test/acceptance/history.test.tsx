import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';
import { launchApp } from '../support/renderApp';
import { openTool, pressButton } from '../support/userActions';

async function renderHistory() {
  const testContext = await createTestContext();
  const { office, clock } = testContext;
  const templateId = office.createTemplate({
    name: 'Boiler check',
    fields: [{ name: 'x_pressure', label: 'Pressure', type: 'float' }],
  });
  const customerId = office.createCustomer({ name: 'Harbor Bakery' });

  function createPastTask(name, ageDays, taskCustomerId = customerId) {
    const plannedStart = clock.getTime() - ageDays * DAY_MS;
    const recordId = office.createTask({
      name,
      customerId: taskCustomerId,
      templateId,
      plannedStart,
      plannedEnd: plannedStart + HOUR_MS,
    });
    office.completeTask(recordId);
    return recordId;
  }

  office.setAnswers(createPastTask('Past service', 365), { x_pressure: 1.5 });
  createPastTask('Past repair at a contact', 60, office.createCustomer({ name: 'Shop', parent_id: customerId }));
  createPastTask('Past installation', 800);
  createPastTask('Past job elsewhere', 90, office.createCustomer({ name: 'Mill Hotel' }));
  await testContext.addTask({ customerId });

  const app = await launchApp(testContext);
  await app.setConnectionType('none');
  await pressButton(/Harbor Bakery/);
  await openTool('History');
}

test('history lists 24 months of the customer and its contacts, newest first', async () => {
  await renderHistory();

  const headings = await screen.findAllByRole('heading', { name: /^Past/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Past repair at a contact', 'Past service']);
});

test('a history entry shows its date and the summary of its worksheet', async () => {
  await renderHistory();

  expect(await screen.findByText('Jan 11, 2026')).toBeOnTheScreen();
  expect(screen.getByText(/Pressure: 1.5/)).toBeOnTheScreen();
});
