import type { FieldValues } from '../domain/field';
import type { Task, TaskId } from '../domain/task';

/** A record as it was just read. It is the only way to write to a record, so every write follows a re-read. */
export interface ServerRecord {
  serverId: number;
  values: FieldValues;
  /** Writes only `changedValues`, in its first request. Returns `values` as the server holds them afterwards. */
  updateRecord(changedValues: FieldValues): Promise<FieldValues>;
  deleteRecord(): Promise<void>;
}

export interface NewRecord {
  /** The local UUID. */
  id: string;
  task: Task;
  values: FieldValues;
}

/** The server records of one entity type. */
export interface RecordCollection {
  /**
   * Creates all of `records` or none, in one request, and returns their ids in order. A replay returns the existing
   * record and ignores its `values`. It may leave out values that only `updateRecord` can send safely.
   */
  createRecords(records: NewRecord[]): Promise<number[]>;
  /** Returns `null` when the record was deleted. */
  openRecord(taskId: TaskId, serverId: number): Promise<ServerRecord | null>;
}
