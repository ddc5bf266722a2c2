import { editRecord } from '../database/outbox/editRecord';
import { getTimeEntryReference, restoreTimeEntry } from '../database/timeEntries';
import { RECORD_FIELDS } from '../domain/recordFields';
import { areHoursValid, type TimeEntry, type TimeEntryValues } from '../domain/timeEntry';
import type { ActionContext } from './ActionContext';

/** `entry` is the stopped entry as the screen showed it when the edit began. */
export async function correctTimeEntry(
  { database }: ActionContext,
  entry: TimeEntry,
  changes: Partial<TimeEntryValues>,
): Promise<{ outcome: 'saved' | 'invalidHours' }> {
  if (entry.isRunning) throw new RangeError(`time entry ${entry.id} is running and cannot be corrected`);
  const values = { ...entry, ...changes };
  if (!areHoursValid(values.hours)) return { outcome: 'invalidHours' };

  await database.transaction().execute(async (transaction) => {
    // If the office deleted the entry during the edit, the push reports that and the technician decides.
    await restoreTimeEntry(transaction, entry);
    for (const key of ['date', 'hours', 'description', 'isTravel'] as const) {
      const change = { field: RECORD_FIELDS.timeEntry[key], baseValue: entry[key], localValue: values[key] };
      await editRecord(transaction, getTimeEntryReference(entry), change);
    }
  });
  return { outcome: 'saved' };
}
