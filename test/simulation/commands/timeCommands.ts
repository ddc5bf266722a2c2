import { format } from 'date-fns/format';
import { mapValues } from 'es-toolkit';

import { addTimeEntry } from '../../../src/actions/addTimeEntry';
import { correctTimeEntry } from '../../../src/actions/correctTimeEntry';
import { deleteTimeEntry } from '../../../src/actions/deleteTimeEntry';
import { startTimer } from '../../../src/actions/startTimer';
import { stopTimer, stopTimerAt } from '../../../src/actions/stopTimer';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { recordDeletion, recordEdits } from '../model/edits';
import { convertPhoneValue, createUniqueNumber, createUniqueText } from '../model/values';
import { selectItem } from '../selectItem';
import type { Technician, TechnicianCommand } from './TechnicianCommand';

/** Ends the model's timer. One that ran for less than a minute leaves no entry. */
export function recordTimerEnd(technician: Technician, endedAt = technician.context.clock.getTime()): void {
  const { model, userId } = technician;
  const timer = model.timers.get(userId);
  model.timers.delete(userId);
  if (!timer || endedAt - timer.startedAt < MINUTE_MS) return;
  const hours = Math.round((100 * (endedAt - timer.startedAt)) / HOUR_MS) / 100;
  recordEdits(technician, timer, { date: format(timer.startedAt, 'yyyy-MM-dd'), hours });
}

function selectEntry({ timeEntries, itemIndex }: Technician) {
  return selectItem(
    timeEntries.filter(({ isRunning }) => !isRunning),
    itemIndex,
  );
}

export const TIME_COMMANDS = {
  async addTime(technician) {
    const { context, model, newRecordId, optionIndex, taskId } = technician;
    const values = {
      date: format(context.clock.getTime(), 'yyyy-MM-dd'),
      hours: createUniqueNumber(model),
      description: createUniqueText(model),
      isTravel: optionIndex % 2 === 1,
    };
    if ((await addTimeEntry(context, taskId, values)).outcome !== 'saved') return;
    recordEdits(technician, { kind: 'timeEntry', key: newRecordId, taskId }, mapValues(values, convertPhoneValue));
  },

  async correctTime(technician) {
    const { context, findRecord, model, optionIndex } = technician;
    const entry = selectEntry(technician);
    if (!entry) return;
    const changes = selectItem(
      [{ hours: createUniqueNumber(model) }, { description: createUniqueText(model) }, { isTravel: !entry.isTravel }],
      optionIndex,
    );
    if ((await correctTimeEntry(context, entry, changes)).outcome !== 'saved') return;
    recordEdits(technician, findRecord(entry.id), mapValues(changes, convertPhoneValue));
  },

  async deleteTime(technician) {
    const entry = selectEntry(technician);
    if (!entry) return;
    await deleteTimeEntry(technician.context, entry);
    recordDeletion(technician, technician.findRecord(entry.id));
  },

  async startTimer(technician) {
    const { context, model, newRecordId, taskId, userId } = technician;
    const { outcome } = await startTimer(context, taskId);
    if (outcome === 'needsRealEnd' || model.timers.get(userId)?.taskId === taskId) return;
    recordTimerEnd(technician);
    model.timers.set(userId, { kind: 'timeEntry', key: newRecordId, taskId, startedAt: context.clock.getTime() });
  },

  async stopTimer(technician) {
    const result = await stopTimer(technician.context);
    if (result.outcome !== 'needsRealEnd') return recordTimerEnd(technician);
    const endedAt = result.timer.startedAt + 90 * MINUTE_MS;
    await stopTimerAt(technician.context, endedAt);
    recordTimerEnd(technician, endedAt);
  },
} satisfies Record<string, TechnicianCommand>;
