import { isEqual } from 'es-toolkit';

import {
  getServerValue,
  hasTemplateChanged,
  isCompletionStage,
  listChanges,
  listCommitsBetween,
} from '../model/commits';
import type { Edit, ReferenceModel } from '../model/ReferenceModel';
import { collectAnswers, getTaskIdentity, isAnswerRecord, isSignatureField } from '../model/values';
import type { Phone, World } from '../world/World';
import { findDelivery, isDeliveredBy, isOrphanedAnswer, isReversal } from './deliveries';
import { InvariantViolation } from './InvariantViolation';
import { isUsageReported } from './isUsageReported';
import { readOutbox, showsEdit } from './outboxEntries';

/** Whether Odoo has the value, or had it until someone else changed the field. */
function isOnServer(model: ReferenceModel, edit: Edit): boolean {
  const lastCommit = model.commits.at(-1);
  if (edit.kind === 'part') {
    const lastCommitWithTask = model.commits.findLast((commit) =>
      commit.recordsByKey.has(getTaskIdentity('task', edit.taskId).key),
    );
    return isUsageReported(lastCommit, edit) || isUsageReported(lastCommitWithTask, edit);
  }
  if (getServerValue(lastCommit, edit) === edit.value) return true;
  if (model.commits.some((commit) => isOrphanedAnswer(model, edit, commit))) return true;

  const deliveredAt = isReversal(model, edit) ? 0 : findDelivery(model, edit)?.committedAt;
  // A colleague's change to any field of a record overrules its deletion.
  const fields = edit.value === undefined ? Object.keys(lastCommit.recordsByKey.get(edit.key).values) : [edit.field];
  return fields
    .flatMap((field) => listChanges(model, { key: edit.key, field }).slice(1))
    .filter(({ committedAt }) => committedAt > deliveredAt)
    .some((change) => change.request?.userId !== edit.userId || isCompletionStage(change));
}

/** A signature goes with its report only if, at a sync of the signer, Odoo had another worksheet than the signed one. */
function isSignatureWithheld(model: ReferenceModel, { field, taskId, userId, value }: Edit): boolean {
  const signing = isSignatureField(field) && model.signings.get(value);
  if (!signing) return false;
  if (hasTemplateChanged(model, taskId)) return true;

  const commits = listCommitsBetween(model, signing.signedAt);
  const answers = commits.map((commit) => collectAnswers(commit.records, taskId));
  const isDisturbed = commits.some(({ request }, index) => {
    const isExpected = request?.userId === userId && !request.isLate;
    return index > 0 && !isExpected && !isEqual(answers[index], answers[index - 1]);
  });
  // Only the choice in a conflict changes a signed worksheet, and a conflict proves that Odoo had another answer.
  const hadConflict = model.edits.some(
    (edit) =>
      edit.userId === userId &&
      edit.taskId === taskId &&
      isAnswerRecord(edit) &&
      !isSignatureField(edit.field) &&
      edit.savedAt > signing.signedAt,
  );
  return isDisturbed || hadConflict || !isEqual(answers.at(-1), signing.answers);
}

async function checkEdits(model: ReferenceModel, phone: Phone, isDelivered: (edit: Edit) => boolean): Promise<void> {
  const unsentEdits = model.edits
    .filter(({ endedAt, userId }) => userId === phone.userId && endedAt === Infinity)
    .filter((edit) => !isDelivered(edit) && !isSignatureWithheld(model, edit));
  if (unsentEdits.length === 0) return;

  const outbox = await readOutbox(phone);
  const edit = unsentEdits.find((unsentEdit) => !outbox.some((entry) => showsEdit(model, entry, unsentEdit)));
  if (!edit) return;
  throw new InvariantViolation(assertNoWorkLost, {
    edit,
    serverValues: listChanges(model, edit).map(({ value }) => value),
  });
}

/** Every value that a technician saved and did not give up is in Odoo, or still in the sync list. */
export async function assertNoWorkLost({ model, phones }: World): Promise<void> {
  for (const phone of phones) await checkEdits(model, phone, (edit) => isOnServer(model, edit));
}

/**
 * Finds a loss before a later edit hides it. Until the phones converge, a late commit may have undone a value
 * unnoticed, so it is enough that Odoo once had it.
 */
export function assertNoWorkLostSoFar({ model }: World, phone: Phone): Promise<void> {
  return checkEdits(
    model,
    phone,
    (edit) => isOnServer(model, edit) || isDeliveredBy(model, edit, model.commits.at(-1)),
  );
}
