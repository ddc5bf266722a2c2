import { storeSetting } from '../database/settings';
import type { Task } from '../domain/task';
import { createExclusiveRunner } from './createExclusiveRunner';
import { downloadFiles } from './pull/downloadFiles';
import { pullActivity } from './pull/pullActivity';
import { pullEquipment, pullHistory } from './pull/pullCustomerRecords';
import { pullProducts } from './pull/pullProducts';
import { pullStages, pullTasks } from './pull/pullTasks';
import { pullKnownTemplates } from './pull/pullTemplates';
import { pullWorksheets } from './pull/pullWorksheets';
import { listDueOperations } from './push/dueOperations';
import { pushAttachments } from './push/pushAttachments';
import { pushRecords } from './push/pushRecords';
import { settleAll } from './settleAll';
import type { SyncRun } from './SyncRun';

// A pull of editable records never overlaps a push: it could store values that are older than the ones just confirmed.

/** Sends everything that is due. A record that is saved meanwhile goes ahead of the remaining uploads. */
export async function pushOutbox(run: SyncRun): Promise<void> {
  run.reportProgress('push');
  await pushRecords(run);
  await pushAttachments(run, () => pushRecords(run));
  run.reportProgress('push', { isComplete: true });
}

/** Pushes records, pulls tasks and worksheets, uploads files, and then pulls the rest. */
export async function pushAndPull(run: SyncRun): Promise<void> {
  run.reportProgress('push');
  await pushRecords(run);
  const hasDueUploads = (await listDueOperations(run.database, run.clock.getTime())).length > 0;
  await (run.isFirstSync || hasDueUploads ? syncByPriority(run) : syncConcurrently(run));
}

/** Keeps bulk transfers off the link until the tasks and worksheets are usable. */
async function syncByPriority(run: SyncRun): Promise<void> {
  let tasks: Task[];
  try {
    tasks = await pullSchedule(run);
    await pullWorksheets(run, tasks);
  } finally {
    // A pull that fails every time must not hold back the technician's photos.
    await pushOutbox(run);
  }
  await pullDetails(run, tasks, pullActivity(run, tasks));
}

/** Without bulk transfers the round trips take the time, so reads overlap wherever they can. */
async function syncConcurrently(run: SyncRun): Promise<void> {
  await pushOutbox(run);
  const tasks = await pullSchedule(run);
  await pullDetails(run, tasks, settleAll([pullWorksheets(run, tasks), pullActivity(run, tasks)]));
}

async function pullSchedule(run: SyncRun): Promise<Task[]> {
  const [tasks] = await settleAll([pullTasks(run), pullStages(run), pullKnownTemplates(run)]);
  return tasks;
}

/** Pulls the read-only data. Once `editableRecordPull` has finished, it pushes between pages. */
async function pullDetails(run: SyncRun, tasks: Task[], editableRecordPull: Promise<unknown>): Promise<void> {
  const runExclusively = createExclusiveRunner();

  async function pushBetweenPages(): Promise<void> {
    await editableRecordPull;
    await runExclusively(async () => {
      if ((await listDueOperations(run.database, run.clock.getTime())).length > 0) await pushOutbox(run);
    });
  }

  async function pullTaskDetails(): Promise<void> {
    await settleAll([
      editableRecordPull.then(() => downloadFiles(run, tasks, pushBetweenPages)),
      pullEquipment(run),
      pullHistory(run, pushBetweenPages),
    ]);
    const taskIds = tasks.map(({ id }) => id);
    await storeSetting(run.database, 'downloadedTaskIds', taskIds);
  }

  await settleAll([pullTaskDetails(), pullProducts(run, pushBetweenPages)]);
}
