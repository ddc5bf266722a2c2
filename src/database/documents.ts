import type { DownloadState, TaskDocument } from '../domain/attachment';
import type { TaskId } from '../domain/task';
import type { Database } from './Database';
import { decodeJson } from './tables/columnTypes';

export interface ListedDocument extends TaskDocument {
  downloadState: DownloadState;
}

/** Lists the files of a task that were not uploaded by this phone, oldest first. */
export async function listDocuments(database: Database, taskId: TaskId): Promise<ListedDocument[]> {
  const attachments = await database
    .selectFrom('attachment')
    .select(['serverId', 'file'])
    .where('taskId', '=', taskId)
    .execute();
  const rows = await database.selectFrom('document').selectAll().where('taskId', '=', taskId).orderBy('id').execute();

  // An upload whose response was lost has a document but no serverId yet.
  const isOwnUpload = ({ id, file }: TaskDocument): boolean =>
    attachments.some((own) => own.serverId === id || decodeJson(own.file).checksum === file.checksum);
  return rows.map((row) => ({ ...row, file: decodeJson(row.file) })).filter((row) => !isOwnUpload(row));
}
