import { getServerValue, hasTemplateChanged, listCommitsBetween } from '../model/commits';
import type { Commit, Edit, ReferenceModel, Sequence } from '../model/ReferenceModel';
import { isAnswerRecord } from '../model/values';
import { isUsageReported } from './isUsageReported';

/** An answer whose field is gone reaches the office in a note, and its file as an attachment. */
function isReportedAsOrphan(commit: Commit, { field, taskId, value }: Edit): boolean {
  // A note has the label of a selection value, not the value.
  const line = value === 'done' || value === 'cancel' ? `${field}: ` : `${field}: ${value}`;
  return commit.records
    .filter((record) => record.taskId === taskId)
    .some(({ values }) => values.file === value || String(values.text).replaceAll(',', '').includes(line));
}

/** A blank answer whose field is gone leaves nothing to report. */
export function isOrphanedAnswer(model: ReferenceModel, edit: Edit, commit: Commit): boolean {
  if (!isAnswerRecord(edit)) return false;
  return edit.value ? isReportedAsOrphan(commit, edit) : hasTemplateChanged(model, edit.taskId);
}

/** Whether the technician went back to a value that they had replaced, which can leave nothing to send. */
export function isReversal({ edits }: ReferenceModel, edit: Edit): boolean {
  return edits.some(
    ({ userId, key, field, replacedValue }) =>
      userId === edit.userId && key === edit.key && field === edit.field && replacedValue === edit.value,
  );
}

/** Returns the first state of the server, from the save until `end`, that has the value of `edit`. */
export function findDelivery(model: ReferenceModel, edit: Edit, end?: Sequence): Commit | undefined {
  return listCommitsBetween(model, edit.savedAt, end).find((commit) => getServerValue(commit, edit) === edit.value);
}

/** Whether Odoo had `edit` at some time up to `commit`. */
export function isDeliveredBy(model: ReferenceModel, edit: Edit, commit: Commit): boolean {
  if (edit.kind === 'part') {
    return listCommitsBetween(model, edit.savedAt, commit.committedAt).some((candidate) =>
      isUsageReported(candidate, edit),
    );
  }
  return (
    !!findDelivery(model, edit, commit.committedAt) || isReversal(model, edit) || isOrphanedAnswer(model, edit, commit)
  );
}
