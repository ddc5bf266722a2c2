import { getServerValue } from '../model/commits';
import type { Commit, Edit, RecordIdentity, ReferenceModel } from '../model/ReferenceModel';
import { isSignatureField } from '../model/values';
import type { World } from '../world/World';
import { isDeliveredBy } from './deliveries';
import { InvariantViolation } from './InvariantViolation';

const BILLED_KINDS: RecordIdentity['kind'][] = ['timeEntry', 'worksheet', 'worksheetRow', 'part'];

/** An image whose field is gone is named in a note, and uploads with the photos. */
function isOrphanedImage({ records }: Commit, { field, taskId }: Edit): boolean {
  return (
    field.endsWith('image') &&
    records.some((record) => record.taskId === taskId && String(record.values.text).includes(`${field}: `))
  );
}

function checkCompletion(model: ReferenceModel, completion: Commit, { taskId }: RecordIdentity): void {
  const { sentAt, userId } = completion.request;
  const edits = model.edits.filter((edit) => edit.userId === userId && edit.taskId === taskId);
  const request = edits.find(
    ({ field, savedAt, endedAt }) => field === 'status' && savedAt < sentAt && sentAt < endedAt,
  );
  if (!request) throw new InvariantViolation(assertNoEarlyCompletion, { taskId, userId, isMarkedDone: false });

  const missingEdit = edits
    .filter(({ kind, field }) => BILLED_KINDS.includes(kind) && !isSignatureField(field))
    .filter(({ savedAt, endedAt }) => savedAt < request.savedAt && endedAt > completion.committedAt)
    .find((edit) => !isDeliveredBy(model, edit, completion) && !isOrphanedImage(completion, edit));
  if (missingEdit) throw new InvariantViolation(assertNoEarlyCompletion, { missingEdit });
}

/** A phone completes only a task that is marked done, and only after the time, answers and parts saved before that. */
export function assertNoEarlyCompletion({ model }: World): void {
  model.commits.forEach((commit, index) => {
    if (!commit.request) return;
    for (const record of commit.records.filter(({ values }) => values.status === 'done')) {
      const previousStatus = getServerValue(model.commits[index - 1], { key: record.key, field: 'status' });
      if (previousStatus !== 'done') checkCompletion(model, commit, record);
    }
  });
}
