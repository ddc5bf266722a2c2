import { range } from 'es-toolkit';

import { TECHNICIAN_CREDENTIALS } from '../../dev/odoo-server/accounts';
import { addNote } from '../../src/actions/addNote';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { signIn } from '../../src/actions/signIn';
import { listOperations } from '../../src/database/outbox/operations';
import { countProducts } from '../../src/database/products';
import { searchProducts } from '../../src/database/productSearch';
import { findTask } from '../../src/database/tasks';
import { getWorksheetState } from '../../src/database/worksheetState';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { PRODUCT_PAGE_SIZE } from '../../src/sync/pull/pullProducts';
import { createTestContext } from '../support/createTestContext';

const isProductPage = ({ model, rpcMethod }) => model === 'product.product' && rpcMethod === 'search_read';
const isPageAfter = (productId) => (request) =>
  isProductPage(request) && request.body.includes(`["id",">",${productId}]`);

function createProducts(office, productCount) {
  return office.createRecords(
    'product.product',
    range(productCount).map((index) => ({ name: `Part ${index}` })),
  );
}

test('S5: products that share one write_date all arrive, over several pages', async () => {
  const { context, office, runSync } = await createTestContext();
  createProducts(office, 2.5 * PRODUCT_PAGE_SIZE);

  await runSync();

  expect(await countProducts(context.database)).toBe(2.5 * PRODUCT_PAGE_SIZE);
});

test.each([
  ['S5: in the second of the last pull', 0],
  ['in a transaction that started before the last pull', 2 * MINUTE_MS],
])('%s, an edit arrives', async (_description, writeAgeMs) => {
  const { context, office, clock, runSync } = await createTestContext();
  const [productId] = createProducts(office, 1);
  clock.advanceMinutes(60);
  await runSync();
  clock.setTime(clock.getTime() - writeAgeMs);
  office.updateRecord('product.product', productId, { name: 'Renamed' });
  clock.advanceMinutes(5);

  await runSync();

  expect(await searchProducts(context.database, 'Renamed')).toHaveLength(1);
});

test('T3: edits arrive on a phone whose clock is two hours fast', async () => {
  const { office, clock, addTask, addPhone } = await createTestContext();
  const [productId] = createProducts(office, 1);
  const { taskId, recordId } = await addTask();
  const { context, runSync } = await addPhone({ startTime: clock.getTime() + 2 * HOUR_MS });
  clock.advanceMinutes(1);
  office.updateRecord('product.product', productId, { name: 'Renamed' });
  office.updateTask(recordId, { name: 'Renamed' });

  await runSync();

  expect(await searchProducts(context.database, 'Renamed')).toHaveLength(1);
  expect(await findTask(context.database, taskId)).toMatchObject({ name: 'Renamed' });
});

test('an unchanged catalogue takes one request', async () => {
  const { office, clock, addPhone } = await createTestContext({ isSignedIn: false });
  createProducts(office, 2 * PRODUCT_PAGE_SIZE);
  clock.advanceMinutes(60);
  const { network, runSync } = await addPhone();

  await runSync();

  expect(network.requests.filter(({ model }) => model === 'product.product')).toHaveLength(1);
});

test('an archived product is deleted by the next sync', async () => {
  const { context, office, runSync } = await createTestContext();
  const [productId] = createProducts(office, 2);
  await runSync();
  office.updateRecord('product.product', productId, { active: false });

  await runSync();

  expect(await searchProducts(context.database, 'Part')).toMatchObject([{ name: 'Part 1' }]);
});

test('a deleted product is deleted by the weekly reconciliation', async () => {
  const { context, office, clock, runSync } = await createTestContext();
  const [productId] = createProducts(office, 2);
  await runSync();
  office.deleteRecord('product.product', productId);

  for (let day = 0; day < 8; day += 1) {
    clock.advanceTime(DAY_MS);
    await runSync();
  }

  expect(await searchProducts(context.database, 'Part')).toMatchObject([{ name: 'Part 1' }]);
});

test('an interrupted pull resumes at its page after a restart', async () => {
  const { context, office, network, runSync, restartApp } = await createTestContext();
  const productIds = createProducts(office, 2.5 * PRODUCT_PAGE_SIZE);
  network.loseRequests(isPageAfter(productIds[2 * PRODUCT_PAGE_SIZE - 1]));
  await runSync();
  network.reset();
  await restartApp();

  await runSync();

  expect(network.requests.filter(isProductPage)).toHaveLength(1);
  expect(await countProducts(context.database)).toBe(productIds.length);
});

test('a record that is saved during a long pull is sent before the last page', async () => {
  const { context, office, network, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask();
  const productIds = createProducts(office, 2.5 * PRODUCT_PAGE_SIZE);
  const firstPage = network.holdRequest(isPageAfter(0));
  const lastPage = network.holdRequest(isPageAfter(productIds[2 * PRODUCT_PAGE_SIZE - 1]));
  void runSync();
  const releaseFirstPage = await firstPage;

  await addNote(context, taskId, 'Valve replaced');
  releaseFirstPage();
  await lastPage;

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('D6: an answer that is saved during a 5,000-row pull persists when the pull fails', async () => {
  const { context, office, network, addTask, runSync } = await createTestContext();
  const fields = [{ name: 'x_pressure', label: 'Pressure', type: 'float' }];
  const { taskId } = await addTask({ templateId: office.createTemplate({ name: 'Boiler check', fields }) });
  const productIds = createProducts(office, 5000);
  const secondPage = network.holdRequest(isPageAfter(productIds[PRODUCT_PAGE_SIZE - 1]));
  const sync = runSync();
  const releaseSecondPage = await secondPage;

  await saveAnswer(context, { taskId, fieldKey: 'x_pressure', value: 1.5 });
  network.loseRequests(() => true);
  releaseSecondPage();

  expect(await sync).toMatchObject({ interruption: { reason: 'offline' } });
  expect((await getWorksheetState(context.database, taskId, context.clock.getTime())).values.x_pressure).toBe(1.5);
  expect(await listOperations(context.database)).toMatchObject([{ entityType: 'worksheet' }]);
});

test("a variant's name tells it from the other variants", async () => {
  const { context, office, runSync } = await createTestContext();
  office.createRecord('product.product', { name: 'Copper pipe', default_code: 'CP-22', x_attribute_values: '22 mm' });

  await runSync();

  expect(await searchProducts(context.database, 'copper')).toMatchObject([{ name: 'Copper pipe (22 mm)' }]);
});

test('a first pull that was interrupted ends with both product indexes', async () => {
  const { context, office, network, runSync } = await createTestContext({ isSignedIn: false });
  const productIds = createProducts(office, 1.5 * PRODUCT_PAGE_SIZE);
  network.loseRequests(isPageAfter(productIds[PRODUCT_PAGE_SIZE - 1]));
  await signIn(context, TECHNICIAN_CREDENTIALS);
  await runSync();
  network.reset();

  await runSync();

  expect(await context.sqliteConnection.executeStatement('PRAGMA index_list(product)', [])).toHaveLength(2);
});
