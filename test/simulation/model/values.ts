import { createHash } from 'node:crypto';

import { decodeHTML } from 'entities';

import type { FieldDefinition, FieldValue } from '../../../src/domain/field';
import type { TaskId } from '../../../src/domain/task';
import type { RecordIdentity, RecordState, ReferenceModel, Value, Values } from './ReferenceModel';

/** No two calls return the same text, so a value tells which edit it came from. */
export function createUniqueText(model: ReferenceModel): string {
  return `value${model.getNextSequence()}.`;
}

/** The number is also valid as hours. */
export function createUniqueNumber(model: ReferenceModel): number {
  return model.getNextSequence() / 1000;
}

export function computeChecksum(bytes: Uint8Array): string {
  return createHash('sha1').update(bytes).digest('hex');
}

export function removeMarkup(html: string): string | null {
  return decodeHTML(html.replace(/(<[^>]*>|\s)+/g, ' ')).trim() || null;
}

/** Reduces a file to its checksum, a choice to its name and HTML to its text. */
export function convertPhoneValue(value: FieldValue | undefined): Value {
  if (typeof value === 'string') return removeMarkup(value);
  if (typeof value === 'object' && value !== null) return 'checksum' in value ? value.checksum : value.name;
  return value || null;
}

/** Returns the name that the dispatcher gave `field`. An OCA activity has it only as its label. */
export function getFieldName({ key, label }: FieldDefinition): string {
  return key.startsWith('activity_') ? label : key;
}

export function getTaskIdentity(kind: 'task' | 'worksheet', taskId: TaskId): RecordIdentity {
  return { kind, key: `${kind} ${taskId}`, taskId };
}

export function getPartIdentity(taskId: TaskId, code: string): RecordIdentity {
  return { kind: 'part', key: `${code} ${taskId}`, taskId };
}

export function isAnswerRecord({ kind }: RecordIdentity): boolean {
  return kind === 'worksheet' || kind === 'worksheetRow';
}

export function isSignatureField(field: string): boolean {
  return field.endsWith('signature');
}

/** Returns what a signature on `taskId` covers: every answer and table row that is not empty. */
export function collectAnswers(records: RecordState[], taskId: TaskId): Values {
  const entries = records
    .filter((record) => record.taskId === taskId && isAnswerRecord(record))
    .flatMap(({ key, values }) => Object.entries(values).map(([field, value]) => [`${key} ${field}`, value] as const));
  return Object.fromEntries(entries.filter(([name, value]) => value && !isSignatureField(name)));
}
