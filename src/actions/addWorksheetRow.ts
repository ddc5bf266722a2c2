import { insertWorksheetRow } from '../database/worksheets';
import { resolveValues } from '../domain/worksheet/resolveValues';
import type { ActionContext } from './ActionContext';
import { editWorksheet, type FieldReference, type WorksheetRefusal } from './editWorksheet';

export type AddWorksheetRowResult = { outcome: 'saved'; rowId: string } | WorksheetRefusal;

/** Appends a row with its default values to a one2many field. */
export function addWorksheetRow(context: ActionContext, reference: FieldReference): Promise<AddWorksheetRowResult> {
  const { taskId, fieldKey } = reference;
  return editWorksheet<AddWorksheetRowResult>(context, reference, async ({ transaction, worksheetId, field }) => {
    const id = context.crypto.createUuid();
    const values = resolveValues(field.columns ?? [], {});
    await insertWorksheetRow(transaction, { id, taskId, worksheetId, fieldKey, values });
    return { outcome: 'saved', rowId: id };
  });
}
