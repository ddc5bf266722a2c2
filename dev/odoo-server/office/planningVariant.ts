import { escapeText } from 'entities';

import { installPlanningFieldService } from '../modules/planningFieldService';
import type { Environment } from '../orm/Environment';
import type { Values } from '../orm/Model';
import type { PropertyDefinition } from '../orm/properties';
import { findRecord, getRecord } from '../orm/registry';
import { createRecord, updateRecord } from '../orm/writeRecords';
import {
  decodeId,
  decodeTimestamp,
  encodeOptional,
  encodeTimestamp,
  ensureRecord,
  extractText,
} from './convertTaskValue';
import { createSerialNumber } from './createSerialNumber';
import type { FieldServiceVariant, TemplateFieldValues } from './FieldServiceVariant';

const SHIFT_MODEL = 'planning.slot';
const UNPUBLISHED_VALUES = { state: '1_draft' };

function editDefinitions(
  environment: Environment,
  templateId: number,
  edit: (definitions: PropertyDefinition[]) => PropertyDefinition[],
): void {
  const definitions = getRecord(environment, 'worksheet.template', templateId).worksheet_properties_definition;
  const values = { worksheet_properties_definition: edit(definitions as PropertyDefinition[]) };
  updateRecord(environment, 'worksheet.template', templateId, values);
}

function defineProperty({
  name,
  label,
  type,
  widget,
  selection,
  relation,
  defaultValue,
}: TemplateFieldValues): PropertyDefinition {
  return {
    name,
    string: label,
    type: widget === 'signature' ? widget : type,
    selection,
    comodel: relation,
    default: defaultValue,
  };
}

/** A shift has one note, which holds the description or else the name. It has no stage and no cancelled state. */
export const planningVariant: FieldServiceVariant = {
  taskModel: SHIFT_MODEL,
  timesheetTaskField: null,
  install: installPlanningFieldService,
  convertTaskValues: (environment, values) => ({
    name: encodeOptional(values.description, extractText) ?? values.name ?? values.description,
    partner_id:
      values.customerId === null ? ensureRecord(environment, 'res.partner', { name: 'Workshop' }) : values.customerId,
    resource_ids: encodeOptional(values.userId, (user_id) => [
      ensureRecord(environment, 'resource.resource', {
        name: getRecord(environment, 'res.users', user_id).name,
        user_id,
      }),
    ]),
    start_datetime: encodeTimestamp(values.plannedStart),
    end_datetime: encodeTimestamp(values.plannedEnd),
    worksheet_template_id: values.templateId,
  }),
  describeTask: (environment, shift) => ({
    id: shift.id,
    name: String(shift.name),
    customerId: decodeId(shift.partner_id),
    userId: decodeId(findRecord(environment, 'resource.resource', (shift.resource_ids as number[])[0])?.user_id),
    plannedStart: decodeTimestamp(shift.start_datetime),
    plannedEnd: decodeTimestamp(shift.end_datetime),
    description: shift.name ? `<p>${escapeText(String(shift.name)).replaceAll('\n', '</p><p>')}</p>` : null,
    templateId: decodeId(shift.worksheet_template_id),
    stageName: null,
    status: shift.state === '4_completed' ? 'done' : shift.state === UNPUBLISHED_VALUES.state ? 'cancelled' : 'open',
    signature: null,
    signerName: null,
  }),
  completeTask: (environment, taskId) => updateRecord(environment, SHIFT_MODEL, taskId, { state: '4_completed' }),
  cancelTask: (environment, taskId) => updateRecord(environment, SHIFT_MODEL, taskId, UNPUBLISHED_VALUES),
  archivalValues: UNPUBLISHED_VALUES,
  createTemplate: (environment, name) => createRecord(environment, 'worksheet.template', { name }),
  addTemplateField: (environment, templateId, field) =>
    editDefinitions(environment, templateId, (definitions) => [...definitions, defineProperty(field)]),
  removeTemplateField: (environment, templateId, fieldName) =>
    editDefinitions(environment, templateId, (definitions) => definitions.filter(({ name }) => name !== fieldName)),
  listWorksheets(environment, taskId) {
    const answers = getRecord(environment, SHIFT_MODEL, taskId).worksheet_properties;
    return answers ? [answers as Values] : [];
  },
  setAnswers(environment, taskId, answers) {
    const storedAnswers = getRecord(environment, SHIFT_MODEL, taskId).worksheet_properties || {};
    updateRecord(environment, SHIFT_MODEL, taskId, { worksheet_properties: { ...storedAnswers, ...answers } });
  },
  createEquipment: createSerialNumber,
};
