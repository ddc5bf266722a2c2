import type { ExportedWork, TaskWork } from '../domain/report/taskWork';
import type { TaskId } from '../domain/task';
import type { Timestamp } from '../domain/time';
import { getAccount } from './account';
import { listAttachments } from './attachments';
import type { Database } from './Database';
import { listNotes } from './notes';
import { listFieldEdits } from './outbox/fieldEdits';
import { listOperations } from './outbox/operations';
import { listPartLines } from './partLines';
import { findSignature } from './signatures';
import { findCustomer, getTask } from './tasks';
import { listTimeEntries } from './timeEntries';
import { getWorksheetState, listReplacedWorksheets } from './worksheetState';

export async function getTaskWork(database: Database, taskId: TaskId, now: Timestamp): Promise<TaskWork> {
  const task = await getTask(database, taskId);
  return {
    task,
    customer: await findCustomer(database, task.customerId),
    technicianName: (await getAccount(database)).userName,
    timeEntries: await listTimeEntries(database, taskId),
    partLines: await listPartLines(database, taskId),
    worksheet: await getWorksheetState(database, taskId, now),
    attachments: await listAttachments(database, taskId),
    signature: await findSignature(database, taskId),
  };
}

export async function getExportedWork(database: Database, taskId: TaskId, now: Timestamp): Promise<ExportedWork> {
  const work = await getTaskWork(database, taskId, now);
  return {
    ...work,
    replacedWorksheets: await listReplacedWorksheets(database, work.task, now),
    notes: await listNotes(database, taskId),
    taskEdits: await listFieldEdits(database, { entityType: 'task', entityId: taskId, taskId }),
    operations: await listOperations(database, taskId),
  };
}
