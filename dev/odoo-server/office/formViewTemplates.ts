import { escapeUTF8 } from 'entities';

import { createCustomModel } from '../modules/taskFieldService';
import { callMethod } from '../orm/callMethod';
import type { Environment } from '../orm/Environment';
import type { StoredRecord } from '../orm/Model';
import { filterRecords, getRecord } from '../orm/registry';
import { createRecord, deleteRecord, updateRecord } from '../orm/writeRecords';
import type { TemplateFieldValues } from './FieldServiceVariant';

/** Returns the `ir.model` record of the template's answers. */
export function getAnswerModel(environment: Environment, templateId: unknown): StoredRecord {
  return getRecord(environment, 'ir.model', getRecord(environment, 'worksheet.template', templateId).model_id);
}

export function editTemplateArch(environment: Environment, templateId: number, edit: (arch: string) => string): void {
  const { model } = getAnswerModel(environment, templateId);
  for (const view of filterRecords(environment, 'ir.ui.view', (candidate) => candidate.model === model)) {
    updateRecord(environment, 'ir.ui.view', view.id, { arch: edit(String(view.arch)) });
  }
}

function formatFieldElement({ name, widget, isRequired, attributes, columns }: TemplateFieldValues): string {
  const attributeText = Object.entries({ name, widget, required: isRequired && '1', ...attributes })
    .flatMap(([attribute, value]) => (value ? `${attribute}="${escapeUTF8(value)}"` : []))
    .join(' ');
  if (!columns) return `<field ${attributeText}/>`;
  return `<field ${attributeText}><list editable="bottom">${columns.map(formatFieldElement).join('')}</list></field>`;
}

function createRowModel(environment: Environment, parentModel: unknown, field: TemplateFieldValues): string {
  const model = `${parentModel}_${field.name}`;
  const parentLink = { name: 'x_parent_id', ttype: 'many2one', relation: parentModel, on_delete: 'cascade' };
  const modelId = createCustomModel(environment, model, field.label, [parentLink]);
  for (const column of field.columns ?? [])
    createField(environment, getRecord(environment, 'ir.model', modelId), column);
  return model;
}

function createField(environment: Environment, { id, model }: StoredRecord, field: TemplateFieldValues): void {
  createRecord(environment, 'ir.model.fields', {
    model_id: id,
    name: field.name,
    field_description: field.label,
    ttype: field.type,
    help: field.help,
    selection: JSON.stringify(field.selection),
    relation: field.columns ? createRowModel(environment, model, field) : field.relation,
    relation_field: field.columns && 'x_parent_id',
  });
  if (field.defaultValue === undefined) return;
  callMethod(environment, {
    model: 'ir.default',
    method: 'set',
    args: [model, field.name, field.defaultValue],
    kwargs: {},
  });
}

/** Adds the field to the answer model, and to the end of the view's last group. */
export function addTemplateField(environment: Environment, templateId: number, field: TemplateFieldValues): void {
  createField(environment, getAnswerModel(environment, templateId), field);
  editTemplateArch(environment, templateId, (arch) => {
    const index = arch.lastIndexOf(arch.includes('</group>') ? '</group>' : '</form>');
    return arch.slice(0, index) + formatFieldElement(field) + arch.slice(index);
  });
}

export function removeTemplateField(environment: Environment, templateId: number, fieldName: string): void {
  const elementPattern = new RegExp(`<field name="${fieldName}"[^>]*?(/>|>.*?</field>)`, 'gs');
  editTemplateArch(environment, templateId, (arch) => arch.replace(elementPattern, ''));
  const modelId = getAnswerModel(environment, templateId).id;
  const rows = filterRecords(
    environment,
    'ir.model.fields',
    (row) => row.model_id === modelId && row.name === fieldName,
  );
  for (const row of rows) deleteRecord(environment, 'ir.model.fields', row.id);
}
