import { changeTaskStage } from '../../src/actions/changeTaskStage';
import { editTaskDescription } from '../../src/actions/editTaskDescription';
import { resolveConflicts } from '../../src/actions/resolveConflicts';
import { listConflicts } from '../../src/database/outbox/fieldEdits';
import { listUnsyncedOperations } from '../../src/database/outbox/syncStates';
import { getTask } from '../../src/database/tasks';
import { HOUR_MS } from '../../src/domain/time';
import { connectGateway, PNG_FILE, setUpGateway } from './support/connectGateway';
import { setUpPhone } from './support/connectPhone';
import { NOW } from './support/createOffice';
import { FIXTURES, listFixturesWith } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  async function setUpConcurrentEdits() {
    const setup = await setUpPhone(fixture, { description: '<p>Service</p>' });
    const { context, office, recordId, runSync, taskId } = setup;
    await editTaskDescription(context, await getTask(context.database, taskId), 'Service and descale');
    await office.updateTask(recordId, { description: '<p>Service, bring a ladder</p>', plannedEnd: NOW + 3 * HOUR_MS });
    await runSync();
    return setup;
  }

  test('7: concurrent edits conflict on the description only', async () => {
    const { context, taskId } = await setUpConcurrentEdits();

    expect(await listConflicts(context.database)).toMatchObject([{ field: { key: 'description' } }]);
    expect(await getTask(context.database, taskId)).toMatchObject({ plannedEnd: NOW + 3 * HOUR_MS });
  });

  test("7: a conflict leaves the colleague's text in Odoo", async () => {
    const { office, recordId } = await setUpConcurrentEdits();

    expect(await office.readTask(recordId)).toMatchObject({ description: '<p>Service, bring a ladder</p>' });
  });

  test("7: choosing the local value writes the technician's text", async () => {
    const { context, office, recordId, runSync } = await setUpConcurrentEdits();
    const [edit] = await listConflicts(context.database);
    await resolveConflicts(context, [{ edit, choice: 'local' }]);

    await runSync();

    expect(await office.readTask(recordId)).toMatchObject({ description: '<p>Service and descale</p>' });
  });

  test("I7: the server's normalization of a write whose response was lost is no conflict", async () => {
    const { context, network, runSync, taskId } = await setUpPhone(fixture);
    await editTaskDescription(context, await getTask(context.database, taskId), 'a <b c & "d"\n\nit\'s\u00a0é');
    network.loseResponses(({ rpcMethod }) => rpcMethod === 'web_save');
    await runSync();
    network.reset();

    await runSync();

    expect(await listUnsyncedOperations(context.database)).toEqual([]);
  });

  test("a description that Odoo's editor saved again unchanged accepts an edit", async () => {
    const description = '<p data-last-history-steps="1">Service</p>';
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture, { description });
    await editTaskDescription(context, await getTask(context.database, taskId), 'Service\nDescaled');
    await office.updateTask(recordId, { description: '<p data-last-history-steps="1,2">Service</p>' });

    await runSync();

    expect(await office.readTask(recordId)).toMatchObject({ description: expect.stringContaining('Descaled') });
  });
});

describe.each(listFixturesWith('stages'))('$name adapter', (fixture) => {
  test('a stage that the task can use is written', async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    const task = await getTask(context.database, taskId);
    const stages = await (await connectGateway(office)).listStages();
    const [, secondStage] = stages.filter(
      ({ projectIds }) => projectIds.length === 0 || projectIds.includes(task.projectId!),
    );

    await changeTaskStage(context, task, secondStage);
    await runSync();

    expect(await office.readRecord(fixture.taskModel, recordId, ['stage_id'])).toMatchObject({
      stage_id: [secondStage.id, secondStage.name],
    });
  });
});

describe.each(listFixturesWith('signature'))('$name adapter', (fixture) => {
  test('a signature reads back with its checksum and signer', async () => {
    const { gateway, task } = await setUpGateway(fixture);
    const record = await gateway.openTask(task.id, ['signature']);

    await record?.updateRecord({ signature: { ...PNG_FILE, signerName: 'a <b c & "d"' } });

    expect(await gateway.readTasks([task.id])).toMatchObject([
      { signature: { checksum: PNG_FILE.checksum, signerName: 'a <b c & "d"' } },
    ]);
  });

  test('clearing the signature clears its signer', async () => {
    const { gateway, office, recordId, task } = await setUpGateway(fixture);
    const record = await gateway.openTask(task.id, ['signature']);
    await record!.updateRecord({ signature: { ...PNG_FILE, signerName: 'Pat Baker' } });

    await record!.updateRecord({ signature: null });

    expect(await office.readTask(recordId)).toMatchObject({ signature: false, signerName: false });
  });
});
