import { compact } from 'es-toolkit';
import { z } from 'zod';

import { RECORD_FIELDS } from '../../domain/recordFields';
import { createTaskId, type RemovalReason, type Task, type TaskId, type TaskStatus } from '../../domain/task';
import type { TimeRange } from '../../domain/time';
import { hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import { readCustomers } from '../models/customers';
import type { TaskListing } from '../OdooGateway';
import { callAction } from '../orm/callAction';
import { openMappedRecord } from '../orm/openMappedRecord';
import { decodeRecords } from '../orm/recordCodec';
import { createSpecification, type FieldMapping, type RecordMapping } from '../orm/RecordMapping';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import { readRecords, type Domain, type Specification } from '../orm/searchRecords';
import { allowEmpty, datetime, formatDatetime, NAME_SPECIFICATION, namedRecord } from '../orm/valueSchemas';
import type { ServerRecord } from '../ServerRecord';

export const TASK_MODEL = 'project.task';
export const DONE_STATE = '1_done';
const CANCELLED_STATE = '1_canceled';

/** These come from a separate module, so a server may lack them. */
export const WORKSHEET_FIELDS = ['worksheet_template_id', 'worksheet_signature', 'worksheet_signed_by'];

/** From 19.0 these mark a task that exists only to be copied. It can have assignees, and is never done. */
export const TASK_TEMPLATE_FLAGS = ['has_template_ancestor', 'has_project_template'];

const EDITABLE_FIELDS: FieldMapping[] = [
  RECORD_FIELDS.task.description,
  { ...RECORD_FIELDS.task.stage, fieldName: 'stage_id' },
  { ...RECORD_FIELDS.task.signature, fieldName: 'worksheet_signature', signerNameKey: 'worksheet_signed_by' },
];

const taskSchema = z.looseObject({
  id: z.number(),
  create_date: allowEmpty(datetime),
  name: z.string(),
  active: z.boolean(),
  is_fsm: z.boolean(),
  state: z.string(),
  fsm_done: z.boolean(),
  user_ids: z.array(z.number()),
  project_id: allowEmpty(z.number()),
  partner_id: allowEmpty(namedRecord),
  planned_date_begin: allowEmpty(datetime),
  date_deadline: allowEmpty(datetime),
  worksheet_template_id: allowEmpty(z.number()).optional(),
});

type TaskRecord = z.infer<typeof taskSchema>;

export function getAssignmentDomain(userId: number): Domain {
  return [
    ['is_fsm', '=', true],
    ['user_ids', 'in', [userId]],
  ];
}

export async function listTasks(context: GatewayContext, window: TimeRange): Promise<TaskListing> {
  const domain: Domain = [
    ...getAssignmentDomain(context.account.userId),
    ['active', '=', true],
    ...getWindowDomain(window),
  ];
  for (const flag of listTemplateFlags(context)) domain.push([flag, '=', false]);
  const records = await searchTasks(context, domain);
  const [tasks, customers] = await Promise.all([
    decodeTasks(context, records),
    readCustomers(context, compact(records.map((record) => record.partner_id))),
  ]);
  return { tasks, customers };
}

export async function readTasks(context: GatewayContext, taskIds: TaskId[]): Promise<Task[]> {
  if (taskIds.length === 0) return [];
  return decodeTasks(context, await searchTasks(context, [['id', 'in', getTaskRecordIds(context, taskIds)]]));
}

export async function openTask(
  context: GatewayContext,
  taskId: TaskId,
  fieldKeys: string[],
): Promise<ServerRecord | null> {
  return openMappedRecord(context, taskId, getMapping(fieldKeys), [['id', '=', getTaskRecordId(context, taskId)]]);
}

export async function completeTask(context: GatewayContext, task: Task): Promise<void> {
  const { client } = context;
  const recordId = getTaskRecordId(context, task.id);
  if (task.status === 'done') return;
  await callAction(client, { model: TASK_MODEL, method: 'action_fsm_validate', args: [[recordId]] }, async () => {
    const statusSchema = taskSchema.pick({ state: true, fsm_done: true });
    const [record] = await readRecords(client, { model: TASK_MODEL }, [recordId], statusSchema);
    return record !== undefined && getStatus(record) === 'done';
  });
}

function getMapping(fieldKeys: string[]): RecordMapping {
  return { model: TASK_MODEL, fields: EDITABLE_FIELDS.filter((field) => fieldKeys.includes(field.key)) };
}

function listTemplateFlags(context: GatewayContext): string[] {
  return TASK_TEMPLATE_FLAGS.filter((flag) => hasField(context, TASK_MODEL, flag));
}

function getWindowDomain(window: TimeRange): Domain {
  const start = formatDatetime(window.start);
  const end = formatDatetime(window.end);
  const startsBeforeEnd: Domain = ['|', ['planned_date_begin', '=', false], ['planned_date_begin', '<', end]];
  const endsAfterStart: Domain = ['|', ['planned_date_begin', '>=', start], ['date_deadline', '>=', start]];
  const isOpen: Domain = ['&', ['fsm_done', '=', false], ['state', 'not in', [DONE_STATE, CANCELLED_STATE]]];
  return [...startsBeforeEnd, '|', ...endsAfterStart, ...isOpen];
}

function searchTasks(context: GatewayContext, domain: Domain): Promise<TaskRecord[]> {
  const specification: Specification = {
    create_date: {},
    name: {},
    active: {},
    is_fsm: {},
    state: {},
    fsm_done: {},
    user_ids: {},
    project_id: {},
    partner_id: NAME_SPECIFICATION,
    planned_date_begin: {},
    date_deadline: {},
    ...(hasField(context, TASK_MODEL, 'worksheet_template_id') && { worksheet_template_id: {} }),
    ...createSpecification(getMapping(context.account.serverProfile.editableTaskFields).fields),
  };
  for (const flag of listTemplateFlags(context)) specification[flag] = {};
  const search = { model: TASK_MODEL, domain, specification, order: 'id', htmlField: 'description' };
  return searchNestedRecords(context.client, search, taskSchema);
}

async function decodeTasks(context: GatewayContext, records: TaskRecord[]): Promise<Task[]> {
  const { userId, serverProfile } = context.account;
  const decodedRecords = await decodeRecords(context, getMapping(serverProfile.editableTaskFields), records);
  return decodedRecords.map(({ record, values }) => ({
    id: createTaskId(TASK_MODEL, record.id),
    serverCreatedAt: record.create_date,
    name: record.name,
    projectId: record.project_id,
    customerId: record.partner_id?.id ?? null,
    plannedStart: record.planned_date_begin,
    plannedEnd: record.date_deadline,
    status: getStatus(record),
    stage: values.stage as Task['stage'],
    description: values.description as Task['description'],
    directions: null,
    signature: (values.signature ?? null) as Task['signature'],
    templateId: record.worksheet_template_id?.toString() ?? null,
    removalReason: getRemovalReason(record, userId),
  }));
}

function getStatus({ state, fsm_done: isValidated }: Pick<TaskRecord, 'state' | 'fsm_done'>): TaskStatus {
  if (state === CANCELLED_STATE) return 'cancelled';
  return isValidated || state === DONE_STATE ? 'done' : 'open';
}

function getRemovalReason(record: TaskRecord, userId: number): RemovalReason | null {
  const isTemplate = TASK_TEMPLATE_FLAGS.some((flag) => record[flag]);
  if (!record.active || !record.is_fsm || isTemplate) return 'archived';
  return record.user_ids.includes(userId) ? null : 'reassigned';
}
