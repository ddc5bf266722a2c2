import { changeTaskStage } from '../../../src/actions/changeTaskStage';
import { editTaskDescription } from '../../../src/actions/editTaskDescription';
import { markTaskDone } from '../../../src/actions/markTaskDone';
import { reopenTask } from '../../../src/actions/reopenTask';
import { listProjectStages } from '../../../src/database/stages';
import { isTaskActionable } from '../../../src/domain/taskSummary';
import { endEdits, recordEdits } from '../model/edits';
import { createUniqueText } from '../model/values';
import { selectItem } from '../selectItem';
import { SIGNING_COMMANDS } from './signingCommands';
import type { TechnicianCommand } from './TechnicianCommand';
import { recordTimerEnd } from './timeCommands';

export const TASK_COMMANDS = {
  async editDescription(technician) {
    const { context, findRecord, model, task } = technician;
    const description = createUniqueText(model);
    await editTaskDescription(context, task, description);
    recordEdits(technician, findRecord(task.id), { description });
  },

  async changeStage(technician) {
    const { context, findRecord, optionIndex, task } = technician;
    const stage = selectItem(await listProjectStages(context.database, task.projectId), optionIndex);
    if (!stage || stage.id === task.stage?.id || !isTaskActionable(task)) return;
    await changeTaskStage(context, task, stage);
    recordEdits(technician, findRecord(task.id), { stage: stage.name });
  },

  async markDone(technician) {
    const { context, findRecord, model, taskId, userId, worksheet } = technician;
    // The Mark done button leads to the signature pad first.
    if (worksheet.needsSignature) await SIGNING_COMMANDS.signWorksheet(technician);
    if ((await markTaskDone(context, taskId)).outcome !== 'done') return;
    if (model.timers.get(userId)?.taskId === taskId) recordTimerEnd(technician);
    recordEdits(technician, findRecord(taskId), { status: 'done' });
  },

  async reopenTask(technician) {
    const { context, findRecord, taskId } = technician;
    const { outcome } = await reopenTask(context, taskId);
    if (outcome === 'reopened') endEdits(technician, findRecord(taskId).key, ['status']);
  },
} satisfies Record<string, TechnicianCommand>;
