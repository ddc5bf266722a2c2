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
  const hasDueUploads = await hasDueOperations(run);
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
  await pullDetails(run, Promise.resolve(tasks), pullActivity(run, tasks));
}

/** Without bulk transfers the round trips take the time, so reads overlap wherever they can. */
async function syncConcurrently(run: SyncRun): Promise<void> {
  await pushOutbox(run);
  const taskPull = pullSchedule(run);
  const recordPull = taskPull.then((tasks) => settleAll([pullWorksheets(run, tasks), pullActivity(run, tasks)]));
  await pullDetails(run, taskPull, recordPull);
}

async function pullSchedule(run: SyncRun): Promise<Task[]> {
  const [tasks] = await settleAll([pullTasks(run), pullKnownTemplates(run), pullStages(run)]);
  return tasks;
}

/** Pulls the read-only data. Once `recordPull` has stored the editable records, it pushes between pages. */
async function pullDetails(run: SyncRun, taskPull: Promise<Task[]>, recordPull: Promise<unknown>): Promise<void> {
  const runExclusively = createExclusiveRunner();

  async function pushBetweenPages(): Promise<void> {
    await recordPull;
    await runExclusively(async () => {
      if (await hasDueOperations(run)) await pushOutbox(run);
    });
  }

  async function pullTaskDetails(tasks: Task[]): Promise<void> {
    await settleAll([
      pullEquipment(run),
      pullHistory(run, pushBetweenPages),
      recordPull.then(() => downloadFiles(run, tasks, pushBetweenPages)),
    ]);
    const taskIds = tasks.map(({ id }) => id);
    await storeSetting(run.database, 'downloadedTaskIds', taskIds);
  }

  await settleAll([recordPull, taskPull.then(pullTaskDetails), pullProducts(run, pushBetweenPages)]);
}

async function hasDueOperations({ clock, database }: SyncRun): Promise<boolean> {
  return (await listDueOperations(database, clock.getTime())).length > 0;
}
