import { createTestContext } from '../support/createTestContext';

const TEMPLATE_FIELDS = [
  { name: 'x_pressure', label: 'Pressure', type: 'float' },
  { name: 'x_plate', label: 'Type plate', type: 'binary', widget: 'image' },
  { name: 'x_rooms', label: 'Rooms', type: 'one2many', columns: [{ name: 'x_room', label: 'Room', type: 'char' }] },
  { name: 'x_signature', label: 'Customer signature', type: 'binary', widget: 'signature' },
];

/**
 * Returns the Odoo that the phones in `formats/` had pulled, and a phone that pulled it too. Afterwards the office
 * edited one description. The saved copies refer to these record ids, so the order of the creates must not change.
 */
export async function createSavedServer() {
  const testContext = await createTestContext({ hasSalesOrderRoute: true, canReadEquipment: true });
  const { addTask, office } = testContext;
  const customerId = office.createCustomer({ name: 'Sample Bakery' });
  office.createProduct({ name: 'Valve', default_code: 'PV-100' });
  office.createEquipment({ customerId, name: 'Boiler', serial: 'CL42' });
  const templateId = office.createTemplate({ name: 'Inspection', fields: TEMPLATE_FIELDS });
  const signedTask = await addTask({ customerId, templateId, description: '<p>Service</p>' });
  const openTask = await addTask({ customerId, description: '<p>Repair</p>' });
  office.updateTask(openTask.recordId, { description: '<p>Repair, urgent</p>' });
  office.addConstraint('account.analytic.line', ({ name }) => (name === 'Rejected' ? 'The period is closed' : null));
  return { ...testContext, signedTask, openTask };
}
