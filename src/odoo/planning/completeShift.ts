import { z } from 'zod';

import type { Task } from '../../domain/task';
import type { TimeEntry } from '../../domain/timeEntry';
import { computeJsonHash } from '../computeJsonHash';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId } from '../getTaskRecordId';
import { createNoteCollection } from '../models/messages';
import { RejectedError } from '../OdooError';
import { callAction } from '../orm/callAction';
import { findCreatedRecord } from '../orm/loadRecords';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import { allowEmpty, datetime, formatDatetime } from '../orm/valueSchemas';
import { writeRecord } from '../orm/writeRecord';
import { correctGeneratedTimesheets } from './correctGeneratedTimesheets';
import { readTasks, SHIFT_MODEL } from './shifts';
import { formatPeriod, getWorkingPeriod, parsePeriod, type WorkingPeriod } from './workingPeriod';

const PERIOD_SPECIFICATION = {
  start_datetime: {},
  end_datetime: {},
  allocated_hours: {},
  write_uid: {},
  write_date: {},
};
const shiftPeriodSchema = z
  .object({
    start_datetime: allowEmpty(datetime),
    end_datetime: allowEmpty(datetime),
    allocated_hours: z.number(),
    write_uid: allowEmpty(z.number()),
    write_date: datetime,
  })
  .transform((shift) => ({
    start: shift.start_datetime ?? shift.write_date,
    end: shift.end_datetime ?? shift.write_date,
    hours: shift.allocated_hours,
    lastWriterId: shift.write_uid,
  }));

/**
 * Completes the shift and leaves the real working times on it. Odoo's action sets them from the time of the call,
 * which here is the time of the sync, and bills them. Every step is safe to repeat.
 */
export async function completeShift(context: GatewayContext, task: Task, timeEntries: TimeEntry[]): Promise<void> {
  let shiftPeriod = await readPeriod(context, task);
  const period = await recordWorkingPeriod(context, task, timeEntries, shiftPeriod);

  if (task.status !== 'done') {
    // If the technician may not write the times, this fails before the action has billed wrong ones.
    await writePeriod(context, task, period);
    // The action would publish again a shift that the office has withdrawn during the requests above.
    const [currentTask] = await readTasks(context, [task.id]);
    if (!currentTask || currentTask.removalReason) throw new RejectedError({ reason: 'taskRemoved' });
    const call = { model: SHIFT_MODEL, method: 'action_complete', args: [[getTaskRecordId(context, task.id)]] };
    await callAction(context.client, call, async () => (await readTasks(context, [task.id]))[0]?.status === 'done');
    shiftPeriod = await readPeriod(context, task);
  }
  if (formatPeriod(shiftPeriod) === formatPeriod(period)) return;

  if (shiftPeriod.lastWriterId !== context.account.userId) await requireConfirmation(context, task, shiftPeriod);
  await correctGeneratedTimesheets(context, task, { completedAt: shiftPeriod.end, period });
  await writePeriod(context, task, period);
}

async function readPeriod(context: GatewayContext, task: Task): Promise<z.infer<typeof shiftPeriodSchema>> {
  const [period] = await searchNestedRecords(
    context.client,
    {
      model: SHIFT_MODEL,
      domain: [['id', '=', getTaskRecordId(context, task.id)]],
      specification: PERIOD_SPECIFICATION,
    },
    shiftPeriodSchema,
  );
  if (!period) throw new RejectedError({ reason: 'taskRemoved' });
  return period;
}

async function writePeriod(context: GatewayContext, task: Task, period: WorkingPeriod): Promise<void> {
  const values = {
    start_datetime: formatDatetime(period.start),
    end_datetime: formatDatetime(period.end),
    allocated_hours: period.hours,
  };
  const serverId = getTaskRecordId(context, task.id);
  const write = { model: SHIFT_MODEL, serverId, values, specification: PERIOD_SPECIFICATION };
  const storedPeriod = await writeRecord(context.client, write, shiftPeriodSchema);
  if (formatPeriod(storedPeriod) !== formatPeriod(period)) throw new RejectedError({ reason: 'notConfirmed' });
}

function getNoteId(context: GatewayContext, task: Task, key: unknown): Promise<string> {
  return computeJsonHash(context, [task.id, context.account.userId, key]);
}

/**
 * Puts the period in a note and returns the note's. A repeated call thus gets the period of the first one, which
 * may rest on planned times that the action has overwritten since.
 */
async function recordWorkingPeriod(
  context: GatewayContext,
  task: Task,
  timeEntries: TimeEntry[],
  plannedPeriod: WorkingPeriod,
): Promise<WorkingPeriod> {
  const period = getWorkingPeriod(timeEntries, plannedPeriod);
  const notes = createNoteCollection(context);
  const id = await getNoteId(
    context,
    task,
    timeEntries.map(({ date, hours }) => [date, hours]),
  );
  const text = `[Worked] ${formatPeriod(period)}`;
  const [serverId = 0] = await notes.createRecords([{ id, task, values: { text } }]);
  if (task.status !== 'done') return period;
  return parsePeriod(String((await notes.openRecord(task.id, serverId))?.values.text)) ?? period;
}

/** A colleague may have set these times. The first call keeps them in a note and rejects; a retry then proceeds. */
async function requireConfirmation(context: GatewayContext, task: Task, shiftPeriod: WorkingPeriod): Promise<void> {
  const text = `[Shift] ${formatPeriod(shiftPeriod)}`;
  const id = await getNoteId(context, task, text);
  if (await findCreatedRecord(context.client, id)) return;
  await createNoteCollection(context).createRecords([{ id, task, values: { text } }]);
  throw new RejectedError({ reason: 'changedOnServer' });
}
