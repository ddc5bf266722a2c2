import { DISPATCHER_COMMANDS, type DispatcherCommandName } from './commands/dispatcherCommands';
import { TECHNICIAN_COMMANDS, type TechnicianCommandName } from './commands/technicianCommands';

/** The commands of one week. A name that is listed twice is drawn twice as often. */
export interface Workload {
  technician: TechnicianCommandName[];
  dispatcher: DispatcherCommandName[];
}

export const FULL_WORKLOAD = {
  technician: Object.keys(TECHNICIAN_COMMANDS),
  dispatcher: Object.keys(DISPATCHER_COMMANDS),
} as Workload;

/** With few commands, edits and faults meet on one record far more often than in the full workload. */
export const FOCUSED_WORKLOADS: Workload[] = [
  {
    technician: ['addTime', 'correctTime', 'correctTime', 'correctTime', 'deleteTime', 'startTimer', 'stopTimer'],
    dispatcher: ['correctRecord', 'correctRecord', 'deleteRecord', 'reassignTask'],
  },
  {
    technician: ['saveAnswer', 'saveAnswer', 'saveAnswer', 'editDescription', 'changeStage'],
    dispatcher: [
      'saveAnswer',
      'saveAnswer',
      'editDescription',
      'changeStage',
      'addField',
      'removeField',
      'replaceTemplate',
    ],
  },
  {
    technician: ['saveAnswer', 'addRow', 'saveCell', 'saveCell', 'deleteRow'],
    dispatcher: ['correctRecord', 'correctRecord', 'deleteRecord', 'saveAnswer', 'replaceTemplate'],
  },
  {
    technician: ['saveAnswer', 'saveAnswer', 'addTime', 'signWorksheet', 'unlockWorksheet', 'markDone', 'reopenTask'],
    dispatcher: ['saveAnswer', 'saveAnswer', 'addField', 'createTask', 'reassignTask', 'cancelTask'],
  },
  {
    technician: ['addTime', 'addTime', 'startTimer', 'saveAnswer', 'scanCode', 'markDone', 'markDone'],
    dispatcher: ['createTask', 'createTask', 'createTask', 'saveAnswer', 'reassignTask', 'cancelTask', 'completeTask'],
  },
  {
    technician: ['addPhoto', 'saveCaption', 'saveCaption', 'deletePhoto', 'addNote', 'deleteNote'],
    dispatcher: ['correctRecord', 'correctRecord', 'postDocument', 'reassignTask'],
  },
  {
    technician: ['scanCode', 'scanCode', 'editPart', 'editPart', 'removePart'],
    dispatcher: ['orderProduct', 'orderProduct', 'reassignTask'],
  },
];
