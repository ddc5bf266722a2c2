import type { TaskId } from './task';
import type { TaskRecord } from './taskRecord';
import type { Timestamp } from './time';

export const MAX_NOTE_LENGTH = 10_000;

export const INCOMPLETE_REASONS = ['noAccess', 'partsNeeded', 'signatureRefused', 'returnVisit'] as const;

/** Why the technician cannot finish a task. */
export type IncompleteReason = (typeof INCOMPLETE_REASONS)[number];

/**
 * `comment` is typed by the technician. The app composes the others: why a task is `incomplete`, a `partLine` for
 * the office, and `orphanedAnswers` whose fields no longer exist.
 */
export type NoteKind = 'comment' | 'incomplete' | 'partLine' | 'orphanedAnswers';

/** An internal note written on this phone. It never notifies the customer. */
export interface Note extends TaskRecord {
  kind: NoteKind;
  /** Plain text. */
  text: string;
  createdAt: Timestamp;
}

/** A message of a task on the server. A synced `Note` has a message whose `id` is its `serverId`. */
export interface Message {
  id: number;
  taskId: TaskId;
  authorName: string | null;
  /** HTML source. */
  body: string;
  createdAt: Timestamp;
}
