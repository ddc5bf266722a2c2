import { MAX_PHOTO_BYTES } from '../domain/photo';
import type { StoredFile } from '../domain/storedFile';
import type { TaskId } from '../domain/task';
import type { PickedFile } from '../platform/FilePicker';
import type { ActionContext } from './ActionContext';
import { compressImage } from './compressImage';
import { storeTaskFile } from './storeTaskFile';

/** A file answer travels in the request that carries the other answers, so it has the limit of a photo. */
export const MAX_ANSWER_FILE_BYTES = MAX_PHOTO_BYTES;

export type AnswerFileSource =
  | { type: 'image'; uri: string }
  | { type: 'file'; pickedFile: PickedFile }
  | { type: 'signature'; pngBytes: Uint8Array; signerName: string };

export type StoreAnswerFileResult = { outcome: 'stored'; file: StoredFile } | { outcome: 'tooLarge' };

/** Writes the content of an image, file or signature answer. The returned `file` is the value for `saveAnswer`. */
export async function storeAnswerFile(
  context: ActionContext,
  taskId: TaskId,
  source: AnswerFileSource,
): Promise<StoreAnswerFileResult> {
  const storeFile = (bytes: Uint8Array, fileName: string, mimeType: string): Promise<StoredFile> =>
    storeTaskFile(context, taskId, { bytes, fileName, mimeType });

  switch (source.type) {
    case 'image': {
      const image = await compressImage(context, source.uri);
      if (image.outcome === 'tooLarge') return image;
      return { outcome: 'stored', file: await storeFile(image.bytes, 'photo.jpg', 'image/jpeg') };
    }
    case 'file': {
      const { byteCount, fileName, mimeType } = source.pickedFile;
      if (byteCount > MAX_ANSWER_FILE_BYTES) return { outcome: 'tooLarge' };
      return { outcome: 'stored', file: await storeFile(await source.pickedFile.readBytes(), fileName, mimeType) };
    }
    case 'signature': {
      const file = await storeFile(source.pngBytes, 'signature.png', 'image/png');
      return { outcome: 'stored', file: { ...file, signerName: source.signerName } };
    }
  }
}
