import { isEqual } from 'es-toolkit';

import { getRecordDetail } from '../../../src/database/outbox/getRecordDetail';
import { listOperations } from '../../../src/database/outbox/operations';
import { getPartCode } from '../commands/partCommands';
import {
  getServerValue,
  hasTemplateChanged,
  isCompletionStage,
  listChanges,
  listCommitsBetween,
} from '../model/commits';
import { getEntityIdentity } from '../model/getEntityIdentity';
import type { Edit, ReferenceModel } from '../model/ReferenceModel';
import { collectAnswers, convertPhoneValue, getFieldName, getTaskIdentity, isSignatureField } from '../model/values';
import type { Phone, World } from '../world/World';
import { findDelivery, isOrphanedAnswer, isReversal } from './deliveries';
import { InvariantViolation } from './InvariantViolation';
import { isUsageReported } from './isUsageReported';

/** Whether Odoo has the value, or had it until someone else changed the field. */
function isOnServer(model: ReferenceModel, edit: Edit): boolean {
  const lastCommit = model.commits.at(-1);
  if (edit.kind === 'part') {
    const lastCommitWithTask = model.commits.findLast((commit) =>
      commit.recordsByKey.has(getTaskIdentity('task', edit.taskId).key),
    );
    return isUsageReported(lastCommitWithTask, edit);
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
  return isDisturbed || !isEqual(answers.at(-1), signing.answers);
}

/** Whether the sync list still shows the value. */
async function isInOutbox(model: ReferenceModel, phone: Phone, edit: Edit): Promise<boolean> {
  const { database } = phone.appProcess.services;
  for (const operation of await listOperations(database, edit.taskId)) {
    const { edits, partLine, values } = await getRecordDetail(database, operation);
    const reportedContent = String(convertPhoneValue(values.text ?? values.file));
    if (edit.kind === 'part') {
      const [code] = edit.key.split(' ');
      if (partLine ? getPartCode(partLine) === code : reportedContent.includes(code)) return true;
    } else if (getEntityIdentity(model, operation).key !== edit.key) {
      if (reportedContent.includes(`${edit.field}: `) || reportedContent === edit.value) return true;
    } else if (operation.entityType === 'completion') {
      if (edit.field === 'status') return true;
    } else {
      const fieldKey = edits.find(({ field }) => getFieldName(field) === edit.field)?.field.key;
      const unsentValue = operation.operationType === 'create' ? values[edit.field] : values[fieldKey];
      if (
        operation.operationType === 'delete' ? edit.value === undefined : convertPhoneValue(unsentValue) === edit.value
      )
        return true;
    }
  }
  return false;
}

/** Every value that a technician saved and did not give up has reached Odoo, or is still in the sync list. */
export async function assertNoWorkLost({ model, phones }: World): Promise<void> {
  for (const edit of model.edits.filter(({ endedAt }) => endedAt === Infinity)) {
    const phone = phones.find(({ userId }) => userId === edit.userId);
    if (isOnServer(model, edit) || isSignatureWithheld(model, edit) || (await isInOutbox(model, phone, edit))) continue;
    const serverValues = listChanges(model, edit).map(({ value }) => value);
    throw new InvariantViolation(assertNoWorkLost, { edit, serverValues });
  }
}
