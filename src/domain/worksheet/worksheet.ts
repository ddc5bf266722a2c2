import type { FieldValues } from '../field';
import type { StoredFile } from '../storedFile';
import type { TaskId } from '../task';
import type { TaskRecord } from '../taskRecord';
import type { Timestamp } from '../time';

/** The answers of one task to one template. */
export interface Worksheet {
  id: string;
  taskId: TaskId;
  templateId: string;
  /** The version with which the technician started. `null` until the first answer on this phone. */
  templateVersion: string | null;
  /** A key that is absent has its field's default value. */
  values: FieldValues;
}

/** A row of a one2many field. */
export interface WorksheetRow extends TaskRecord {
  worksheetId: string;
  fieldKey: string;
  values: FieldValues;
}

/** The immutable snapshot of what the customer signed. The task's worksheet is locked while it exists. */
export interface Signature {
  taskId: TaskId;
  /** The PNG image, with its `signerName`. */
  file: StoredFile;
  signedAt: Timestamp;
  /** `null` for a task without a worksheet. */
  worksheetId: string | null;
  /** The worksheet's own field for the customer's signature, if it has one. */
  fieldKey: string | null;
  /** The value of every writable field at signing, defaults and empty answers included. */
  signedValues: FieldValues;
  /** The values of every `WorksheetRow` at signing, by its `id`. */
  signedRows: Record<string, FieldValues>;
  /** The `Attachment` that holds the service report. */
  reportId: string;
}

export function getWorksheetId(taskId: TaskId, templateId: string): string {
  return `${taskId}/${templateId}`;
}
