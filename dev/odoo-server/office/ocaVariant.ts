import { CANCELLED_STAGE_ID, closeOrder, installOcaFieldService, listActivities } from '../modules/ocaFieldService';
import type { Environment } from '../orm/Environment';
import { getFieldValue } from '../orm/getFieldValue';
import type { StoredRecord } from '../orm/Model';
import { filterRecords, getModel, getRecord } from '../orm/registry';
import { createRecord, deleteRecord, updateRecord } from '../orm/writeRecords';
import {
  decodeId,
  decodeText,
  decodeTimestamp,
  encodeOptional,
  encodeTimestamp,
  ensureRecord,
  getIdByName,
} from './convertTaskValue';
import { createSerialNumber } from './createSerialNumber';
import type { FieldServiceVariant, TaskState } from './FieldServiceVariant';

const ORDER_MODEL = 'fsm.order';

/** An order must have a location, so a task without a customer gets a placeholder. */
function ensureLocation(environment: Environment, customerId: number | null): number {
  const partner_id = customerId ?? ensureRecord(environment, 'res.partner', { name: 'Workshop' });
  return ensureRecord(environment, 'fsm.location', { partner_id, owner_id: partner_id });
}

function ensurePerson(environment: Environment, userId: number): number {
  return ensureRecord(environment, 'fsm.person', {
    partner_id: getRecord(environment, 'res.users', userId).partner_id,
  });
}

function listOrderIds(environment: Environment, templateId: number): unknown[] {
  return filterRecords(environment, ORDER_MODEL, (order) => order.template_id === templateId).map((order) => order.id);
}

function describeTask(environment: Environment, order: StoredRecord): TaskState {
  const readPath = (path: string): unknown =>
    getFieldValue(environment, getModel(environment, ORDER_MODEL), order, path);
  const closedStatus = order.stage_id === CANCELLED_STAGE_ID ? 'cancelled' : 'done';
  return {
    id: order.id,
    name: String(order.name),
    customerId: decodeId(readPath('location_id.partner_id')),
    userId: decodeId([readPath('person_id.user_ids')].flat()[0]),
    plannedStart: decodeTimestamp(order.scheduled_date_start),
    plannedEnd: decodeTimestamp(order.scheduled_date_end),
    description: decodeText(order.description),
    templateId: decodeId(order.template_id),
    stageName: decodeText(readPath('stage_id.name')),
    status: readPath('is_closed') ? closedStatus : 'open',
    signature: decodeText(order.signature),
    signerName: decodeText(order.signed_by),
  };
}

/** A template field of any type is an activity whose `ref` is the field's name. Its answer is `done` or `cancel`. */
export const ocaVariant: FieldServiceVariant = {
  taskModel: ORDER_MODEL,
  timesheetTaskField: 'fsm_order_id',
  install: installOcaFieldService,
  convertTaskValues: (environment, values) => ({
    name: values.name,
    project_id: ensureRecord(environment, 'project.project', { name: 'Field Service' }),
    location_id: values.customerId === undefined ? undefined : ensureLocation(environment, values.customerId),
    person_id: encodeOptional(values.userId, (userId) => ensurePerson(environment, userId)),
    scheduled_date_start: encodeTimestamp(values.plannedStart),
    scheduled_date_end: encodeTimestamp(values.plannedEnd),
    description: values.description,
    template_id: values.templateId,
    stage_id: encodeOptional(values.stageName, (name) => getIdByName(environment, 'fsm.stage', name)),
  }),
  describeTask,
  completeTask: closeOrder,
  cancelTask: (environment, taskId) => updateRecord(environment, ORDER_MODEL, taskId, { stage_id: CANCELLED_STAGE_ID }),
  archivalValues: { person_id: false },
  createTemplate: (environment, name) => createRecord(environment, 'fsm.template', { name }),
  addTemplateField(environment, templateId, field) {
    const values = { name: field.label, ref: field.name, required: field.isRequired };
    createRecord(environment, 'fsm.activity', { ...values, fsm_template_id: templateId });
    for (const fsm_order_id of listOrderIds(environment, templateId)) {
      createRecord(environment, 'fsm.activity', { ...values, fsm_order_id });
    }
  },
  removeTemplateField(environment, templateId, fieldName) {
    const orderIds = listOrderIds(environment, templateId);
    for (const activity of filterRecords(environment, 'fsm.activity', ({ ref }) => ref === fieldName)) {
      const isOfTemplate = activity.fsm_template_id === templateId || orderIds.includes(activity.fsm_order_id);
      if (isOfTemplate) deleteRecord(environment, 'fsm.activity', activity.id);
    }
  },
  listWorksheets(environment, taskId) {
    const states = listActivities(environment, taskId).map(({ ref, state }) => [ref, state !== 'todo' && state]);
    return [{ resolution: getRecord(environment, ORDER_MODEL, taskId).resolution, ...Object.fromEntries(states) }];
  },
  setAnswers(environment, taskId, answers) {
    updateRecord(environment, ORDER_MODEL, taskId, { resolution: answers.resolution });
    for (const { id, ref } of listActivities(environment, taskId)) {
      const state = answers[String(ref)];
      if (state !== undefined) updateRecord(environment, 'fsm.activity', id, { state: state || 'todo' });
    }
  },
  createEquipment: (environment, values) =>
    createRecord(environment, 'fsm.equipment', {
      name: values.name,
      current_location_id: ensureLocation(environment, values.customerId),
      lot_id: createSerialNumber(environment, values),
    }),
};
