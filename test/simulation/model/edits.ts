import { mapValues } from 'es-toolkit';

import type { RecordIdentity, RecordState, ReferenceModel, Values } from './ReferenceModel';

interface Author {
  model: ReferenceModel;
  userId: number;
}

/** Records that the technician gave up their values for `fields`, or for every field, of the record with `key`. */
export function endEdits({ model, userId }: Author, key: string, fields?: string[]): void {
  for (const edit of model.edits) {
    const isAffected = edit.userId === userId && edit.key === key && (fields?.includes(edit.field) ?? true);
    if (isAffected && edit.endedAt === Infinity) edit.endedAt = model.getNextSequence();
  }
}

/** Records that the technician saved `values`. `record.values` are those that the screen showed. */
export function recordEdits(author: Author, record: RecordIdentity & { values?: Values }, values: Values): void {
  const { model, userId } = author;
  const { kind, key, taskId } = record;
  endEdits(author, key, Object.keys(values));
  for (const [field, value] of Object.entries(values)) {
    const replacedValue = record.values?.[field];
    const savedAt = model.getNextSequence();
    model.edits.push({ kind, key, taskId, userId, field, value, replacedValue, savedAt, endedAt: Infinity });
  }
}

export function recordDeletion(author: Author, record: RecordState): void {
  recordEdits(
    author,
    record,
    mapValues(record.values, () => undefined),
  );
}
