import { screen } from '@testing-library/react-native';

import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { scanCode } from '../../src/actions/addPartLine';
import { addWorksheetTask } from '../support/addWorksheetTask';
import { createTestContext } from '../support/createTestContext';
import { drawSignature, drawStroke } from '../support/drawSignature';
import { launchApp } from '../support/renderApp';
import { enterText, openTask, openTool, pressButton } from '../support/userActions';

const PNG_BASE64_PREFIX = /^iVBORw0KGgo/;

async function openSignOff({ model = 'Sample 24' as string | null } = {}) {
  const testContext = await createTestContext();
  const { context } = testContext;
  const task = await addWorksheetTask(testContext, [
    { name: 'x_model', label: 'Model', type: 'char', isRequired: true },
  ]);
  await task.saveValue('x_model', model);
  await addTimeEntry(context, task.taskId, { date: '2027-01-07', hours: 1.5, description: null, isTravel: false });
  await scanCode(context, task.taskId, 'PV-100');
  const app = await launchApp(testContext);
  await openTask('Boiler service');
  await openTool('Sign-off');
  return { ...app, ...task };
}

async function openSignaturePad() {
  const app = await openSignOff();
  await pressButton('Sign');
  return app;
}

test('the customer sees hours, parts and answers before signing', async () => {
  await openSignOff();

  expect(await screen.findAllByText('1:30 h')).toHaveLength(2);
  expect(screen.getByText('PV-100')).toBeOnTheScreen();
  expect(screen.getByText('Sample 24')).toBeOnTheScreen();
});

test('a missing required answer replaces Sign with a link to the worksheet', async () => {
  await openSignOff({ model: null });

  expect(await screen.findByRole('button', { name: 'Open job sheet' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
});

test.each([
  { input: 'an empty pad', signerName: 'Sample Signer', draw: async () => {} },
  { input: 'one dot', signerName: 'Sample Signer', draw: () => drawStroke([{ x: 50, y: 50 }]) },
  { input: 'a blank signer name', signerName: '  ', draw: () => drawStroke() },
  { input: 'a cleared pad', signerName: 'Sample Signer', draw: () => drawStroke().then(() => pressButton('Clear')) },
])('I8: Accept is disabled for $input', async ({ signerName, draw }) => {
  await openSignaturePad();

  await enterText('Name of the signer', signerName);
  await draw();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('an accepted signature reaches Odoo as a PNG with the name of its signer', async () => {
  const { office, recordId, runSync } = await openSignaturePad();

  await drawSignature('Sample Signer');
  await screen.findByRole('button', { name: 'Share report' });
  await runSync();

  expect(office.getTask(recordId)).toMatchObject({
    signature: expect.stringMatching(PNG_BASE64_PREFIX),
    signerName: 'Sample Signer',
  });
});

test('the service report is shared offline', async () => {
  const { setConnectionType, uiPlatform } = await openSignaturePad();
  await setConnectionType('none');
  await drawSignature();

  await pressButton('Share report');

  expect(uiPlatform.externalApps.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^Service report .*\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

test('a sync that changes an answer while the pad is open sends the customer back to the summary', async () => {
  const { office, recordId, runSync } = await openSignaturePad();
  office.setAnswers(recordId, { x_model: 'Sample 30' });
  await runSync();

  await drawSignature();

  expect(await screen.findByText(/^Not signed: the office has just changed this job/)).toBeOnTheScreen();
  expect(await screen.findByText('Sample 30')).toBeOnTheScreen();
});

test('D7: after a full disk the drawn signature can be accepted again', async () => {
  const { context } = await openSignaturePad();
  context.fileStore.isDiskFull = true;
  await drawSignature();
  await screen.findAllByText(/^Not saved/);

  context.fileStore.isDiskFull = false;
  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: 'Share report' })).toBeOnTheScreen();
});

test('unlocking asks first and then clears the signature', async () => {
  await openSignaturePad();
  await drawSignature();

  await pressButton('Unlock');
  await pressButton('Remove signature');

  expect(await screen.findByRole('button', { name: 'Sign' })).toBeOnTheScreen();
});

test('a refusal to sign opens Can’t finish with that reason', async () => {
  await openSignOff();

  await pressButton('Customer won’t sign');

  expect(await screen.findByRole('radio', { name: 'Signature refused' })).toBeChecked();
});
