import type { WorksheetTemplate } from '../domain/worksheet/template';
import type { Database } from './Database';
import { decodeJson, encodeJson } from './tables/columnTypes';

/** Returns `version` of a template, or its current version. */
export async function findTemplate(
  database: Database,
  templateId: string,
  version: string | null = null,
): Promise<WorksheetTemplate | null> {
  const row = await database
    .selectFrom('template')
    .select('content')
    .where('id', '=', templateId)
    .where((where) => (version === null ? where('isCurrent', '=', 1) : where('version', '=', version)))
    .executeTakeFirst();
  return row ? decodeJson(row.content) : null;
}

export async function listCurrentTemplates(database: Database): Promise<WorksheetTemplate[]> {
  const rows = await database.selectFrom('template').select('content').where('isCurrent', '=', 1).execute();
  return rows.map((row) => decodeJson(row.content));
}

/** Makes `template` the current version. Earlier versions stay for the worksheets that were started with them. */
export async function storeTemplate(transaction: Database, template: WorksheetTemplate): Promise<void> {
  const { id, version } = template;
  await transaction.updateTable('template').set({ isCurrent: 0 }).where('id', '=', id).execute();
  await transaction
    .replaceInto('template')
    .values({ id, version, isCurrent: 1, content: encodeJson(template) })
    .execute();
}
