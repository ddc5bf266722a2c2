import type { Attachment } from '../attachment';
import type { Customer } from '../customer';
import type { Note } from '../note';
import type { FieldEdit, OutboxOperation, SyncState } from '../outbox';
import type { PartLine } from '../partLine';
import type { Task } from '../task';
import type { TimeEntry } from '../timeEntry';
import type { Signature } from '../worksheet/worksheet';
import type { WorksheetState } from '../worksheet/worksheetState';

/** What the technician has recorded on one task, and for whom. */
export interface TaskWork {
  task: Task;
  customer: Customer | null;
  technicianName: string;
  timeEntries: TimeEntry[];
  partLines: PartLine[];
  worksheet: WorksheetState;
  attachments: (Attachment & { syncState: SyncState })[];
  /** `null` also when the task was signed on another device. */
  signature: Signature | null;
}

/** `TaskWork` and what only the office may see. */
export interface ExportedWork extends TaskWork {
  replacedWorksheets: WorksheetState[];
  notes: Note[];
  /** The unsynced changes of the task's own fields. */
  taskEdits: FieldEdit[];
  operations: OutboxOperation[];
}
