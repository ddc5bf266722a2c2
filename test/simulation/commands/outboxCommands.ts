import { mapValues } from 'es-toolkit';

import { discardOperation } from '../../../src/actions/discardOperation';
import { resolveConflicts, type ConflictChoice } from '../../../src/actions/resolveConflicts';
import { retryOperation } from '../../../src/actions/retryOperation';
import { listConflicts } from '../../../src/database/outbox/fieldEdits';
import { getRecordDetail, type RecordDetail } from '../../../src/database/outbox/getRecordDetail';
import { listUnsyncedOperations } from '../../../src/database/outbox/syncStates';
import { combineTexts } from '../../../src/domain/merge/combineTexts';
import { canDiscardOperation, type OutboxOperation } from '../../../src/domain/outbox';
import { endEdits, recordDeletion, recordEdits } from '../model/edits';
import { getEntityIdentity } from '../model/getEntityIdentity';
import { convertPhoneValue, getFieldName, getPartIdentity } from '../model/values';
import { selectItem } from '../selectItem';
import { abandonPart, getPartCode, getUsage, recordUsage } from './partCommands';
import type { Technician, TechnicianCommand } from './TechnicianCommand';

/** Giving up a note or a file that the app composed gives up the parts and answers that it reports. */
function endReportedEdits(technician: Technician, content: string): void {
  const { model, taskId } = technician;
  for (const { kind, key, field, value } of model.edits.filter((edit) => edit.taskId === taskId)) {
    if (kind === 'part' && content.includes(key.split(' ')[0])) abandonPart(technician, key);
    if (content.includes(`${field}:`) || content === value) endEdits(technician, key, [field]);
  }
}

function recordDiscard(technician: Technician, operation: OutboxOperation, detail: RecordDetail): void {
  const { entityType, operationType, rejection, taskId } = operation;
  const { edits, partLine, values } = detail;
  const identity = getEntityIdentity(technician.model, operation);
  const shownRecord = technician.findRecord(operation.entityId);

  if (entityType === 'completion') return endEdits(technician, identity.key, ['status']);
  if (partLine && rejection) return abandonPart(technician, getPartIdentity(taskId, getPartCode(partLine)).key);
  if (partLine) return recordUsage(technician, getPartCode(partLine), getUsage(partLine.pushedValues ?? undefined));
  if (values.text || values.file) endReportedEdits(technician, String(convertPhoneValue(values.text ?? values.file)));

  if (operationType === 'update')
    endEdits(
      technician,
      identity.key,
      edits.map(({ field }) => getFieldName(field)),
    );
  else endEdits(technician, identity.key);
  if (operationType === 'create' && shownRecord) recordDeletion(technician, shownRecord);
  const isRestored = operationType === 'delete' && entityType !== 'note' && rejection?.reason !== 'taskRemoved';
  if (isRestored) recordEdits(technician, identity, { exists: true });
}

export const OUTBOX_COMMANDS = {
  async resolveConflict(technician) {
    const { context, itemIndex, model, optionIndex } = technician;
    const edit = selectItem(await listConflicts(context.database), itemIndex);
    if (!edit) return;
    const { serverValue } = edit.conflict;
    const combinedValue = combineTexts(edit.field, serverValue, edit.localValue);
    const choice = selectItem<ConflictChoice>(['local', 'server', combinedValue ? 'both' : 'local'], optionIndex);
    await resolveConflicts(context, [{ edit, choice }]);

    const identity = getEntityIdentity(model, edit);
    const field = getFieldName(edit.field);
    if (edit.entityType === 'note') {
      if (choice !== 'local') endReportedEdits({ ...technician, taskId: edit.taskId }, String(edit.localValue));
    } else if (choice === 'server') {
      endEdits(technician, identity.key, [field]);
    } else {
      const value = convertPhoneValue(choice === 'both' ? combinedValue : edit.localValue);
      recordEdits(technician, { ...identity, values: { [field]: convertPhoneValue(serverValue) } }, { [field]: value });
    }
  },

  async retryOperation(technician) {
    const { context, itemIndex, model } = technician;
    const operations = await listUnsyncedOperations(context.database);
    const operation = selectItem(
      operations.filter(({ syncState }) => syncState === 'rejected'),
      itemIndex,
    );
    if (!operation) return;
    const { values } = await getRecordDetail(context.database, operation);
    await retryOperation(context, operation);
    // The rejected deletion shows the record as the colleague left it.
    if (operation.operationType === 'delete' && operation.rejection.reason === 'changedOnServer') {
      recordDeletion(technician, {
        ...getEntityIdentity(model, operation),
        values: mapValues(values, convertPhoneValue),
      });
    }
  },

  async discardOperation(technician) {
    const { context, itemIndex, taskId } = technician;
    const operations = await listUnsyncedOperations(context.database, taskId);
    const operation = selectItem(
      operations.filter(({ syncState }) => syncState !== 'conflict'),
      itemIndex,
    );
    if (!operation || !canDiscardOperation(operation)) return;
    const detail = await getRecordDetail(context.database, operation);
    // The model has one line for a code, and restoring a removed line after a new scan would make two.
    const isRescanned = technician.partLines.some(
      (line) => detail.partLine && getPartCode(line) === getPartCode(detail.partLine),
    );
    if (operation.operationType === 'delete' && isRescanned) return;
    await discardOperation(context, operation);
    recordDiscard(technician, operation, detail);
  },
} satisfies Record<string, TechnicianCommand>;
