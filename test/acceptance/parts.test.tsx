import { act, screen } from '@testing-library/react-native';

import { createPartsContext, VALVE_BARCODE } from '../support/createPartsContext';
import { launchApp } from '../support/renderApp';
import { enterText, openTool, pressButton } from '../support/userActions';

async function renderTask(options = {}) {
  const partsContext = await createPartsContext(options);
  const app = { ...partsContext, ...(await launchApp(partsContext)) };
  await pressButton(/Harbor Bakery/);
  return { ...app, listLines: () => act(app.listLines) };
}

async function renderScanner(options = {}) {
  const app = await renderTask(options);
  await openTool('Scan');
  await screen.findByTestId('barcode-scanner');
  return { ...app, showCode: (text) => act(() => app.uiPlatform.camera.scanBarcode(text)) };
}

test('acceptance 8: scanning the barcode of a cached product adds it with quantity 1', async () => {
  const app = await renderScanner();
  await app.setConnectionType('none');

  await app.showCode(VALVE_BARCODE);

  expect(await screen.findByText('[PV-100] Valve')).toBeOnTheScreen();
  expect(await app.listLines()).toMatchObject([{ productId: app.productId, quantity: 1 }]);
});

test('acceptance 9: scanning an unknown code adds a free reference', async () => {
  const app = await renderScanner();

  await app.showCode('XYZ-999');

  expect(await screen.findByText('Not in the catalogue')).toBeOnTheScreen();
  expect(await app.listLines()).toMatchObject([{ productId: null, freeTextReference: 'XYZ-999' }]);
});

test('I3: a code in 30 frames a second for three seconds gives quantity 1', async () => {
  const app = await renderScanner();

  for (let frameIndex = 0; frameIndex < 90; frameIndex += 1) {
    await app.showCode(VALVE_BARCODE);
    await act(() => app.clock.advanceTime(33));
  }

  expect(await app.listLines()).toMatchObject([{ quantity: 1 }]);
});

test('the torch can be turned on', async () => {
  const app = await renderScanner();

  await pressButton('Turn the torch on');

  expect(app.uiPlatform.camera.isTorchOn()).toBe(true);
});

test('I4: with the camera denied, a reference can still be typed', async () => {
  const app = await renderTask();
  app.uiPlatform.camera.permission = 'denied';
  await openTool('Scan');
  await screen.findByRole('button', { name: 'Open settings' });

  await enterText('Type a code or reference', ' pv-100 ');
  await pressButton('Add');

  expect(await screen.findByText('[PV-100] Valve')).toBeOnTheScreen();
});

test("scanning a serial number identifies the customer's machine", async () => {
  const app = await renderScanner({ canReadEquipment: true });
  app.office.createEquipment({ customerId: app.customerId, name: 'Boiler', serial: 'SN-7' });
  await app.runSync();

  await app.showCode('SN-7');

  expect(await screen.findByText('Boiler')).toBeOnTheScreen();
  expect(screen.getByText('Equipment, not billed')).toBeOnTheScreen();
});

test('an unknown code can be marked as equipment', async () => {
  const app = await renderScanner();
  await app.showCode('SN-7');

  await pressButton('Mark as equipment');

  expect(await screen.findByText('Equipment, not billed')).toBeOnTheScreen();
});

test.each([
  [true, 'On the sales order'],
  [false, 'Sent to the office as a note'],
])('with hasSalesOrderRoute %s, a synced part reads "%s"', async (hasSalesOrderRoute, routeText) => {
  const app = await renderScanner({ hasSalesOrderRoute });
  await app.showCode(VALVE_BARCODE);

  await app.runSync();

  expect(await screen.findByText(routeText)).toBeOnTheScreen();
});

test('a product from the offline catalogue takes a decimal quantity', async () => {
  const app = await renderTask();
  await app.setConnectionType('none');
  await openTool('Parts');
  await pressButton('Catalogue');

  await enterText('Name, reference or barcode', 'alv');
  await pressButton(/Valve/);
  await pressButton('Edit [PV-100] Valve');
  await enterText('Quantity', '2,5');
  await pressButton('Save');

  expect(await screen.findByText('2.5')).toBeOnTheScreen();
});

test('a scanned line can be removed', async () => {
  const app = await renderScanner();
  await app.showCode('XYZ-999');

  await pressButton('Remove XYZ-999');
  await pressButton('Remove');

  expect(await screen.findByText('0 items on this job')).toBeOnTheScreen();
});
