import { formatServerDatetime, type AdapterFixture, type TaskValues } from '../support/AdapterFixture';
import type { Administrator } from '../support/createAdministrator';

const MODEL = 'fsm.order';

async function encodeOrder({ ensureRecord, readRecord }: Administrator, values: Partial<TaskValues>) {
  const { userId, customerId } = values;
  const user = userId && (await readRecord('res.users', userId, ['partner_id']));
  return {
    name: values.name,
    person_id: user && (await ensureRecord('fsm.person', { partner_id: user.partner_id[0] })),
    location_id: customerId && (await ensureRecord('fsm.location', { partner_id: customerId, owner_id: customerId })),
    scheduled_date_start: formatServerDatetime(values.plannedStart),
    scheduled_date_end: formatServerDatetime(values.plannedEnd),
    description: values.description,
    template_id: values.templateId,
  };
}

export const ocaFixture: AdapterFixture = {
  name: 'oca',
  taskModel: MODEL,
  timesheetField: 'fsm_order_id',
  capabilities: ['signature', 'stages', 'timesheets'],
  technicianGroups: ['base.group_user', 'fieldservice.group_fsm_user', 'hr_timesheet.group_hr_timesheet_user'],

  async assertTestDatabase(_, databaseName) {
    if (!databaseName.includes('test')) throw new Error(`database name ${databaseName} does not contain "test"`);
  },

  async createTask(administrator, values) {
    const projectId = await administrator.ensureRecord('project.project', {
      name: 'Contract tests',
      privacy_visibility: 'employees',
    });
    await administrator.ensureRecord('fsm.stage', { name: 'In Progress', stage_type: 'order', sequence: 20 });
    return administrator.createRecord(MODEL, { ...(await encodeOrder(administrator, values)), project_id: projectId });
  },

  updateTask: async (administrator, recordId, values) =>
    administrator.updateRecord(MODEL, recordId, await encodeOrder(administrator, values)),

  completeTask: ({ callMethod }, recordId) => callMethod(MODEL, 'action_complete', [[recordId]]),

  async readTask({ readRecord }, recordId) {
    const order = await readRecord(MODEL, recordId, ['stage_id', 'description', 'signature', 'signed_by']);
    return {
      isDone: order.stage_id[1] === 'Completed',
      description: order.description,
      signature: order.signature,
      signerName: order.signed_by,
    };
  },

  createTextTemplate: async ({ readRecord }) => ({
    fieldKey: 'resolution',
    listAnswers: async (recordId) => [(await readRecord(MODEL, recordId, ['resolution'])).resolution],
  }),
};
