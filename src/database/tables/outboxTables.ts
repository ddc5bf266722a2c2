import type { Generated } from 'kysely';

import type { FieldDefinition, FieldValue } from '../../domain/field';
import type { EditableEntityType, EntityReference, OperationType, Rejection } from '../../domain/outbox';
import type { Timestamp } from '../../domain/time';
import type { Json } from './columnTypes';

interface FieldReferenceRow extends EntityReference<EditableEntityType> {
  fieldKey: string;
  field: Json<FieldDefinition>;
}

export interface OutboxTables {
  outboxOperation: EntityReference & {
    id: Generated<number>;
    operationType: OperationType;
    revision: Generated<number>;
    attemptCount: Generated<number>;
    failureCount: Generated<number>;
    nextAttemptAt: Timestamp | null;
    rejection: Json<Rejection> | null;
  };
  fieldEdit: FieldReferenceRow & {
    baseValue: Json<FieldValue>;
    localValue: Json<FieldValue>;
    attemptedValues: Json<FieldValue[]>;
    /** SQL `NULL` without a conflict. */
    conflictingValue: Json<FieldValue> | null;
  };
  /** Writes that got no response and were never seen on the server, so they can still commit. */
  unansweredWrite: FieldReferenceRow & { attemptedValues: Json<FieldValue[]>; confirmedValue: Json<FieldValue> };
  /** Creates that got no response, so they can still commit. `deletedAt` is set once the record is deleted. */
  unansweredCreate: { entityId: string; taskId: string; deletedAt: Timestamp | null };
}
