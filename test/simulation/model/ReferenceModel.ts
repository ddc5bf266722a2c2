import type { TaskId } from '../../../src/domain/task';
import type { FetchRequest } from '../../../src/platform/Fetch';

/** `null` is an empty field. `undefined` is a field or a record that does not exist. */
export type Value = string | number | boolean | null | undefined;
export type Values = Record<string, Value>;

/** A position in the order of all events of a week. */
export type Sequence = number;

export interface RecordIdentity {
  kind: 'task' | 'worksheet' | 'worksheetRow' | 'timeEntry' | 'note' | 'attachment' | 'part';
  /** The same on the server and on both phones. */
  key: string;
  taskId: TaskId;
}

export interface RecordState extends RecordIdentity {
  values: Values;
}

export interface ServerRecordState extends RecordState {
  /** Present for the kinds that a phone creates. */
  origin?: { modelName: string; serverId: number; creatorId: number };
}

/** A value that the app has told a technician it saved. */
export interface Edit extends RecordIdentity {
  userId: number;
  field: string;
  value: Value;
  /** The value on the screen that the technician chose to replace. */
  replacedValue: Value;
  savedAt: Sequence;
  /** When the technician changed the field again or gave the value up. */
  endedAt: Sequence;
}

export interface LoggedRequest {
  userId: number;
  url: string;
  init: Omit<FetchRequest, 'signal'>;
  modelName: string | undefined;
  rpcMethod: string | undefined;
  isWrite: boolean;
  syncStartedAt: Sequence;
  sentAt: Sequence;
  /** Whether the server handles it after the phone has given up on it. */
  isLate?: boolean;
  /** Absent until the server has handled the request. */
  response?: { handledAt: Sequence; text: string };
}

/** The server's records after one write. */
export interface Commit {
  committedAt: Sequence;
  /** `null` for a write of the dispatcher. */
  request: LoggedRequest | null;
  records: ServerRecordState[];
  recordsByKey: Map<string, ServerRecordState>;
}

/** What the people did and what the server held. It is never derived from the app's outbox. */
export interface ReferenceModel {
  getNextSequence(): Sequence;
  edits: Edit[];
  commits: Commit[];
  requests: LoggedRequest[];
  /** Record keys by `<model>,<id>` on the server and by UUID on a phone. */
  recordKeys: Map<string, string>;
  /** The running timer of each user. `startedAt` is a time on that user's phone. */
  timers: Map<number, RecordIdentity & { startedAt: number }>;
  /** The parts whose note or rejected change was discarded, so that the office keeps an outdated report of them. */
  abandonedPartKeys: Set<string>;
  /** The answers that a customer signed, by the signature's checksum. */
  signings: Map<Value, { answers: Values; signedAt: Sequence }>;
}

export function createReferenceModel(): ReferenceModel {
  let sequence = 0;
  return {
    getNextSequence: () => ++sequence,
    edits: [],
    commits: [],
    requests: [],
    recordKeys: new Map(),
    timers: new Map(),
    abandonedPartKeys: new Set(),
    signings: new Map(),
  };
}
