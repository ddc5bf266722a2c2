import { parseTaskId, type TaskId } from '../domain/task';
import type { GatewayContext } from './GatewayContext';

/** Returns the task's id in the server's task model. After an upgrade, an old id would name an unrelated record. */
export function getTaskRecordId({ account }: GatewayContext, taskId: TaskId): number {
  const { taskModel } = account.serverProfile;
  const { model, recordId } = parseTaskId(taskId);
  if (model !== taskModel) throw new RangeError(`taskId ${taskId} does not belong to taskModel ${taskModel}`);
  return recordId;
}

export function getTaskRecordIds(context: GatewayContext, taskIds: TaskId[]): number[] {
  return taskIds.map((taskId) => getTaskRecordId(context, taskId));
}
