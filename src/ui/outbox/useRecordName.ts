import { compact } from 'es-toolkit';

import { getRecordDetail, type RecordDetail } from '../../database/outbox/getRecordDetail';
import type { FieldDefinition, FieldValues } from '../../domain/field';
import { formatFieldValue } from '../../domain/formatFieldValue';
import type { EntityReference } from '../../domain/outbox';
import { getPartLineName } from '../../domain/partLine';
import { RECORD_FIELDS } from '../../domain/recordFields';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { formatFieldLabel } from './formatFieldLabel';

/** Names a record for the technician: its kind as `title`, and what sets it apart as `summary`. */
export function useRecordName(reference: EntityReference): { title: string; summary: string } {
  const { entityType, entityId } = reference;
  const services = useServices();
  const formatter = useFormatter();
  const { data: detail } = useDatabaseQuery(['getRecordDetail', entityType, entityId], (database) =>
    getRecordDetail(database, reference),
  );

  function formatValues(fields: FieldDefinition[], values: FieldValues): string {
    return compact(fields.map((field) => formatFieldValue(field, values[field.key] ?? null, services))).join(' · ');
  }

  function formatSummary({ values, edits, partLine }: RecordDetail): string {
    const { timeEntry, note, attachment } = RECORD_FIELDS;
    if (partLine?.kind === 'equipment') return getPartLineName(partLine);
    if (partLine) return `${formatter.formatNumber(partLine.quantity)} × ${getPartLineName(partLine)}`;
    if (entityType === 'timeEntry')
      return formatValues([timeEntry.hours, timeEntry.date, timeEntry.description], values);
    if (entityType === 'note') return formatValues([note.text], values);
    if (entityType === 'attachment') return formatValues([attachment.caption], values);
    return edits.map((edit) => formatFieldLabel(edit, services.translate)).join(', ');
  }

  const kind = detail?.partLine?.kind === 'equipment' ? 'equipment' : (detail?.attachmentKind ?? entityType);
  return { title: services.translate(`outbox:record.${kind}`), summary: detail ? formatSummary(detail) : '' };
}
