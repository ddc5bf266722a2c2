import type { Database } from '../../database/Database';
import { listFieldEdits, storeFieldEdit } from '../../database/outbox/fieldEdits';
import { listWorksheetRows } from '../../database/worksheets';
import type { FieldValues } from '../../domain/field';
import { addAttemptedValue } from '../../domain/merge/attemptedValues';
import type { EntityReference, OutboxOperation } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import { getWorksheetId, type Signature } from '../../domain/worksheet/worksheet';
import { RejectedError } from '../../odoo/OdooError';
import type { UpdatableRecord } from '../../odoo/ServerRecord';
import { pushCollection } from './pushCollection';
import { pushEdits } from './pushEdits';
import { attemptOperations, listRunOperations, type PushRun } from './PushRun';

export function assertTemplateIsLoaded({ loadError }: WorksheetTemplate): void {
  if (loadError !== null) throw new RejectedError({ reason: 'server', message: loadError });
}

function openWorksheet(run: PushRun, taskId: TaskId, template: WorksheetTemplate): Promise<UpdatableRecord> {
  assertTemplateIsLoaded(template);
  const reference = { entityType: 'worksheet', entityId: getWorksheetId(taskId, template.id), taskId } as const;
  return run.gateway.openWorksheet(taskId, template, (fieldKeys) =>
    startAnswerAttempts(run.database, reference, fieldKeys),
  );
}

/** Returns the unsent answers to `fieldKeys`, each stored as attempted in case the response to their create is lost. */
async function startAnswerAttempts(
  database: Database,
  reference: EntityReference<'worksheet'>,
  fieldKeys: string[],
): Promise<FieldValues> {
  if (fieldKeys.length === 0) return {};
  return database.transaction().execute(async (transaction) => {
    const edits = (await listFieldEdits(transaction, reference)).filter((edit) => fieldKeys.includes(edit.field.key));
    for (const edit of edits) await storeFieldEdit(transaction, addAttemptedValue(edit));
    return Object.fromEntries(edits.map((edit) => [edit.field.key, edit.localValue]));
  });
}

export async function pushAnswers(
  run: PushRun,
  taskId: TaskId,
  template: WorksheetTemplate,
  verifiedSignature: Signature | null,
): Promise<void> {
  const operations = await listRunOperations(run, 'worksheet', taskId);
  const operation = operations.find(({ entityId }) => entityId === getWorksheetId(taskId, template.id));
  if (!operation) return;
  await attemptOperations(run, [operation], () =>
    pushEdits(run.database, {
      reference: operation,
      openRecord: () => openWorksheet(run, taskId, template),
      verifiedSignature,
    }),
  );
}

export async function pushWorksheetRows(run: PushRun, taskId: TaskId, template: WorksheetTemplate): Promise<void> {
  const operations = await listRunOperations(run, 'worksheetRow', taskId);
  if (operations.length === 0) return;
  const worksheet = await attemptOperations(run, operations, () => openWorksheet(run, taskId, template));
  if (!worksheet) return;

  for (const field of listTemplateFields(template).filter(({ type }) => type === 'one2many')) {
    const rows = {
      collection: run.gateway.getWorksheetRows(field, worksheet.serverId),
      comparedFields: field.columns?.filter((column) => column.isWritable) ?? [],
    };
    await pushCollection(run, rows, () => listRowOperations(run, taskId, template, field.key));
  }
}

async function listRowOperations(
  run: PushRun,
  taskId: TaskId,
  template: WorksheetTemplate,
  fieldKey: string,
): Promise<OutboxOperation<'worksheetRow'>[]> {
  const rowIds = (await listWorksheetRows(run.database, taskId))
    .filter((row) => row.worksheetId === getWorksheetId(taskId, template.id) && row.fieldKey === fieldKey)
    .map((row) => row.id);
  const operations = await listRunOperations(run, 'worksheetRow', taskId);
  return operations.filter((operation) => rowIds.includes(operation.entityId));
}
