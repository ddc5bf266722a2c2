import type { DispatcherCommandName } from '../commands/dispatcherCommands';
import type { TechnicianCommandName } from '../commands/technicianCommands';
import type { Selection, Step } from '../Week';

const FIRST_SELECTION = { taskIndex: 0, itemIndex: 0, optionIndex: 0 };

export const SYNC_STEP: Step = { type: 'sync', phoneIndex: 0 };

function createWorkStep(command: TechnicianCommandName, selection?: Partial<Selection>): Step {
  return { type: 'technician', phoneIndex: 0, command, ...FIRST_SELECTION, ...selection };
}

function createOfficeStep(command: DispatcherCommandName, selection?: Partial<Selection>): Step {
  return { type: 'dispatcher', command, ...FIRST_SELECTION, ...selection };
}

/** The first sync creates a record of every kind. The second one updates, deletes, signs and completes. */
export const FULL_DAY: Step[] = [
  createWorkStep('addTime', { optionIndex: 1 }),
  createWorkStep('addTime'),
  createWorkStep('startTimer'),
  createWorkStep('changeStage', { optionIndex: 2 }),
  createWorkStep('saveAnswer'),
  createWorkStep('saveAnswer', { itemIndex: 2 }),
  createWorkStep('addRow'),
  createWorkStep('saveCell'),
  createWorkStep('addPhoto'),
  createWorkStep('scanCode'),
  createWorkStep('scanCode', { itemIndex: 2 }),
  createWorkStep('scanCode', { itemIndex: 3 }),
  createWorkStep('addNote'),
  createOfficeStep('postDocument'),
  createOfficeStep('orderProduct'),
  SYNC_STEP,

  createWorkStep('correctTime'),
  createWorkStep('deleteTime', { itemIndex: 1 }),
  createWorkStep('saveAnswer', { optionIndex: 1 }),
  createWorkStep('saveCaption'),
  createWorkStep('editPart'),
  createWorkStep('editPart', { itemIndex: 1 }),
  createWorkStep('signWorksheet'),
  createWorkStep('markDone'),
  createWorkStep('editDescription', { taskIndex: 1 }),
  createWorkStep('reportIncomplete', { taskIndex: 1 }),
  SYNC_STEP,
];
