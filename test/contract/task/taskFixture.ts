import { formatServerDatetime, type AdapterFixture, type TaskValues } from '../support/AdapterFixture';
import type { Administrator } from '../support/createAdministrator';
import { createTemplate } from './createTemplate';

const MODEL = 'project.task';
const PROJECT_NAME = 'Contract tests';

async function findOrCreateProject({ createRecord, searchRecords }: Administrator): Promise<number> {
  const [project] = await searchRecords('project.project', [['name', '=', PROJECT_NAME]], ['id']);
  if (project) return project.id;
  const projectId = await createRecord('project.project', {
    name: PROJECT_NAME,
    is_fsm: true,
    privacy_visibility: 'employees',
  });
  await createRecord('project.task.type', { name: 'Planned', sequence: 1, project_ids: [projectId] });
  await createRecord('project.task.type', { name: 'In Progress', sequence: 2, project_ids: [projectId] });
  return projectId;
}

function encodeTask(values: Partial<TaskValues>) {
  return {
    name: values.name,
    user_ids: values.userId && [[6, 0, [values.userId]]],
    partner_id: values.customerId,
    planned_date_begin: formatServerDatetime(values.plannedStart),
    date_deadline: formatServerDatetime(values.plannedEnd),
    description: values.description,
    worksheet_template_id: values.templateId,
  };
}

export const taskFixture: AdapterFixture = {
  name: 'task',
  taskModel: MODEL,
  timesheetField: 'task_id',
  capabilities: ['signature', 'stages', 'timesheets'],
  technicianGroups: ['base.group_user', 'project.group_project_user', 'hr_timesheet.group_hr_timesheet_user'],

  async assertTestDatabase({ searchRecords }, databaseName) {
    const domain = [
      ['name', '=', 'field_service_test'],
      ['state', '=', 'installed'],
    ];
    const modules = await searchRecords('ir.module.module', domain, ['id']);
    if (modules.length === 0) throw new Error(`database ${databaseName} lacks the addon field_service_test`);
  },

  async createTask(administrator, values) {
    return administrator.createRecord(MODEL, {
      ...encodeTask(values),
      project_id: await findOrCreateProject(administrator),
    });
  },

  updateTask: ({ updateRecord }, recordId, values) => updateRecord(MODEL, recordId, encodeTask(values)),

  completeTask: ({ callMethod }, recordId) => callMethod(MODEL, 'action_fsm_validate', [[recordId]]),

  async readTask({ readRecord }, recordId) {
    const task = await readRecord(MODEL, recordId, [
      'fsm_done',
      'description',
      'worksheet_signature',
      'worksheet_signed_by',
    ]);
    return {
      isDone: task.fsm_done,
      description: task.description,
      signature: task.worksheet_signature,
      signerName: task.worksheet_signed_by,
    };
  },

  async createTextTemplate(administrator) {
    const template = await createTemplate(
      administrator,
      [{ name: 'x_result', ttype: 'char' }],
      '<field name="x_result"/>',
    );
    return {
      templateId: template.templateId,
      fieldKey: 'x_result',
      listAnswers: async (recordId) =>
        (await template.listAnswerRecords(recordId, ['x_result'])).map((record) => record.x_result),
    };
  },
};
