import type { Environment } from '../orm/Environment';
import type { StoredRecord, Values } from '../orm/Model';

/** What a dispatcher sets on a task. Times are in milliseconds since the epoch, and `null` is empty. */
export interface TaskValues {
  name: string;
  customerId: number | null;
  userId: number | null;
  plannedStart: number | null;
  plannedEnd: number | null;
  description: string | null;
  templateId: number | null;
  stageName: string | null;
}

export interface TaskState extends TaskValues {
  id: number;
  status: 'open' | 'done' | 'cancelled';
  /** Base64. */
  signature: string | null;
  signerName: string | null;
}

export interface TemplateFieldValues {
  name: string;
  label: string;
  /** An Odoo field type. */
  type: string;
  isRequired?: boolean;
  widget?: string;
  selection?: [key: string, label: string][];
  relation?: string;
  /** The columns of a one2many field. */
  columns?: TemplateFieldValues[];
  defaultValue?: unknown;
  help?: string;
  /** Further attributes of the field's element in the form view. */
  attributes?: Record<string, string>;
}

export interface EquipmentValues {
  customerId: number;
  name: string;
  serial: string;
}

/** One of Odoo's Field Service modules, and how the office works in it. */
export interface FieldServiceVariant {
  taskModel: string;
  /** The many2one from a timesheet line to its task, or `null` where the app writes no timesheets. */
  timesheetTaskField: string | null;
  /** The write that archives a task, or the nearest that its model has. */
  archivalValues: Values;
  install(environment: Environment): void;
  /** A value that is `undefined` stays `undefined`, which a write ignores. */
  convertTaskValues(environment: Environment, values: Partial<TaskValues>): Values;
  describeTask(environment: Environment, record: StoredRecord): TaskState;
  completeTask(environment: Environment, taskId: number): void;
  cancelTask(environment: Environment, taskId: number): void;
  createTemplate(environment: Environment, name: string): number;
  addTemplateField(environment: Environment, templateId: number, field: TemplateFieldValues): void;
  removeTemplateField(environment: Environment, templateId: number, fieldName: string): void;
  listWorksheets(environment: Environment, taskId: number): Values[];
  setAnswers(environment: Environment, taskId: number, answers: Values): void;
  createEquipment(environment: Environment, values: EquipmentValues): number;
}
