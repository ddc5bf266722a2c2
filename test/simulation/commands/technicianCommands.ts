import { NOTE_COMMANDS } from './noteCommands';
import { OUTBOX_COMMANDS } from './outboxCommands';
import { PART_COMMANDS } from './partCommands';
import { PHOTO_COMMANDS } from './photoCommands';
import { SIGNING_COMMANDS } from './signingCommands';
import { TASK_COMMANDS } from './taskCommands';
import { TIME_COMMANDS } from './timeCommands';
import { WORKSHEET_COMMANDS } from './worksheetCommands';

export const TECHNICIAN_COMMANDS = {
  ...TIME_COMMANDS,
  ...WORKSHEET_COMMANDS,
  ...SIGNING_COMMANDS,
  ...PHOTO_COMMANDS,
  ...NOTE_COMMANDS,
  ...PART_COMMANDS,
  ...TASK_COMMANDS,
  ...OUTBOX_COMMANDS,
};

export type TechnicianCommandName = keyof typeof TECHNICIAN_COMMANDS;

/** The commands whose screen keeps the value that it had when the technician began to type. */
export const EDITOR_COMMANDS: TechnicianCommandName[] = ['correctTime', 'saveAnswer', 'saveCaption', 'editDescription'];
