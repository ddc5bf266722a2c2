import { partition } from 'es-toolkit';

import type { TaskId } from '../../domain/task';
import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import { hasField, type GatewayContext } from '../GatewayContext';
import { createTimeNoteCollection, listTimeNotes } from '../models/timeNotes';
import { createTimesheetCollection, listTimesheets } from '../models/timesheets';
import { RejectedError } from '../OdooError';
import type { ServerTimeEntry } from '../OdooGateway';
import { findCreatedRecord } from '../orm/loadRecords';
import type { NewRecord, RecordCollection } from '../ServerRecord';

export const TIMESHEET_ORDER_FIELD = 'fsm_order_id';

function hasTimesheets(context: GatewayContext): boolean {
  return hasField(context, 'account.analytic.line', TIMESHEET_ORDER_FIELD);
}

/** A timesheet line needs `fieldservice_timesheet` and an order with a project. Any other entry becomes a note. */
export function createTimeEntryCollection(context: GatewayContext): RecordCollection {
  const timeNotes = createTimeNoteCollection(context);
  if (!hasTimesheets(context)) return timeNotes;
  const timesheets = createTimesheetCollection(context, TIMESHEET_ORDER_FIELD);

  async function createByRoute(records: NewRecord[]): Promise<number[]> {
    const [noteRecords, timesheetRecords] = partition(records, ({ task }) => task.projectId === null);
    const timesheetIds = await timesheets.createRecords(timesheetRecords);
    const noteIds = await timeNotes.createRecords(noteRecords);
    return records.flatMap(({ task }) => (task.projectId === null ? noteIds : timesheetIds).splice(0, 1));
  }

  return {
    async createRecords(records) {
      try {
        return await createByRoute(records);
      } catch (error) {
        // If the order's project changed after an unanswered attempt, the external id belongs to the other model.
        const [record] = records;
        const isSingleRejection = record && records.length === 1 && error instanceof RejectedError;
        const createdRecord = isSingleRejection ? await findCreatedRecord(context.client, record.id) : null;
        if (!createdRecord) throw error;
        return [createdRecord.serverId];
      }
    },
    async openRecord(taskId, serverId) {
      const isNote = (await listTimeNotes(context, [taskId])).some((entry) => entry.serverId === serverId);
      return (isNote ? timeNotes : timesheets).openRecord(taskId, serverId);
    },
  };
}

export async function listTimeEntries(context: GatewayContext, taskIds: TaskId[]): Promise<ServerTimeEntry[]> {
  const [timesheets, timeNotes] = await Promise.all([
    hasTimesheets(context)
      ? catchExceptions([ACCESS_ERROR], listTimesheets(context, TIMESHEET_ORDER_FIELD, taskIds))
      : [],
    listTimeNotes(context, taskIds),
  ]);
  return [...(timesheets ?? []), ...timeNotes];
}
