import type { Choice } from './field';
import type { StoredFile } from './storedFile';
import type { Timestamp } from './time';

/** `<model>,<record id>`. It includes the model because an Odoo upgrade can move tasks to another one. */
export type TaskId = string;

export type TaskStatus = 'open' | 'done' | 'cancelled';

/** `migrated`: the server no longer keeps its tasks in this task's model. */
export type RemovalReason = 'reassigned' | 'archived' | 'deleted' | 'migrated';

export interface Stage extends Choice {
  id: number;
  sequence: number;
  /** The `Task.projectId` values that use this stage. Empty when every task can use it. */
  projectIds: number[];
}

export interface Task {
  id: TaskId;
  /** With `id` it identifies the task, because a database that is restored from a backup issues ids again. */
  serverCreatedAt: Timestamp | null;
  name: string;
  projectId: number | null;
  customerId: number | null;
  plannedStart: Timestamp | null;
  plannedEnd: Timestamp | null;
  /** The status on the server. A completion that is still in the outbox does not change it. */
  status: TaskStatus;
  stage: Choice | null;
  /** HTML source. */
  description: string | null;
  /** How to find or enter the site, as plain text. */
  directions: string | null;
  /** The customer's signature. */
  signature: StoredFile | null;
  templateId: string | null;
  /** `null` while the task is assigned to the technician. */
  removalReason: RemovalReason | null;
}

export function createTaskId(model: string, recordId: number): TaskId {
  return `${model},${recordId}`;
}

export function parseTaskId(taskId: TaskId): { model: string; recordId: number } {
  const [model = '', recordId] = taskId.split(',');
  return { model, recordId: Number(recordId) };
}
