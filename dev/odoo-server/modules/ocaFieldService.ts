import { pick } from 'es-toolkit';

import { Command } from '../orm/convertValue';
import type { Environment } from '../orm/Environment';
import { defineMethod, type Field, type ModelDefinition, type StoredRecord, type Values } from '../orm/Model';
import { OdooException, USER_ERROR, VALIDATION_ERROR } from '../orm/OdooException';
import { addModels, filterRecords, getModel } from '../orm/registry';
import { createRecord, deleteRecord, updateRecord } from '../orm/writeRecords';
import { COMPANY_FIELD, createModuleRecord, defineReferenceModel, NAME_FIELD } from './base';
import { THREAD_METHODS } from './mail';

const NEW_STAGE_ID = 1;
const COMPLETED_STAGE_ID = 2;
export const CANCELLED_STAGE_ID = 3;

/** Defines a model that extends a partner. Technicians belong to company 1, and cannot read the records of another. */
function definePartnerModel(name: string, label: string, fields: Record<string, Field>): ModelDefinition {
  return {
    ...defineReferenceModel(name, label, {
      partner_id: { type: 'many2one', string: 'Related Partner', relation: 'res.partner', required: true },
      name: { type: 'char', string: 'Name', related: 'partner_id.name' },
      display_name: { type: 'char', string: 'Display Name', related: 'partner_id.display_name' },
      company_id: COMPANY_FIELD,
      ...fields,
    }),
    isAllowed: (_, record) => record.company_id === 1,
  };
}

const REFERENCE_MODELS = [
  defineReferenceModel('fsm.stage', 'Field Service Stage', {
    sequence: { type: 'integer', string: 'Sequence' },
    stage_type: { type: 'char', string: 'Apply on', getDefault: () => 'order' },
    is_closed: { type: 'boolean', string: 'Is a close stage' },
  }),
  definePartnerModel('fsm.person', 'Field Service Worker', {
    user_ids: { type: 'one2many', string: 'Users', relation: 'res.users', related: 'partner_id.user_ids' },
  }),
  definePartnerModel('fsm.location', 'Field Service Location', {
    owner_id: { type: 'many2one', string: 'Related Owner', relation: 'res.partner', required: true },
    direction: { type: 'html', string: 'Direction' },
  }),
  defineReferenceModel('fsm.equipment', 'Field Service Equipment', {
    location_id: { type: 'many2one', string: 'Assigned Location', relation: 'fsm.location' },
    current_location_id: { type: 'many2one', string: 'Current Location', relation: 'fsm.location' },
    lot_id: { type: 'many2one', string: 'Serial #', relation: 'stock.lot' },
  }),
  defineReferenceModel('fsm.template', 'Field Service Order Template', {
    instructions: { type: 'html', string: 'Instructions' },
  }),
];

const ACTIVITY: ModelDefinition = {
  name: 'fsm.activity',
  label: 'Field Service Activity',
  userOperations: ['read', 'write'],
  fields: {
    name: NAME_FIELD,
    required: { type: 'boolean', string: 'Required' },
    sequence: { type: 'integer', string: 'Sequence' },
    ref: { type: 'char', string: 'Reference' },
    completed: { type: 'boolean', string: 'Completed' },
    completed_on: { type: 'datetime', string: 'Completed On' },
    completed_by: { type: 'many2one', string: 'Completed By', relation: 'res.users' },
    fsm_order_id: { type: 'many2one', string: 'FSM Order', relation: 'fsm.order' },
    fsm_template_id: { type: 'many2one', string: 'FSM Template', relation: 'fsm.template' },
    state: {
      type: 'selection',
      string: 'State',
      selection: Object.entries({ todo: 'To Do', done: 'Completed', cancel: 'Cancelled' }),
      getDefault: () => 'todo',
    },
  },
};

export function listActivities(environment: Environment, orderId: unknown): StoredRecord[] {
  return filterRecords(environment, ACTIVITY.name, (activity) => activity.fsm_order_id === orderId);
}

