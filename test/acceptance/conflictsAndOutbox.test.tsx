import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFormatter } from '../../src/domain/createFormatter';
import { HOUR_MS } from '../../src/domain/time';
import { createInspectionContext } from '../support/createInspectionContext';
import { launchApp, renderApp } from '../support/renderApp';
import { enterText, openTask, pressButton } from '../support/userActions';

describe('acceptance 7: a colleague edits the description and the planned end while the technician is offline', () => {
  async function syncConcurrentEdits() {
    const app = await renderApp();
    const { recordId } = await app.addTask({ name: 'Boiler service', description: '<p>Check the flue</p>' });
    const plannedEnd = app.clock.getTime() + 5 * HOUR_MS;
    await app.setConnectionType('none');
    await openTask('Boiler service');
    await pressButton('Edit description');
    await enterText('Description', 'Flue replaced');
    await pressButton('Save');
    await screen.findByText('Flue replaced');
    app.office.updateTask(recordId, { description: '<p>Bring a ladder</p>', plannedEnd });
    await app.setConnectionType('wifi');
    await app.runSync();
    return { app, recordId, plannedEnd };
  }

  test('only the description conflicts, and both values are shown', async () => {
    await syncConcurrentEdits();

    await pressButton('Choose what to keep');

    expect(await screen.findAllByRole('radio', { name: 'Mine' })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Description' })).toBeOnTheScreen();
    expect(screen.getByText('Flue replaced')).toBeOnTheScreen();
    expect(screen.getByText('Bring a ladder')).toBeOnTheScreen();
  });

  test("the task shows the colleague's planned end", async () => {
    const { app, plannedEnd } = await syncConcurrentEdits();

    const expectedTime = createFormatter(app.context.locale).formatTime(plannedEnd);

    expect(await screen.findByText(expectedTime, { exact: false })).toBeOnTheScreen();
  });

  test('Keep both shows the combined text before it is applied', async () => {
    await syncConcurrentEdits();
    await pressButton('Choose what to keep');

    await fireEvent.press(await screen.findByRole('radio', { name: 'Keep both' }));

    expect(screen.getAllByText('Flue replaced')).toHaveLength(2);
    expect(screen.getAllByText('Bring a ladder')).toHaveLength(2);
  });

  test("choosing Mine writes the technician's text to Odoo", async () => {
    const { app, recordId, plannedEnd } = await syncConcurrentEdits();
    await pressButton('Choose what to keep');

    await fireEvent.press(await screen.findByRole('radio', { name: 'Mine' }));
    await pressButton('Apply');
    await app.runSync();

    expect(app.office.getTask(recordId)).toMatchObject({ description: '<p>Flue replaced</p>', plannedEnd });
  });
});

describe('the list behind the sync badge', () => {
  async function openRejectedTimeEntry() {
    const phone = await createInspectionContext();
    const removeConstraint = phone.office.addConstraint('account.analytic.line', () => 'The period is closed');
    await phone.logHours(1.5);
    const app = await launchApp(phone);
    await pressButton(/1 not accepted/);
    return { app, removeConstraint, recordId: phone.recordId };
  }

  test("S7: it shows the server's message", async () => {
    await openRejectedTimeEntry();

    expect(await screen.findByText(/The period is closed/)).toBeOnTheScreen();
  });

  test('S7: Retry sends the operation again', async () => {
    const { app, removeConstraint, recordId } = await openRejectedTimeEntry();
    removeConstraint();

    await pressButton('Retry');
    await app.runSync();

    expect(app.office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 1.5 }]);
  });

  test('S7: Discard removes the operation after a confirmation', async () => {
    await openRejectedTimeEntry();

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is in Odoo')).toBeOnTheScreen();
  });

  test('a task whose work is only pending can be exported', async () => {
    const phone = await createInspectionContext();
    await phone.logHours(2);
    phone.context.connectivity.setConnectionType('none');
    const app = await launchApp(phone);
    await pressButton(/1 waiting to send/);

    await pressButton('Export');

    await waitFor(() => expect(app.uiPlatform.externalApps.sharedFiles).toHaveLength(1));
  });

  test('S6: the work on a deleted task can be exported', async () => {
    const phone = await createInspectionContext();
    await phone.logHours(2);
    phone.office.deleteTask(phone.recordId);
    const app = await launchApp(phone);
    await pressButton(/1 not accepted/);

    await pressButton('Export');

    await waitFor(() => expect(app.uiPlatform.externalApps.sharedFiles).toHaveLength(1));
  });
});
