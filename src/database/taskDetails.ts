import { isBitmapType } from '../domain/photo';
import type { Task, TaskId } from '../domain/task';
import type { TaskSummary } from '../domain/taskSummary';
import type { Timestamp } from '../domain/time';
import type { WorksheetState } from '../domain/worksheet/worksheetState';
import type { Database } from './Database';
import { listDocuments } from './documents';
import { countHistoryEntries } from './historyEntries';
import { listNotes, listTaskMessages } from './notes';
import { listUnsyncedOperations, type UnsyncedOperation } from './outbox/syncStates';
import { listPartLines } from './partLines';
import { listPhotos } from './photos';
import { findTask } from './tasks';
import { findTaskSummary } from './taskSummaries';
import { getWorksheetState } from './worksheetState';

export type TaskRecordCounts = Record<'photos' | 'partLines' | 'notes' | 'documents' | 'historyEntries', number>;

export interface TaskDetails {
  task: Task;
  summary: TaskSummary;
  worksheet: WorksheetState;
  operations: UnsyncedOperation[];
  counts: TaskRecordCounts;
}

/** Returns `null` for a task that a sync has pruned. */
export async function findTaskDetails(database: Database, taskId: TaskId, now: Timestamp): Promise<TaskDetails | null> {
  const task = await findTask(database, taskId);
  const summary = await findTaskSummary(database, taskId);
  if (!task || !summary) return null;
  return {
    task,
    summary,
    worksheet: await getWorksheetState(database, taskId, now),
    operations: await listUnsyncedOperations(database, taskId),
    counts: await countTaskRecords(database, taskId),
  };
}

async function countTaskRecords(database: Database, taskId: TaskId): Promise<TaskRecordCounts> {
  const documents = await listDocuments(database, taskId);
  return {
    photos: (await listPhotos(database, taskId)).length,
    partLines: (await listPartLines(database, taskId)).length,
    notes: (await listNotes(database, taskId)).length + (await listTaskMessages(database, taskId)).length,
    documents: documents.filter(({ file }) => !isBitmapType(file.mimeType)).length,
    historyEntries: await countHistoryEntries(database, taskId),
  };
}
