import { sortBy } from 'es-toolkit';

import { selectItem } from '../selectItem';

/** Open tasks come first, so that people move on once a task is closed. */
export function selectTask<Task extends { id: number | string; status: string }>(
  tasks: Task[],
  index: number,
): Task | undefined {
  return selectItem(sortBy(tasks, [({ status }) => Number(status !== 'open'), 'id']), index);
}
