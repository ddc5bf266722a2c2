import { addPhoto } from '../../src/actions/addPhoto';
import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { connectGateway, setUpGateway } from './support/connectGateway';
import { setUpPhone } from './support/connectPhone';
import { createOffice, NOW } from './support/createOffice';
import { FIXTURES } from './support/fixtures';

const WINDOW = { start: NOW - 30 * DAY_MS, end: NOW + 8 * DAY_MS };

function planDays(startDay: number, endDay: number) {
  return { plannedStart: NOW + startDay * DAY_MS, plannedEnd: NOW + endDay * DAY_MS };
}

describe.each(FIXTURES)('$name adapter', (fixture) => {
  test('an assigned task is listed with its planned times', async () => {
    const { gateway } = await setUpGateway(fixture);

    expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([
      { name: 'Boiler service', plannedStart: NOW, plannedEnd: NOW + HOUR_MS, status: 'open', removalReason: null },
    ]);
  });

  test("the listing has the task's customer", async () => {
    const office = await createOffice(fixture);
    const address = { phone: '+1 555 0100', street: '12 Quay Road', zip: '97201', city: 'Portland' };
    const customerId = await office.createCustomer({ ...address, partner_latitude: 45.5, partner_longitude: -122.6 });
    await office.createTask({ customerId });
    const gateway = await connectGateway(office);

    expect((await gateway.listTasks(WINDOW)).customers).toMatchObject([
      { ...address, name: 'Harbor Bakery', email: null, coordinates: { latitude: 45.5, longitude: -122.6 } },
    ]);
  });

  test('T5: a customer without a position has no coordinates', async () => {
    const { gateway } = await setUpGateway(fixture);

    expect((await gateway.listTasks(WINDOW)).customers).toMatchObject([{ coordinates: null }]);
  });

  test('an open task before the window is listed', async () => {
    const { gateway } = await setUpGateway(fixture, planDays(-61, -60));

    expect((await gateway.listTasks(WINDOW)).tasks).toHaveLength(1);
  });

  test('a done task before the window is not listed', async () => {
    const { gateway, office, recordId } = await setUpGateway(fixture);
    await office.completeTask(recordId);
    await office.updateTask(recordId, planDays(-61, -60));

    expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
  });

  test('a done task that ends inside the window is listed', async () => {
    const { gateway, office, recordId } = await setUpGateway(fixture);
    await office.completeTask(recordId);
    await office.updateTask(recordId, planDays(-31, -29));

    expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ status: 'done' }]);
  });

  test('a task after the window is not listed', async () => {
    const { gateway } = await setUpGateway(fixture, planDays(9, 10));

    expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
  });

  test('a reassigned task is not listed', async () => {
    const { gateway, office, recordId } = await setUpGateway(fixture);
    const { userId } = await office.createTechnician('Colin Colleague');

    await office.updateTask(recordId, { userId });

    expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
  });

  test('a deleted task is left out of a read', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);

    await office.deleteRecord(fixture.taskModel, recordId);

    expect(await gateway.readTasks([task.id])).toEqual([]);
  });

  test('completion marks the task done', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);

    await gateway.completeTask(task, []);

    expect(await office.readTask(recordId)).toMatchObject({ isDone: true });
  });

  test('T4: an open task without a date is listed', async () => {
    const { gateway } = await setUpGateway(fixture, { plannedStart: null, plannedEnd: null });

    expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ plannedStart: null }]);
  });

  test('a task of a colleague reads as reassigned', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const { userId } = await office.createTechnician('Colin Colleague');

    await office.updateTask(recordId, { userId });

    expect(await gateway.readTasks([task.id])).toMatchObject([{ removalReason: 'reassigned' }]);
  });

  test('S6: a reassigned task receives its time and photo, and is not completed', async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    await addTimeEntry(context, taskId, { date: '2027-01-05', hours: 2, description: null, isTravel: false });
    await addPhoto(context, { taskId, tag: 'found', uri: 'file:///found.jpg' });
    await markTaskDone(context, taskId);
    const { userId } = await office.createTechnician('Colin Colleague');
    await office.updateTask(recordId, { userId });

    await runSync();

    expect(await (await connectGateway(office)).listTimeEntries([taskId])).toMatchObject([{ hours: 2 }]);
    expect(await office.listAttachments(recordId, 'image/jpeg')).toHaveLength(1);
    expect(await office.readTask(recordId)).toMatchObject({ isDone: false });
  });
});
