import type { Account, ServerProfile } from '../../domain/account';
import type { DownloadState, TaskDocument } from '../../domain/attachment';
import type { Customer, Equipment, HistoryEntry } from '../../domain/customer';
import type { Choice } from '../../domain/field';
import type { Message } from '../../domain/note';
import type { StoredFile } from '../../domain/storedFile';
import type { Stage, Task } from '../../domain/task';
import type { WorksheetTemplate } from '../../domain/worksheet/template';
import type { Json, SqliteBoolean } from './columnTypes';

export interface TaskRow extends Omit<Task, 'stage' | 'signature'> {
  stage: Json<Choice | null>;
  signature: Json<StoredFile | null>;
}

export interface CustomerRow extends Omit<Customer, 'coordinates'> {
  coordinates: Json<Customer['coordinates']>;
}

/** The account, and what is pulled from its server. */
export interface PulledTables {
  account: Omit<Account, 'isDemo' | 'serverProfile'> & {
    id: 1;
    isDemo: SqliteBoolean;
    serverProfile: Json<ServerProfile>;
  };
  setting: { key: string; value: Json<unknown> };
  stage: Omit<Stage, 'projectIds'> & { projectIds: Json<number[]> };
  customer: CustomerRow;
  task: TaskRow;
  template: { id: string; version: string; isCurrent: SqliteBoolean; content: Json<WorksheetTemplate> };
  /** `fieldPath` is a field's key, or `<one2many key>.<column key>`. */
  choiceList: { templateId: string; fieldPath: string; choices: Json<Choice[]> };
  message: Message;
  document: Omit<TaskDocument, 'file'> & { file: Json<StoredFile>; downloadState: DownloadState };
  historyEntry: HistoryEntry;
  equipment: Equipment;
}
