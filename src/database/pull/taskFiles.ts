import type { DownloadState } from '../../domain/attachment';
import { isStoredFile, type StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { decodeJson } from '../tables/columnTypes';
import { selectValues } from './bulkStatements';

export interface TaskFile {
  taskId: TaskId;
  file: StoredFile;
  /** Present when the file is one of the task's documents. */
  document?: { id: number; downloadState: DownloadState };
}

export async function listDocumentFiles(database: Database, taskIds: TaskId[]): Promise<TaskFile[]> {
  const rows = await database.selectFrom('document').selectAll().where('taskId', 'in', selectValues(taskIds)).execute();
  return rows.map(({ id, taskId, file, downloadState }) => ({
    taskId,
    file: decodeJson(file),
    document: { id, downloadState },
  }));
}

/** Lists the images, files and signatures in the worksheets and worksheet rows of `taskIds`. */
export async function listAnswerFiles(database: Database, taskIds: TaskId[]): Promise<TaskFile[]> {
  const columns = ['taskId', 'fieldValues'] as const;
  const rows = await database
    .selectFrom('worksheet')
    .select(columns)
    .where('taskId', 'in', selectValues(taskIds))
    .unionAll(database.selectFrom('worksheetRow').select(columns).where('taskId', 'in', selectValues(taskIds)))
    .execute();
  return rows.flatMap(({ taskId, fieldValues }) => {
    const files = Object.values(decodeJson(fieldValues)).filter(isStoredFile);
    return files.map((file) => ({ taskId, file }));
  });
}

/** Marks every pending document but `documentIds` as skipped. */
export async function skipOtherDocuments(database: Database, documentIds: number[]): Promise<void> {
  await database
    .updateTable('document')
    .set({ downloadState: 'skipped' })
    .where('downloadState', '=', 'pending')
    .where('id', 'not in', selectValues(documentIds))
    .execute();
}

/** Does nothing for a file that is not a document. */
export async function setDownloadState(
  database: Database,
  taskFile: TaskFile,
  downloadState: DownloadState,
): Promise<void> {
  if (!taskFile.document || taskFile.document.downloadState === downloadState) return;
  await database.updateTable('document').set({ downloadState }).where('id', '=', taskFile.document.id).execute();
}
