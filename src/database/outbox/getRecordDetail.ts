import type { AttachmentKind } from '../../domain/attachment';
import type { FieldValues } from '../../domain/field';
import { type EntityReference, type FieldEdit, isEditableEntity } from '../../domain/outbox';
import type { PartLine } from '../../domain/partLine';
import type { Database } from '../Database';
import { findPartLine } from '../partLines';
import { listFieldEdits } from './fieldEdits';
import { findLocalRecord } from './localRecords';

/** What a screen needs to name a record. The members that do not apply to its entity type are empty. */
export interface RecordDetail {
  values: FieldValues;
  edits: FieldEdit[];
  attachmentKind: AttachmentKind | null;
  partLine: PartLine | null;
}

async function findAttachmentKind(database: Database, attachmentId: string): Promise<AttachmentKind | null> {
  const row = await database.selectFrom('attachment').select('kind').where('id', '=', attachmentId).executeTakeFirst();
  return row?.kind ?? null;
}

export async function getRecordDetail(database: Database, reference: EntityReference): Promise<RecordDetail> {
  const { entityType, entityId } = reference;
  const record = isEditableEntity(reference) ? await findLocalRecord(database, reference) : null;
  return {
    values: record?.values ?? {},
    edits: isEditableEntity(reference) ? await listFieldEdits(database, reference) : [],
    attachmentKind: entityType === 'attachment' ? await findAttachmentKind(database, entityId) : null,
    partLine: entityType === 'partLine' ? await findPartLine(database, entityId) : null,
  };
}
