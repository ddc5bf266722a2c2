import { TIMESHEET_SHIFT_FIELD } from '../../../dev/odoo-server/modules/planningFieldService';
import { formatServerDatetime, type AdapterFixture, type TaskValues } from '../support/AdapterFixture';
import type { Administrator, Values } from '../support/createAdministrator';

const MODEL = 'planning.slot';

async function encodeShift({ ensureRecord, readRecord }: Administrator, values: Partial<TaskValues>) {
  const user = values.userId && (await readRecord('res.users', values.userId, ['name']));
  return {
    name: values.description?.replace(/<\/?p>/g, '') ?? values.name,
    resource_ids: user && [await ensureRecord('resource.resource', { name: user.name, user_id: user.id })],
    partner_id: values.customerId,
    start_datetime: formatServerDatetime(values.plannedStart),
    end_datetime: formatServerDatetime(values.plannedEnd),
    worksheet_template_id: values.templateId,
  };
}

export const planningFixture: AdapterFixture = {
  name: 'planning',
  taskModel: MODEL,
  timesheetField: TIMESHEET_SHIFT_FIELD,
  capabilities: [],
  technicianGroups: ['base.group_user'],

  async assertTestDatabase() {
    throw new Error('the planning fixture runs only on the fake server: its timesheetField is not a real name');
  },

  createTask: async (administrator, values) =>
    administrator.createRecord(MODEL, await encodeShift(administrator, values)),

  updateTask: async (administrator, recordId, values) =>
    administrator.updateRecord(MODEL, recordId, await encodeShift(administrator, values)),

  completeTask: ({ callMethod }, recordId) => callMethod(MODEL, 'action_complete', [[recordId]]),

  async readTask({ readRecord }, recordId) {
    const shift = await readRecord(MODEL, recordId, ['state', 'name']);
    return {
      isDone: shift.state === '4_completed',
      description: `<p>${shift.name}</p>`,
      signature: false,
      signerName: false,
    };
  },

  createTextTemplate: async ({ createRecord, readRecord }) => ({
    templateId: await createRecord('worksheet.template', {
      name: 'Service',
      worksheet_properties_definition: [{ name: 'result', string: 'Result', type: 'char' }],
    }),
    fieldKey: 'result',
    async listAnswers(recordId) {
      const shift = await readRecord(MODEL, recordId, ['worksheet_properties']);
      return shift.worksheet_properties.map((property: Values) => property.value);
    },
  }),
};
