import { insertAttachment } from '../../database/attachments';
import type { Database } from '../../database/Database';
import { insertNote } from '../../database/notes';
import { closeFieldEdit } from '../../database/outbox/editRecord';
import { listTaskFieldEdits } from '../../database/outbox/fieldEdits';
import { deleteLocalRecord } from '../../database/outbox/localRecords';
import { listOperations } from '../../database/outbox/operations';
import { takeUnansweredWrites } from '../../database/outbox/unansweredWrites';
import { listWorksheetRows } from '../../database/worksheets';
import { formatFieldValue } from '../../domain/formatFieldValue';
import { type EntityReference, type FieldEdit, hasEntityType, isAnswerEntity } from '../../domain/outbox';
import { isStoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import { listTemplateFields, type TemplateField, type WorksheetTemplate } from '../../domain/worksheet/template';
import { getWorksheetId, type WorksheetRow } from '../../domain/worksheet/worksheet';
import type { SyncContext } from '../SyncContext';

/**
 * Moves the unsent answers that the task's current `template` cannot hold into a note, with their files as
 * attachments. The office dropped or changed their fields, or replaced the template.
 */
export async function convertOrphanedAnswers(
  context: SyncContext,
  taskId: TaskId,
  template: WorksheetTemplate | null,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const rows = await listWorksheetRows(transaction, taskId);
    const orphanedEdits = (await listTaskFieldEdits(transaction, taskId))
      .filter(isAnswerEntity)
      .filter((edit) => findCurrentFields(template, rows, edit)?.every((field) => !canHoldEdit(field, edit)));

    await reportAnswers(context, transaction, taskId, orphanedEdits);
    for (const edit of orphanedEdits) {
      await closeFieldEdit(transaction, edit, edit.localValue);
      // The note has the answer, so a late write can no longer undo it.
      await takeUnansweredWrites(transaction, edit);
    }
    for (const operation of (await listOperations(transaction, taskId)).filter(hasEntityType('worksheetRow'))) {
      if (findCurrentFields(template, rows, operation)?.length === 0) await deleteLocalRecord(transaction, operation);
    }
  });
}

/** Returns the fields that a worksheet or a row has on the server, or `null` when its template could not be read. */
function findCurrentFields(
  template: WorksheetTemplate | null,
  rows: WorksheetRow[],
  { entityId, taskId }: EntityReference,
): TemplateField[] | null {
  const row = rows.find(({ id }) => id === entityId);
  if (!template || (row?.worksheetId ?? entityId) !== getWorksheetId(taskId, template.id)) return [];
  if (template.loadError !== null) return null;
  const fields = listTemplateFields(template);
  if (!row) return fields;
  return fields.find((field) => field.key === row.fieldKey && field.type === 'one2many')?.columns ?? [];
}

function canHoldEdit(field: TemplateField, edit: FieldEdit): boolean {
  if (field.key !== edit.field.key || field.type !== edit.field.type || !field.isWritable) return false;
  if (field.type !== 'selection' || edit.localValue === null) return true;
  return field.options?.some((option) => option.id === edit.localValue) ?? false;
}

async function reportAnswers(
  context: SyncContext,
  transaction: Database,
  taskId: TaskId,
  edits: FieldEdit[],
): Promise<void> {
  const answers = edits.filter((edit) => edit.localValue !== null);
  if (answers.length === 0) return;
  const { clock, crypto, translate } = context;
  const createdAt = clock.getTime();

  const lines = answers.map(
    ({ field, localValue }) => `${field.label}: ${formatFieldValue(field, localValue, context)}`,
  );
  const text = [translate('outbox:orphanedAnswersNote'), ...lines].join('\n');
  await insertNote(transaction, { id: crypto.createUuid(), taskId, kind: 'orphanedAnswers', text, createdAt });

  for (const { field, localValue: file } of answers) {
    if (!isStoredFile(file)) continue;
    await insertAttachment(transaction, {
      id: crypto.createUuid(),
      taskId,
      kind: 'answer',
      file,
      caption: field.label,
      createdAt,
    });
  }
}
