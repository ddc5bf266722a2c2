import type { TaskDocument } from '../domain/attachment';
import type { Customer, Equipment, HistoryEntry } from '../domain/customer';
import type { Choice, FieldDefinition, FieldValue, FieldValues } from '../domain/field';
import type { Message } from '../domain/note';
import type { Product } from '../domain/product';
import type { StoredFile } from '../domain/storedFile';
import type { Stage, Task, TaskId } from '../domain/task';
import type { TimeRange, Timestamp } from '../domain/time';
import type { TimeEntry, TimeEntryValues } from '../domain/timeEntry';
import type { TemplateField, WorksheetTemplate } from '../domain/worksheet/template';
import type { CreatedRecord, RecordCollection, ServerRecord, UpdatableRecord } from './ServerRecord';

export interface TaskListing {
  tasks: Task[];
  customers: Customer[];
}

export interface ServerWorksheet {
  taskId: TaskId;
  values: FieldValues;
  rows: { serverId: number; fieldKey: string; values: FieldValues }[];
}

export interface ServerTimeEntry extends TimeEntryValues {
  serverId: number;
  taskId: TaskId;
}

/** A history entry with the non-empty answers from which sync formats its summary. */
export interface ServerHistoryEntry extends Omit<HistoryEntry, 'summary'> {
  answers: { field: FieldDefinition; value: FieldValue }[];
}

/** Selects records in id order. */
export interface PageRequest {
  afterId: number;
  limit: number;
  /** In server time. `null` selects every record. */
  changedSince: Timestamp | null;
}

export interface Page<Item> {
  items: Item[];
  /** The `afterId` of the next page, or `null` on the last page. */
  nextAfterId: number | null;
  /** The server's time of the response, from its `Date` header. */
  serverTime: Timestamp;
}

/** Supplies the answers without which the server creates no worksheet. It is called just before they are sent. */
export type GetInitialAnswers = (fieldKeys: string[]) => Promise<FieldValues>;

/** What differs between Odoo's task models. It throws `RangeError` for a `TaskId` of another model. */
export interface FieldServiceAdapter {
  /** Lists, completely, the user's tasks that overlap `window`, and the open ones that are older or have no date. */
  listTasks(window: TimeRange): Promise<TaskListing>;
  /** Reads tasks whatever their assignee, with `removalReason` set. A deleted or unreadable task is left out. */
  readTasks(taskIds: TaskId[]): Promise<Task[]>;
  /** Reads `fieldKeys`, which are among `ServerProfile.editableTaskFields`. Returns `null` for a deleted task. */
  openTask(taskId: TaskId, fieldKeys: string[]): Promise<ServerRecord | null>;
  /**
   * Completes `task`, which was just read, and confirms its state. For a task that is already done it does not repeat
   * the completion action, and only finishes what an interrupted call left out.
   */
  completeTask(task: Task, timeEntries: TimeEntry[]): Promise<void>;
  /** Lists the stages that a technician can choose. */
  listStages(): Promise<Stage[]>;
  /** Returns one template for each id. One that is denied, absent or malformed has a `loadError`. */
  readTemplates(templateIds: string[], storedTemplates: WorksheetTemplate[]): Promise<WorksheetTemplate[]>;
  /** Lists the worksheets that exist on the server for these tasks. */
  listWorksheets(template: WorksheetTemplate, taskIds: TaskId[]): Promise<ServerWorksheet[]>;
  /** Reads every writable field of the task's worksheet, which it first creates, idempotently, if there is none. */
  openWorksheet(
    taskId: TaskId,
    template: WorksheetTemplate,
    getInitialAnswers?: GetInitialAnswers,
  ): Promise<UpdatableRecord>;
  /** The values are `TimeEntryValues`. */
  timeEntries: RecordCollection;
  /** Lists the user's own time entries. */
  listTimeEntries(taskIds: TaskId[]): Promise<ServerTimeEntry[]>;
  /** Lists the done tasks of these customers and their contacts. */
  listHistory(commercialIds: number[], since: Timestamp, page: PageRequest): Promise<Page<ServerHistoryEntry>>;
  /** Returns none when the user cannot read equipment. */
  listEquipment(commercialIds: number[]): Promise<Equipment[]>;
}

/** Field Service's route to a task's sales order. Use it only with `ServerProfile.hasSalesOrderRoute`. */
export interface SalesOrderRoute {
  readQuantity(taskId: TaskId, productId: number): Promise<number>;
  /** Sets the absolute quantity. */
  setQuantity(taskId: TaskId, productId: number, quantity: number): Promise<void>;
}

/**
 * Everything that sync asks of Odoo, in domain types. Each method rejects with `RetryableError`,
 * `AuthenticationRequiredError` or `RejectedError`. A list method sends no request for an empty list of ids, and
 * none for each id.
 */
export interface OdooGateway extends FieldServiceAdapter {
  /** The values are `{ text }`, as plain text. */
  notes: RecordCollection;
  /** The values are `{ file, caption }`. Opening a record returns the checksum and size that the server stored. */
  attachments: RecordCollection;
  /** The rows of the one2many `field` of the worksheet whose `ServerRecord.serverId` is `worksheetServerId`. */
  getWorksheetRows(field: TemplateField, worksheetServerId: number): RecordCollection;
  /** Finds the record that `createRecords` made for a local UUID. Returns `null` when there is none. */
  findCreatedRecord(id: string): Promise<CreatedRecord | null>;
  salesOrder: SalesOrderRoute;
  /** Lists the records that a many2one or many2many `field` can refer to, up to `limit`. */
  listChoices(field: TemplateField, limit: number): Promise<Choice[]>;
  listMessages(taskIds: TaskId[]): Promise<Message[]>;
  listDocuments(taskIds: TaskId[]): Promise<TaskDocument[]>;
  downloadFile(downloadSource: string): Promise<Uint8Array>;
  countProducts(): Promise<number>;
  /** With `changedSince`, it also returns the products that were archived. */
  listProducts(page: PageRequest): Promise<Page<Product & { isArchived: boolean }>>;
}

/** Gives the gateway the content of a `StoredFile` value that it has to send. */
export type ReadTaskFile = (taskId: TaskId, file: StoredFile) => Promise<Uint8Array>;
