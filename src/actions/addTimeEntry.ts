import { insertTimeEntry } from '../database/timeEntries';
import type { TaskId } from '../domain/task';
import { areHoursValid, type TimeEntryValues } from '../domain/timeEntry';
import type { ActionContext } from './ActionContext';

export async function addTimeEntry(
  { database, crypto }: ActionContext,
  taskId: TaskId,
  values: TimeEntryValues,
): Promise<{ outcome: 'saved' | 'invalidHours' }> {
  if (!areHoursValid(values.hours)) return { outcome: 'invalidHours' };
  const entry = { ...values, id: crypto.createUuid(), taskId, startedAt: null, isRunning: false };
  await database.transaction().execute((transaction) => insertTimeEntry(transaction, entry));
  return { outcome: 'saved' };
}
