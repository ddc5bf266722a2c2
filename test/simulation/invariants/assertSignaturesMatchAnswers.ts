import { isEqual } from 'es-toolkit';

import { hasTemplateChanged, listChanges, listCommitsBetween } from '../model/commits';
import { collectAnswers } from '../model/values';
import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

/** A signature enters a signature field only in a sync during which Odoo held exactly the signed answers. */
export function assertSignaturesMatchAnswers({ model }: World): void {
  for (const edit of model.edits) {
    const signing = model.signings.get(edit.value);
    // A signature does not cover the fields that the office has dropped.
    if (!signing || hasTemplateChanged(model, edit.taskId)) continue;
    const { request } = listChanges(model, edit).find(({ value }) => value === edit.value) ?? {};
    if (!request) continue;

    const commits = listCommitsBetween(model, request.syncStartedAt, request.sentAt);
    const serverAnswers = commits.map((commit) => collectAnswers(commit.records, edit.taskId));
    if (serverAnswers.some((answers) => isEqual(answers, signing.answers))) continue;
    throw new InvariantViolation(assertSignaturesMatchAnswers, { edit, signedAnswers: signing.answers, serverAnswers });
  }
}
