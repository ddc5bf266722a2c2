import { connectGateway } from '../support/connectGateway';
import { createOffice, type Office } from '../support/createOffice';
import { taskFixture } from './taskFixture';

/** Returns the id of a company to whose contact a boiler with the serial number SN-1 was delivered. */
async function deliverBoiler({ callMethod, createCustomer, createRecord, resolveExternalId, updateRecord }: Office) {
  const commercialId = await createCustomer({ is_company: true });
  const contactId = await createCustomer({ name: 'Kitchen', parent_id: commercialId });
  const productId = await createRecord('product.product', { name: 'Boiler' });
  const lotId = await createRecord('stock.lot', { name: 'SN-1', product_id: productId });

  // The fake server has no deliveries, and stores what Odoo computes from them.
  if (!process.env.ODOO_URL) {
    await updateRecord('stock.lot', lotId, { partner_ids: [contactId] });
    return commercialId;
  }

  await updateRecord('product.product', productId, { is_storable: true, tracking: 'serial' });
  const pickingId = await createRecord('stock.picking', {
    partner_id: contactId,
    picking_type_id: await resolveExternalId('stock.picking_type_out'),
  });
  await createRecord('stock.move.line', { picking_id: pickingId, product_id: productId, lot_id: lotId, quantity: 1 });
  await callMethod('stock.picking', 'button_validate', [[pickingId]], { context: { skip_sms: true } });
  return commercialId;
}

test("a technician with Inventory rights gets the customer's serial numbers", async () => {
  const office = await createOffice(taskFixture, { canReadEquipment: true });
  const commercialId = await deliverBoiler(office);
  const gateway = await connectGateway(office, await office.createTechnician('Sam Stock', ['stock.group_stock_user']));

  expect(await gateway.listEquipment([commercialId])).toMatchObject([{ commercialId, name: 'Boiler', serial: 'SN-1' }]);
});

test('a technician without Inventory rights gets no equipment and no error', async () => {
  const office = await createOffice(taskFixture);
  const commercialId = await deliverBoiler(office);
  const gateway = await connectGateway(office);

  expect(await gateway.listEquipment([commercialId])).toEqual([]);
});
