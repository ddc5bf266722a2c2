import { compact } from 'es-toolkit';
import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { RECORD_FIELDS } from '../../domain/recordFields';
import { createTaskId, type Task, type TaskId, type TaskStatus } from '../../domain/task';
import type { TimeRange } from '../../domain/time';
import { findProbedField, hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import { readCustomers } from '../models/customers';
import type { TaskListing } from '../OdooGateway';
import { openMappedRecord } from '../orm/openMappedRecord';
import { decodeRecords } from '../orm/recordCodec';
import type { RecordMapping } from '../orm/RecordMapping';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain, Specification } from '../orm/searchRecords';
import {
  allowEmpty,
  datetime,
  formatDatetime,
  NAME_SPECIFICATION,
  namedRecord,
  optionalText,
} from '../orm/valueSchemas';
import type { ServerRecord } from '../ServerRecord';
import { createPropertyTemplateId } from './propertyWorksheets';

export const SHIFT_MODEL = 'planning.slot';
const MAX_TITLE_LENGTH = 120;

const shiftSchema = z.looseObject({
  id: z.number(),
  create_date: allowEmpty(datetime),
  name: optionalText,
  state: z.string(),
  partner_id: allowEmpty(namedRecord),
  role_id: allowEmpty(namedRecord),
  resource_ids: z.array(z.object({ user_id: allowEmpty(z.number()) })),
  start_datetime: allowEmpty(datetime),
  end_datetime: allowEmpty(datetime),
  worksheet_template_id: allowEmpty(namedRecord).optional(),
});

type ShiftRecord = z.infer<typeof shiftSchema>;

export function getAssignmentDomain(userId: number): Domain {
  return [
    ['partner_id', '!=', false],
    ['resource_ids.user_id', '=', userId],
  ];
}

/** The keys of `state` differ by version, such as `published` and `2_published`. */
export function listStates(context: GatewayContext, pattern: RegExp): string[] {
  const options = findProbedField(context, SHIFT_MODEL, 'state')?.selection ?? [];
  return options.map(([state]) => state).filter((state) => pattern.test(state));
}

/** A shift has no title. Its `name` is the dispatcher's note, which is often empty. */
export function getShiftTitle(
  context: GatewayContext,
  shift: Pick<ShiftRecord, 'name' | 'worksheet_template_id' | 'role_id' | 'partner_id'>,
): string {
  const note = isNotePlainText(context) ? (shift.name ?? '') : convertHtmlToText(shift.name ?? '');
  const firstLine = note.trim().split(/\r?\n/)[0]?.slice(0, MAX_TITLE_LENGTH);
  return firstLine || ((shift.worksheet_template_id ?? shift.role_id ?? shift.partner_id)?.name ?? '');
}

export async function listTasks(context: GatewayContext, window: TimeRange): Promise<TaskListing> {
  const [start, end] = [window.start, window.end].map(formatDatetime);
  const closedStates = listStates(context, /completed|cancel/);
  const startsBeforeEnd: Domain = ['|', ['start_datetime', '=', false], ['start_datetime', '<', end]];
  const isOpenOrRecent: Domain = ['|', ['state', 'not in', closedStates], ['end_datetime', '>=', start]];
  const shifts = await searchShifts(context, [
    ...getAssignmentDomain(context.account.userId),
    ['state', 'not in', listStates(context, /draft/)],
    ...startsBeforeEnd,
    ...isOpenOrRecent,
  ]);
  const customers = await readCustomers(context, compact(shifts.map((shift) => shift.partner_id)));
  return { tasks: await decodeShifts(context, shifts), customers };
}

export async function readTasks(context: GatewayContext, taskIds: TaskId[]): Promise<Task[]> {
  if (taskIds.length === 0) return [];
  return decodeShifts(context, await searchShifts(context, [['id', 'in', getTaskRecordIds(context, taskIds)]]));
}

export async function openTask(context: GatewayContext, taskId: TaskId): Promise<ServerRecord | null> {
  return openMappedRecord(context, taskId, getMapping(context), [['id', '=', getTaskRecordId(context, taskId)]]);
}

function isNotePlainText(context: GatewayContext): boolean {
  return findProbedField(context, SHIFT_MODEL, 'name')?.type !== 'html';
}

function getMapping(context: GatewayContext): RecordMapping {
  const noteField = { ...RECORD_FIELDS.task.description, fieldName: 'name', isPlainText: isNotePlainText(context) };
  return { model: SHIFT_MODEL, fields: [noteField] };
}

function searchShifts(context: GatewayContext, domain: Domain): Promise<ShiftRecord[]> {
  const specification: Specification = {
    create_date: {},
    name: {},
    state: {},
    partner_id: NAME_SPECIFICATION,
    role_id: NAME_SPECIFICATION,
    resource_ids: { fields: { user_id: {} } },
    start_datetime: {},
    end_datetime: {},
    ...(hasField(context, SHIFT_MODEL, 'worksheet_template_id') && { worksheet_template_id: NAME_SPECIFICATION }),
  };
  return searchNestedRecords(context.client, { model: SHIFT_MODEL, domain, specification, order: 'id' }, shiftSchema);
}

async function decodeShifts(context: GatewayContext, shifts: ShiftRecord[]): Promise<Task[]> {
  const decodedShifts = await decodeRecords(context, getMapping(context), shifts);
  return decodedShifts.map(({ record: shift, values }) => ({
    id: createTaskId(SHIFT_MODEL, shift.id),
    serverCreatedAt: shift.create_date,
    name: getShiftTitle(context, shift),
    projectId: null,
    customerId: shift.partner_id?.id ?? null,
    plannedStart: shift.start_datetime,
    plannedEnd: shift.end_datetime,
    status: getStatus(shift),
    stage: null,
    description: values.description as Task['description'],
    directions: null,
    signature: null,
    templateId: shift.worksheet_template_id ? createPropertyTemplateId(shift.worksheet_template_id.id) : null,
    removalReason: getRemovalReason(shift, context.account.userId),
  }));
}

function getStatus({ state }: ShiftRecord): TaskStatus {
  if (state.includes('cancel')) return 'cancelled';
  return state.includes('completed') ? 'done' : 'open';
}

function getRemovalReason(shift: ShiftRecord, userId: number): Task['removalReason'] {
  if (shift.state.includes('draft') || !shift.partner_id) return 'archived';
  return shift.resource_ids.some((resource) => resource.user_id === userId) ? null : 'reassigned';
}
