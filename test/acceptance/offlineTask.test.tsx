import { screen } from '@testing-library/react-native';

import { addWorksheetTask } from '../support/addWorksheetTask';
import { drawSignature } from '../support/drawSignature';
import { renderApp } from '../support/renderApp';
import { enterText, openTask, openTool, pressButton } from '../support/userActions';

const TEMPLATE_FIELDS = [
  { name: 'x_pressure', label: 'Pressure', type: 'float', isRequired: true },
  { name: 'x_signature', label: 'Customer signature', type: 'binary', widget: 'signature' },
];

async function trackMinutes(app, minuteCount) {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  await app.advanceMinutes(minuteCount);
  await pressButton('Stop');
}

async function fillAndSignWorksheet() {
  await openTool('Job sheet');
  await enterText('Pressure', '1.5');
  await pressButton('Sign');
  await screen.findByRole('heading', { name: 'Sign-off' });
  await pressButton('Sign');
  await drawSignature('Sample Customer');
  await pressButton('Back to job');
}

async function takePhoto() {
  await openTool('Photos');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Take photo', busy: false });
  await pressButton('Back');
}

test('acceptance 3: a task done offline survives a restart and reaches Odoo on reconnect', async () => {
  const app = await renderApp();
  const { office } = app;
  const { recordId } = await addWorksheetTask(app, TEMPLATE_FIELDS);
  await app.setConnectionType('none');

  await openTask('Boiler service');
  await trackMinutes(app, 5);
  await fillAndSignWorksheet();
  await takePhoto();
  await takePhoto();
  await pressButton('Mark done');
  await screen.findByText('Job marked done.');
  await app.restartApp();
  // The time entry, the worksheet, the signature, the report, two photos and the completion.
  expect(await screen.findByText('7 waiting to send')).toBeOnTheScreen();

  await app.setConnectionType('wifi');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 0.08 }]);
  expect(office.listWorksheets(recordId)).toMatchObject([{ x_pressure: 1.5, x_signature: expect.any(String) }]);
  expect(office.listAttachments(recordId).filter(({ mimetype }) => mimetype === 'image/jpeg')).toHaveLength(2);
  expect(office.getTask(recordId)).toMatchObject({
    status: 'done',
    signature: expect.any(String),
    signerName: 'Sample Customer',
  });
});
