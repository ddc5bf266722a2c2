import type { FieldDefinition, FieldValues } from '../domain/field';
import type { Task, TaskId } from '../domain/task';

/** A record as it was just read. It is the only way to write to a record, so every write follows a re-read. */
export interface UpdatableRecord {
  serverId: number;
  values: FieldValues;
  /** The fields that `updateRecord` writes back as they were read, because the server stores them as one value. */
  rewrittenFields?: FieldDefinition[];
  /** Writes only `changedValues`, in its first request. Returns `values` as the server holds them afterwards. */
  updateRecord(changedValues: FieldValues): Promise<FieldValues>;
}

export interface ServerRecord extends UpdatableRecord {
  deleteRecord(): Promise<void>;
}

/** A record that was found by its external id. */
export interface CreatedRecord {
  serverId: number;
  /** Does nothing if someone other than its creator wrote to the record last. */
  deleteUnlessEdited(): Promise<void>;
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
   * Creates `records` and returns their ids in order. A replay returns the existing record and ignores its `values`.
   * One request creates all or none, and only worksheet rows that differ in a selection take more than one.
   */
  createRecords(records: NewRecord[]): Promise<number[]>;
  /** Returns `null` when the record was deleted, or does not belong to `taskId`. */
  openRecord(taskId: TaskId, serverId: number): Promise<ServerRecord | null>;
}
