import type { Attachment } from '../../domain/attachment';
import type { FieldValues } from '../../domain/field';
import type { Note } from '../../domain/note';
import type { PartLine, PartLineValues, QuantityAttempt } from '../../domain/partLine';
import type { StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import type { TimeEntry } from '../../domain/timeEntry';
import type { Signature, Worksheet, WorksheetRow } from '../../domain/worksheet/worksheet';
import type { Json, SqliteBoolean } from './columnTypes';

/** The technician's work. A row holds what the screens show: the server's values with the unsynced edits applied. */
export interface WorkTables {
  timeEntry: Omit<TimeEntry, 'isTravel' | 'isRunning'> & {
    isTravel: SqliteBoolean;
    isRunning: SqliteBoolean;
    startUptimeMs: number | null;
  };
  worksheet: Omit<Worksheet, 'values'> & { fieldValues: Json<FieldValues> };
  worksheetRow: Omit<WorksheetRow, 'values'> & { fieldValues: Json<FieldValues> };
  signature: { taskId: TaskId; content: Json<Signature> };
  attachment: Omit<Attachment, 'file'> & { file: Json<StoredFile> };
  note: Note;
  partLine: Omit<PartLine, 'pushedValues' | 'quantityAttempt'> & {
    pushedValues: Json<PartLineValues | null>;
    quantityAttempt: Json<QuantityAttempt | null>;
  };
  /** Products of which the phone cannot tell what it has put, or may still put, on a task's sales order. */
  uncertainOrderQuantity: { taskId: TaskId; productId: number };
}
