import { addWorksheetRow } from '../../../src/actions/addWorksheetRow';
import { deleteWorksheetRow } from '../../../src/actions/deleteWorksheetRow';
import { saveAnswer } from '../../../src/actions/saveAnswer';
import { storeAnswerFile } from '../../../src/actions/storeAnswerFile';
import type { FieldValue } from '../../../src/domain/field';
import { listTemplateFields, type TemplateField } from '../../../src/domain/worksheet/template';
import { recordDeletion, recordEdits } from '../model/edits';
import { convertPhoneValue, createUniqueText, getFieldName } from '../model/values';
import { selectItem } from '../selectItem';
import type { Technician, TechnicianCommand } from './TechnicianCommand';

/** The `optionIndex` that clears an answer. */
const CLEARING_OPTION_INDEX = 5;

function listWritableFields({ worksheet: { template } }: Technician): TemplateField[] {
  return template ? listTemplateFields(template).filter(({ isWritable }) => isWritable) : [];
}

async function createAnswer(
  { context, model, optionIndex, taskId }: Technician,
  field: TemplateField,
): Promise<FieldValue> {
  if (optionIndex === CLEARING_OPTION_INDEX) return null;
  switch (field.type) {
    case 'text':
      return createUniqueText(model);
    case 'html':
      return `<p>${createUniqueText(model)}</p>`;
    case 'selection':
      return selectItem(field.options, optionIndex).id;
    case 'image':
      return (await storeAnswerFile(context, taskId, { type: 'image', uri: createUniqueText(model) })).file;
    default:
      return model.getNextSequence();
  }
}

export const WORKSHEET_COMMANDS = {
  async saveAnswer(technician) {
    const { context, findRecord, itemIndex, taskId, worksheet } = technician;
    const fields = listWritableFields(technician).filter(({ type }) => type !== 'one2many' && type !== 'signature');
    const field = selectItem(fields, itemIndex);
    if (!field) return;
    const value = await createAnswer(technician, field);
    const baseValue = worksheet.values[field.key] ?? null;
    if (value === baseValue) return;
    const { outcome } = await saveAnswer(context, { taskId, fieldKey: field.key, value, baseValue });
    if (outcome !== 'saved') return;
    recordEdits(technician, findRecord(worksheet.worksheetId), { [getFieldName(field)]: convertPhoneValue(value) });
  },

  async addRow(technician) {
    const { context, newRecordId, taskId } = technician;
    const table = listWritableFields(technician).find(({ type }) => type === 'one2many');
    if (!table) return;
    const { outcome } = await addWorksheetRow(context, { taskId, fieldKey: table.key });
    if (outcome === 'saved')
      recordEdits(technician, { kind: 'worksheetRow', key: newRecordId, taskId }, { x_cell: null });
  },

  async saveCell(technician) {
    const { context, findRecord, itemIndex, model, taskId, worksheet } = technician;
    const row = selectItem(worksheet.rows, itemIndex);
    if (!row) return;
    const value = createUniqueText(model);
    const cell = { rowId: row.id, columnKey: 'x_cell' };
    const { outcome } = await saveAnswer(context, { taskId, fieldKey: row.fieldKey, cell, value });
    if (outcome === 'saved') recordEdits(technician, findRecord(row.id), { x_cell: value });
  },

  async deleteRow(technician) {
    const { context, findRecord, itemIndex, taskId, worksheet } = technician;
    const row = selectItem(worksheet.rows, itemIndex);
    if (!row) return;
    const { outcome } = await deleteWorksheetRow(context, { taskId, fieldKey: row.fieldKey }, row.id);
    if (outcome === 'deleted') recordDeletion(technician, findRecord(row.id));
  },
} satisfies Record<string, TechnicianCommand>;
