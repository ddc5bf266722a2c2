import type { FieldDefinition, FieldValue } from './field';
import type { TaskId } from './task';
import type { Timestamp } from './time';

/** The entities that the phone creates on the server under an external id. */
export type CreatedEntityType = 'timeEntry' | 'note' | 'attachment' | 'worksheetRow';

/** The entities whose fields are updated through the three-way merge. */
export type EditableEntityType = 'task' | 'worksheet' | CreatedEntityType;

export type EntityType = EditableEntityType | 'partLine' | 'completion';

/** Identifies a local record. For `task` and `completion`, `entityId` equals `taskId`. */
export interface EntityReference<Type extends EntityType = EntityType> {
  entityType: Type;
  entityId: string;
  taskId: TaskId;
}

export type OperationType = 'create' | 'update' | 'delete';

/** Why an operation is not sent again until the technician retries it or edits its record. */
export type Rejection =
  /** Odoo refused it. `message` is in the user's language. */
  | { reason: 'server'; message: string }
  /** Odoo or a proxy refused a request body of `byteCount` bytes. */
  | { reason: 'tooLarge'; byteCount: number }
  /** The task was deleted, archived, reassigned or migrated. */
  | { reason: 'taskRemoved' }
  | { reason: 'taskCancelled' }
  /** The record to update no longer exists on the server. */
  | { reason: 'deletedOnServer' }
  /** Someone changed the record since the technician saw it. A retry proceeds against the changed record. */
  | { reason: 'changedOnServer' }
  /** Odoo answered with a dialog that only its own client can show. */
  | { reason: 'wizardRequired' }
  /** Odoo reported no error, but reading the result back did not show it. */
  | { reason: 'notConfirmed' }
  /** The file to upload is no longer on the phone. */
  | { reason: 'fileMissing' };

/** States that a record has changes to send. A record has at most one operation, and the row holds the payload. */
export interface OutboxOperation<Type extends EntityType = EntityType> extends EntityReference<Type> {
  id: number;
  operationType: OperationType;
  /** Incremented by every edit, so that an edit during a push is not acknowledged with it. */
  revision: number;
  /** The number of sends that may have committed. Above 0, the record may exist on the server. */
  attemptCount: number;
  /** The number of consecutive retryable failures, from which the backoff follows. */
  failureCount: number;
  nextAttemptAt: Timestamp | null;
  rejection: Rejection | null;
}

/** An unsynced change of one field. */
export interface FieldEdit extends EntityReference<EditableEntityType> {
  field: FieldDefinition;
  /** The value that the technician saw before the edit. */
  baseValue: FieldValue;
  localValue: FieldValue;
  /** Values that were sent without a response, so the server may hold any of them. */
  attemptedValues: FieldValue[];
  /** Set while the technician has to choose between `localValue` and the server's. */
  conflict: { serverValue: FieldValue } | null;
}

/** Derived from the outbox and the conflicts, never stored. */
export type SyncState = 'synced' | 'pending' | 'conflict' | 'rejected';

/** Returns a predicate that selects, and narrows, the references of `entityTypes`. */
export function hasEntityType<Type extends EntityType>(
  ...entityTypes: Type[]
): <Reference extends EntityReference>(reference: Reference) => reference is Reference & EntityReference<Type> {
  return <Reference extends EntityReference>(reference: Reference): reference is Reference & EntityReference<Type> =>
    entityTypes.some((entityType) => entityType === reference.entityType);
}

export const isCreatedEntity = hasEntityType('timeEntry', 'note', 'attachment', 'worksheetRow');

export const isAnswerEntity = hasEntityType('worksheet', 'worksheetRow');

export const isEditableEntity = hasEntityType('task', 'worksheet', 'timeEntry', 'note', 'attachment', 'worksheetRow');

export function isSameEntity(first: EntityReference, second: EntityReference): boolean {
  return first.entityType === second.entityType && first.entityId === second.entityId;
}

/** A deletion or a completion that may have committed cannot be undone. The next sync settles it. */
export function canDiscardOperation({ entityType, operationType, attemptCount, rejection }: OutboxOperation): boolean {
  const isIrreversible = entityType === 'completion' || operationType === 'delete';
  return !isIrreversible || attemptCount === 0 || rejection !== null;
}

export function isUpload({ entityType, operationType }: OutboxOperation): boolean {
  return entityType === 'attachment' && operationType === 'create';
}
