import type { Timestamp } from './time';

export interface ServerAddress {
  /** An https origin, as `normalizeServerUrl` returns it. */
  serverUrl: string;
  databaseName: string;
}

export interface Credentials extends ServerAddress {
  login: string;
  password: string;
}

/** The user on one Odoo database. The local database syncs with no other account. */
export interface Account extends ServerAddress {
  userId: number;
  login: string;
  userName: string;
  /** The user's Odoo language, such as `de_DE`. */
  language: string;
  isDemo: boolean;
  serverProfile: ServerProfile;
  /** When the tasks were last pulled. `null` until the first sync has stored them. */
  lastSyncAt: Timestamp | null;
}

export type EditableTaskField = 'description' | 'stage' | 'signature';

export interface ProbedField {
  type: string;
  /** The label, in the user's language. */
  string: string;
  selection?: [key: string, label: string][];
}

/** What a probe of the server found. */
export interface ServerProfile {
  /** The model that holds the tasks. */
  taskModel: string;
  editableTaskFields: EditableTaskField[];
  /** Whether part lines can go to the task's sales order. */
  hasSalesOrderRoute: boolean;
  /** The probed fields that the user can read, by model and field name. Only `odoo/` interprets it. */
  fieldDescriptions: Record<string, Record<string, ProbedField>>;
}
