import type { StoredRecord } from '../orm/Model';
import { extractText } from './convertTaskValue';

/** Whether the app wrote `message` to record a time entry or a shift's working period. */
export function isTimeNote(message: StoredRecord): boolean {
  return /^<p>\[(Time|Worked|Shift)\]/.test(String(message.body));
}

/** Gives the notes that record a time entry the fields of a timesheet line. */
export function convertTimeNotes(messages: StoredRecord[]): StoredRecord[] {
  return messages.filter(isTimeNote).flatMap(({ id, body, create_uid }) => {
    const [, date, hours, name = '/'] = /^\[Time\] (\S+), (\S+) h(?:: (.*))?$/s.exec(extractText(body)) ?? [];
    return date ? { id, date, name, unit_amount: Number(hours), user_id: create_uid } : [];
  });
}
