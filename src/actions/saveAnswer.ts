import { editRecord, type FieldChange } from '../database/outbox/editRecord';
import type { FieldValue, FieldValues } from '../domain/field';
import { resolveValues } from '../domain/worksheet/resolveValues';
import type { TemplateField } from '../domain/worksheet/template';
import type { ActionContext } from './ActionContext';
import { editWorksheet, type FieldReference, type WorksheetRefusal } from './editWorksheet';

export interface AnswerReference extends FieldReference {
  /** Selects one cell of a one2many field. */
  cell?: { rowId: string; columnKey: string };
}

export interface AnswerChange extends AnswerReference {
  value: FieldValue;
  /** The value that the screen showed before the change. Defaults to the stored value. */
  baseValue?: FieldValue;
}

export type SaveAnswerResult = { outcome: 'saved' } | WorksheetRefusal;

export function saveAnswer(context: ActionContext, change: AnswerChange): Promise<SaveAnswerResult> {
  const { taskId, cell } = change;
  return editWorksheet<SaveAnswerResult>(context, change, async ({ transaction, worksheetId, field, values, rows }) => {
    if (!cell) {
      const reference = { entityType: 'worksheet', entityId: worksheetId, taskId } as const;
      await editRecord(transaction, reference, createFieldChange(field, values, change));
      return { outcome: 'saved' };
    }

    const row = rows.find(({ id }) => id === cell.rowId);
    const column = field.columns?.find(({ key }) => key === cell.columnKey);
    if (!row || !column?.isWritable) return { outcome: 'notEditable' };
    const reference = { entityType: 'worksheetRow', entityId: row.id, taskId } as const;
    await editRecord(transaction, reference, createFieldChange(column, row.values, change));
    return { outcome: 'saved' };
  });
}

function createFieldChange(field: TemplateField, storedValues: FieldValues, change: AnswerChange): FieldChange {
  const { value, baseValue = resolveValues([field], storedValues)[field.key] ?? null } = change;
  return { field, baseValue, localValue: value };
}
