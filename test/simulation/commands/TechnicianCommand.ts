import type { ActionContext } from '../../../src/actions/ActionContext';
import type { TaskId } from '../../../src/domain/task';
import type { ShownRecord, TaskScreens } from '../model/readTaskScreens';
import type { ReferenceModel } from '../model/ReferenceModel';

/** A technician who has one task open. */
export interface Technician extends TaskScreens {
  context: ActionContext;
  model: ReferenceModel;
  userId: number;
  login: string;
  taskId: TaskId;
  /** The UUID of the record that this command creates, if any. */
  newRecordId: string;
  /** Selects the record or field to act on. */
  itemIndex: number;
  /** Selects the kind of change. */
  optionIndex: number;
  findRecord(entityId: string): ShownRecord | undefined;
}

/** Calls one of the app's actions, and tells the reference model what the app reported as saved. */
export type TechnicianCommand = (technician: Technician) => Promise<void>;
