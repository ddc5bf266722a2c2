import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { sumBy } from 'es-toolkit';

import { getExportedWork } from '../database/taskWork';
import { formatFileTimestamp } from '../domain/formatFileTimestamp';
import { createExportReport } from '../domain/report/createExportReport';
import { listReportFiles, type TaskReport } from '../domain/report/createTaskReport';
import { renderDocumentStart, renderTaskReport, type InlineFiles } from '../domain/report/renderReportHtml';
import { getFilePath } from '../domain/storedFile';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

/** The total size of the exported files, about 300 photos. The document is assembled in memory. */
export const MAX_EXPORT_BYTES = 100_000_000;
const EXPORT_PATH = 'export.html';

export type ExportResult =
  { outcome: 'exported'; path: string; fileName: string; mimeType: string } | { outcome: 'tooLarge' };

/** Writes the work on `taskIds` into one HTML file that embeds every photo and file at its stored size. */
export async function exportTasks(context: ActionContext, taskIds: TaskId[]): Promise<ExportResult> {
  const { clock, database, fileStore, locale, translate } = context;
  const exportedAt = clock.getTime();
  const reports = new Map<TaskId, TaskReport>();
  for (const taskId of taskIds) {
    const work = await database
      .transaction()
      .execute((transaction) => getExportedWork(transaction, taskId, exportedAt));
    reports.set(taskId, createExportReport(work, exportedAt, context));
  }
  const files = [...reports.values()].flatMap(listReportFiles);
  if (sumBy(files, (file) => file.byteCount) > MAX_EXPORT_BYTES) return { outcome: 'tooLarge' };

  const name = `${translate('export:fileName')} ${formatFileTimestamp(exportedAt)}`;
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(renderDocumentStart(name, locale))];
  for (const [taskId, report] of reports) {
    chunks.push(encoder.encode(renderTaskReport(report, await readReportFiles(context, taskId, report))));
  }
  await fileStore.writeFile(EXPORT_PATH, concatBytes(...chunks));
  return { outcome: 'exported', path: EXPORT_PATH, fileName: `${name}.html`, mimeType: 'text/html' };
}

/** Leaves out the files of the server that were not downloaded. */
async function readReportFiles({ fileStore }: ActionContext, taskId: TaskId, report: TaskReport): Promise<InlineFiles> {
  const inlineFiles: InlineFiles = new Map();
  for (const file of listReportFiles(report)) {
    const path = getFilePath(taskId, file);
    if (await fileStore.hasFile(path)) inlineFiles.set(file.checksum, fromByteArray(await fileStore.readFile(path)));
  }
  return inlineFiles;
}
