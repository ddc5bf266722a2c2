import { editRecord } from '../database/outbox/editRecord';
import { editHtmlText } from '../domain/html/editHtmlText';
import { RECORD_FIELDS } from '../domain/recordFields';
import type { Task } from '../domain/task';
import type { ActionContext } from './ActionContext';

/** Saves `text`, the edited plain text of the description that `task` had when the editor opened. */
export async function editTaskDescription(
  { database }: ActionContext,
  task: Pick<Task, 'id' | 'description'>,
  text: string,
): Promise<void> {
  const localValue = editHtmlText(task.description ?? '', text) || null;
  await database
    .transaction()
    .execute((transaction) =>
      editRecord(
        transaction,
        { entityType: 'task', entityId: task.id, taskId: task.id },
        { field: RECORD_FIELDS.task.description, baseValue: task.description, localValue },
      ),
    );
}
