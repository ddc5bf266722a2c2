import { uniqBy } from 'es-toolkit';

import { createDateScope } from '../expression/dates';
import type { FieldValues } from '../field';
import type { StoredFile } from '../storedFile';
import type { Timestamp } from '../time';
import { createAnswerRecord, type Answer } from './evaluateField';
import { evaluateSection, type SectionAnswer, type WorksheetItem } from './evaluateSection';
import { findClosingSignatureField } from './findClosingSignatureField';
import { listTemplateFields, type TemplateField, type WorksheetTemplate } from './template';
import type { WorksheetRow } from './worksheet';

export interface WorksheetData {
  /** `null` for a task without a worksheet. */
  worksheetId: string | null;
  /** `null` without a worksheet, and until its template has been downloaded. */
  template: WorksheetTemplate | null;
  values: FieldValues;
  rows: WorksheetRow[];
  /** The customer's signature, from this phone or from the server. */
  signature: StoredFile | null;
}

/** A worksheet with its rules applied. Its `values` include the defaults. */
export interface WorksheetState extends WorksheetData {
  items: WorksheetItem[];
  /** The fields that block signing and completion, in view order. A locked worksheet has none. */
  missingFields: TemplateField[];
  /** Counts the visible, editable fields. Switches, which are never empty, and the closing signature are left out. */
  progress: { answeredCount: number; totalCount: number };
  isLocked: boolean;
  /** The field that signing fills with the customer's signature. */
  closingSignatureField: TemplateField | null;
  /** Whether completion waits for the customer's signature. */
  needsSignature: boolean;
}

export function evaluateWorksheet(data: WorksheetData, now: Timestamp): WorksheetState {
  const layout = data.template ?? { sections: [], constants: {} };
  // A signed worksheet keeps showing the fields that the customer saw.
  const constants = { ...layout.constants, ...createDateScope(data.signature?.signedAt ?? now) };
  const record = createAnswerRecord(listTemplateFields(layout), data.values, data.rows, constants);
  const evaluatedItems = layout.sections.flatMap((section, index) => evaluateSection(section, index, record));
  const isLocked = data.signature !== null;

  const signatures = listEditableAnswers(evaluatedItems).filter(({ field }) => field.type === 'signature');
  const closingSignatureField = findClosingSignatureField(signatures);
  const items = closingSignatureField ? evaluatedItems : requireOneSignature(evaluatedItems, signatures);

  const answers = listEditableAnswers(items).filter(({ field }) => field.key !== closingSignatureField?.key);
  const countedAnswers = deduplicateAnswers(answers.filter(({ field }) => field.type !== 'boolean'));
  const missingAnswers = deduplicateAnswers(answers.filter((answer) => answer.isMissing && !isLocked));
  return {
    ...data,
    values: record.values,
    items,
    missingFields: missingAnswers.map((answer) => answer.field),
    progress: {
      answeredCount: countedAnswers.filter((answer) => !answer.isEmpty && !answer.isMissing).length,
      totalCount: countedAnswers.length,
    },
    isLocked,
    closingSignatureField,
    needsSignature: !isLocked && closingSignatureField !== null && !record.values[closingSignatureField.key],
  };
}

/**
 * Lists the answers for a summary, in view order: no empty answer but a switch, and no closing signature. A computed
 * value is left out too: it dates from the last sync, so it can contradict the answers.
 */
export function listVisibleAnswers({ items, closingSignatureField }: WorksheetState): SectionAnswer[] {
  return deduplicateAnswers(items.filter((item) => item.kind === 'answer'))
    .filter(({ field }) => (field.isWritable || field.isDropped) && field.key !== closingSignatureField?.key)
    .filter(({ field, isEmpty }) => !isEmpty || field.type === 'boolean');
}

function listEditableAnswers(items: WorksheetItem[]): SectionAnswer[] {
  return items.filter((item) => item.kind === 'answer').filter((answer) => !answer.isReadonly);
}

function deduplicateAnswers(answers: SectionAnswer[]): SectionAnswer[] {
  return uniqBy(answers, ({ field }) => field.key);
}

/** A worksheet that has signature fields is incomplete without a signature, also when none is the customer's. */
function requireOneSignature(items: WorksheetItem[], signatures: Answer[]): WorksheetItem[] {
  if (signatures.some((signature) => signature.isRequired || !signature.isEmpty)) return items;
  const signature = signatures.find(({ field }) => field.invisible === false && field.required === false);
  return items.map((item) =>
    item.kind === 'answer' && item === signature ? { ...item, isRequired: true, isMissing: true } : item,
  );
}
