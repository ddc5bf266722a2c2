import { HOUR_MS } from '../../../src/domain/time';
import { DISPATCHER_COMMANDS } from '../commands/dispatcherCommands';
import { recordCommit } from '../model/commits';
import type { Step } from '../Week';
import { relaunchIfKilled } from '../world/createWorld';
import type { World } from '../world/World';
import { commitLateRequests } from './deliverRequest';
import { playSyncStep } from './playSyncStep';
import { playTechnicianStep } from './playTechnicianStep';
import { selectTask } from './selectTask';

export async function playStep(world: World, step: Step): Promise<void> {
  const { clock, company, model, phones, server } = world;
  const playNestedStep = (nestedStep: Step) => playStep(world, nestedStep);

  switch (step.type) {
    case 'technician':
      phones[step.phoneIndex].lastStep = step;
      return playTechnicianStep(world, step, playNestedStep);
    case 'repeatCommand': {
      const { lastStep } = phones[step.phoneIndex];
      return lastStep && playNestedStep(lastStep);
    }
    case 'sync':
      return playSyncStep(world, step, playNestedStep);
    case 'dispatcher': {
      const task = selectTask(company.office.listTasks(), step.taskIndex);
      if (task) DISPATCHER_COMMANDS[step.command]({ ...step, company, office: company.office, model, task });
      return recordCommit(world, null);
    }
    case 'restartApp':
      phones[step.phoneIndex].appProcess.kill();
      return relaunchIfKilled(phones[step.phoneIndex]);
    case 'setClock':
      return phones[step.phoneIndex].device.clock.setTime(clock.getTime() + step.offsetHours * HOUR_MS);
    case 'expireSessions':
      return server.expireSessions();
    case 'commitLateRequests':
      return commitLateRequests(world);
  }
}
