import type { Database } from '../Database';

/** Lists the ids of the attachments that are service reports. */
export async function listReportIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('attachment').select('id').where('kind', '=', 'report').execute();
  return rows.map((row) => row.id);
}
