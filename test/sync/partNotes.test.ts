import { editPartLine } from '../../src/actions/editPartLine';
import { removePartLine } from '../../src/actions/removePartLine';
import { discardPartLineChange, getPartLineReference } from '../../src/database/partLines';
import { createPartsContext } from '../support/createPartsContext';

const isNoteCreate = ({ model, rpcMethod }) => model === 'mail.message' && rpcMethod === 'load';

test('without the sales order route, a part goes to the office as a note', async () => {
  const { scanLine, runSync, listLines, listNoteTexts } = await createPartsContext();
  await scanLine();

  await runSync();

  expect(listNoteTexts()).toEqual(['Part used, to be billed: 1 × [PV-100] Valve']);
  expect(await listLines()).toMatchObject([{ route: 'note', syncState: 'synced' }]);
});

test('I7: a free reference reaches the office as the same text', async () => {
  const { scanLine, runSync, listNoteTexts } = await createPartsContext({ hasSalesOrderRoute: true });
  await scanLine('a <b c & "d"');

  await runSync();

  expect(listNoteTexts()).toEqual(['Part used, to be billed: 1 × a <b c & "d"']);
});

test('a line is pending until its note is confirmed', async () => {
  const { network, scanLine, runSync, listLines } = await createPartsContext();
  await scanLine();
  network.loseRequests(isNoteCreate);

  await runSync();

  expect(await listLines()).toMatchObject([{ syncState: 'pending' }]);
});

test('S3: a quantity changed while the note is in flight, with the response lost, gives one note', async () => {
  const { context, network, scanLine, restartApp, runSync, listNoteTexts } = await createPartsContext();
  const line = await scanLine();
  network.intercept(isNoteCreate, async (_request, forwardRequest) => {
    await editPartLine(context, line, { quantity: 3 });
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
  await runSync();
  network.reset();

  await restartApp();
  await runSync();

  expect(listNoteTexts()).toEqual(['Part used, to be billed: 3 × [PV-100] Valve']);
});

test('removing a line deletes its note', async () => {
  const { context, scanLine, runSync, listNoteTexts } = await createPartsContext();
  const line = await scanLine();
  await runSync();

  await removePartLine(context, line);
  await runSync();

  expect(listNoteTexts()).toEqual([]);
});

test('discarding a change restores what the office has', async () => {
  const { context, scanLine, runSync, listLines } = await createPartsContext();
  const line = await scanLine();
  await runSync();
  await editPartLine(context, line, { quantity: 2.5, lot: 'A1' });

  await discardPartLineChange(context.database, getPartLineReference(line));

  expect(await listLines()).toMatchObject([{ quantity: 1, lot: null, syncState: 'synced' }]);
});

test.each([0, -1, 0.001, 100_000, NaN])('a quantity of %d is refused', async (quantity) => {
  const { context, scanLine } = await createPartsContext();

  expect(await editPartLine(context, await scanLine(), { quantity })).toEqual({ outcome: 'invalidQuantity' });
});
