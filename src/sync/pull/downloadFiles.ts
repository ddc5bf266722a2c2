import { listConflicts } from '../../database/outbox/fieldEdits';
import {
  listAnswerFiles,
  listDocumentFiles,
  setDownloadState,
  skipOtherDocuments,
  type TaskFile,
} from '../../database/pull/taskFiles';
import type { DownloadState } from '../../domain/attachment';
import { listDescriptionImages } from '../../domain/descriptionImages';
import { listDownloadTasks, selectFilesWithinBudget } from '../../domain/downloadBudget';
import { getFilePath, isStoredFile } from '../../domain/storedFile';
import type { Task } from '../../domain/task';
import type { SyncRun } from '../SyncRun';
import { ignoreRejection } from './ignoreRejection';

/** Downloads the documents, answer files and description images of `tasks`, one at a time and within the budget. */
export async function downloadFiles(run: SyncRun, tasks: Task[], afterDownload: () => Promise<void>): Promise<void> {
  const { clock, database, fileStore } = run;
  const downloadTasks = listDownloadTasks(tasks, clock.getTime());
  const taskIds = downloadTasks.map(({ id }) => id);
  const files = await listTaskFiles(run, downloadTasks);
  const selectedFiles = selectFilesWithinBudget(files, taskIds);
  run.reportProgress('attachments', { totalCount: selectedFiles.length });

  await skipOtherDocuments(
    database,
    selectedFiles.flatMap((taskFile) => taskFile.document?.id ?? []),
  );
  for (const [index, taskFile] of selectedFiles.entries()) {
    if (await fileStore.hasFile(getFilePath(taskFile.taskId, taskFile.file))) {
      await setDownloadState(database, taskFile, 'downloaded');
      continue;
    }
    run.reportProgress('attachments', { recordCount: index });
    await setDownloadState(database, taskFile, await downloadFile(run, taskFile));
    await afterDownload();
  }
  run.reportProgress('attachments', { recordCount: selectedFiles.length, isComplete: true });
}

async function listTaskFiles({ database }: SyncRun, tasks: Task[]): Promise<TaskFile[]> {
  const taskIds = tasks.map(({ id }) => id);
  const conflictFiles = (await listConflicts(database)).flatMap(({ taskId, conflict }) =>
    conflict && isStoredFile(conflict.serverValue) ? { taskId, file: conflict.serverValue } : [],
  );
  const taskFieldFiles = tasks.flatMap(({ id, description, signature }) =>
    [...listDescriptionImages(description), signature].filter(isStoredFile).map((file) => ({ taskId: id, file })),
  );
  const files = [
    ...(await listDocumentFiles(database, taskIds)),
    ...(await listAnswerFiles(database, taskIds)),
    ...conflictFiles,
    ...taskFieldFiles,
  ];
  return files.filter(({ file }) => file.downloadSource !== undefined);
}

async function downloadFile(
  { crypto, fileStore, gateway }: SyncRun,
  { taskId, file }: TaskFile,
): Promise<DownloadState> {
  const bytes = file.downloadSource && (await gateway.downloadFile(file.downloadSource).catch(ignoreRejection));
  if (!bytes) return 'skipped';
  // The file may have been replaced since it was listed. A description image has no known size or checksum.
  if (file.byteCount > 0 && (await crypto.computeSha1(bytes)) !== file.checksum) return 'pending';
  await fileStore.writeFile(getFilePath(taskId, file), bytes);
  return 'downloaded';
}
