import { compact, partition } from 'es-toolkit';

import { listReportIds } from '../../database/outbox/listReportIds';
import { isUpload, type OutboxOperation } from '../../domain/outbox';
import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../SyncContext';
import { deleteLateCreates } from './deleteLateCreates';
import { listDueOperations } from './dueOperations';
import { attemptOperations, createPushRun, listRunOperations, type PushRun } from './PushRun';
import { readServerTasks } from './readServerTasks';
import { confirmAttachment, uploadAttachment } from './uploadAttachment';

type Upload = OutboxOperation<'attachment'>;

/**
 * Uploads the due attachments one at a time, reports first, and calls `afterUpload` between them.
 * Each one is confirmed during the next upload, so the uplink does not idle. It fails as `pushRecords` does.
 */
export async function pushAttachments(context: SyncContext, afterUpload: () => Promise<void>): Promise<void> {
  const run = createPushRun(context);
  let lastUploadId: number | undefined;

  for (let uploads = await listUploads(run); uploads.length > 0; uploads = await listUploads(run)) {
    // A failed upload is not due, so the last upload is listed again only if it awaits its confirmation.
    const lastUpload = uploads.find(({ id }) => id === lastUploadId);
    const nextUpload = uploads.find(({ id }) => id !== lastUploadId);
    await runConcurrently(compact([lastUpload, nextUpload]), (upload) =>
      attemptOperations(run, [upload], () =>
        upload === lastUpload ? confirmAttachment(run, upload) : uploadAttachment(run, upload),
      ),
    );
    lastUploadId = nextUpload?.id;
    await afterUpload();
  }
  await deleteLateCreates(run);
}

async function listUploads(run: PushRun): Promise<Upload[]> {
  const dueUploads = (await listDueOperations(run.database, run.clock.getTime())).filter(isUpload);
  if (dueUploads.length === 0) return [];
  await readServerTasks(run, dueUploads);

  const reportIds = await listReportIds(run.database);
  const uploads = (await listRunOperations(run, 'attachment')).filter(isUpload);
  return partition(uploads, (upload) => reportIds.includes(upload.entityId)).flat();
}
