import { getWorksheetState } from '../../../src/database/worksheetState';
import { connectPhone } from '../support/connectPhone';
import type { Values } from '../support/createAdministrator';
import { createOffice } from '../support/createOffice';
import { createTemplate } from './createTemplate';
import { taskFixture } from './taskFixture';

/** Returns a synced phone whose technician has one task, with a new template. */
export async function setUpWorksheet(fields: Values[], viewBody: string) {
  const office = await createOffice(taskFixture);
  const template = await createTemplate(office, fields, viewBody);
  const task = await office.createTask({ templateId: template.templateId });
  const phone = await connectPhone(office);
  const getState = () => getWorksheetState(phone.context.database, task.taskId, phone.context.clock.getTime());
  return { office, template, getState, ...task, ...phone };
}
