import type { TaskId } from '../../../src/domain/task';
import type { World } from '../world/World';
import { readServerRecords } from './readServerRecords';
import type { Commit, LoggedRequest, ReferenceModel, Sequence, Value } from './ReferenceModel';
import { getTaskIdentity } from './values';

interface FieldReference {
  key: string;
  field: string;
}

/** A commit that changed one field. */
export interface Change extends Pick<Commit, 'committedAt' | 'request'> {
  previousValue: Value;
  value: Value;
}

/** Adds the server's current records to the model, as the result of `request` or of a write by the dispatcher. */
export function recordCommit(world: World, request: LoggedRequest | null): void {
  const { model } = world;
  const records = readServerRecords(world);
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  model.commits.push({ committedAt: model.getNextSequence(), request, records, recordsByKey });
}

export function getServerValue(commit: Commit, { key, field }: FieldReference): Value {
  return commit.recordsByKey.get(key)?.values[field];
}

/** Lists the states that the server had from `start` to `end`, beginning with the one that was current at `start`. */
export function listCommitsBetween({ commits }: ReferenceModel, start: Sequence, end = Infinity): Commit[] {
  const startIndex = commits.findLastIndex(({ committedAt }) => committedAt < start);
  return commits.slice(startIndex).filter(({ committedAt }) => committedAt <= end);
}

/** OCA keeps the status in the stage, so a completion replaces whichever open stage the order had. */
export function isCompletionStage({ value }: Change): boolean {
  return value === 'Completed';
}

export function listChanges({ commits }: ReferenceModel, reference: FieldReference): Change[] {
  const changes: Change[] = [];
  let previousValue: Value;
  for (const commit of commits) {
    const { committedAt, request } = commit;
    const value = getServerValue(commit, reference);
    if (value !== previousValue) changes.push({ committedAt, request, previousValue, value });
    previousValue = value;
  }
  return changes;
}

/** Whether the dispatcher has edited or replaced the template of `taskId`. */
export function hasTemplateChanged(model: ReferenceModel, taskId: TaskId): boolean {
  return listChanges(model, { ...getTaskIdentity('task', taskId), field: 'templateFields' }).length > 1;
}
