import type { Task } from '../domain/task';
import { evaluateWorksheet, type WorksheetState } from '../domain/worksheet/worksheetState';
import type { Database } from './Database';
import { addSyncStates } from './outbox/syncStates';
import { decodeJson } from './tables/columnTypes';
import { findTemplate } from './templates';
import { listWorksheetRows } from './worksheets';

/** Lists the worksheets that the technician started with a template that `task` no longer has. */
export async function listReplacedWorksheets(database: Database, task: Task): Promise<WorksheetState[]> {
  const taskId = task.id;
  const worksheets = await database.selectFrom('worksheet').selectAll().where('taskId', '=', taskId).execute();
  const allRows = await listWorksheetRows(database, taskId);
  const rows = await addSyncStates(database, { entityType: 'worksheetRow', taskId }, allRows);

  return Promise.all(
    worksheets
      .filter(({ templateId, templateVersion }) => templateId !== task.templateId && templateVersion !== null)
      .map(async ({ id, templateId, templateVersion, fieldValues }) =>
        evaluateWorksheet({
          worksheetId: id,
          template: await findTemplate(database, templateId, templateVersion),
          values: decodeJson(fieldValues),
          rows: rows.filter((row) => row.worksheetId === id),
          signature: null,
        }),
      ),
  );
}
