import { TECHNICIAN_USER_ID } from '../accounts';
import type { Office } from '../office/Office';
import { formatDatetime } from '../orm/datetime';
import { createSampleCustomers } from './sampleCustomers';
import { createSampleProducts } from './sampleProducts';
import { SAMPLE_TASKS } from './sampleTasks';
import { createSampleTemplates } from './sampleTemplates';

const HOUR_MS = 3_600_000;

function getLocalTimestamp(now: number, dayOffset: number, hour: number): number {
  const today = new Date(now);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, 0, hour * 60).getTime();
}

/** Creates a heating technician's week around `now`, with a year of history. */
export function createSampleData(office: Office, now: number): void {
  createSampleProducts(office);
  const customerIds = createSampleCustomers(office);
  const templateIds = createSampleTemplates(office);

  for (const { name, description, schedule, userId = TECHNICIAN_USER_ID, ...task } of SAMPLE_TASKS) {
    const [dayOffset, startHour, hourCount] = schedule ?? [0, 0, 0];
    const start = getLocalTimestamp(now, dayOffset, startHour);
    const taskId = office.createTask({
      name,
      description,
      userId,
      customerId: customerIds[task.customer],
      templateId: task.template && templateIds[task.template],
      plannedStart: schedule ? start : null,
      plannedEnd: schedule ? start + hourCount * HOUR_MS : null,
      stageName: schedule ? 'Planned' : 'New',
    });
    for (const html of task.messages ?? []) office.postMessage(taskId, html);
    for (const document of task.documents ?? []) office.attachDocument(taskId, document);
    if (!task.answers) continue;

    const date = formatDatetime(start);
    office.createRecord('account.analytic.line', { task_id: taskId, user_id: userId, date, unit_amount: hourCount });
    office.setAnswers(taskId, task.answers);
    office.updateTask(taskId, { stageName: 'Done' });
    office.completeTask(taskId);
  }
}
