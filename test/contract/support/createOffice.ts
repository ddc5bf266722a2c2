import { randomUUID } from 'node:crypto';

import type { FakeOdooOptions } from '../../../dev/odoo-server/createFakeOdooServer';
import { createTaskId } from '../../../src/domain/task';
import { HOUR_MS } from '../../../src/domain/time';
import type { AdapterFixture, TaskValues } from './AdapterFixture';
import { connectServer } from './connectServer';
import { createAdministrator, createUniqueName, type Values } from './createAdministrator';

/** The start of the current hour. A real server has the real time, so the suite cannot choose a date. */
export const NOW = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;

export type Office = Awaited<ReturnType<typeof createOffice>>;

/** Returns the office's side of a test, with a new technician who has no tasks and no administrator rights. */
export async function createOffice(fixture: AdapterFixture, fakeOptions: Partial<FakeOdooOptions> = {}) {
  const server = connectServer({ variant: fixture.name, ...fakeOptions });
  const administrator = await createAdministrator(server.fetch, server.credentials);
  if (process.env.ODOO_URL) await fixture.assertTestDatabase(administrator, server.credentials.databaseName);
  const { createRecord, searchRecords } = administrator;
  const contentField = (await administrator.hasField('ir.attachment', 'datas')) ? 'datas' : 'raw';
  const groupField = (await administrator.hasField('res.users', 'group_ids')) ? 'group_ids' : 'groups_id';

  async function createTechnician(name: string, extraGroups: string[] = []) {
    const login = `${createUniqueName('technician')}@example.com`;
    const password = randomUUID();
    const groupIds = await Promise.all(
      [...fixture.technicianGroups, ...extraGroups].map(administrator.resolveExternalId),
    );
    const values = { name, login, password, email: login, [groupField]: [[6, 0, groupIds]] };
    const userId: number = await administrator.callMethod('res.users', 'create', [values], {
      context: { no_reset_password: true },
    });
    const employeeId = await createRecord('hr.employee', { name, user_id: userId });
    return { userId, employeeId, credentials: { ...server.credentials, login, password } };
  }

  const technician = await createTechnician('Tess Technician');
  const createCustomer = (values: Values = {}) => createRecord('res.partner', { name: 'Harbor Bakery', ...values });

  return {
    ...administrator,
    fetch: server.fetch,
    technician,
    createTechnician,
    createCustomer,
    async createTask(values: Partial<TaskValues> = {}) {
      const recordId = await fixture.createTask(administrator, {
        name: 'Boiler service',
        userId: technician.userId,
        customerId: values.customerId ?? (await createCustomer()),
        plannedStart: NOW,
        plannedEnd: NOW + HOUR_MS,
        ...values,
      });
      return { recordId, taskId: createTaskId(fixture.taskModel, recordId) };
    },
    updateTask: (recordId: number, values: Partial<TaskValues>) => fixture.updateTask(administrator, recordId, values),
    completeTask: (recordId: number) => fixture.completeTask(administrator, recordId),
    readTask: (recordId: number) => fixture.readTask(administrator, recordId),
    createTextTemplate: () => fixture.createTextTemplate(administrator),
    postNote: (recordId: number, body: string) =>
      administrator.callMethod(fixture.taskModel, 'message_post', [[recordId]], {
        body,
        message_type: 'comment',
        subtype_xmlid: 'mail.mt_note',
      }),
    attachDocument: (recordId: number, name: string, content: string) =>
      createRecord('ir.attachment', {
        name,
        res_model: fixture.taskModel,
        res_id: recordId,
        [contentField]: btoa(content),
      }),
    listTimesheets: (recordId: number) =>
      searchRecords(
        'account.analytic.line',
        [[fixture.timesheetField, '=', recordId]],
        ['date', 'name', 'unit_amount'],
      ),
    listNotes: (recordId: number) =>
      searchRecords(
        'mail.message',
        [
          ['model', '=', fixture.taskModel],
          ['res_id', '=', recordId],
          ['message_type', '=', 'comment'],
        ],
        ['body', 'subtype_id', 'notified_partner_ids'],
      ),
    listAttachments: (recordId: number, mimeType: string) =>
      searchRecords(
        'ir.attachment',
        [
          ['res_model', '=', fixture.taskModel],
          ['res_id', '=', recordId],
          ['mimetype', '=', mimeType],
        ],
        ['name', 'description', 'checksum'],
      ),
  };
}
