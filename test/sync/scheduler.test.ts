import { setImmediate as flushPromises } from 'node:timers/promises';

import { addNote } from '../../src/actions/addNote';
import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { setWifiOnly } from '../../src/actions/setWifiOnly';
import { createTestContext } from '../support/createTestContext';

async function startScheduler() {
  const testContext = await createTestContext();
  const { context, clock, network } = testContext;
  const task = await testContext.addTask();
  context.syncScheduler.start();
  await flushPromises();
  network.reset();

  return {
    ...testContext,
    ...task,
    countPulls: () => network.requests.filter(({ model }) => model === 'project.task.type').length,
    async advanceSeconds(secondCount) {
      for (let second = 0; second < secondCount; second += 1) {
        clock.advanceTime(1000);
        await flushPromises();
      }
    },
  };
}

test('starting the scheduler syncs', async () => {
  const { context, office, addTask } = await createTestContext();
  const { taskId, recordId } = await addTask();
  await addNote(context, taskId, 'Valve replaced');

  context.syncScheduler.start();
  await flushPromises();

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('a reconnect sends what was saved offline', async () => {
  const { context, office, taskId, recordId } = await startScheduler();
  context.connectivity.setConnectionType('none');
  await addNote(context, taskId, 'Valve replaced');

  context.connectivity.setConnectionType('cellular');
  await flushPromises();

  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('entering the foreground syncs', async () => {
  const { context, countPulls } = await startScheduler();

  context.appLifecycle.enterForeground();
  await flushPromises();

  expect(countPulls()).toBe(1);
});

test('an edit is sent after three seconds, without a pull', async () => {
  const { context, office, taskId, recordId, advanceSeconds, countPulls } = await startScheduler();
  await addNote(context, taskId, 'Valve replaced');

  await advanceSeconds(3);

  expect(office.listNotes(recordId)).toHaveLength(1);
  expect(countPulls()).toBe(0);
});

test('a push does not postpone the five-minute interval', async () => {
  const { context, taskId, advanceSeconds, countPulls } = await startScheduler();
  await advanceSeconds(200);
  await addNote(context, taskId, 'Valve replaced');

  await advanceSeconds(100);

  expect(countPulls()).toBe(1);
});

test('an operation that failed is sent when its backoff ends', async () => {
  const { context, office, network, taskId, recordId, advanceSeconds } = await startScheduler();
  network.loseRequests(({ rpcMethod }) => rpcMethod === 'load');
  await addNote(context, taskId, 'Valve replaced');
  await advanceSeconds(3);
  network.reset();

  await advanceSeconds(29);
  expect(office.listNotes(recordId)).toHaveLength(0);
  await advanceSeconds(1);
  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('S8: a busy server is retried after 30 seconds and then after 2 minutes', async () => {
  const { network, runSync, advanceSeconds, countPulls } = await startScheduler();
  network.intercept(
    () => true,
    async () => new Response('', { status: 503 }),
  );
  await runSync();

  const pullCounts = [];
  for (const secondCount of [29, 1, 119, 1]) {
    await advanceSeconds(secondCount);
    pullCounts.push(countPulls());
  }

  expect(pullCounts).toEqual([1, 2, 2, 3]);
});

test('an expired session pauses the interval and the push after an edit', async () => {
  const { context, server, network, taskId, runSync, advanceSeconds } = await startScheduler();
  server.expireSessions();
  await runSync();
  network.reset();

  await addNote(context, taskId, 'Valve replaced');
  await advanceSeconds(600);

  expect(network.requests).toEqual([]);
});

test('a stopped scheduler starts no sync', async () => {
  const { context, network, taskId, advanceSeconds } = await startScheduler();

  context.syncScheduler.stop();
  await addNote(context, taskId, 'Valve replaced');
  context.appLifecycle.enterForeground();
  context.connectivity.setConnectionType('cellular');
  await advanceSeconds(600);

  expect(network.requests).toEqual([]);
});

test('S2: reconnect, pull to refresh and foreground together run one sync for 1,000 operations', async () => {
  const { context, office, taskId, recordId, countPulls } = await startScheduler();
  for (let index = 0; index < 1000; index += 1) {
    await addTimeEntry(context, taskId, { date: '2027-01-11', hours: 0.02, description: null, isTravel: false });
  }

  context.connectivity.setConnectionType('wifi');
  void context.syncScheduler.requestSync();
  context.appLifecycle.enterForeground();
  await flushPromises();

  expect(countPulls()).toBe(1);
  expect(office.listTimeEntries(recordId)).toHaveLength(1000);
});

describe('with Wi-Fi only', () => {
  test('a cellular connection carries no request', async () => {
    const { context, network, runSync } = await startScheduler();
    await setWifiOnly(context, true);
    context.connectivity.setConnectionType('cellular');

    expect(await runSync()).toMatchObject({ interruption: { reason: 'waitingForWifi' } });
    expect(network.requests).toEqual([]);
  });

  test('leaving the Wi-Fi ends the sync in progress', async () => {
    const { context, network, runSync } = await startScheduler();
    await setWifiOnly(context, true);
    const heldRequest = network.holdRequest(() => true);
    void runSync();
    await heldRequest;

    context.connectivity.setConnectionType('cellular');
    await flushPromises();

    expect(context.syncScheduler.getStatus()).toMatchObject({
      isRunning: false,
      interruption: { reason: 'waitingForWifi' },
    });
  });

  test('turning it off on a cellular connection syncs', async () => {
    const { context, countPulls } = await startScheduler();
    await setWifiOnly(context, true);
    context.connectivity.setConnectionType('cellular');
    await flushPromises();

    await setWifiOnly(context, false);
    await flushPromises();

    expect(countPulls()).toBe(1);
  });
});
