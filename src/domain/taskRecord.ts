import type { TaskId } from './task';

/** A record that belongs to a task and that the phone can create. */
export interface TaskRecord {
  /** The local UUID, from which the external id on the server is derived. */
  id: string;
  taskId: TaskId;
  /** `null` until the server has confirmed the creation. */
  serverId: number | null;
}
