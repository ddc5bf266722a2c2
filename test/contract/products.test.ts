import { scanCode } from '../../src/actions/addPartLine';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { setUpGateway } from './support/connectGateway';
import { connectPhone } from './support/connectPhone';
import { createUniqueName } from './support/createAdministrator';
import { createOffice } from './support/createOffice';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  async function setUpProducts() {
    const { gateway, office } = await setUpGateway(fixture);
    const valveId = await office.createRecord('product.product', { name: 'Valve', default_code: 'PV-100' });
    await office.createRecord('product.product', { name: 'Gasket' });
    return { gateway, office, valveId, pageRequest: { afterId: valveId - 1, limit: 1, changedSince: null } };
  }

  test('a full page of products names the start of the next page', async () => {
    const { gateway, valveId, pageRequest } = await setUpProducts();

    expect(await gateway.listProducts(pageRequest)).toMatchObject({
      items: [{ id: valveId, name: 'Valve', internalReference: 'PV-100', barcode: null, isArchived: false }],
      nextAfterId: valveId,
    });
  });

  test('the count leaves out an archived product', async () => {
    const { gateway, office, valveId } = await setUpProducts();
    const initialCount = await gateway.countProducts();

    await office.updateRecord('product.product', valveId, { active: false });

    expect(await gateway.countProducts()).toBe(initialCount - 1);
  });

  test('an incremental page has the product that was archived', async () => {
    const { gateway, office, valveId, pageRequest } = await setUpProducts();
    const { serverTime } = await gateway.listProducts(pageRequest);
    await office.updateRecord('product.product', valveId, { active: false });

    const page = await gateway.listProducts({ ...pageRequest, changedSince: serverTime - MINUTE_MS });

    expect(page.items).toMatchObject([{ id: valveId, isArchived: true }]);
  });

  test('an incremental page leaves out unchanged products', async () => {
    const { gateway, pageRequest } = await setUpProducts();
    const { serverTime } = await gateway.listProducts(pageRequest);

    const page = await gateway.listProducts({ ...pageRequest, changedSince: serverTime + HOUR_MS });

    expect(page).toMatchObject({ items: [], nextAfterId: null });
  });

  test('without a sales order route, a scanned part reaches the task as a note', async () => {
    const office = await createOffice(fixture);
    const reference = createUniqueName('PV');
    await office.createRecord('product.product', { name: 'Pressure valve', default_code: reference });
    const { recordId, taskId } = await office.createTask();
    const { context, runSync } = await connectPhone(office);
    await scanCode(context, taskId, reference);

    await runSync();

    expect(await office.listNotes(recordId)).toMatchObject([{ body: expect.stringContaining('Pressure valve') }]);
  });
});
