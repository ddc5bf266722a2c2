import { z } from 'zod';

import type { Choice, FieldValue } from '../../domain/field';
import type { StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import type { TemplateField } from '../../domain/worksheet/template';
import type { GatewayContext } from '../GatewayContext';
import { formatDataUrl, parseDataUrl } from '../orm/dataUrl';
import { encodeValue, VALUE_SCHEMAS } from '../orm/fieldCodec';
import { reference } from '../orm/valueSchemas';

/**
 * Converts the value or the default of a property other than a signature. Odoo validates neither, so one that does
 * not fit its type is empty, as in Odoo's own client.
 */
export function decodePropertyValue(
  { type, options }: Pick<TemplateField, 'type' | 'options'>,
  value: unknown,
): FieldValue {
  if (type === 'many2one') return reference.safeParse(value).data ?? null;
  if (type !== 'many2many') return VALUE_SCHEMAS[type].safeParse(value ?? false).data ?? null;
  const choices = options
    ? options.filter((tag) => Array.isArray(value) && value.includes(tag.id))
    : (z.array(reference).safeParse(value).data ?? []);
  return choices.length > 0 ? choices : null;
}

/** A signature property holds its image as a data URL. */
export async function decodeSignature(
  { crypto }: GatewayContext,
  key: string,
  value: unknown,
): Promise<StoredFile | null> {
  const downloadSource = String(value);
  const image = parseDataUrl(downloadSource);
  if (!image) return null;
  const checksum = await crypto.computeSha1(image.content);
  return {
    checksum,
    fileName: `${key}.png`,
    mimeType: image.mimeType,
    byteCount: image.content.length,
    downloadSource,
  };
}

export async function encodePropertyValue(
  { readTaskFile }: GatewayContext,
  taskId: TaskId,
  { type }: TemplateField,
  value: FieldValue,
): Promise<unknown> {
  if (value === null) return false;
  if (type === 'many2many') return (value as Choice[]).map((choice) => choice.id);
  if (type !== 'signature') return encodeValue(type, value);
  const file = value as StoredFile;
  return formatDataUrl(file.mimeType, await readTaskFile(taskId, file));
}
