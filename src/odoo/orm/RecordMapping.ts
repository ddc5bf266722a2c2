import { z } from 'zod';

import type { FieldDefinition } from '../../domain/field';
import type { Specification } from './searchRecords';
import { NAME_SPECIFICATION } from './valueSchemas';

/** Where the server stores one key of `FieldValues`. */
export interface FieldMapping extends Pick<FieldDefinition, 'key' | 'type'> {
  /** Defaults to `key`. */
  fieldName?: string;
  /** The char field that holds a file's `fileName`. */
  fileNameKey?: string;
  /** The char field that holds a signature's `signerName`. */
  signerNameKey?: string;
  /** The datetime field that receives a signature's `signedAt`. */
  signedAtKey?: string;
  /** Whether the server stores this `html` value as plain text. */
  isPlainText?: boolean;
}

export interface RecordMapping {
  model: string;
  fields: FieldMapping[];
}

export const rawRecordSchema = z.looseObject({ id: z.number() });

/** A record of `web_search_read` or `web_save` whose values are not validated yet. */
export type RawRecord = z.infer<typeof rawRecordSchema>;

export function getFieldName(field: FieldMapping): string {
  return field.fieldName ?? field.key;
}

export function isFileField({ type }: FieldMapping): boolean {
  return type === 'image' || type === 'file' || type === 'signature';
}

export function createSpecification(fields: FieldMapping[]): Specification {
  const specification: Specification = {};
  for (const field of fields) {
    specification[getFieldName(field)] =
      field.type === 'many2one' || field.type === 'many2many' ? NAME_SPECIFICATION : {};
    if (field.fileNameKey) specification[field.fileNameKey] = {};
    if (field.signerNameKey) specification[field.signerNameKey] = {};
  }
  return specification;
}
