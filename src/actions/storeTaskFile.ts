import { getFilePath, type StoredFile } from '../domain/storedFile';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

/** Writes `bytes` into the task's directory. Call it before the transaction that stores a reference to the file. */
export async function storeTaskFile(
  { crypto, fileStore }: ActionContext,
  taskId: TaskId,
  { bytes, fileName, mimeType }: { bytes: Uint8Array; fileName: string; mimeType: string },
): Promise<StoredFile> {
  const file = { checksum: await crypto.computeSha1(bytes), fileName, mimeType, byteCount: bytes.length };
  await fileStore.writeFile(getFilePath(taskId, file), bytes);
  return file;
}
