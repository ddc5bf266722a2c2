import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';

import { isDocumentAllowed } from '../orm/access';
import type { Environment } from '../orm/Environment';
import { ALL_OPERATIONS, type StoredRecord, type Values } from '../orm/Model';
import { addModels } from '../orm/registry';
import { NAME_FIELD } from './base';

const FILE_TYPES = [
  { mimeType: 'image/jpeg', namePattern: /\.jpe?g$/i, base64Prefix: '/9j/' },
  { mimeType: 'image/png', namePattern: /\.png$/i, base64Prefix: 'iVBORw' },
  { mimeType: 'image/svg+xml', namePattern: /\.svg$/i, base64Prefix: 'PHN2Zy' },
  { mimeType: 'application/pdf', namePattern: /\.pdf$/i, base64Prefix: 'JVBERi' },
];

function guessMimeType(fileName: string, base64: string): string {
  const fileType =
    FILE_TYPES.find(({ namePattern }) => namePattern.test(fileName)) ??
    FILE_TYPES.find(({ base64Prefix }) => base64.startsWith(base64Prefix));
  return fileType?.mimeType ?? 'application/octet-stream';
}

function addContentValues(_: Environment, values: Values, attachment: StoredRecord | null): Values {
  const base64 = values.datas ?? values.raw;
  if (typeof base64 !== 'string' || base64.length % 4 !== 0) return values;
  const content = toByteArray(base64);
  return {
    ...values,
    mimetype: values.mimetype || guessMimeType(String(values.name ?? attachment?.name), base64),
    checksum: bytesToHex(sha1(content)),
    file_size: content.length,
  };
}

export function installAttachments(environment: Environment): void {
  addModels(environment, {
    name: 'ir.attachment',
    label: 'Attachment',
    userOperations: ALL_OPERATIONS,
    order: 'id desc',
    fields: {
      name: NAME_FIELD,
      description: { type: 'text', string: 'Description' },
      res_model: { type: 'char', string: 'Resource Model' },
      res_id: { type: 'integer', string: 'Resource ID' },
      res_field: { type: 'char', string: 'Resource Field' },
      type: { type: 'char', string: 'Type', getDefault: () => 'binary' },
      datas: { type: 'binary', string: 'File Content (base64)' },
      mimetype: { type: 'char', string: 'Mime Type' },
      checksum: { type: 'char', string: 'Checksum/SHA1', readonly: true },
      file_size: { type: 'integer', string: 'File Size', readonly: true },
    },
    isAllowed: (userEnvironment, { res_model, res_id, create_uid }) =>
      res_model ? isDocumentAllowed(userEnvironment, res_model, res_id) : create_uid === userEnvironment.userId,
    prepareValues: addContentValues,
  });
}
