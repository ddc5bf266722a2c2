import { z } from 'zod';

import type { StoredFile } from '../../domain/storedFile';
import { downloadFile } from '../client/downloadFile';
import { parseResponseValue } from '../client/parseResponseValue';
import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import type { GatewayContext } from '../GatewayContext';
import { getFieldName, isFileField, type FieldMapping, type RawRecord, type RecordMapping } from './RecordMapping';
import { searchRecords, type Domain } from './searchRecords';
import { optionalText } from './valueSchemas';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const EXTENSIONS: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
};

export const attachmentContentSchema = z.object({
  id: z.number(),
  res_id: z.number(),
  checksum: optionalText,
  mimetype: optionalText,
  file_size: z.number(),
});

const fieldAttachmentSchema = attachmentContentSchema.extend({ res_field: z.string() });

export type FieldAttachment = z.infer<typeof fieldAttachmentSchema>;
type FileContent = Omit<StoredFile, 'fileName'>;

export function describeAttachmentContent(attachment: z.infer<typeof attachmentContentSchema>): FileContent {
  return {
    checksum: attachment.checksum ?? '',
    mimeType: attachment.mimetype ?? UNKNOWN_MIME_TYPE,
    byteCount: attachment.file_size,
    downloadSource: `/web/content/${attachment.id}`,
  };
}

/** Odoo keeps the content of a binary field in a hidden attachment, which gives its checksum without a download. */
export async function listFieldAttachments(
  { client }: GatewayContext,
  { model, fields }: RecordMapping,
  records: RawRecord[],
): Promise<FieldAttachment[]> {
  const fieldNames = fields.filter(isFileField).map(getFieldName);
  const recordIds = records.filter((record) => fieldNames.some((name) => record[name])).map((record) => record.id);
  if (recordIds.length === 0) return [];
  const domain: Domain = [
    ['res_model', '=', model],
    ['res_field', 'in', fieldNames],
    ['res_id', 'in', recordIds],
  ];
  const request = searchRecords(client, { model: 'ir.attachment', domain }, fieldAttachmentSchema);
  return (await catchExceptions([ACCESS_ERROR], request)) ?? [];
}

/** Describes the file in the non-empty `field` of `record`. `attachments` comes from `listFieldAttachments`. */
export async function decodeFile(
  context: GatewayContext,
  { model, field, record }: { model: string; field: FieldMapping; record: RawRecord },
  attachments: FieldAttachment[],
): Promise<StoredFile> {
  const fieldName = getFieldName(field);
  const attachment = attachments.find(
    (candidate) => candidate.res_id === record.id && candidate.res_field === fieldName,
  );
  const content = attachment
    ? describeAttachmentContent(attachment)
    : await describeDownload(context, `/web/content/${model}/${record.id}/${fieldName}`);

  const fileName = field.fileNameKey && parseResponseValue(optionalText, record[field.fileNameKey]);
  const signerName = field.signerNameKey && parseResponseValue(optionalText, record[field.signerNameKey]);
  return {
    ...content,
    fileName: fileName || field.key + (EXTENSIONS[content.mimeType] ?? ''),
    ...(signerName && { signerName }),
  };
}

/** A field that is stored in a column, or whose attachment is hidden from the user, has to be downloaded. */
async function describeDownload({ client, crypto }: GatewayContext, downloadSource: string): Promise<FileContent> {
  const bytes = await downloadFile(client, downloadSource);
  return {
    checksum: await crypto.computeSha1(bytes),
    mimeType: UNKNOWN_MIME_TYPE,
    byteCount: bytes.length,
    downloadSource,
  };
}
