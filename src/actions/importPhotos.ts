import type { PhotoTarget } from '../domain/photo';
import type { FilePicker } from '../platform/FilePicker';
import type { ActionContext } from './ActionContext';
import { addPhoto } from './addPhoto';

const MAX_IMPORT_COUNT = 20;

/** Adds the images that the user picks from the gallery. One that fails does not keep the others from being added. */
export async function importPhotos(
  context: ActionContext & { filePicker: FilePicker },
  target: PhotoTarget,
): Promise<{ failureCount: number }> {
  let failureCount = 0;
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const uri of await context.filePicker.pickImages(MAX_IMPORT_COUNT)) {
    const result = await addPhoto(context, { ...target, uri }).catch(() => null);
    if (result?.outcome !== 'saved') failureCount += 1;
  }
  return { failureCount };
}
