import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runBackgroundSync } from '../../src/actions/runBackgroundSync';
import { findRunningTimer } from '../../src/database/timeEntries';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { planTaskAt } from '../support/planTaskAt';
import { renderApp } from '../support/renderApp';
import { enterText, openTask, pressButton } from '../support/userActions';

async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll((element) => element.props.refreshControl !== undefined);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}

test('a day without tasks says so', async () => {
  await renderApp();

  expect(await screen.findByText('No jobs planned for this day')).toBeOnTheScreen();
});

test("one tap after an offline launch starts the next task's timer", async () => {
  const app = await renderApp();
  await app.addTask(planTaskAt(5 * HOUR_MS));
  const { taskId } = await app.addTask(planTaskAt(HOUR_MS));
  await app.setConnectionType('none');
  await app.restartApp();

  await pressButton('Start');

  await screen.findByRole('button', { name: 'Stop timer' });
  expect(await findRunningTimer(app.context.database)).toMatchObject({ taskId });
});

test("Navigate on the next task's card hands over the customer's address", async () => {
  const app = await renderApp();
  await app.addTask({ customerId: app.office.createCustomer({ name: 'Bakery', street: 'Quay 4', city: 'Ghent' }) });

  await pressButton('Navigate');

  expect(app.uiPlatform.externalApps.navigationDestinations).toEqual(['Quay 4, Ghent']);
});

test('the date switcher covers yesterday to seven days ahead', async () => {
  await renderApp();

  const days = screen.getAllByRole('tab');

  expect(days.at(0)).toHaveAccessibleName('Sun 10, 0 jobs');
  expect(days.at(-1)).toHaveAccessibleName('Mon 18, 0 jobs');
});

test('selecting another day lists the tasks of that day only', async () => {
  const app = await renderApp();
  await app.addTask({ name: 'Boiler service' });
  await app.addTask({ name: 'Radiator repair', ...planTaskAt(DAY_MS) });

  await fireEvent.press(screen.getByRole('tab', { name: /^Tue 12/ }));

  expect(await screen.findByText('Radiator repair')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler service')).toBeNull();
});

test('T4: an unfinished task moves under Overdue when the app stays open overnight', async () => {
  const app = await renderApp();
  await app.addTask({ name: 'Boiler service' });
  await app.setConnectionType('none');

  await app.advanceMinutes(24 * 60);

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByText('Boiler service')).toBeOnTheScreen();
});

test('pulling to refresh syncs', async () => {
  const { office } = await renderApp();
  office.createTask({ name: 'Boiler service' });

  await pullToRefresh();

  expect(await screen.findByText('Boiler service')).toBeOnTheScreen();
});

test('the day is fully downloaded only once its documents have arrived', async () => {
  const { office, network, runSync } = await renderApp();
  office.attachDocument(office.createTask({}), { name: 'manual.pdf', content: new Uint8Array([1, 2, 3]) });
  network.loseRequests(({ url }) => url.includes('/web/content/'));
  await runSync();
  await screen.findByText('Not fully downloaded yet');

  network.reset();
  await runSync();

  expect(await screen.findByText('Fully downloaded')).toBeOnTheScreen();
});

test('the summary of changed tasks stays until it has been read', async () => {
  const app = await renderApp();
  await app.addTask({ name: 'Emergency leak', ...planTaskAt(DAY_MS) });

  await pressButton('1 change to your jobs');
  expect(screen.getByText('Emergency leak')).toBeOnTheScreen();
  await pressButton('OK');

  await waitFor(() => expect(screen.queryByText('1 change to your jobs')).toBeNull());
});

test('a background sync notifies of a new task, which Today then lists', async () => {
  const { context, office } = await renderApp();
  context.appLifecycle.enterBackground();
  office.createTask({ name: 'Emergency leak' });

  await act(() => runBackgroundSync(context));

  expect(context.notifier.notifications).toEqual([{ title: 'Your schedule has changed', body: '1 new job' }]);
  expect(await screen.findByText('Emergency leak')).toBeOnTheScreen();
});

test('I4: an offline search for muller opens the task at Müller', async () => {
  const app = await renderApp();
  const customerId = app.office.createCustomer({ name: 'Müller' });
  await app.addTask({ name: 'Boiler service', customerId, ...planTaskAt(3 * DAY_MS) });
  await app.setConnectionType('none');

  await pressButton('Search');
  await enterText('Job, customer or address', 'muller');
  await openTask('Boiler service');

  expect(screen.getByRole('heading', { name: 'Müller' })).toBeOnTheScreen();
});

test.each([
  ['de-DE', 'Heute'],
  ['es-MX', 'Hoy'],
  ['fr-BE', 'Aujourd’hui'],
])('the screen follows the locale %s', async (locale, expectedTitle) => {
  await renderApp({ locale });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
