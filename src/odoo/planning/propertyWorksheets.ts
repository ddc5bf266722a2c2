import { z } from 'zod';

import type { FieldValues } from '../../domain/field';
import { createTaskId, type TaskId } from '../../domain/task';
import { listTemplateFields, type WorksheetTemplate } from '../../domain/worksheet/template';
import { parseResponseValue } from '../client/parseResponseValue';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from '../client/rpcErrors';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordIds } from '../getTaskRecordId';
import { createFailedTemplate, createTemplate } from '../models/templateBuilders';
import { RejectedError } from '../OdooError';
import type { FieldServiceAdapter, ServerWorksheet } from '../OdooGateway';
import { rawRecordSchema, type RawRecord } from '../orm/RecordMapping';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain } from '../orm/searchRecords';
import { writeRecord } from '../orm/writeRecord';
import type { UpdatableRecord } from '../ServerRecord';
import { parsePropertyDefinitions } from './parsePropertyDefinitions';
import { decodePropertyValue, decodeSignature, encodePropertyValue } from './propertyValues';

/** Where a task model keeps its Properties field and that field's definition. */
export interface PropertyStorage {
  templateModel: string;
  definitionField: string;
  /** The task's many2one to `templateModel`. */
  templateField: string;
  propertiesField: string;
}

type StorageContext = GatewayContext & PropertyStorage;

/** Keeps these ids apart from those of the form view templates that the server had before an upgrade. */
const TEMPLATE_ID_PREFIX = 'properties,';

/** Each item is a definition, with a `value` when the task has one. */
const propertiesSchema = z.array(z.looseObject({ name: z.string(), value: z.unknown().optional() }));

export function createPropertyTemplateId(recordId: number): string {
  return TEMPLATE_ID_PREFIX + recordId;
}

function listTemplateRecordIds(templateIds: string[]): number[] {
  return templateIds
    .filter((id) => id.startsWith(TEMPLATE_ID_PREFIX))
    .map((id) => Number(id.slice(TEMPLATE_ID_PREFIX.length)));
}

export function createPropertyWorksheets(
  gatewayContext: GatewayContext,
  storage: PropertyStorage,
): Pick<FieldServiceAdapter, 'readTemplates' | 'listWorksheets' | 'openWorksheet'> {
  const context = { ...gatewayContext, ...storage };
  return {
    readTemplates: (templateIds) => readTemplates(context, templateIds),
    listWorksheets: (template, taskIds) => listWorksheets(context, template, taskIds),
    openWorksheet: (taskId, template) => openWorksheet(context, taskId, template),
  };
}

async function readTemplates(context: StorageContext, templateIds: string[]): Promise<WorksheetTemplate[]> {
  const records = await searchTemplateRecords(context, listTemplateRecordIds(templateIds));
  return Promise.all(
    templateIds.map(async (id) => {
      const record = records.find((candidate) => createPropertyTemplateId(candidate.id) === id);
      if (!record) return createFailedTemplate(id, `templateId ${id} is not a readable ${context.templateModel}`);
      try {
        const layout = parsePropertyDefinitions(record[context.definitionField], context.account.userId);
        return await createTemplate(context, { id, name: record.name }, layout);
      } catch (error) {
        if (error instanceof RangeError) return createFailedTemplate(id, error.message);
        throw error;
      }
    }),
  );
}

async function searchTemplateRecords(
  { client, templateModel: model, definitionField }: StorageContext,
  recordIds: number[],
): Promise<(RawRecord & { name: string })[]> {
  if (recordIds.length === 0) return [];
  const request = searchNestedRecords(
    client,
    { model, domain: [['id', 'in', recordIds]], specification: { name: {}, [definitionField]: {} } },
    rawRecordSchema.extend({ name: z.string() }),
  );
  return (await catchExceptions(MODEL_UNAVAILABLE_ERRORS, request)) ?? [];
}

async function listWorksheets(
  context: StorageContext,
  template: WorksheetTemplate,
  taskIds: TaskId[],
): Promise<ServerWorksheet[]> {
  if (taskIds.length === 0) return [];
  const records = await searchTaskRecords(context, template, taskIds);
  return Promise.all(
    records.map(async (record) => ({
      taskId: createTaskId(context.account.serverProfile.taskModel, record.id),
      values: await decodeProperties(context, template, record),
      rows: [],
    })),
  );
}

async function openWorksheet(
  context: StorageContext,
  taskId: TaskId,
  template: WorksheetTemplate,
): Promise<UpdatableRecord> {
  const { account, client, propertiesField } = context;
  const [record] = await searchTaskRecords(context, template, [taskId]);
  // The office changed the template after it was read. A retry sends the answers that no longer fit as a note.
  const templateChangeError = new RejectedError({ reason: 'changedOnServer' });
  if (!record) throw templateChangeError;

  return {
    serverId: record.id,
    values: await decodeProperties(context, template, record),
    rewrittenFields: listTemplateFields(template).filter(({ isWritable }) => isWritable),
    async updateRecord(changedValues) {
      // A write replaces the whole value, so every other property goes back exactly as it was just read.
      const properties = parseResponseValue(propertiesSchema, record[propertiesField]);
      for (const [key, value] of Object.entries(changedValues)) {
        const property = properties.find(({ name }) => name === key);
        const field = listTemplateFields(template).find((candidate) => candidate.key === key);
        if (!property || !field) throw templateChangeError;
        property.value = await encodePropertyValue(context, taskId, field, value);
      }
      const write = {
        model: account.serverProfile.taskModel,
        serverId: record.id,
        values: { [propertiesField]: properties },
        specification: { [propertiesField]: {} },
      };
      return decodeProperties(context, template, await writeRecord(client, write, rawRecordSchema));
    },
  };
}

function searchTaskRecords(
  context: StorageContext,
  template: WorksheetTemplate,
  taskIds: TaskId[],
): Promise<RawRecord[]> {
  const domain: Domain = [
    ['id', 'in', getTaskRecordIds(context, taskIds)],
    [context.templateField, 'in', listTemplateRecordIds([template.id])],
  ];
  const model = context.account.serverProfile.taskModel;
  return searchNestedRecords(
    context.client,
    { model, domain, specification: { [context.propertiesField]: {} } },
    rawRecordSchema,
  );
}

async function decodeProperties(
  context: StorageContext,
  template: WorksheetTemplate,
  record: RawRecord,
): Promise<FieldValues> {
  const properties = parseResponseValue(propertiesSchema, record[context.propertiesField]);
  const serverValues = new Map(properties.map(({ name, value }) => [name, value]));
  const values: FieldValues = {};
  for (const field of listTemplateFields(template).filter(({ isWritable }) => isWritable)) {
    const value = serverValues.get(field.key);
    values[field.key] =
      field.type === 'signature' ? await decodeSignature(context, field.key, value) : decodePropertyValue(field, value);
  }
  return values;
}
