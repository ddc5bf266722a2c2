import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../../src/domain/time';
import { PNG_FILE, setUpGateway } from '../support/connectGateway';
import { NOW } from '../support/createOffice';
import { taskFixture } from './taskFixture';

const WINDOW = { start: NOW - DAY_MS, end: NOW + DAY_MS };

test('a task outside Field Service is not listed, and reads as archived', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(taskFixture);
  const projectId = await office.createRecord('project.project', { name: 'Office move' });

  await office.updateRecord('project.task', recordId, { project_id: projectId });

  expect((await gateway.listTasks(WINDOW)).tasks).toEqual([]);
  expect(await gateway.readTasks([task.id])).toMatchObject([{ removalReason: 'archived' }]);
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

describe('in a project that is visible only to its followers', () => {
  async function setUpPrivateTask() {
    const { gateway, office, recordId } = await setUpGateway(taskFixture);
    const project = { name: 'Private', is_fsm: true, privacy_visibility: 'followers' };
    await office.updateRecord('project.task', recordId, {
      project_id: await office.createRecord('project.project', project),
    });
    const { tasks } = await gateway.listTasks(WINDOW);
    return { gateway, office, recordId, task: tasks[0] };
  }

  test('the assignee can log time', async () => {
    const { gateway, office, recordId, task } = await setUpPrivateTask();
    const values = { date: '2027-01-05', hours: 2, description: null, isTravel: false };

    await gateway.timeEntries.createRecords([{ id: randomUUID(), task, values }]);

    expect(await office.listTimesheets(recordId)).toMatchObject([{ unit_amount: 2 }]);
  });

  test('the assignee can attach a file', async () => {
    const { gateway, office, recordId, task } = await setUpPrivateTask();

    await gateway.attachments.createRecords([{ id: randomUUID(), task, values: { file: PNG_FILE, caption: null } }]);

    expect(await office.listAttachments(recordId, 'image/png')).toHaveLength(1);
  });
});

test('an archived task still takes a time entry', async () => {
  const { gateway, office, recordId, task } = await setUpGateway(taskFixture);
  await office.updateRecord('project.task', recordId, { active: false });
  const values = { date: '2027-01-05', hours: 2, description: null, isTravel: false };

  await gateway.timeEntries.createRecords([{ id: randomUUID(), task, values }]);

  expect(await gateway.listTimeEntries([task.id])).toMatchObject([values]);
});
