import { areValuesEquivalent } from '../../domain/merge/areValuesEquivalent';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId } from '../getTaskRecordId';
import { RejectedError } from '../OdooError';
import type { ServerWorksheet } from '../OdooGateway';
import { findCreatedRecord } from '../orm/loadRecords';

export type WorksheetRecord = ServerWorksheet & { serverId: number };

/** Every phone derives the same id, so two technicians create one record. */
export function getWorksheetCreationId(template: WorksheetTemplate, taskRecordId: number): string {
  return `worksheet_${template.id}_${taskRecordId}`;
}

/**
 * A task gets a second answer record when the office starts the worksheet before a phone's create commits.
 * Deletes `surplus` if a phone created it and it has no answer that the task's `oldest` record lacks.
 */
export async function deleteSurplusWorksheet(
  context: GatewayContext,
  template: WorksheetTemplate,
  { oldest, surplus }: { oldest: WorksheetRecord; surplus: WorksheetRecord },
): Promise<void> {
  const hasOwnAnswer = listTemplateFields(template).some((field) => {
    const knownValues = [null, field.defaultValue, oldest.values[field.key] ?? null];
    const value = surplus.values[field.key] ?? null;
    return field.isWritable && !knownValues.some((knownValue) => areValuesEquivalent(field, knownValue, value));
  });
  if (hasOwnAnswer || surplus.rows.length > 0) return;

  const creationId = getWorksheetCreationId(template, getTaskRecordId(context, surplus.taskId));
  try {
    const createdRecord = await findCreatedRecord(context.client, creationId);
    if (createdRecord?.serverId === surplus.serverId) await createdRecord.deleteUnlessEdited();
  } catch (error) {
    // A technician who may not delete it still needs the answers.
    if (!(error instanceof RejectedError)) throw error;
  }
}
