import { getAccount } from '../database/account';
import { insertAttachment } from '../database/attachments';
import type { Database } from '../database/Database';
import { editRecord } from '../database/outbox/editRecord';
import { findSignature, insertSignature } from '../database/signatures';
import { getTaskWork } from '../database/taskWork';
import { startWorksheet } from '../database/worksheets';
import { listCompletionBlockers, type CompletionBlocker } from '../domain/completionBlockers';
import { normalizeSignerName } from '../domain/drawing/signatureRules';
import { RECORD_FIELDS } from '../domain/recordFields';
import { createTaskReport } from '../domain/report/createTaskReport';
import { snapshotAnswers } from '../domain/report/snapshotAnswers';
import { summarizeWork } from '../domain/report/summarizeWork';
import type { TaskWork } from '../domain/report/taskWork';
import { haveSameContent, type WorkSummary } from '../domain/report/workSummary';
import type { StoredFile } from '../domain/storedFile';
import type { TaskId } from '../domain/task';
import type { WorksheetState } from '../domain/worksheet/worksheetState';
import type { ActionContext } from './ActionContext';
import { storeServiceReport } from './storeServiceReport';
import { storeTaskFile } from './storeTaskFile';

export interface SigningRequest {
  taskId: TaskId;
  signerName: string;
  pngBytes: Uint8Array;
  /** What the customer read before signing. If a sync has changed it since, the outcome is `summaryChanged`. */
  reviewedSummary?: WorkSummary;
}

export type SigningBlocker = 'alreadySigned' | Exclude<CompletionBlocker, 'signatureMissing'>;

export interface SigningResult {
  outcome: 'signed' | SigningBlocker | 'signerNameMissing' | 'summaryChanged';
}

/** A signed worksheet no longer blocks completion, so signing has to check the required answers. */
export function findSigningBlocker(worksheet: WorksheetState): SigningBlocker | null {
  if (worksheet.isLocked) return 'alreadySigned';
  return listCompletionBlockers(worksheet).find((blocker) => blocker !== 'signatureMissing') ?? null;
}

/** Stores the customer's signature with a snapshot of the work and its service report, and locks the worksheet. */
export async function signWorksheet(context: ActionContext, request: SigningRequest): Promise<SigningResult> {
  const { clock, crypto, database, translate } = context;
  const { taskId, pngBytes, reviewedSummary } = request;
  const signerName = normalizeSignerName(request.signerName);
  if (signerName === null) return { outcome: 'signerNameMissing' };

  const signedAt = clock.getTime();
  const work = await database.transaction().execute((transaction) => getTaskWork(transaction, taskId, signedAt));
  const blocker = findSigningBlocker(work.worksheet);
  if (blocker) return { outcome: blocker };
  const summary = summarizeWork(work, reviewedSummary?.preparedAt ?? signedAt, context);
  if (reviewedSummary && !haveSameContent(summary, reviewedSummary)) return { outcome: 'summaryChanged' };

  const image = { bytes: pngBytes, fileName: 'signature.png', mimeType: 'image/png' };
  const signature = { file: { ...(await storeTaskFile(context, taskId, image)), signerName, signedAt }, signedAt };
  const title = translate('signing:report.title');
  const report = createTaskReport({ title, summary, attachments: work.attachments, signature }, context);
  const reportFile = await storeServiceReport(context, taskId, report);

  return database.transaction().execute(async (transaction) => {
    if (await findSignature(transaction, taskId)) return { outcome: 'alreadySigned' };
    const reportId = crypto.createUuid();
    await insertSignature(transaction, { taskId, reportId, ...signature, ...snapshotAnswers(work.worksheet) });
    await insertAttachment(transaction, {
      id: reportId,
      taskId,
      kind: 'report',
      file: reportFile,
      caption: translate('signing:signedBy', { signerName }),
      createdAt: signedAt,
    });
    await fillSignatureFields(transaction, work, signature.file);
    return { outcome: 'signed' };
  });
}

async function fillSignatureFields(transaction: Database, work: TaskWork, file: StoredFile): Promise<void> {
  const taskId = work.task.id;
  const { worksheetId, template, values, closingSignatureField: field } = work.worksheet;
  if (template) await startWorksheet(transaction, taskId, template);
  if (worksheetId !== null && field) {
    const change = { field, baseValue: values[field.key] ?? null, localValue: file };
    await editRecord(transaction, { entityType: 'worksheet', entityId: worksheetId, taskId }, change);
  }
  if ((await getAccount(transaction)).serverProfile.editableTaskFields.includes('signature')) {
    const change = { field: RECORD_FIELDS.task.signature, baseValue: null, localValue: file };
    await editRecord(transaction, { entityType: 'task', entityId: taskId, taskId }, change);
  }
}
