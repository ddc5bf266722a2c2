import type { FakeOdooOptions } from '../../../dev/odoo-server/createFakeOdooServer';
import type { Timestamp } from '../../../src/domain/time';
import type { Administrator } from './createAdministrator';

export interface TaskValues {
  name: string;
  userId: number;
  customerId: number;
  plannedStart: Timestamp | null;
  plannedEnd: Timestamp | null;
  description?: string;
  templateId?: number;
}

/** A worksheet with one text field. */
export interface TextTemplate {
  /** Absent when every task of the model has that field. */
  templateId?: number;
  fieldKey: string;
  /** Lists the field's value in each answer record of a task. */
  listAnswers(recordId: number): Promise<unknown[]>;
}

/** How the office works with one task model. Every method acts as the administrator. */
export interface AdapterFixture {
  /** The value of `ODOO_ADAPTER`, and the directory of the tests that only this adapter has. */
  name: NonNullable<FakeOdooOptions['variant']>;
  taskModel: string;
  /** The timesheet's many2one to `taskModel`. */
  timesheetField: string;
  /** What the app can write besides the description, the worksheet, notes and attachments. */
  capabilities: ('signature' | 'stages' | 'timesheets')[];
  /** The external ids of a technician's access groups. */
  technicianGroups: string[];
  /** Throws for a database that may hold a company's data. */
  assertTestDatabase(administrator: Administrator, databaseName: string): Promise<void>;
  createTask(administrator: Administrator, values: TaskValues): Promise<number>;
  updateTask(administrator: Administrator, recordId: number, values: Partial<TaskValues>): Promise<void>;
  completeTask(administrator: Administrator, recordId: number): Promise<void>;
  /** `signature` is base64. */
  readTask(
    administrator: Administrator,
    recordId: number,
  ): Promise<{ isDone: boolean; description: unknown; signature: unknown; signerName: unknown }>;
  createTextTemplate(administrator: Administrator): Promise<TextTemplate>;
}

/** Returns Odoo's form of `timestamp`. `undefined` stays so, which leaves the field out of a request. */
export function formatServerDatetime(timestamp: Timestamp | null | undefined) {
  if (timestamp === undefined) return undefined;
  return timestamp !== null && new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}
