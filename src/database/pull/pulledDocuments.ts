import { sql } from 'kysely';

import type { TaskDocument } from '../../domain/attachment';
import type { TaskId } from '../../domain/task';
import type { Database } from '../Database';
import { encodeJson } from '../tables/columnTypes';
import { selectValues, upsertRows } from './bulkStatements';

/** Makes the documents of `taskIds` equal to `documents`, and copies their captions to our own attachments. */
export async function replaceDocuments(
  transaction: Database,
  taskIds: TaskId[],
  documents: TaskDocument[],
): Promise<void> {
  const storedRows = await transaction
    .selectFrom('document')
    .select(['id', 'file', 'downloadState'])
    .where('taskId', 'in', selectValues(taskIds))
    .execute();
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const rows = documents.map((pulled) => {
    const file = encodeJson(pulled.file);
    const stored = storedById.get(pulled.id);
    return { ...pulled, file, downloadState: stored?.file === file ? stored.downloadState : 'pending' };
  });
  const documentIds = selectValues(documents.map(({ id }) => id));

  await transaction
    .deleteFrom('document')
    .where('taskId', 'in', selectValues(taskIds))
    .where('id', 'not in', documentIds)
    .execute();
  await upsertRows(transaction, 'document', rows);
  await sql`
    UPDATE attachment SET caption = document.caption FROM document
    WHERE document.id = attachment.serverId AND document.id IN ${documentIds}
      AND attachment.caption IS NOT document.caption
  `.execute(transaction);
}
