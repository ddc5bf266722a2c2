import { type FieldEdit, isSameEntity, type OutboxOperation } from './outbox';
import type { Signature } from './worksheet/worksheet';

/** Everything unsynced of one task. */
export interface TaskOutbox {
  operations: OutboxOperation[];
  edits: FieldEdit[];
  signature: Signature | null;
}

/** Whether `edit` writes `signature` to the task or to its worksheet. */
export function isSignatureEdit(signature: Signature | null, edit: FieldEdit): boolean {
  if (!signature || edit.localValue === null) return false;
  if (edit.entityType === 'task') return edit.field.key === 'signature';
  return edit.entityId === signature.worksheetId && edit.field.key === signature.fieldKey;
}

export function hasUnsyncedAnswers({ operations, edits, signature }: TaskOutbox): boolean {
  return (
    operations.some((operation) => operation.entityType === 'worksheetRow') ||
    edits.some((edit) => edit.entityType === 'worksheet' && !isSignatureEdit(signature, edit))
  );
}

/**
 * Whether `operation` waits for the technician or for another operation. A signature waits for the answers that it
 * covers, and a completion waits for everything but attachments.
 */
export function isOperationBlocked(outbox: TaskOutbox, operation: OutboxOperation): boolean {
  if (operation.rejection) return true;
  if (operation.entityType === 'completion') {
    return outbox.operations.some(({ entityType }) => entityType !== 'completion' && entityType !== 'attachment');
  }
  if (operation.operationType !== 'update' || operation.entityType === 'partLine') return false;

  return outbox.edits
    .filter((edit) => isSameEntity(edit, operation))
    .every((edit) => edit.conflict !== null || (isSignatureEdit(outbox.signature, edit) && hasUnsyncedAnswers(outbox)));
}
