import { DAY_MS } from '../../../src/domain/time';
import { connectGateway, PNG_FILE, setUpGateway } from '../support/connectGateway';
import { createOffice, NOW } from '../support/createOffice';
import { ocaFixture } from './ocaFixture';

const WINDOW = { start: NOW - DAY_MS, end: NOW + DAY_MS };

/** Returns a gateway with one order, at a location that has an owner other than itself. */
async function setUpLocation() {
  const office = await createOffice(ocaFixture);
  const ownerId = await office.createCustomer({ is_company: true, phone: '+1 555 0100' });
  const customerId = await office.createCustomer({ name: 'North branch' });
  const locationId = await office.createRecord('fsm.location', {
    partner_id: customerId,
    owner_id: ownerId,
    direction: 'Gate 2',
  });
  const { recordId } = await office.createTask();
  await office.updateRecord('fsm.order', recordId, { location_id: locationId });
  return { office, ownerId, locationId, gateway: await connectGateway(office) };
}

test('an order has the directions of its location', async () => {
  const { gateway } = await setUpLocation();

  expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ directions: 'Gate 2' }]);
});

test("a location belongs to its owner, whose phone stands in for the location's", async () => {
  const { gateway, ownerId } = await setUpLocation();

  expect((await gateway.listTasks(WINDOW)).customers).toMatchObject([
    { name: 'North branch', commercialId: ownerId, phone: '+1 555 0100' },
  ]);
});

test('equipment at a location has its serial number, without Inventory rights', async () => {
  const { gateway, locationId, office, ownerId } = await setUpLocation();
  const productId = await office.createRecord('product.product', { name: 'Boiler' });
  const lotId = await office.createRecord('stock.lot', { name: 'SN-1', product_id: productId });
  const name = `Boiler ${lotId}`;

  await office.createRecord('fsm.equipment', { name, current_location_id: locationId, lot_id: lotId });

  expect(await gateway.listEquipment([ownerId])).toMatchObject([{ commercialId: ownerId, name, serial: 'SN-1' }]);
});

test('an order that is named by a sequence takes its title from the template', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(ocaFixture, { name: 'FO042' });

  await office.updateTask(recordId, { templateId: await office.createRecord('fsm.template', { name: 'Repair' }) });

  expect(await gateway.readTasks([task.id])).toMatchObject([{ name: 'Repair (FO042)' }]);
});

test('an order is listed for each of its further workers', async () => {
  const { office, recordId } = await setUpGateway(ocaFixture);
  const colleague = await office.createTechnician('Colin Colleague');
  const user = await office.readRecord('res.users', colleague.userId, ['partner_id']);

  await office.updateRecord('fsm.order', recordId, {
    person_ids: [await office.createRecord('fsm.person', { partner_id: user.partner_id[0] })],
  });

  const gateway = await connectGateway(office, colleague);
  expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ removalReason: null }]);
});

async function setUpCancelledOrder() {
  const setup = await setUpGateway(ocaFixture);
  const stageId = await setup.office.resolveExternalId('fieldservice.fsm_stage_cancelled');
  await setup.office.updateRecord('fsm.order', setup.recordId, { stage_id: stageId });
  return setup;
}

test('an order in the cancelled stage reads as cancelled', async () => {
  const { gateway, task } = await setUpCancelledOrder();

  expect(await gateway.readTasks([task.id])).toMatchObject([{ status: 'cancelled' }]);
});

test('history leaves out a cancelled order', async () => {
  const { gateway, task } = await setUpCancelledOrder();

  const page = await gateway.listHistory([task.customerId!], WINDOW.start, {
    afterId: 0,
    limit: 10,
    changedSince: null,
  });

  expect(page.items).toEqual([]);
});

test('the stages on offer are the open ones', async () => {
  const { gateway } = await setUpGateway(ocaFixture);

  const stageNames = (await gateway.listStages()).map((stage) => stage.name);

  expect(stageNames).toContain('New');
  expect(stageNames).not.toContain('Completed');
});

test('a signature is dated when the customer signed', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(ocaFixture);
  const record = await gateway.openTask(task.id, ['signature']);

  await record!.updateRecord({
    signature: { ...PNG_FILE, signerName: 'Pat Baker', signedAt: Date.UTC(2027, 0, 5, 9, 30) },
  });

  expect(await office.readRecord('fsm.order', recordId, ['signed_on'])).toMatchObject({
    signed_on: '2027-01-05 09:30:00',
  });
});
