import { compact } from 'es-toolkit';
import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { RECORD_FIELDS } from '../../domain/recordFields';
import { createTaskId, type Task, type TaskId } from '../../domain/task';
import type { TimeRange } from '../../domain/time';
import { findProbedField, hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import type { TaskListing } from '../OdooGateway';
import { callAction } from '../orm/callAction';
import { openMappedRecord } from '../orm/openMappedRecord';
import { decodeRecords } from '../orm/recordCodec';
import { createSpecification, type FieldMapping, type RecordMapping } from '../orm/RecordMapping';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import { searchRecords, type Domain, type Specification } from '../orm/searchRecords';
import {
  allowEmpty,
  datetime,
  formatDatetime,
  NAME_SPECIFICATION,
  namedRecord,
  optionalText,
} from '../orm/valueSchemas';
import type { ServerRecord } from '../ServerRecord';
import { readLocationCustomers, readLocations, type Locations } from './locations';

export const ORDER_MODEL = 'fsm.order';

export interface OrderContext extends GatewayContext {
  findCancelledStageId(): Promise<number | null>;
}

const orderSchema = z.looseObject({
  id: z.number(),
  create_date: allowEmpty(datetime),
  name: z.string(),
  is_closed: z.boolean(),
  location_id: allowEmpty(z.number()),
  location_directions: optionalText,
  scheduled_date_start: allowEmpty(datetime),
  scheduled_date_end: allowEmpty(datetime),
  template_id: allowEmpty(namedRecord),
  project_id: allowEmpty(z.number()).optional(),
});

type OrderRecord = z.infer<typeof orderSchema>;

interface OrderListing {
  orders: OrderRecord[];
  locations: Locations;
}

export function getAssignmentDomain(userId: number): Domain {
  return ['|', ['person_id.user_ids', 'in', [userId]], ['person_ids.user_ids', 'in', [userId]]];
}

/** An order is usually named by a sequence, such as `FO042`, so its template has to say what the work is. */
export function getOrderTitle({ name, template_id: template }: Pick<OrderRecord, 'name' | 'template_id'>): string {
  return template && /^\S*\d$/.test(name) ? `${template.name} (${name})` : name;
}

export async function listTasks(context: OrderContext, window: TimeRange): Promise<TaskListing> {
  const [start, end] = [window.start, window.end].map(formatDatetime);
  const startsBeforeEnd: Domain = ['|', ['scheduled_date_start', '=', false], ['scheduled_date_start', '<', end]];
  const isOpenOrRecent: Domain = ['|', ['is_closed', '=', false], ['scheduled_date_end', '>=', start]];
  const domain = [...getAssignmentDomain(context.account.userId), ...startsBeforeEnd, ...isOpenOrRecent];
  const listing = await searchOrders(context, domain);
  const [tasks, customers] = await Promise.all([
    decodeOrders(context, listing),
    readLocationCustomers(context, listing.locations),
  ]);
  return { tasks, customers };
}

export async function readTasks(context: OrderContext, taskIds: TaskId[]): Promise<Task[]> {
  if (taskIds.length === 0) return [];
  const domain: Domain = [['id', 'in', getTaskRecordIds(context, taskIds)]];
  // An order's workers can belong to another company and be unreadable, so the server decides the assignment.
  const assignmentSearch = { model: ORDER_MODEL, domain: [...domain, ...getAssignmentDomain(context.account.userId)] };
  const [tasks, assignedOrders] = await Promise.all([
    searchOrders(context, domain).then((listing) => decodeOrders(context, listing)),
    searchRecords(context.client, assignmentSearch, orderSchema.pick({ id: true })),
  ]);
  const assignedTaskIds = new Set(assignedOrders.map(({ id }) => createTaskId(ORDER_MODEL, id)));
  return tasks.map((task) => (assignedTaskIds.has(task.id) ? task : { ...task, removalReason: 'reassigned' }));
}

export async function openTask(
  context: GatewayContext,
  taskId: TaskId,
  fieldKeys: string[],
): Promise<ServerRecord | null> {
  const domain: Domain = [['id', '=', getTaskRecordId(context, taskId)]];
  return openMappedRecord(context, taskId, getMapping(context, fieldKeys), domain);
}

export async function completeTask(context: OrderContext, task: Task): Promise<void> {
  const call = { model: ORDER_MODEL, method: 'action_complete', args: [[getTaskRecordId(context, task.id)]] };
  if (task.status === 'done') return;
  await callAction(context.client, call, async () => (await readTasks(context, [task.id]))[0]?.status === 'done');
}

function getMapping(context: GatewayContext, fieldKeys: string[]): RecordMapping {
  const isPlainText = findProbedField(context, ORDER_MODEL, 'description')?.type !== 'html';
  const fields: FieldMapping[] = [
    { ...RECORD_FIELDS.task.description, isPlainText },
    { ...RECORD_FIELDS.task.stage, fieldName: 'stage_id' },
    { ...RECORD_FIELDS.task.signature, signerNameKey: 'signed_by', signedAtKey: 'signed_on' },
  ];
  return { model: ORDER_MODEL, fields: fields.filter((field) => fieldKeys.includes(field.key)) };
}

async function searchOrders(context: GatewayContext, domain: Domain): Promise<OrderListing> {
  const specification: Specification = {
    create_date: {},
    name: {},
    is_closed: {},
    location_id: {},
    location_directions: {},
    scheduled_date_start: {},
    scheduled_date_end: {},
    template_id: NAME_SPECIFICATION,
    ...(hasField(context, ORDER_MODEL, 'project_id') && { project_id: {} }),
    ...createSpecification(getMapping(context, context.account.serverProfile.editableTaskFields).fields),
  };
  const search = { model: ORDER_MODEL, domain, specification, order: 'id', htmlField: 'description' };
  const orders = await searchNestedRecords(context.client, search, orderSchema);
  return { orders, locations: await readLocations(context, compact(orders.map((order) => order.location_id))) };
}

async function decodeOrders(context: OrderContext, { orders, locations }: OrderListing): Promise<Task[]> {
  const { serverProfile } = context.account;
  const [decodedOrders, cancelledStageId] = await Promise.all([
    decodeRecords(context, getMapping(context, serverProfile.editableTaskFields), orders),
    orders.some((order) => order.is_closed) ? context.findCancelledStageId() : null,
  ]);
  return decodedOrders.map(({ record: order, values }) => {
    const stage = values.stage as Task['stage'];
    const closedStatus = stage?.id === cancelledStageId ? 'cancelled' : 'done';
    const location = order.location_id === null ? null : locations.get(order.location_id);
    return {
      id: createTaskId(ORDER_MODEL, order.id),
      serverCreatedAt: order.create_date,
      name: getOrderTitle(order),
      projectId: order.project_id ?? null,
      customerId: location?.partner_id.id ?? null,
      plannedStart: order.scheduled_date_start,
      plannedEnd: order.scheduled_date_end,
      status: order.is_closed ? closedStatus : 'open',
      stage,
      description: values.description as Task['description'],
      directions: decodeDirections(order.location_directions),
      signature: (values.signature ?? null) as Task['signature'],
      // Every order has activities of its own, so it is its own template.
      templateId: createTaskId(ORDER_MODEL, order.id),
      removalReason: null,
    };
  });
}

/** The field is HTML in 17.0 and 19.0. In 18.0 it is a char field, which keeps the HTML of an upgraded database. */
function decodeDirections(directions: string | null): string | null {
  return directions?.startsWith('<') ? convertHtmlToText(directions) || null : directions;
}
