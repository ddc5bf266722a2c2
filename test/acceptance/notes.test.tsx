import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { enterText, openTask, openTool, pressButton } from '../support/userActions';

async function openOfflineTask() {
  const app = await renderApp();
  const recordId = app.office.createTask({ name: 'Boiler service' });
  app.office.postMessage(recordId, '<p>Gate code 4711</p>');
  app.office.attachDocument(recordId, { name: 'Manual.pdf', content: Uint8Array.of(1, 2, 3) });
  await app.runSync();
  await app.setConnectionType('none');
  await openTask('Boiler service');

  async function reconnectAndSync() {
    await app.setConnectionType('wifi');
    await app.runSync();
  }
  return { ...app, recordId, reconnectAndSync };
}

describe('notes and documents', () => {
  test('a message of the office is readable offline', async () => {
    await openOfflineTask();

    await openTool('Notes');

    expect(await screen.findByText('Gate code 4711')).toBeOnTheScreen();
  });

  test('a manual opens offline', async () => {
    const { uiPlatform } = await openOfflineTask();
    await openTool('Notes');

    await pressButton(/Manual\.pdf/);

    expect(uiPlatform.externalApps.openedFiles).toMatchObject([
      { fileName: 'Manual.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('a note that is written offline reaches Odoo', async () => {
    const { office, recordId, reconnectAndSync } = await openOfflineTask();
    await openTool('Notes');

    await pressButton('Add a note');
    await enterText('Note for the office', 'Please quote a new pump');
    await pressButton('Save');
    await screen.findByText('Waiting to send');
    await reconnectAndSync();

    expect(office.listNotes(recordId).at(-1)).toMatchObject({ body: '<p>Please quote a new pump</p>' });
  });

  test('a blank note is refused beside its field', async () => {
    await openOfflineTask();
    await openTool('Notes');

    await pressButton('Add a note');
    await pressButton('Save');

    expect(await screen.findByText('Write the note first.')).toBeOnTheScreen();
  });
});

describe('Can’t finish', () => {
  async function sendReason(name: string) {
    await pressButton('Can’t finish');
    await fireEvent.press(await screen.findByRole('radio', { name }));
    await pressButton('Send to office');
  }

  test('sends the hours and the reason, and leaves the task open', async () => {
    const { advanceMinutes, office, recordId, reconnectAndSync } = await openOfflineTask();
    await pressButton(/^Start/);
    await screen.findByRole('button', { name: 'Stop timer' });
    await advanceMinutes(30);

    await sendReason('Parts needed');
    await screen.findByText('Not finished');
    await reconnectAndSync();

    expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 0.5 }]);
    expect(office.listNotes(recordId).at(-1)).toMatchObject({ body: '<p>Job not finished: Parts needed</p>' });
    expect(office.getTask(recordId).status).toBe('open');
  });

  test('requires a reason', async () => {
    await openOfflineTask();
    await pressButton('Can’t finish');

    await pressButton('Send to office');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });
});
