import type { Database } from '../../database/Database';
import { listFieldEdits } from '../../database/outbox/fieldEdits';
import { getLocalRecord } from '../../database/outbox/localRecords';
import type { FieldDefinition, FieldValues } from '../../domain/field';
import { mergeField } from '../../domain/merge/mergeField';
import type { CreatedEntityType, EntityReference } from '../../domain/outbox';

/** Whether one of `fields` has a colleague's value in `serverValues`, which a deletion would destroy. */
export async function hasUnseenChange(
  database: Database,
  reference: EntityReference<CreatedEntityType>,
  fields: FieldDefinition[],
  serverValues: FieldValues,
): Promise<boolean> {
  const { values } = await getLocalRecord(database, reference);
  const edits = await listFieldEdits(database, reference);
  return fields.some((field) => {
    const localValue = values[field.key] ?? null;
    const uneditedVersions = { field, baseValue: localValue, localValue, attemptedValues: [] };
    const versions = edits.find((edit) => edit.field.key === field.key) ?? uneditedVersions;
    return mergeField(versions, serverValues[field.key] ?? null) === 'conflict';
  });
}
