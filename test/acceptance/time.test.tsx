import { act, fireEvent, screen } from '@testing-library/react-native';

import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { listTimeEntries } from '../../src/database/timeEntries';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time';
import { renderApp } from '../support/renderApp';
import { enterText, openTask, openTool, pressButton } from '../support/userActions';

async function renderTask() {
  const app = await renderApp();
  const { taskId } = await app.addTask({ name: 'Boiler service' });
  return { ...app, taskId, listEntries: () => act(() => listTimeEntries(app.context.database, taskId)) };
}

async function renderRunningTimer() {
  const app = await renderTask();
  await app.addTask({
    name: 'Pump repair',
    plannedStart: app.clock.getTime() + 2 * HOUR_MS,
    plannedEnd: app.clock.getTime() + 3 * HOUR_MS,
  });
  await app.setConnectionType('none');
  await pressButton('Start');
  await screen.findByText('Running: Boiler service');
  return app;
}

async function renderTimeScreen(loggedHours = 0) {
  const app = await renderTask();
  await app.setConnectionType('none');
  const values = { date: '2027-01-11', hours: loggedHours, description: null, isTravel: false };
  if (loggedHours > 0) await act(() => addTimeEntry(app.context, app.taskId, values));
  await openTask('Boiler service');
  await openTool('Time');
  return app;
}

test('acceptance 4: starting the timer on a second task stops the first and saves its hours', async () => {
  const app = await renderRunningTimer();
  await app.advanceMinutes(30);

  await openTask('Pump repair');
  await pressButton('Start');

  expect(await screen.findByText('Running: Pump repair')).toBeOnTheScreen();
  expect(await app.listEntries()).toMatchObject([{ hours: 0.5, isRunning: false }]);
});

test('D5: the running timer shows its elapsed time after a restart', async () => {
  const app = await renderRunningTimer();
  await app.advanceMinutes(5);

  await app.restartApp();

  expect(await screen.findByText('0:05:00')).toBeOnTheScreen();
});

test('a tick renders the elapsed time and not the bar around it', async () => {
  const app = await renderRunningTimer();
  // Each render of a Text creates a new style array.
  const { style } = screen.getByText('Running: Boiler service').props;

  await act(() => app.clock.advanceTime(SECOND_MS));

  expect(screen.getByText('0:00:01')).toBeOnTheScreen();
  expect(screen.getByText('Running: Boiler service').props.style).toBe(style);
});

test('a timer of under one minute is discarded with a notice', async () => {
  await renderRunningTimer();

  await pressButton('Stop timer');

  expect(await screen.findByText(/less than a minute/)).toBeOnTheScreen();
});

test('a notice ends with the next touch', async () => {
  await renderRunningTimer();
  await pressButton('Stop timer');
  await screen.findByText(/less than a minute/);

  await fireEvent(screen.getByRole('heading', { name: 'Today' }), 'startShouldSetResponderCapture');

  expect(screen.queryByText(/less than a minute/)).toBeNull();
});

test('a timer left running overnight is saved with the end that the technician picks', async () => {
  const app = await renderRunningTimer();
  app.clock.setTime(app.clock.getTime() + 23 * HOUR_MS);

  await pressButton('Stop timer');
  await pressButton(/^Finished at/);
  await pressButton('OK');
  await enterText('HH:MM', '10:30');
  await pressButton('OK');
  await pressButton('Save');

  expect(await app.listEntries()).toMatchObject([{ date: '2027-01-11', hours: 2.5 }]);
});

test('T3: after the clock was set back, the technician enters the duration', async () => {
  const app = await renderRunningTimer();
  app.clock.setTime(app.clock.getTime() - HOUR_MS / 2);

  await pressButton('Stop timer');
  await enterText('Minutes', '30');
  await pressButton('Save');

  expect(await app.listEntries()).toMatchObject([{ hours: 0.5 }]);
});

test('travel time is added by hand with a description', async () => {
  await renderTimeScreen();

  await pressButton('Add time');
  await enterText('Hours', '1,5');
  await fireEvent.press(screen.getByRole('radio', { name: 'Travel' }));
  await enterText('Description', 'Via the depot');
  await pressButton('Save');

  expect(await screen.findByText('Of which travel: 1:30 h')).toBeOnTheScreen();
  expect(screen.getByText('Via the depot')).toBeOnTheScreen();
});

test('a refused duration can be corrected and saved', async () => {
  const app = await renderTimeScreen(1);
  await pressButton(/Work/);
  await enterText('Hours', '25');
  await pressButton('Save');
  await screen.findByText('Enter a time between 1 minute and 24 hours.');

  await enterText('Hours', '2');
  await pressButton('Save');

  expect(await app.listEntries()).toMatchObject([{ hours: 2 }]);
});

test('describing an entry keeps its exact hours', async () => {
  const app = await renderTimeScreen(0.09);

  await pressButton(/Work/);
  await enterText('Description', 'Reset');
  await pressButton('Save');

  expect(await app.listEntries()).toMatchObject([{ hours: 0.09, description: 'Reset' }]);
});

test('cancelling a changed entry asks first', async () => {
  await renderTimeScreen();
  await pressButton('Add time');
  await enterText('Description', 'Reset');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a double tap on Stop does not start another timer', async () => {
  const app = await renderRunningTimer();
  await app.advanceMinutes(30);

  await pressButton('Stop');
  await pressButton('Start');

  expect(await app.listEntries()).toMatchObject([{ hours: 0.5, isRunning: false }]);
});

test("Today's total adds the running timer to the logged hours", async () => {
  const app = await renderRunningTimer();
  const values = { date: '2027-01-11', hours: 1, description: null, isTravel: true };
  await act(() => addTimeEntry(app.context, app.taskId, values));

  await app.advanceMinutes(20);

  expect(await screen.findByText('1:20')).toBeOnTheScreen();
});

test('opening the running task from a screen with unsaved text asks first', async () => {
  await renderRunningTimer();
  await openTask('Boiler service');
  await pressButton('Edit description');
  await enterText('Description', 'Flue replaced');

  await pressButton(/Running: Boiler service/);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
