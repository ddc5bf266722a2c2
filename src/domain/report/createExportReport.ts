import { compact } from 'es-toolkit';

import { createFormatter } from '../createFormatter';
import { formatFieldValue } from '../formatFieldValue';
import { isPhoto } from '../photo';
import { parseTaskId } from '../task';
import type { Timestamp } from '../time';
import type { Localization } from '../translate';
import { createTaskReport, type TaskReport } from './createTaskReport';
import { summarizeAnswers } from './summarizeAnswers';
import { summarizeWork } from './summarizeWork';
import type { ExportedWork } from './taskWork';
import type { SummaryLine } from './workSummary';

/** Returns everything that the office needs to enter a task's work by hand. */
export function createExportReport(work: ExportedWork, exportedAt: Timestamp, localization: Localization): TaskReport {
  const { locale, translate } = localization;
  const summary = summarizeWork(work, exportedAt, localization);
  const headerLines = [...summary.headerLines, ...listTaskLines(work, localization)];
  const sections = [
    ...summary.sections,
    ...work.replacedWorksheets
      .flatMap((worksheet) => summarizeAnswers(worksheet, localization))
      .map(({ title, lines }) => ({ title: translate('export:replacedWorksheet', { title }), lines })),
    { title: translate('export:notes'), lines: listNoteLines(work, localization) },
    { title: translate('export:files'), lines: listFileLines(work, localization) },
  ]
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => ({ title, lines: lines.map((line) => addSyncDetail(line, work, localization)) }));

  return createTaskReport(
    {
      title: translate('export:title', { time: createFormatter(locale).formatDateTime(exportedAt) }),
      summary: { ...summary, headerLines, sections },
      attachments: work.attachments,
      // Hours and parts can change after signing, so the signature is listed beside its report and confirms nothing here.
      signature: null,
    },
    localization,
  );
}

function listTaskLines({ task, taskEdits, operations }: ExportedWork, localization: Localization): SummaryLine[] {
  const { locale, translate } = localization;
  const isMarkedDone = operations.some(({ entityType }) => entityType === 'completion');
  return compact([
    { label: translate('export:recordId'), value: String(parseTaskId(task.id).recordId) },
    task.plannedStart !== null && {
      label: translate('export:plannedStart'),
      value: createFormatter(locale).formatDateTime(task.plannedStart),
    },
    isMarkedDone && { label: translate('export:status'), value: translate('export:markedDone') },
    ...taskEdits
      .filter(({ field }) => field.type !== 'signature')
      .map(({ field, localValue }) => ({
        label: translate(`export:edits.${field.key}`),
        value: formatFieldValue(field, localValue, localization),
      })),
  ]);
}

/** Leaves out the notes that only repeat a part line. */
function listNoteLines({ notes }: ExportedWork, { locale }: Localization): SummaryLine[] {
  const { formatDateTime } = createFormatter(locale);
  return notes
    .filter(({ kind }) => kind !== 'partLine')
    .map(({ id, createdAt, text }) => ({ entityIds: [id], label: formatDateTime(createdAt), value: text }));
}

function listFileLines(work: ExportedWork, { locale, translate }: Localization): SummaryLine[] {
  const signatureFile = work.worksheet.signature;
  return compact([
    signatureFile && {
      label: translate('signing:customerSignature'),
      detail: work.signature ? createFormatter(locale).formatDateTime(work.signature.signedAt) : undefined,
      value: signatureFile.signerName ?? signatureFile.fileName,
      file: signatureFile,
    },
    ...work.attachments
      .filter((attachment) => !isPhoto(attachment))
      .map(({ caption, file }) => ({ label: caption ?? '', value: file.fileName, file })),
  ]);
}

/** Says whether Odoo has the line's record, so that the office does not enter hours or parts twice. */
function addSyncDetail(line: SummaryLine, work: ExportedWork, { translate }: Localization): SummaryLine {
  if (!line.entityIds) return line;
  const deliveryText = translate(`export:delivery.${getDeliveryState(line.entityIds, work)}`);
  return { ...line, detail: compact([line.detail, deliveryText]).join('\n') };
}

function getDeliveryState(
  entityIds: string[],
  { operations, timeEntries }: ExportedWork,
): 'synced' | 'changed' | 'unconfirmed' | 'unsent' {
  if (timeEntries.some(({ id, isRunning }) => isRunning && entityIds.includes(id))) return 'unsent';
  const operation = operations.find(({ entityId }) => entityIds.includes(entityId));
  if (!operation) return 'synced';
  if (operation.operationType === 'update') return 'changed';
  return operation.attemptCount > 0 ? 'unconfirmed' : 'unsent';
}
