import { DAY_MS } from '../../../src/domain/time';
import { setUpGateway } from '../support/connectGateway';
import { NOW } from '../support/createOffice';
import { taskFixture } from './taskFixture';

const WINDOW = { start: NOW - DAY_MS, end: NOW + DAY_MS };

test('a task outside Field Service is not listed', async () => {
  const { gateway, office, recordId } = await setUpGateway(taskFixture);
  const projectId = await office.createRecord('project.project', { name: 'Office move' });

  await office.updateRecord('project.task', recordId, { project_id: projectId });

  expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
});

test('an archived task is not listed, and reads as archived', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(taskFixture);

  await office.updateRecord('project.task', recordId, { active: false });

  expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
  expect(await gateway.readTasks([task.id])).toMatchObject([{ removalReason: 'archived' }]);
});

test('a cancelled task reads as cancelled', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(taskFixture);

  await office.updateRecord('project.task', recordId, { state: '1_canceled' });

  expect(await gateway.readTasks([task.id])).toMatchObject([{ status: 'cancelled' }]);
});

test('a task of a project that the technician cannot read is listed', async () => {
  const { gateway, office, recordId } = await setUpGateway(taskFixture);
  const projectId = await office.createRecord('project.project', {
    name: 'Private',
    is_fsm: true,
    privacy_visibility: 'followers',
  });

  await office.updateRecord('project.task', recordId, { project_id: projectId });

  expect((await gateway.listTasks(WINDOW)).tasks).toMatchObject([{ projectId }]);
});
