import { fromByteArray } from 'base64-js';

import type { FieldValue, FieldValues } from '../../domain/field';
import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { createBlocks } from '../../domain/html/lineSplices';
import type { StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import type { GatewayContext } from '../GatewayContext';
import { decodeValue, encodeValue } from './fieldCodec';
import { decodeFile, listFieldAttachments, type FieldAttachment } from './fileValues';
import { getFieldName, isFileField, type FieldMapping, type RawRecord, type RecordMapping } from './RecordMapping';
import { formatDatetime } from './valueSchemas';

/** Decodes `records`, in order. It sends one request when any of them holds a file. */
export async function decodeRecords<Raw extends RawRecord>(
  context: GatewayContext,
  mapping: RecordMapping,
  records: Raw[],
): Promise<{ record: Raw; values: FieldValues }[]> {
  const attachments = await listFieldAttachments(context, mapping, records);
  return Promise.all(
    records.map(async (record) => ({ record, values: await decodeFields(context, mapping, record, attachments) })),
  );
}

export async function decodeRecord(
  context: GatewayContext,
  mapping: RecordMapping,
  record: RawRecord,
): Promise<FieldValues> {
  return decodeFields(context, mapping, record, await listFieldAttachments(context, mapping, [record]));
}

async function decodeFields(
  context: GatewayContext,
  { model, fields }: RecordMapping,
  record: RawRecord,
  attachments: FieldAttachment[],
): Promise<FieldValues> {
  const values: FieldValues = {};
  for (const field of fields) {
    const serverValue = record[getFieldName(field)];
    values[field.key] =
      isFileField(field) && serverValue
        ? await decodeFile(context, { model, field, record }, attachments)
        : decodeFieldValue(field, serverValue);
  }
  return values;
}

function decodeFieldValue({ type, isPlainText }: FieldMapping, serverValue: unknown): FieldValue {
  const value = decodeValue(type, serverValue);
  return isPlainText && typeof value === 'string' ? createBlocks('p', value.split(/\r?\n/)) : value;
}

/** Returns the server values, by field name, of the `fields` that `values` has. A file becomes base64. */
export async function encodeValues(
  { readTaskFile }: GatewayContext,
  taskId: TaskId,
  fields: FieldMapping[],
  values: FieldValues,
): Promise<Record<string, unknown>> {
  const serverValues: Record<string, unknown> = {};
  for (const field of fields) {
    const value = values[field.key];
    if (value === undefined) continue;
    if (isFileField(field)) {
      const file = value as StoredFile | null;
      serverValues[getFieldName(field)] = file ? fromByteArray(await readTaskFile(taskId, file)) : false;
      if (field.fileNameKey) serverValues[field.fileNameKey] = file?.fileName ?? false;
      if (field.signerNameKey) serverValues[field.signerNameKey] = file?.signerName ?? false;
      if (field.signedAtKey) serverValues[field.signedAtKey] = file?.signedAt ? formatDatetime(file.signedAt) : false;
    } else if (field.isPlainText && typeof value === 'string') {
      serverValues[getFieldName(field)] = convertHtmlToText(value);
    } else {
      serverValues[getFieldName(field)] = encodeValue(field.type, value);
    }
  }
  return serverValues;
}
