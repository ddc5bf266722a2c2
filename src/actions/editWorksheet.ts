import type { Database } from '../database/Database';
import { startWorksheet } from '../database/worksheets';
import { getWorksheetData } from '../database/worksheetState';
import type { FieldValues } from '../domain/field';
import type { TaskId } from '../domain/task';
import { listTemplateFields, type TemplateField } from '../domain/worksheet/template';
import type { WorksheetRow } from '../domain/worksheet/worksheet';
import type { ActionContext } from './ActionContext';

export interface FieldReference {
  taskId: TaskId;
  fieldKey: string;
}

/** `notEditable`: a sync has removed the field or the row since the screen showed it. */
export type WorksheetRefusal = { outcome: 'locked' | 'notEditable' };

interface EditedField {
  transaction: Database;
  worksheetId: string;
  field: TemplateField;
  /** The stored values of the worksheet. */
  values: FieldValues;
  /** The rows of `field`. */
  rows: WorksheetRow[];
}

/** Starts the worksheet and runs `editField` in the same transaction, unless the field cannot be edited. */
export function editWorksheet<Result>(
  { database }: ActionContext,
  { taskId, fieldKey }: FieldReference,
  editField: (editedField: EditedField) => Promise<Result>,
): Promise<Result | WorksheetRefusal> {
  return database.transaction().execute(async (transaction) => {
    const { worksheetId, template, values, rows, signature } = await getWorksheetData(transaction, taskId);
    if (signature) return { outcome: 'locked' };
    const field = template && listTemplateFields(template).find(({ key }) => key === fieldKey);
    if (!worksheetId || !template || !field?.isWritable) return { outcome: 'notEditable' };

    await startWorksheet(transaction, taskId, template);
    return editField({
      transaction,
      worksheetId,
      field,
      values,
      rows: rows.filter((row) => row.fieldKey === fieldKey),
    });
  });
}
