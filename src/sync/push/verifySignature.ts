import { isEqual } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { revertFieldEdit } from '../../database/outbox/editRecord';
import { getTaskOutbox } from '../../database/outbox/listUnblockedOperations';
import { listWorksheetRows } from '../../database/worksheets';
import { matchesSignedAnswers } from '../../domain/merge/matchesSignedAnswers';
import { isSameEntity } from '../../domain/outbox';
import type { TaskId } from '../../domain/task';
import { hasUnsyncedAnswers, isSignatureEdit } from '../../domain/taskOutbox';
import type { WorksheetTemplate } from '../../domain/worksheet/template';
import { getWorksheetId, type Signature } from '../../domain/worksheet/worksheet';
import { listDueOperations } from './dueOperations';
import { attemptOperations, type PushRun } from './PushRun';
import { assertTemplateIsLoaded } from './pushWorksheet';

/**
 * Returns the task's unsent signature if the server holds exactly the answers that the customer signed.
 * If the merge left other answers, the signature is withdrawn from the fields and goes with its report only.
 */
export async function verifySignature(
  run: PushRun,
  taskId: TaskId,
  template: WorksheetTemplate | null,
): Promise<Signature | null> {
  const outbox = await getTaskOutbox(run.database, taskId);
  const { signature } = outbox;
  if (!signature || hasUnsyncedAnswers(outbox)) return null;
  const edits = outbox.edits.filter((edit) => isSignatureEdit(signature, edit));
  const dueOperations = await listDueOperations(run.database, run.clock.getTime(), taskId);
  const operations = dueOperations.filter((operation) => edits.some((edit) => isSameEntity(edit, operation)));
  if (operations.length === 0) return null;

  return attemptOperations(run, operations, async () => {
    if (await hasSignedAnswers(run, signature, template)) return signature;
    await withdrawSignature(run.database, signature);
    return null;
  });
}

async function hasSignedAnswers(
  run: PushRun,
  signature: Signature,
  template: WorksheetTemplate | null,
): Promise<boolean> {
  const { taskId } = signature;
  if (!template) return signature.worksheetId === null;
  if (signature.worksheetId !== getWorksheetId(taskId, template.id)) return false;
  assertTemplateIsLoaded(template);

  const [worksheet] = await run.gateway.listWorksheets(template, [taskId]);
  const localRows = (await listWorksheetRows(run.database, taskId)).filter(
    (row) => row.worksheetId === signature.worksheetId,
  );
  const rows = (worksheet?.rows ?? []).map((row) => ({
    ...row,
    id: localRows.find(({ serverId, fieldKey }) => serverId === row.serverId && fieldKey === row.fieldKey)?.id ?? null,
  }));
  return matchesSignedAnswers(signature, template, { values: worksheet?.values ?? {}, rows });
}

async function withdrawSignature(database: Database, signature: Signature): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const outbox = await getTaskOutbox(transaction, signature.taskId);
    if (!isEqual(outbox.signature, signature)) return;
    for (const edit of outbox.edits) {
      if (isSignatureEdit(signature, edit)) await revertFieldEdit(transaction, edit);
    }
  });
}
