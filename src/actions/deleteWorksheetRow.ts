import { deleteRecord } from '../database/outbox/editRecord';
import type { ActionContext } from './ActionContext';
import { editWorksheet, type FieldReference, type WorksheetRefusal } from './editWorksheet';

export type DeleteWorksheetRowResult = { outcome: 'deleted' } | WorksheetRefusal;

export function deleteWorksheetRow(
  context: ActionContext,
  reference: FieldReference,
  rowId: string,
): Promise<DeleteWorksheetRowResult> {
  return editWorksheet<DeleteWorksheetRowResult>(context, reference, async ({ transaction, rows }) => {
    if (rows.some(({ id }) => id === rowId)) {
      await deleteRecord(transaction, { entityType: 'worksheetRow', entityId: rowId, taskId: reference.taskId });
    }
    return { outcome: 'deleted' };
  });
}
