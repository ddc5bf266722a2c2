import { z } from 'zod';

import type { FieldValue, FieldValues } from '../../domain/field';
import { createTaskId, type TaskId } from '../../domain/task';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordIds } from '../getTaskRecordId';
import { RejectedError } from '../OdooError';
import type { FieldServiceAdapter } from '../OdooGateway';
import type { Specification } from '../orm/searchRecords';
import { formatDatetime, optionalHtml } from '../orm/valueSchemas';
import { writeRecord } from '../orm/writeRecord';
import type { UpdatableRecord } from '../ServerRecord';
import { getActivityKey, OPEN_ACTIVITY_STATE, searchChecklists } from './checklistTemplates';
import { ORDER_MODEL } from './orders';

const UPDATE_ROW_COMMAND = 1;

const ANSWERS_SPECIFICATION: Specification = { resolution: {}, order_activity_ids: { fields: { state: {} } } };
const answersSchema = z.object({
  id: z.number(),
  resolution: optionalHtml,
  order_activity_ids: z.array(z.object({ id: z.number(), state: z.string() })).default([]),
});

type OrderAnswers = z.infer<typeof answersSchema>;

/** Sync asks once for each template, which here is each order. Calls that are made together share one request. */
export function createWorksheetLister(context: GatewayContext): FieldServiceAdapter['listWorksheets'] {
  const queuedTaskIds: TaskId[] = [];
  let nextRequest: Promise<OrderAnswers[]> | null = null;

  function sendQueuedRequest(): Promise<OrderAnswers[]> {
    nextRequest = null;
    return readAnswers(context, queuedTaskIds.splice(0));
  }

  return async (_template, taskIds) => {
    if (taskIds.length === 0) return [];
    queuedTaskIds.push(...taskIds);
    nextRequest ??= Promise.resolve().then(sendQueuedRequest);
    const orders = await nextRequest;
    const orderIds = getTaskRecordIds(context, taskIds);
    return orders
      .filter((order) => orderIds.includes(order.id))
      .map((order) => ({ taskId: createTaskId(ORDER_MODEL, order.id), values: decodeAnswers(order), rows: [] }));
  };
}

export async function openWorksheet(context: GatewayContext, taskId: TaskId): Promise<UpdatableRecord> {
  const [order] = await readAnswers(context, [taskId]);
  if (!order) throw new RejectedError({ reason: 'taskRemoved' });
  return {
    serverId: order.id,
    values: decodeAnswers(order),
    async updateRecord(changedValues) {
      const values = encodeAnswers(context, order, changedValues);
      const specification = order.order_activity_ids.length > 0 ? ANSWERS_SPECIFICATION : { resolution: {} };
      const write = { model: ORDER_MODEL, serverId: order.id, values, specification };
      return decodeAnswers(await writeRecord(context.client, write, answersSchema));
    },
  };
}

function readAnswers(context: GatewayContext, taskIds: TaskId[]): Promise<OrderAnswers[]> {
  return searchChecklists(context, taskIds, ANSWERS_SPECIFICATION, answersSchema);
}

function decodeAnswers({ resolution, order_activity_ids: activities }: OrderAnswers): FieldValues {
  const values: FieldValues = { resolution };
  for (const { id, state } of activities) values[getActivityKey(id)] = state === OPEN_ACTIVITY_STATE ? null : state;
  return values;
}

function encodeAnswers(
  context: GatewayContext,
  order: OrderAnswers,
  changedValues: FieldValues,
): Record<string, unknown> {
  const { resolution, ...states } = changedValues;
  const commands = order.order_activity_ids.flatMap(({ id }) => {
    const state = states[getActivityKey(id)];
    return state === undefined ? [] : [[UPDATE_ROW_COMMAND, id, encodeActivity(context, state)]];
  });
  // The office removed an activity after the template was read. A retry sends that answer as a note.
  if (commands.length < Object.keys(states).length) throw new RejectedError({ reason: 'changedOnServer' });
  return {
    ...(resolution !== undefined && { resolution: resolution ?? false }),
    ...(commands.length > 0 && { order_activity_ids: commands }),
  };
}

/** Writes what the activity's buttons write. Unlike them, one write commits every answer together and can undo one. */
function encodeActivity({ account, clock }: GatewayContext, state: FieldValue): Record<string, unknown> {
  const isDone = state === 'done';
  return {
    state: state ?? OPEN_ACTIVITY_STATE,
    completed: isDone,
    completed_by: isDone && account.userId,
    completed_on: isDone && formatDatetime(clock.getTime()),
  };
}
