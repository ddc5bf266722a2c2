import { z } from 'zod';

import { RECORD_FIELDS } from '../../domain/recordFields';
import { createTaskId, type TaskId } from '../../domain/task';
import type { TimeEntryValues } from '../../domain/timeEntry';
import { parseResponseValue } from '../client/parseResponseValue';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import type { ServerTimeEntry } from '../OdooGateway';
import { createRecordCollection } from '../orm/createRecordCollection';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { optionalText, reference } from '../orm/valueSchemas';
import type { RecordCollection } from '../ServerRecord';

const MODEL = 'account.analytic.line';

/** A timesheet has no field for travel. The prefix is the same in every language, so the office can filter on it. */
const TRAVEL_PREFIX = '[Travel]';
/** Odoo's own placeholder for a timesheet without a description. */
const EMPTY_NAME = '/';

const timesheetSchema = z.object({ id: z.number(), date: z.iso.date(), unit_amount: z.number(), name: optionalText });

export function decodeTimesheet({
  date,
  unit_amount: hours,
  name,
}: Omit<z.infer<typeof timesheetSchema>, 'id'>): TimeEntryValues {
  if (name?.startsWith(TRAVEL_PREFIX)) {
    return { date, hours, isTravel: true, description: name.slice(TRAVEL_PREFIX.length).trimStart() || null };
  }
  return { date, hours, isTravel: false, description: name === EMPTY_NAME ? null : name };
}

export function formatTimesheetName({ isTravel, description }: TimeEntryValues): string {
  if (isTravel) return description ? `${TRAVEL_PREFIX} ${description}` : TRAVEL_PREFIX;
  return description || EMPTY_NAME;
}

function getTimesheetDomain(context: GatewayContext, taskField: string, taskIds: TaskId[]): Domain {
  return [
    [taskField, 'in', getTaskRecordIds(context, taskIds)],
    ['user_id', '=', context.account.userId],
  ];
}

/** `taskField` is the timesheet's many2one to the task model. */
export function createTimesheetCollection(context: GatewayContext, taskField: string): RecordCollection {
  return createRecordCollection(context.client, {
    model: MODEL,
    recordSchema: timesheetSchema,
    decodeValues: decodeTimesheet,
    encodeValues({ changedValues, values }) {
      const entry = values as TimeEntryValues;
      return {
        ...('date' in changedValues && { date: entry.date }),
        ...('hours' in changedValues && { unit_amount: entry.hours }),
        ...(('description' in changedValues || 'isTravel' in changedValues) && { name: formatTimesheetName(entry) }),
      };
    },
    rewrittenFields: [RECORD_FIELDS.timeEntry.description, RECORD_FIELDS.timeEntry.isTravel],
    getCreationCells: (task) => ({
      [`${taskField}/.id`]: getTaskRecordId(context, task.id),
      'project_id/.id': task.projectId ?? false,
    }),
    getTaskDomain: (taskId) => getTimesheetDomain(context, taskField, [taskId]),
  });
}

export async function listTimesheets(
  context: GatewayContext,
  taskField: string,
  taskIds: TaskId[],
): Promise<ServerTimeEntry[]> {
  if (taskIds.length === 0) return [];
  const { serverProfile } = context.account;
  const domain = getTimesheetDomain(context, taskField, taskIds);
  const search = { model: MODEL, domain, order: 'id', extraFields: [taskField] };
  const timesheets = await searchRecords(context.client, search, timesheetSchema.loose());
  return timesheets.map((timesheet) => ({
    ...decodeTimesheet(timesheet),
    serverId: timesheet.id,
    taskId: createTaskId(serverProfile.taskModel, parseResponseValue(reference, timesheet[taskField]).id),
  }));
}
