import { addNote } from '../../src/actions/addNote';
import { addPhoto } from '../../src/actions/addPhoto';
import { getAccount, storeServerProfile } from '../../src/database/account';
import { listOperations } from '../../src/database/outbox/operations';
import { findTask } from '../../src/database/tasks';
import { createTestContext } from '../support/createTestContext';

const isAnyRequest = () => true;
const isTaskRead = ({ model, rpcMethod }) => model === 'project.task' && rpcMethod === 'web_search_read';

test.each([429, 502, 503])('S8: HTTP %i leaves the operation pending', async (status) => {
  const { context, network, addTask, runSync } = await createTestContext();
  await addNote(context, (await addTask()).taskId, 'Valve replaced');
  network.intercept(isAnyRequest, async () => new Response('<h1>Busy</h1>', { status }));

  expect(await runSync()).toMatchObject({ interruption: { reason: 'serverBusy' } });
  expect(await listOperations(context.database)).toMatchObject([{ rejection: null }]);
});

test('S8: an AccessError for a write is stored on its operation', async () => {
  const { context, network, addTask, runSync } = await createTestContext();
  await addNote(context, (await addTask()).taskId, 'Valve replaced');
  network.denyAccess(({ rpcMethod }) => rpcMethod === 'load');

  expect(await runSync()).toMatchObject({ interruption: null });
  expect(await listOperations(context.database)).toMatchObject([
    { rejection: { reason: 'server', message: 'Access denied' } },
  ]);
});

describe.each([
  ['200 with HTML', { status: 200, headers: { 'Content-Type': 'text/html' } }],
  ['302 to another host', { status: 302, headers: { Location: 'https://portal.example/login' } }],
])('S9: a captive portal that answers %s', (_description, responseOptions) => {
  async function syncBehindPortal() {
    const testContext = await createTestContext();
    const { taskId } = await testContext.addTask();
    testContext.network.reset();
    testContext.network.intercept(isAnyRequest, async () => new Response('<h1>Hotel Wi-Fi</h1>', responseOptions));
    return { ...testContext, taskId, status: await testContext.runSync() };
  }

  test('counts as offline', async () => {
    const { status } = await syncBehindPortal();

    expect(status.interruption).toEqual({ reason: 'offline' });
  });

  test('removes no task', async () => {
    const { context, taskId } = await syncBehindPortal();

    expect(await findTask(context.database, taskId)).toMatchObject({ removalReason: null });
  });

  test('cannot lead the cookie to another host', async () => {
    const { network } = await syncBehindPortal();

    const destinations = network.requests.map(({ url, redirect }) => `${new URL(url).host} ${redirect}`);
    expect(new Set(destinations)).toEqual(new Set(['demo.odoo.example manual']));
  });
});

test('a denied task listing fails the sync with the message of the server', async () => {
  const { network, runSync } = await createTestContext();
  network.denyAccess(isTaskRead);

  expect(await runSync()).toMatchObject({ interruption: { reason: 'failed', message: 'Access denied' } });
});

test.each(['product.product', 'mail.message', 'account.analytic.line', 'project.task.type', 'stock.lot'])(
  'a denied %s does not fail the sync',
  async (deniedModel) => {
    const { network, runSync } = await createTestContext({ hasSampleData: true });
    network.denyAccess(({ model }) => model === deniedModel);

    expect(await runSync()).toMatchObject({ interruption: null });
    expect(network.requests.map(({ model }) => model)).toContain(deniedModel);
  },
);

test('a photo uploads although the pull fails', async () => {
  const { context, office, network, addTask, runSync } = await createTestContext();
  const { taskId, recordId } = await addTask();
  await addPhoto(context, { taskId, tag: 'found', uri: 'file:///camera/1.jpg' });
  network.intercept(
    ({ model }) => model === 'project.task.type',
    async () => Response.json({ jsonrpc: '2.0', result: 7 }),
  );

  expect(await runSync()).toMatchObject({ interruption: { reason: 'failed' } });
  expect(office.listAttachments(recordId)).toHaveLength(1);
});

test('cancelling aborts the request in flight', async () => {
  const { context, network, runSync } = await createTestContext();
  const heldRequest = network.holdRequest(isTaskRead);
  const sync = runSync();
  await heldRequest;

  context.syncScheduler.cancelSync();

  expect(await sync).toMatchObject({ isRunning: false, interruption: { reason: 'cancelled' } });
});

test('an unexpected error is reported with its sync stage', async () => {
  const { context, office } = await createTestContext();
  office.attachDocument(office.createTask({}), { name: 'manual.pdf', content: Uint8Array.of(1) });
  context.fileStore.isDiskFull = true;

  const { interruption } = await context.syncScheduler.requestSync();

  expect(interruption).toEqual({ reason: 'failed', message: null });
  expect(context.crashReporter.reports).toMatchObject([{ syncStage: 'attachments' }]);
});

test.each([
  [23, true],
  [24, false],
])('after %i hours the outdated server profile is still in use: %s', async (hourCount, isOutdated) => {
  const { context, clock, runSync } = await createTestContext();
  const { serverProfile } = await getAccount(context.database);
  await storeServerProfile(context.database, { ...serverProfile, hasSalesOrderRoute: true });
  clock.advanceMinutes(hourCount * 60);

  await runSync();

  expect((await getAccount(context.database)).serverProfile.hasSalesOrderRoute).toBe(isOutdated);
});
