import type { Choice } from '../domain/field';
import type { Database } from './Database';
import { decodeJson } from './tables/columnTypes';

/** Lists the stages to which a task of `projectId` can move, in the office's order. */
export async function listProjectStages(database: Database, projectId: number | null): Promise<Choice[]> {
  const rows = await database.selectFrom('stage').selectAll().orderBy('sequence').orderBy('id').execute();
  return rows
    .filter((row) => {
      const projectIds = decodeJson(row.projectIds);
      return projectIds.length === 0 || projectIds.some((id) => id === projectId);
    })
    .map(({ id, name }) => ({ id, name }));
}
