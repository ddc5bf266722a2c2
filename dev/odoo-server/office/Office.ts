import type { WriteEvent } from '../orm/Environment';
import type { Domain, StoredRecord, Values } from '../orm/Model';
import type { EquipmentValues, TaskState, TaskValues, TemplateFieldValues } from './FieldServiceVariant';

/** Acts as the dispatcher or the administrator, and inspects what the server holds. Ids are Odoo record ids. */
export interface Office {
  taskModel: string;

  createRecord(modelName: string, values: Values): number;
  createRecords(modelName: string, valuesList: Values[]): number[];
  updateRecord(modelName: string, id: number, values: Values): void;
  deleteRecord(modelName: string, id: number): void;
  getRecord(modelName: string, id: number): StoredRecord;
  /** In id order, archived records included. */
  listRecords(modelName: string, domain?: Domain): StoredRecord[];
  /** Refuses technicians' writes with the message that `constraint` returns, until the returned function is called. */
  addConstraint(modelName: string, constraint: (record: StoredRecord) => string | null): () => void;
  /** Reports every committed create, write and unlink, in order. */
  addWriteListener(listener: (event: WriteEvent) => void): void;

  /** The password is the login. */
  createUser(values: { login: string; name?: string; hasEmployee?: boolean }): number;
  enableTotp(userId: number): void;
  createCustomer(values: Values): number;
  createProduct(values: Values): number;
  createEquipment(values: EquipmentValues): number;

  /** By default the task is the technician's, starts now and lasts an hour. */
  createTask(values?: Partial<TaskValues>): number;
  updateTask(taskId: number, values: Partial<TaskValues>): void;
  completeTask(taskId: number): void;
  cancelTask(taskId: number): void;
  archiveTask(taskId: number): void;
  deleteTask(taskId: number): void;
  /** Makes `action_fsm_validate` answer with a wizard, as another user's running timer does. */
  requireCompletionWizard(taskId: number): void;
  getTask(taskId: number): TaskState;
  listTasks(): TaskState[];

  /** Without `arch`, the form view lists `fields` in one group. */
  createTemplate(values: { name: string; fields: TemplateFieldValues[]; arch?: string }): number;
  addTemplateField(templateId: number, field: TemplateFieldValues): void;
  removeTemplateField(templateId: number, fieldName: string): void;
  setTemplateArch(templateId: number, arch: string): void;
  /** Lists the task's answers by field name: one item for each worksheet row, of any template. */
  listWorksheets(taskId: number): Values[];
  setAnswers(taskId: number, answers: Values): void;

  /** Includes the notes that the app writes in place of timesheet lines, which `listNotes` leaves out. */
  listTimeEntries(taskId: number): StoredRecord[];
  listOrderLines(taskId: number): StoredRecord[];
  setOrderQuantity(taskId: number, productId: number, quantity: number): void;
  listNotes(taskId: number): StoredRecord[];
  postMessage(taskId: number, html: string): number;
  listAttachments(taskId: number): StoredRecord[];
  attachDocument(taskId: number, document: { name: string; content: Uint8Array; description?: string }): number;
}
