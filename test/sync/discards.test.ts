import { correctTimeEntry } from '../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../src/actions/deleteTimeEntry';
import { discardOperation } from '../../src/actions/discardOperation';
import { editPartLine } from '../../src/actions/editPartLine';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { listOperations } from '../../src/database/outbox/operations';
import { listTimeEntries } from '../../src/database/timeEntries';
import { createInspectionContext, isCreateRequest, isUpdateRequest } from '../support/createInspectionContext';
import { createPartsContext } from '../support/createPartsContext';

const isDeleteRequest = ({ rpcMethod }) => rpcMethod === 'unlink';
const isOrderRequest = ({ rpcMethod }) => rpcMethod === 'set_fsm_quantity';

async function syncWithLostResponses({ network, runSync }, predicate) {
  network.loseResponses(predicate);
  await runSync('outbox');
  network.reset();
}

async function discardFirstOperation({ context }) {
  const [operation] = await listOperations(context.database);
  await discardOperation(context, operation);
}

async function getFirstEntry({ context, taskId }) {
  return (await listTimeEntries(context.database, taskId))[0];
}

test('a deletion whose response was lost cannot be discarded', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(2);
  await phone.runSync();
  await deleteTimeEntry(phone.context, await getFirstEntry(phone));
  await syncWithLostResponses(phone, isDeleteRequest);

  await discardFirstOperation(phone);

  expect(await phone.listOutbox()).toMatchObject([{ operationType: 'delete' }]);
});

test('a completion whose response was lost cannot be discarded', async () => {
  const phone = await createInspectionContext();
  await markTaskDone(phone.context, phone.taskId);
  await syncWithLostResponses(phone, ({ rpcMethod }) => rpcMethod === 'action_fsm_validate');

  await discardFirstOperation(phone);

  expect(await phone.listOutbox()).toMatchObject([{ entityType: 'completion' }]);
});

test('discarding a deletion keeps the correction that was unsent before it', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(2);
  await phone.runSync();
  await correctTimeEntry(phone.context, await getFirstEntry(phone), { hours: 3 });
  await deleteTimeEntry(phone.context, await getFirstEntry(phone));

  await discardFirstOperation(phone);
  await phone.runSync();

  expect(phone.office.listTimeEntries(phone.recordId)).toMatchObject([{ unit_amount: 3 }]);
});

test('discarding the rejected deletion of an unconfirmed entry brings the entry back', async () => {
  const phone = await createInspectionContext();
  await phone.logHours(2);
  await syncWithLostResponses(phone, isCreateRequest);
  await deleteTimeEntry(phone.context, await getFirstEntry(phone));
  phone.network.denyAccess(isDeleteRequest);
  await phone.runSync();

  await discardFirstOperation(phone);

  expect(await getFirstEntry(phone)).toMatchObject({ hours: 2 });
});

test('discarding a part whose order write got no response takes it off the order', async () => {
  const phone = await createPartsContext({ hasSalesOrderRoute: true });
  await phone.scanLine();
  await syncWithLostResponses(phone, isOrderRequest);

  await discardFirstOperation(phone);
  await phone.runSync();

  expect(phone.getOrderQuantity()).toBe(0);
});

test('discarding a quantity whose order write got no response restores the earlier one', async () => {
  const phone = await createPartsContext({ hasSalesOrderRoute: true });
  const line = await phone.scanLine();
  await phone.runSync();
  await editPartLine(phone.context, line, { quantity: 5 });
  await syncWithLostResponses(phone, isOrderRequest);

  await discardFirstOperation(phone);
  await phone.runSync();

  expect(phone.getOrderQuantity()).toBe(1);
});

test('a part shows as not sent once the change of its note is discarded', async () => {
  const phone = await createPartsContext();
  const line = await phone.scanLine();
  await phone.runSync();
  await editPartLine(phone.context, line, { quantity: 5 });
  phone.network.denyAccess(isUpdateRequest);
  await phone.runSync();

  await discardFirstOperation(phone);

  expect(await phone.listLines()).toMatchObject([{ quantity: 5, route: null }]);
});
