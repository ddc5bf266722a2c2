import { createPartsContext, VALVE_BARCODE } from '../../test/support/createPartsContext';
import { scanCode } from './addPartLine';

const SERIALIZED_VALVE_CODE = '\x1d0105000456013482172012001000001\x1d210000000003';

test('I2: a GS1 code adds its product with the lot and the serial number', async () => {
  const { scanLine, listLines, productId } = await createPartsContext();

  await scanLine(SERIALIZED_VALVE_CODE);

  expect(await listLines()).toMatchObject([{ productId, quantity: 1, lot: '00001', serial: '0000000003' }]);
});

test('another scan of a product increments its line', async () => {
  const { scanLine, listLines } = await createPartsContext();
  await scanLine(VALVE_BARCODE);

  await scanLine(' pv-100 ');

  expect(await listLines()).toMatchObject([{ quantity: 2 }]);
});

test('another scan of a serial number adds nothing', async () => {
  const { context, taskId, scanLine } = await createPartsContext();
  await scanLine(SERIALIZED_VALVE_CODE);

  const result = await scanCode(context, taskId, SERIALIZED_VALVE_CODE);

  expect(result).toMatchObject({ outcome: 'alreadyListed', line: { quantity: 1 } });
});

test('an unknown part number that has a valid check digit is kept as typed', async () => {
  const { scanLine } = await createPartsContext();

  expect(await scanLine('96385074')).toMatchObject({ freeTextReference: '96385074' });
});

test('an unknown code that is read as UPC-A and as EAN-13 gives one line', async () => {
  const { scanLine, listLines } = await createPartsContext();
  await scanLine('884912129741');

  await scanLine('0884912129741');

  expect(await listLines()).toMatchObject([{ quantity: 2 }]);
});

test('a reference of two products adds neither', async () => {
  const { context, taskId, office, runSync, listLines } = await createPartsContext();
  office.createProduct({ name: 'Pump', default_code: 'PV-100' });
  await runSync();

  expect(await scanCode(context, taskId, 'PV-100')).toMatchObject({
    outcome: 'ambiguous',
    products: [{ name: 'Valve' }, { name: 'Pump' }],
  });
  expect(await listLines()).toEqual([]);
});

test.each([
  ['blank', ' \x1d\n'],
  ['oversized', 'A'.repeat(1001)],
])('a %s code is refused', async (_kind, code) => {
  const { context, taskId } = await createPartsContext();

  expect(await scanCode(context, taskId, code)).toEqual({ outcome: 'invalidCode' });
});

test("a serial number of the customer's machine adds equipment instead of a part", async () => {
  const { office, customerId, runSync, scanLine, listLines } = await createPartsContext({ canReadEquipment: true });
  office.createEquipment({ customerId, name: 'Boiler', serial: '0000000003' });
  await runSync();

  await scanLine(SERIALIZED_VALVE_CODE);
  await scanLine('0000000003');

  expect(await listLines()).toMatchObject([{ kind: 'equipment', name: 'Boiler', serial: '0000000003' }]);
});

test("a serial number of another customer's machine is a free reference", async () => {
  const { office, addTask, scanLine } = await createPartsContext({ canReadEquipment: true });
  const customerId = office.createCustomer({ name: 'Mill Hotel' });
  office.createEquipment({ customerId, name: 'Boiler', serial: 'SN-7' });
  await addTask({ customerId });

  expect(await scanLine('SN-7')).toMatchObject({ kind: 'part', freeTextReference: 'SN-7' });
});
