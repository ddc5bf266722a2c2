import { mapKeys, omit } from 'es-toolkit';
import { z } from 'zod';

import { createTaskId, type TaskId } from '../../domain/task';
import { listTemplateFields, type TemplateField, type WorksheetTemplate } from '../../domain/worksheet/template';
import { parseResponseValue } from '../client/parseResponseValue';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId, getTaskRecordIds } from '../getTaskRecordId';
import { RejectedError } from '../OdooError';
import type { GetInitialAnswers, ServerWorksheet } from '../OdooGateway';
import { loadRecords } from '../orm/loadRecords';
import { openMappedRecord } from '../orm/openMappedRecord';
import { decodeRecords, encodeValues } from '../orm/recordCodec';
import { createSpecification, isFileField, rawRecordSchema, type RawRecord } from '../orm/RecordMapping';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain, Specification } from '../orm/searchRecords';
import { NAME_SPECIFICATION, namedRecord } from '../orm/valueSchemas';
import type { ServerRecord } from '../ServerRecord';
import { deleteSurplusWorksheet, getWorksheetCreationId, type WorksheetRecord } from './surplusWorksheets';
import { TASK_MODEL } from './tasks';

/** The answer model's link to its task. */
const TASK_FIELD = 'x_project_task_id';

export async function listWorksheets(
  context: GatewayContext,
  template: WorksheetTemplate,
  taskIds: TaskId[],
): Promise<ServerWorksheet[]> {
  const { answerModel: model } = template;
  if (model === null || taskIds.length === 0) return [];
  const fields = listValueFields(listTemplateFields(template));
  const tables = listTemplateFields(template).filter((field) => field.type === 'one2many');

  const specification: Specification = { ...createSpecification(fields), [TASK_FIELD]: NAME_SPECIFICATION };
  for (const table of tables)
    specification[table.key] = { fields: createSpecification(listValueFields(table.columns)) };
  const domain: Domain = [[TASK_FIELD, 'in', getTaskRecordIds(context, taskIds)]];
  const records = await searchNestedRecords(
    context.client,
    { model, domain, specification, order: 'id' },
    rawRecordSchema,
  );

  const worksheets = await Promise.all(
    (await decodeRecords(context, { model, fields }, records)).map(async ({ record, values }) => ({
      serverId: record.id,
      taskId: getTaskId(record),
      values,
      rows: (await Promise.all(tables.map((table) => decodeRows(context, table, record)))).flat(),
    })),
  );

  // Odoo allows several answer records for one task. Pull and push both use the oldest.
  const oldestByTask = new Map<TaskId, WorksheetRecord>();
  for (const worksheet of worksheets) {
    const oldest = oldestByTask.get(worksheet.taskId);
    if (oldest) await deleteSurplusWorksheet(context, template, { oldest, surplus: worksheet });
    else oldestByTask.set(worksheet.taskId, worksheet);
  }
  return [...oldestByTask.values()].map((worksheet) => omit(worksheet, ['serverId']));
}

export async function openWorksheet(
  context: GatewayContext,
  taskId: TaskId,
  template: WorksheetTemplate,
  getInitialAnswers: GetInitialAnswers = async () => ({}),
): Promise<ServerRecord> {
  const { answerModel: model } = template;
  if (model === null) throw new RangeError(`template ${template.id} has no answerModel`);
  const taskRecordId = getTaskRecordId(context, taskId);
  const mapping = { model, fields: listValueFields(listTemplateFields(template)).filter((field) => field.isWritable) };
  const domain: Domain = [[TASK_FIELD, '=', taskRecordId]];
  const existingRecord = await openMappedRecord(context, taskId, mapping, domain);
  if (existingRecord) return existingRecord;

  // Odoo does not enforce a required file, and a signature must not be sent before the answers are verified.
  const requiredFields = mapping.fields.filter((field) => field.isRequiredByModel && !isFileField(field));
  const initialAnswers = await getInitialAnswers(requiredFields.map((field) => field.key));
  const initialValues = await encodeValues(context, taskId, requiredFields, initialAnswers);
  const defaults = mapKeys(initialValues, (_, fieldName) => `default_${fieldName}`);

  const row = { id: getWorksheetCreationId(template, taskRecordId), cells: { [`${TASK_FIELD}/.id`]: taskRecordId } };
  await loadRecords(context.client, model, [row], defaults);
  const createdRecord = await openMappedRecord(context, taskId, mapping, domain);
  if (!createdRecord) throw new RejectedError({ reason: 'notConfirmed' });
  return createdRecord;
}

function listValueFields(fields: TemplateField[] = []): TemplateField[] {
  return fields.filter(({ type }) => type !== 'one2many' && type !== 'unsupported');
}

function getTaskId(record: RawRecord): TaskId {
  return createTaskId(TASK_MODEL, parseResponseValue(namedRecord, record[TASK_FIELD]).id);
}

async function decodeRows(
  context: GatewayContext,
  { key, relation = '', columns }: TemplateField,
  worksheetRecord: RawRecord,
): Promise<ServerWorksheet['rows']> {
  const records = parseResponseValue(z.array(rawRecordSchema), worksheetRecord[key]);
  const rows = await decodeRecords(context, { model: relation, fields: listValueFields(columns) }, records);
  return rows.map(({ record, values }) => ({ serverId: record.id, fieldKey: key, values }));
}
