import { sortBy } from 'es-toolkit';

import type { StoredFile } from './storedFile';
import type { Task, TaskId } from './task';
import { getRelativeDayRange, isPlannedWithin } from './taskWindow';
import type { Timestamp } from './time';

const MAX_DOWNLOAD_FILE_BYTES = 20_000_000;
const DOWNLOAD_BUDGET_BYTES = 200_000_000;

/** Lists the tasks whose files are downloaded, most urgent first: the open ones, and those done since yesterday. */
export function listDownloadTasks(tasks: Task[], now: Timestamp): Task[] {
  const today = getRelativeDayRange(now, 0);
  const sinceYesterday = { start: getRelativeDayRange(now, -1).start, end: Infinity };
  const currentTasks = tasks
    .filter(({ removalReason }) => removalReason === null)
    .filter((task) => task.status === 'open' || (task.status === 'done' && isPlannedWithin(task, sinceYesterday)));
  return sortBy(currentTasks, [
    (task) => (isPlannedWithin(task, today) ? 0 : Math.abs((task.plannedStart ?? Infinity) - now)),
  ]);
}

/** Returns the `files` that fit the budget, in download order: as in `taskIds`, and small files first. */
export function selectFilesWithinBudget<Item extends { taskId: TaskId; file: StoredFile }>(
  files: Item[],
  taskIds: TaskId[],
): Item[] {
  const selectedFiles: Item[] = [];
  let remainingByteCount = DOWNLOAD_BUDGET_BYTES;
  for (const item of sortBy(files, [({ taskId }) => taskIds.indexOf(taskId), ({ file }) => file.byteCount])) {
    if (item.file.byteCount > Math.min(remainingByteCount, MAX_DOWNLOAD_FILE_BYTES)) continue;
    remainingByteCount -= item.file.byteCount;
    selectedFiles.push(item);
  }
  return selectedFiles;
}
