import { compact, uniq } from 'es-toolkit';

import { listCurrentTemplates } from '../../database/templates';
import { hasEntityType, isUpload, type OutboxOperation } from '../../domain/outbox';
import { RECORD_FIELDS } from '../../domain/recordFields';
import type { Task } from '../../domain/task';
import type { WorksheetTemplate } from '../../domain/worksheet/template';
import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../SyncContext';
import { listDueOperations } from './dueOperations';
import { pushCollection } from './pushCollection';
import { pushCompletion } from './pushCompletion';
import { pushPartLine } from './pushPartLine';
import { attemptOperations, createPushRun, listRunOperations, type PushRun } from './PushRun';
import { pushTaskEdits } from './pushTaskEdits';
import { readServerTasks } from './readServerTasks';

/**
 * Sends every due operation except uploads, completions last. A failure of one operation is stored on it.
 * Rejects when the tasks cannot be re-read, when authentication is required, or after repeated retryable failures.
 */
export async function pushRecords(context: SyncContext): Promise<void> {
  const run = createPushRun(context);
  const dueOperations = await listDueOperations(run.database, run.clock.getTime());
  const operations = dueOperations.filter((operation) => !isUpload(operation));
  if (operations.length === 0) return;

  await readServerTasks(run, operations);
  await pushTimeEntries(run);
  const templates = await readTemplates(run, operations);
  await runConcurrently([...run.serverTasks.values()], async (task) => {
    if (operations.some((operation) => operation.taskId === task.id && needsTemplate(operation))) {
      await pushTaskEdits(run, task, templates.find(({ id }) => id === task.templateId) ?? null);
    }
    await pushPartLines(run, task);
  });
  await pushNotes(run);
  await runConcurrently(await listRunOperations(run, 'completion'), (operation) =>
    attemptOperations(run, [operation], () => pushCompletion(run, operation)),
  );
  await pushAttachmentChanges(run);
}

const needsTemplate = hasEntityType('task', 'worksheet', 'worksheetRow');

/** Reads the current templates, because the office may have changed or replaced them since the last pull. */
async function readTemplates(run: PushRun, operations: OutboxOperation[]): Promise<WorksheetTemplate[]> {
  const templateIds = operations.filter(needsTemplate).map(({ taskId }) => run.serverTasks.get(taskId)?.templateId);
  return run.gateway.readTemplates(uniq(compact(templateIds)), await listCurrentTemplates(run.database));
}

function pushTimeEntries(run: PushRun): Promise<void> {
  const timeEntries = { collection: run.gateway.timeEntries, comparedFields: Object.values(RECORD_FIELDS.timeEntry) };
  return pushCollection(run, timeEntries, () => listRunOperations(run, 'timeEntry'));
}

async function pushPartLines(run: PushRun, task: Task): Promise<void> {
  for (const operation of await listRunOperations(run, 'partLine', task.id)) {
    await attemptOperations(run, [operation], () => pushPartLine(run, operation));
  }
}

function pushNotes(run: PushRun): Promise<void> {
  const notes = { collection: run.gateway.notes, comparedFields: [] };
  return pushCollection(run, notes, () => listRunOperations(run, 'note'));
}

/** Sends changed captions and deletions, which must not wait behind uploads. */
function pushAttachmentChanges(run: PushRun): Promise<void> {
  const attachments = { collection: run.gateway.attachments, comparedFields: [RECORD_FIELDS.attachment.caption] };
  return pushCollection(run, attachments, async () => {
    const operations = await listRunOperations(run, 'attachment');
    return operations.filter((operation) => !isUpload(operation));
  });
}
