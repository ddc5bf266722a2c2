import { addNote } from '../../../src/actions/addNote';
import { deleteNote } from '../../../src/actions/deleteNote';
import { reportIncompleteTask } from '../../../src/actions/reportIncompleteTask';
import { endEdits, recordDeletion, recordEdits } from '../model/edits';
import { createUniqueText } from '../model/values';
import { selectItem } from '../selectItem';
import type { TechnicianCommand } from './TechnicianCommand';
import { recordTimerEnd } from './timeCommands';

export const NOTE_COMMANDS = {
  async addNote(technician) {
    const { context, model, newRecordId, taskId } = technician;
    const text = createUniqueText(model);
    await addNote(context, taskId, text);
    recordEdits(technician, { kind: 'note', key: newRecordId, taskId }, { text });
  },

  async deleteNote(technician) {
    const { context, findRecord, itemIndex, notes } = technician;
    const note = selectItem(
      notes.filter(({ kind }) => kind === 'comment'),
      itemIndex,
    );
    if (note && (await deleteNote(context, note)).outcome === 'deleted')
      recordDeletion(technician, findRecord(note.id));
  },

  async reportIncomplete(technician) {
    const { context, findRecord, model, newRecordId, taskId, userId } = technician;
    const comment = createUniqueText(model);
    const { outcome } = await reportIncompleteTask(context, { taskId, reason: 'noAccess', comment });
    if (outcome === 'needsRealEnd') return;
    if (model.timers.get(userId)?.taskId === taskId) recordTimerEnd(technician);
    if (outcome !== 'reported') return;

    const reason = context.translate('notes:incomplete.reasons.noAccess');
    const text = `${context.translate('notes:incomplete.headline', { reason })} ${comment}`;
    recordEdits(technician, { kind: 'note', key: newRecordId, taskId }, { text });
    endEdits(technician, findRecord(taskId).key, ['status']);
  },
} satisfies Record<string, TechnicianCommand>;
