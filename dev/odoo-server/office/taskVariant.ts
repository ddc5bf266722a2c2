import { FIELD_SERVICE_PROJECT_ID, installTaskFieldService } from '../modules/taskFieldService';
import type { Environment } from '../orm/Environment';
import type { StoredRecord } from '../orm/Model';
import { filterRecords, findRecord, getRecord } from '../orm/registry';
import { createRecord, updateRecord } from '../orm/writeRecords';
import {
  decodeId,
  decodeText,
  decodeTimestamp,
  encodeOptional,
  encodeTimestamp,
  getIdByName,
} from './convertTaskValue';
import { createSerialNumber } from './createSerialNumber';
import type { FieldServiceVariant } from './FieldServiceVariant';
import { addTemplateField, getAnswerModel, removeTemplateField } from './formViewTemplates';

const TASK_MODEL = 'project.task';

function listAnswerRows(environment: Environment, templateId: unknown, taskId: number): StoredRecord[] {
  const { model } = getAnswerModel(environment, templateId);
  return filterRecords(environment, model, (row) => row.x_project_task_id === taskId);
}

export const taskVariant: FieldServiceVariant = {
  taskModel: TASK_MODEL,
  timesheetTaskField: 'task_id',
  archivalValues: { active: false },
  install: installTaskFieldService,
  convertTaskValues: (environment, values) => ({
    name: values.name,
    project_id: FIELD_SERVICE_PROJECT_ID,
    partner_id: values.customerId,
    user_ids: encodeOptional(values.userId, (userId) => [userId]),
    planned_date_begin: encodeTimestamp(values.plannedStart),
    date_deadline: encodeTimestamp(values.plannedEnd),
    description: values.description,
    worksheet_template_id: values.templateId,
    stage_id: encodeOptional(values.stageName, (name) => getIdByName(environment, 'project.task.type', name)),
  }),
  describeTask: (environment, task) => ({
    id: task.id,
    name: String(task.name),
    customerId: decodeId(task.partner_id),
    userId: decodeId((task.user_ids as number[])[0]),
    plannedStart: decodeTimestamp(task.planned_date_begin),
    plannedEnd: decodeTimestamp(task.date_deadline),
    description: decodeText(task.description),
    templateId: decodeId(task.worksheet_template_id),
    stageName: decodeText(findRecord(environment, 'project.task.type', task.stage_id)?.name),
    status: task.state === '1_done' ? 'done' : task.state === '1_canceled' ? 'cancelled' : 'open',
    signature: decodeText(task.worksheet_signature),
    signerName: decodeText(task.worksheet_signed_by),
  }),
  completeTask: (environment, taskId) =>
    updateRecord(environment, TASK_MODEL, taskId, { fsm_done: true, state: '1_done' }),
  cancelTask: (environment, taskId) => updateRecord(environment, TASK_MODEL, taskId, { state: '1_canceled' }),
  createTemplate(environment, name) {
    const templateId = createRecord(environment, 'worksheet.template', { name });
    removeTemplateField(environment, templateId, 'x_comments');
    return templateId;
  },
  addTemplateField,
  removeTemplateField,
  listWorksheets: (environment, taskId) =>
    filterRecords(environment, 'worksheet.template', () => true).flatMap((template) =>
      listAnswerRows(environment, template.id, taskId),
    ),
  setAnswers(environment, taskId, answers) {
    const templateId = getRecord(environment, TASK_MODEL, taskId).worksheet_template_id;
    const modelName = String(getAnswerModel(environment, templateId).model);
    const [row] = listAnswerRows(environment, templateId, taskId);
    if (row) updateRecord(environment, modelName, row.id, answers);
    else createRecord(environment, modelName, { ...answers, x_project_task_id: taskId });
  },
  createEquipment: createSerialNumber,
};
