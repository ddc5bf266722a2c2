import { listTaskStates } from '../../../src/database/pull/pulledTasks';
import { EDITOR_COMMANDS, TECHNICIAN_COMMANDS } from '../commands/technicianCommands';
import { readTaskScreens } from '../model/readTaskScreens';
import type { Step, TechnicianStep } from '../Week';
import type { World } from '../world/World';
import { runWithStorageFault } from './runWithStorageFault';
import { selectTask } from './selectTask';

export async function playTechnicianStep(
  world: World,
  step: TechnicianStep,
  playStep: (step: Step) => Promise<void>,
): Promise<void> {
  const { command, phoneIndex, itemIndex, optionIndex } = step;
  const phone = world.phones[phoneIndex];
  const { services } = phone.appProcess;
  const task = selectTask(await listTaskStates(services.database), step.taskIndex);
  if (!task) return;
  const screens = await readTaskScreens(world, phone, task.id);
  if (step.hasStaleScreen && EDITOR_COMMANDS.includes(command)) await playStep({ type: 'sync', phoneIndex });

  const newRecordId = services.crypto.createUuid();
  const runCommand = () =>
    TECHNICIAN_COMMANDS[command]({
      ...screens,
      context: { ...services, crypto: { ...services.crypto, createUuid: () => newRecordId } },
      model: world.model,
      userId: phone.userId,
      login: phone.login,
      taskId: task.id,
      newRecordId,
      itemIndex,
      optionIndex,
      findRecord: (entityId) => screens.records.find((record) => record.entityId === entityId),
    });

  if (!phone.isSyncing) return runWithStorageFault(phone, step.storageFault, runCommand);
  phone.appProcess.setStorageFault(undefined);
  await runCommand();
}
