import { Command } from '../orm/convertValue';
import type { Environment } from '../orm/Environment';
import { defineMethod, type Field, type ModelDefinition, type Values } from '../orm/Model';
import { addModels, getModel, getRecord } from '../orm/registry';
import { createRecord, updateRecord } from '../orm/writeRecords';
import { ACTIVE_FIELD, defineReferenceModel } from './base';

export const FIELD_SERVICE_PROJECT_ID = 1;
export const STAGE_NAMES = ['New', 'Planned', 'In Progress', 'Done', 'Cancelled'];

const DEFAULT_FORM_ARCH = `<form create="false"><sheet>
  <h1 invisible="context.get('default_x_project_task_id')"><field name="x_project_task_id"/></h1>
  <group><field name="x_comments"/></group>
</sheet></form>`;

const TASK_FIELDS: Record<string, Field> = {
  is_fsm: { type: 'boolean', string: 'Field Service', related: 'project_id.is_fsm' },
  planned_date_begin: { type: 'datetime', string: 'Start date' },
  fsm_done: { type: 'boolean', string: 'Task Done' },
  worksheet_template_id: { type: 'many2one', string: 'Worksheet Template', relation: 'worksheet.template' },
  worksheet_signature: { type: 'binary', string: 'Signature' },
  worksheet_signed_by: { type: 'char', string: 'Signed By' },
  x_has_running_timer: { type: 'boolean', string: "Stands for another user's running timer" },
};

/** Creates an `x_` model that technicians can write, and returns the id of its `ir.model` record. */
export function createCustomModel(environment: Environment, model: string, name: unknown, fields: Values[]): number {
  const field_id = fields.map((field) => [Command.CREATE, 0, field]);
  const model_id = createRecord(environment, 'ir.model', { name, model, field_id });
  const rights = { perm_read: true, perm_write: true, perm_create: true, perm_unlink: true };
  createRecord(environment, 'ir.model.access', { name: `${model} user`, model_id, ...rights });
  return model_id;
}

function createAnswerModel(environment: Environment, name: unknown): Values {
  // As in Odoo, a client cannot derive this name from the template's id.
  const model = `x_worksheet_${(environment.registry.models.size * 40503).toString(16)}`;
  const taskLink = { ttype: 'many2one', relation: 'project.task', required: true, on_delete: 'cascade' };
  const model_id = createCustomModel(environment, model, name, [
    { name: 'x_project_task_id', field_description: 'Task', ...taskLink },
    { name: 'x_name', field_description: 'Name', ttype: 'char', related: 'x_project_task_id.name' },
    { name: 'x_comments', field_description: 'Comments', ttype: 'html' },
  ]);
  createRecord(environment, 'ir.ui.view', { name: `${model} form`, model, type: 'form', arch: DEFAULT_FORM_ARCH });
  return { model_id, action_id: createRecord(environment, 'ir.actions.act_window', { name, res_model: model }) };
}

const TEMPLATE: ModelDefinition = {
  ...defineReferenceModel('worksheet.template', 'Worksheet Template', {
    active: ACTIVE_FIELD,
    model_id: { type: 'many2one', string: 'Model', relation: 'ir.model' },
    action_id: { type: 'many2one', string: 'Action', relation: 'ir.actions.act_window' },
  }),
  prepareValues: (environment, values, template) =>
    template ? values : { ...values, ...createAnswerModel(environment, values.name) },
};

const COMPLETION_METHOD = defineMethod<{ ids: number[]; stop_running_timers?: boolean }>(
  ['ids', 'stop_running_timers'],
  (environment, model, { ids, stop_running_timers }) => {
    if (!stop_running_timers && ids.some((id) => getRecord(environment, model, id).x_has_running_timer)) {
      return { type: 'ir.actions.act_window', res_model: 'project.task.stop.timers.wizard', target: 'new' };
    }
    for (const id of ids) updateRecord(environment, model, id, { fsm_done: true, state: '1_done' });
    return undefined;
  },
);

/** Follows public clients of Enterprise. The test addon does not have it. */
const WORKSHEET_METHOD = defineMethod<{ ids: number[] }>(['ids'], (environment, model, { ids: [id] }) => {
  const template = getRecord(environment, TEMPLATE.name, getRecord(environment, model, id).worksheet_template_id);
  return getRecord(environment, 'ir.actions.act_window', template.action_id);
});

/** Field Service on `project.task` (Odoo 17.0 to saas-19.1), as test/odoo-addon defines it for real servers. */
export function installTaskFieldService(environment: Environment): void {
  addModels(environment, TEMPLATE);
  getModel(environment, 'project.project').fields.is_fsm = { type: 'boolean', string: 'Field Service' };
  const taskModel = getModel(environment, 'project.task');
  taskModel.fields = { ...taskModel.fields, ...TASK_FIELDS };
  taskModel.methods = {
    ...taskModel.methods,
    action_fsm_validate: COMPLETION_METHOD,
    action_fsm_worksheet: WORKSHEET_METHOD,
  };

  const project_ids = [createRecord(environment, 'project.project', { name: 'Field Service', is_fsm: true })];
  STAGE_NAMES.forEach((name, sequence) => {
    const fold = name === 'Done' || name === 'Cancelled';
    createRecord(environment, 'project.task.type', { name, sequence, fold, project_ids });
  });
}

/** Leaves the tasks as plain project tasks, as an upgrade past saas-19.1 may. */
export function uninstallTaskFieldService(environment: Environment): void {
  environment.registry.models.delete(TEMPLATE.name);
  delete getModel(environment, 'project.project').fields.is_fsm;
  const taskModel = getModel(environment, 'project.task');
  for (const fieldName of Object.keys(TASK_FIELDS)) delete taskModel.fields[fieldName];
  delete taskModel.methods?.action_fsm_validate;
  delete taskModel.methods?.action_fsm_worksheet;
}