/** Setting the template replaces the order's activities with copies of the template's. */
function prepareOrderValues(environment: Environment, values: Values, order: StoredRecord | null): Values {
  if (order && values.stage_id === COMPLETED_STAGE_ID && !environment.context.bypass_order_completed_stage) {
    throw new OdooException(USER_ERROR, 'Cannot move to completed from Kanban');
  }
  if (!values.template_id || values.template_id === order?.template_id) return values;
  for (const activity of listActivities(environment, order?.id)) deleteRecord(environment, ACTIVITY.name, activity.id);
  const activities = filterRecords(environment, ACTIVITY.name, (row) => row.fsm_template_id === values.template_id);
  const commands = activities.map((activity) => [Command.CREATE, 0, pick(activity, ['name', 'required', 'ref'])]);
  return { ...values, order_activity_ids: commands };
}

export function closeOrder(environment: Environment, orderId: number): void {
  const context = { bypass_order_completed_stage: true };
  updateRecord({ ...environment, context }, 'fsm.order', orderId, { stage_id: COMPLETED_STAGE_ID });
}

const COMPLETION_METHOD = defineMethod<{ ids: number[] }>(['ids'], (environment, _, { ids }) => {
  for (const id of ids) {
    const openActivity = listActivities(environment, id).find(({ required, state }) => required && state === 'todo');
    if (openActivity)
      throw new OdooException(VALIDATION_ERROR, `You must complete activity '${openActivity.name}' first.`);
    closeOrder(environment, id);
  }
  return true;
});

const ORDER: ModelDefinition = {
  name: 'fsm.order',
  label: 'Field Service Order',
  userOperations: ['read', 'write'],
  fields: {
    name: NAME_FIELD,
    description: { type: 'html', string: 'Description' },
    stage_id: { type: 'many2one', string: 'Stage', relation: 'fsm.stage', getDefault: () => NEW_STAGE_ID },
    is_closed: { type: 'boolean', string: 'Is closed', related: 'stage_id.is_closed' },
    location_id: { type: 'many2one', string: 'Location', relation: 'fsm.location', required: true },
    location_directions: { type: 'html', string: 'Location Directions', related: 'location_id.direction' },
    person_id: { type: 'many2one', string: 'Assigned To', relation: 'fsm.person' },
    person_ids: { type: 'many2many', string: 'Field Service Workers', relation: 'fsm.person' },
    scheduled_date_start: { type: 'datetime', string: 'Scheduled Start (ETA)' },
    scheduled_date_end: { type: 'datetime', string: 'Scheduled End' },
    template_id: { type: 'many2one', string: 'Template', relation: 'fsm.template' },
    todo: { type: 'html', string: 'Instructions', related: 'template_id.instructions' },
    equipment_ids: { type: 'many2many', string: 'Equipments', relation: 'fsm.equipment' },
    order_activity_ids: {
      type: 'one2many',
      string: 'Order Activities',
      relation: ACTIVITY.name,
      relation_field: 'fsm_order_id',
    },
    resolution: { type: 'html', string: 'Resolution' },
    project_id: { type: 'many2one', string: 'Project', relation: 'project.project' },
    signature: { type: 'binary', string: 'Signature' },
    signed_by: { type: 'char', string: 'Signed By' },
    signed_on: { type: 'datetime', string: 'Signed On' },
  },
  prepareValues: prepareOrderValues,
  methods: { ...THREAD_METHODS, action_complete: COMPLETION_METHOD },
};

/** OCA's `fieldservice` 19.0, with its activity, timesheet and equipment stock modules. */
export function installOcaFieldService(environment: Environment): void {
  addModels(environment, ...REFERENCE_MODELS, ACTIVITY, ORDER);
  const orderField: Field = { type: 'many2one', string: ORDER.label, relation: ORDER.name };
  getModel(environment, 'account.analytic.line').fields.fsm_order_id = orderField;

  createModuleRecord(environment, 'fieldservice.group_fsm_user', 'res.groups', { name: 'Field Service User' });
  createModuleRecord(environment, 'fieldservice.group_fsm_user_own', 'res.groups', { name: 'Own Documents Only' });
  createModuleRecord(environment, 'fieldservice.fsm_stage_new', 'fsm.stage', { name: 'New' });
  createModuleRecord(environment, 'fieldservice.fsm_stage_completed', 'fsm.stage', {
    name: 'Completed',
    is_closed: true,
  });
  createModuleRecord(environment, 'fieldservice.fsm_stage_cancelled', 'fsm.stage', {
    name: 'Cancelled',
    is_closed: true,
  });
  createRecord(environment, 'fsm.stage', { name: 'Planned', sequence: 1 });
  createRecord(environment, 'fsm.stage', { name: 'In Progress', sequence: 2 });
}
