import { DAY_MS } from '../../../src/domain/time';
import { setUpGateway } from '../support/connectGateway';
import { NOW } from '../support/createOffice';
import { ocaFixture } from './ocaFixture';

const WINDOW = { start: NOW - DAY_MS, end: NOW + DAY_MS };

async function setUpOtherCompany() {
  const { gateway, office, recordId, task } = await setUpGateway(ocaFixture);
  const companyId = await office.ensureRecord('res.company', { name: 'Second company' });
  const order = await office.readRecord('fsm.order', recordId, ['location_id', 'person_id']);
  return { companyId, gateway, office, order, task };
}

test('an order at a location of another company is listed without a customer', async () => {
  const { companyId, gateway, office, order } = await setUpOtherCompany();

  await office.updateRecord('fsm.location', order.location_id[0], { company_id: companyId });

  expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ customerId: null }]);
});

test("an order that a worker of another company leads is still the technician's", async () => {
  const { companyId, gateway, office, order, task } = await setUpOtherCompany();
  const partnerId = await office.createCustomer({ name: 'Sam Subcontractor' });
  const workerId = await office.createRecord('fsm.person', { partner_id: partnerId, company_id: companyId });

  await office.updateRecord('fsm.order', order.id, { person_id: workerId, person_ids: [[6, 0, [order.person_id[0]]]] });

  expect(await gateway.readTasks([task.id])).toMatchObject([{ removalReason: null }]);
});
