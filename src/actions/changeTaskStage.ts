import { editRecord } from '../database/outbox/editRecord';
import type { Choice } from '../domain/field';
import { RECORD_FIELDS } from '../domain/recordFields';
import type { Task } from '../domain/task';
import type { ActionContext } from './ActionContext';

/** `task` is the task as the screen showed it: its `stage` becomes the base of the merge. */
export async function changeTaskStage(
  { database }: ActionContext,
  task: Pick<Task, 'id' | 'stage'>,
  { id, name }: Choice,
): Promise<void> {
  const reference = { entityType: 'task', entityId: task.id, taskId: task.id } as const;
  const change = { field: RECORD_FIELDS.task.stage, baseValue: task.stage, localValue: { id, name } };
  await database.transaction().execute((transaction) => editRecord(transaction, reference, change));
}
