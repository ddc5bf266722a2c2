import { omit } from 'es-toolkit';

import { parseDatetime } from '../orm/datetime';
import { bypassAccessChecks, type Environment } from '../orm/Environment';
import { defineMethod, type ModelDefinition, type StoredRecord, type Values } from '../orm/Model';
import { OdooException, VALIDATION_ERROR } from '../orm/OdooException';
import { addModels, getModel, getRecord } from '../orm/registry';
import { createRecord, updateRecord } from '../orm/writeRecords';
import { defineReferenceModel } from './base';
import { THREAD_METHODS } from './mail';

const HOUR_MS = 3_600_000;

/** The real name is unknown, so this one is unguessable: a client has to find the field by its relation. */
export const TIMESHEET_SHIFT_FIELD = 'x_undocumented_shift_id';

const REFERENCE_MODELS = [
  defineReferenceModel('planning.role', 'Planning Role'),
  defineReferenceModel('resource.resource', 'Resource', {
    user_id: { type: 'many2one', string: 'User', relation: 'res.users' },
  }),
  defineReferenceModel('worksheet.template', 'Worksheet Template', {
    worksheet_properties_definition: { type: 'properties_definition', string: 'Worksheet Properties' },
  }),
];

function addAllocatedHours(_: Environment, values: Values, shift: StoredRecord | null): Values {
  const { start_datetime: start = shift?.start_datetime, end_datetime: end = shift?.end_datetime } = values;
  if (!start || !end || !(values.start_datetime || values.end_datetime)) return values;
  const hours = (parseDatetime(String(end)) - parseDatetime(String(start))) / HOUR_MS;
  if (hours < 0) throw new OdooException(VALIDATION_ERROR, 'The end of a shift must follow its start.');
  return { allocated_hours: hours, ...values };
}

/** Ends the shift now, as documented. That it logs timesheets, and ignores a completed shift, is assumed. */
function completeShift(environment: Environment, shift: StoredRecord): void {
  if (shift.state === '4_completed') return;
  const end_datetime = environment.startDatetime;
  const start_datetime =
    shift.start_datetime && shift.start_datetime < end_datetime ? shift.start_datetime : end_datetime;
  updateRecord(environment, 'planning.slot', shift.id, { state: '4_completed', start_datetime, end_datetime });
  for (const resourceId of shift.resource_ids as number[]) {
    createRecord(bypassAccessChecks(environment), 'account.analytic.line', {
      [TIMESHEET_SHIFT_FIELD]: shift.id,
      user_id: getRecord(environment, 'resource.resource', resourceId).user_id,
      unit_amount: getRecord(environment, 'planning.slot', shift.id).allocated_hours,
    });
  }
}

const SHIFT: ModelDefinition = {
  name: 'planning.slot',
  label: 'Planning Shift',
  userOperations: ['read', 'write'],
  fields: {
    name: { type: 'text', string: 'Note' },
    partner_id: { type: 'many2one', string: 'Customer', relation: 'res.partner' },
    role_id: { type: 'many2one', string: 'Role', relation: 'planning.role' },
    resource_ids: { type: 'many2many', string: 'Resources', relation: 'resource.resource' },
    start_datetime: { type: 'datetime', string: 'Start Date' },
    end_datetime: { type: 'datetime', string: 'End Date' },
    allocated_hours: { type: 'float', string: 'Allocated Time' },
    state: {
      type: 'selection',
      string: 'Status',
      selection: ['1_draft', '2_published', '4_completed'].map((state) => [state, state]),
      getDefault: () => '2_published',
    },
    worksheet_template_id: { type: 'many2one', string: 'Worksheet', relation: 'worksheet.template' },
    worksheet_properties: {
      type: 'properties',
      string: 'Worksheet Properties',
      definition_record: 'worksheet_template_id',
      definition_record_field: 'worksheet_properties_definition',
    },
  },
  prepareValues: addAllocatedHours,
  methods: {
    ...THREAD_METHODS,
    action_complete: defineMethod<{ ids: number[] }>(['ids'], (environment, model, { ids }) =>
      ids.forEach((id) => completeShift(environment, getRecord(environment, model, id))),
    ),
  },
};

/** From saas-19.3 the content is in `raw`, and a write of `datas` leaves the file empty without an error. */
function replaceAttachmentContentField(environment: Environment): void {
  const model = getModel(environment, 'ir.attachment');
  const { prepareValues } = model;
  model.fields = { ...omit(model.fields, ['datas']), raw: { type: 'binary', string: 'File Content' } };
  model.prepareValues = (writeEnvironment, values, attachment) =>
    prepareValues?.(writeEnvironment, omit(values, ['datas']), attachment) ?? values;
}

/** Field Service on `planning.slot`, as Odoo documents it for 20.0. No real server has confirmed this behaviour. */
export function installPlanningFieldService(environment: Environment): void {
  addModels(environment, ...REFERENCE_MODELS, SHIFT);
  const timesheetFields = getModel(environment, 'account.analytic.line').fields;
  timesheetFields[TIMESHEET_SHIFT_FIELD] = { type: 'many2one', string: 'Shift', relation: SHIFT.name };
  replaceAttachmentContentField(environment);
}
