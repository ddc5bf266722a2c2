import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { RECORD_FIELDS } from '../../domain/recordFields';
import { createTaskId, type TaskId } from '../../domain/task';
import type { TimeEntryValues } from '../../domain/timeEntry';
import type { GatewayContext } from '../GatewayContext';
import { RejectedError } from '../OdooError';
import type { ServerTimeEntry } from '../OdooGateway';
import { searchRecords, type Domain } from '../orm/searchRecords';
import type { RecordCollection } from '../ServerRecord';
import { createNoteCollection, getMessageDomain } from './messages';
import { decodeTimesheet, formatTimesheetName } from './timesheets';

/** The format is the same in every language, so that the office can search for it and the app can read it back. */
const TIME_PREFIX = '[Time]';
const TIME_NOTE_PATTERN = /^\[Time\] (\d{4}-\d\d-\d\d), (\d+(?:\.\d+)?) h(?:: (.*))?$/s;

function formatTimeNote(entry: TimeEntryValues): string {
  const summary = `${TIME_PREFIX} ${entry.date}, ${entry.hours} h`;
  return entry.isTravel || entry.description ? `${summary}: ${formatTimesheetName(entry)}` : summary;
}

function parseTimeNote(text: unknown): TimeEntryValues | null {
  const [, date, hours, name = null] = TIME_NOTE_PATTERN.exec(String(text)) ?? [];
  return date ? decodeTimesheet({ date, unit_amount: Number(hours), name }) : null;
}

/** Stores each time entry as an internal note, for a task that cannot take a timesheet line. */
export function createTimeNoteCollection(context: GatewayContext): RecordCollection {
  const notes = createNoteCollection(context);
  return {
    createRecords: (records) =>
      notes.createRecords(
        records.map((record) => ({ ...record, values: { text: formatTimeNote(record.values as TimeEntryValues) } })),
      ),
    async openRecord(taskId, serverId) {
      const note = await notes.openRecord(taskId, serverId);
      const values = parseTimeNote(note?.values.text);
      if (!note || !values) return null;
      return {
        ...note,
        values,
        rewrittenFields: Object.values(RECORD_FIELDS.timeEntry),
        async updateRecord(changedValues) {
          const { text } = await note.updateRecord({ text: formatTimeNote({ ...values, ...changedValues }) });
          const storedValues = parseTimeNote(text);
          if (!storedValues) throw new RejectedError({ reason: 'notConfirmed' });
          return storedValues;
        },
      };
    },
  };
}

/** Lists the user's own time notes. */
export async function listTimeNotes(context: GatewayContext, taskIds: TaskId[]): Promise<ServerTimeEntry[]> {
  if (taskIds.length === 0) return [];
  const { userId, serverProfile } = context.account;
  const domain: Domain = [
    ...getMessageDomain(context, taskIds),
    ['create_uid', '=', userId],
    ['body', 'like', TIME_PREFIX],
  ];
  const messages = await searchRecords(
    context.client,
    { model: 'mail.message', domain, order: 'id' },
    z.object({ id: z.number(), res_id: z.number(), body: z.string() }),
  );
  return messages.flatMap((message) => {
    const values = parseTimeNote(convertHtmlToText(message.body));
    return values
      ? { ...values, serverId: message.id, taskId: createTaskId(serverProfile.taskModel, message.res_id) }
      : [];
  });
}
