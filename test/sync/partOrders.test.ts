import { editPartLine } from '../../src/actions/editPartLine';
import { removePartLine } from '../../src/actions/removePartLine';
import { retryOperation } from '../../src/actions/retryOperation';
import { listOperations } from '../../src/database/outbox/operations';
import { createPartsContext, VALVE_BARCODE } from '../support/createPartsContext';

const VALVE_LOT_CODE = `010${VALVE_BARCODE}10A1`;

const isQuantityWrite = ({ rpcMethod }) => rpcMethod === 'set_fsm_quantity';

async function createScannedValve(code = VALVE_BARCODE) {
  const partsContext = await createPartsContext({ hasSalesOrderRoute: true });
  return { ...partsContext, line: await partsContext.scanLine(code) };
}

test('a part is added to the quantity that the office entered', async () => {
  const { office, recordId, productId, runSync, getOrderQuantity, listLines } = await createScannedValve();
  office.setOrderQuantity(recordId, productId, 2);

  await runSync();

  expect(getOrderQuantity()).toBe(3);
  expect(await listLines()).toMatchObject([{ route: 'salesOrder', noteId: null, syncState: 'synced' }]);
});

test("removing a line takes only the line's share off the order", async () => {
  const { context, line, office, recordId, productId, runSync, getOrderQuantity } = await createScannedValve();
  await runSync();
  office.setOrderQuantity(recordId, productId, 5);

  await removePartLine(context, line);
  await runSync();

  expect(getOrderQuantity()).toBe(4);
});

test('a line marked as equipment leaves the order and becomes a note', async () => {
  const { context, line, runSync, getOrderQuantity, listNoteTexts } = await createScannedValve();
  await runSync();

  await editPartLine(context, line, { kind: 'equipment' });
  await runSync();

  expect(getOrderQuantity()).toBe(0);
  expect(listNoteTexts()).toEqual(['Equipment on site, not to be billed: [PV-100] Valve']);
});

test('the lot of an ordered part goes to the office as a note', async () => {
  const { runSync, listNoteTexts } = await createScannedValve(VALVE_LOT_CODE);

  await runSync();

  expect(listNoteTexts()).toEqual(['Part used, already on the sales order: 1 × [PV-100] Valve\nLot A1']);
});

test('a part that the order rejects goes to the office as a note', async () => {
  const { office, productId, runSync, listNoteTexts } = await createScannedValve();
  office.updateRecord('product.product', productId, { tracking: 'serial' });

  await runSync();

  expect(listNoteTexts()).toEqual(['Part used, to be billed: 1 × [PV-100] Valve']);
});

test.each(['loseRequests', 'loseResponses'])(
  'S1: after %s and a restart, the order has the part once, and no note is sent',
  async (fault) => {
    const { network, restartApp, runSync, getOrderQuantity, listNoteTexts } = await createScannedValve();
    network[fault](isQuantityWrite);
    await runSync();
    network.reset();

    await restartApp();
    await runSync();

    expect(getOrderQuantity()).toBe(1);
    expect(listNoteTexts()).toEqual([]);
  },
);

test('S3: a quantity changed while its write is in flight, with the response lost, ends at the new quantity', async () => {
  const { context, line, network, runSync, getOrderQuantity } = await createScannedValve();
  network.intercept(isQuantityWrite, async (_request, forwardRequest) => {
    await editPartLine(context, line, { quantity: 3 });
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
  await runSync();
  network.reset();

  await runSync();

  expect(getOrderQuantity()).toBe(3);
});

test('two lines of one product both count when their responses are lost', async () => {
  const { network, scanLine, runSync, getOrderQuantity, listLines } = await createScannedValve();
  await scanLine(VALVE_LOT_CODE);
  network.loseResponses(isQuantityWrite);
  await runSync();
  network.reset();

  await runSync();

  expect(getOrderQuantity()).toBe(2);
  expect(await listLines()).toMatchObject([{ orderedQuantity: 1 }, { orderedQuantity: 1 }]);
});

test('a change that a late commit could undo goes to the office as a note', async () => {
  const { context, line, network, runSync, getOrderQuantity, listNoteTexts } = await createScannedValve();
  network.loseRequests(isQuantityWrite);
  await runSync();
  network.reset();

  await editPartLine(context, line, { quantity: 3 });
  await runSync();

  expect(getOrderQuantity()).toBe(1);
  expect(listNoteTexts()).toEqual([expect.stringMatching(/3 × .*\n.*already added to the sales order: 1\n/)]);
});

test('a correction is rejected when the office has already lowered the quantity', async () => {
  const { context, line, office, recordId, productId, runSync, getOrderQuantity, listLines } =
    await createScannedValve();
  await editPartLine(context, line, { quantity: 3 });
  await runSync();
  office.setOrderQuantity(recordId, productId, 2);

  await editPartLine(context, line, { quantity: 2 });
  await runSync();

  expect(getOrderQuantity()).toBe(2);
  expect(await listLines()).toMatchObject([{ syncState: 'rejected' }]);
});

describe('when the office changes the quantity after a lost response', () => {
  async function createUnknownOutcome() {
    const scannedValve = await createScannedValve();
    const { context, network, office, recordId, productId, runSync } = scannedValve;
    network.loseResponses(isQuantityWrite);
    await runSync();
    network.reset();
    office.setOrderQuantity(recordId, productId, 5);
    await runSync();
    const [operation] = await listOperations(context.database);
    return { ...scannedValve, operation };
  }

  test('the line is rejected', async () => {
    const { operation } = await createUnknownOutcome();

    expect(operation.rejection).toEqual({ reason: 'changedOnServer' });
  });

  test('a retry leaves the order alone and asks the office to check it', async () => {
    const { context, operation, runSync, getOrderQuantity, listNoteTexts } = await createUnknownOutcome();

    await retryOperation(context, operation);
    await runSync();

    expect(getOrderQuantity()).toBe(5);
    expect(listNoteTexts()).toEqual([expect.stringContaining('Please check its quantity before billing.')]);
  });
});

test('a line that returns to its confirmed quantity after an unknown outcome asks the office to check', async () => {
  const { context, line, network, office, recordId, productId, runSync, listNoteTexts } = await createScannedValve();
  await runSync();
  await editPartLine(context, line, { quantity: 2 });
  network.loseResponses(isQuantityWrite);
  await runSync();
  network.reset();
  office.setOrderQuantity(recordId, productId, 5);
  await runSync();

  await editPartLine(context, line, { quantity: 1 });
  await runSync();

  expect(listNoteTexts()).toEqual([expect.stringContaining('Please check its quantity before billing.')]);
});
