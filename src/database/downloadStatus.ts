import { isSubset } from 'es-toolkit';

import type { TaskId } from '../domain/task';
import type { Database } from './Database';
import { getSetting } from './settings';

export interface DownloadStatus {
  /** Whether everything within the download budget is on the phone. */
  isComplete: boolean;
  /** The number of documents that will not be downloaded. */
  skippedFileCount: number;
}

export async function getDownloadStatus(database: Database, taskIds: TaskId[]): Promise<DownloadStatus> {
  const downloadedTaskIds = await getSetting(database, 'downloadedTaskIds');
  const documents = await database
    .selectFrom('document')
    .select('downloadState')
    .where('taskId', 'in', taskIds)
    .execute();
  const downloadStates = documents.map(({ downloadState }) => downloadState);
  return {
    isComplete: isSubset(downloadedTaskIds, taskIds) && !downloadStates.includes('pending'),
    skippedFileCount: downloadStates.filter((downloadState) => downloadState === 'skipped').length,
  };
}
