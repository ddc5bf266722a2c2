import { findKey } from 'es-toolkit';
import { z } from 'zod';

import { getLocalDate } from '../../domain/localDate';
import type { Task } from '../../domain/task';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import type { OdooClient } from '../client/OdooClient';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from '../client/rpcErrors';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId } from '../getTaskRecordId';
import { RejectedError } from '../OdooError';
import { callMethod } from '../orm/callMethod';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { formatDatetime } from '../orm/valueSchemas';
import { writeRecord } from '../orm/writeRecord';
import { SHIFT_MODEL } from './shifts';
import type { WorkingPeriod } from './workingPeriod';

const MODEL = 'account.analytic.line';

/** `create_date` is the start of the action's transaction, which is earlier than the end that it sets on the shift. */
const MAX_ACTION_DURATION_MS = MINUTE_MS;

/** The name of a timesheet line's link to its shift is not documented, so it is found by its relation. */
async function findShiftField(client: OdooClient): Promise<string | undefined> {
  const call = { model: MODEL, method: 'fields_get', kwargs: { attributes: ['type', 'relation', 'store'] } };
  const request = callMethod(client, call, z.record(z.string(), z.looseObject({})));
  const fields = (await catchExceptions(MODEL_UNAVAILABLE_ERRORS, request)) ?? {};
  return findKey(
    fields,
    ({ type, relation, store }) => type === 'many2one' && relation === SHIFT_MODEL && store === true,
  );
}

/** If the completion action created timesheet lines for the technician, makes them add up to `period.hours`. */
export async function correctGeneratedTimesheets(
  context: GatewayContext,
  task: Task,
  { completedAt, period }: { completedAt: Timestamp; period: WorkingPeriod },
): Promise<void> {
  const { client, account } = context;
  const shiftField = await findShiftField(client);
  if (!shiftField) return;
  const domain: Domain = [
    [shiftField, '=', getTaskRecordId(context, task.id)],
    ['user_id', '=', account.userId],
    ['create_date', '>=', formatDatetime(completedAt - MAX_ACTION_DURATION_MS)],
    ['create_date', '<=', formatDatetime(completedAt + MAX_ACTION_DURATION_MS)],
  ];
  const request = searchRecords(client, { model: MODEL, domain, order: 'id' }, z.object({ id: z.number() }));
  const lines = (await catchExceptions(MODEL_UNAVAILABLE_ERRORS, request)) ?? [];

  for (const [index, line] of lines.entries()) {
    const values = { date: getLocalDate(period.start), unit_amount: index === 0 ? period.hours : 0 };
    const write = { model: MODEL, serverId: line.id, values, specification: { unit_amount: {} } };
    const storedLine = await writeRecord(client, write, z.object({ unit_amount: z.number() }));
    if (storedLine.unit_amount !== values.unit_amount) throw new RejectedError({ reason: 'notConfirmed' });
  }
}
