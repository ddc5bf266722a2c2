import { getSetting, storeSetting } from '../database/settings';
import { findTask } from '../database/tasks';
import type { PhotoTarget } from '../domain/photo';
import type { Camera } from '../platform/Camera';
import type { ActionContext } from './ActionContext';
import { addPhoto, type AddPhotoResult } from './addPhoto';

type CameraContext = ActionContext & { camera: Pick<Camera, 'takePhoto' | 'recoverPendingPhoto'> };

/**
 * Opens the camera and returns the image's URI, or `null` when the user cancels. Android can end the process while
 * the camera is open, and `recoverPendingPhoto` then stores the image at `target`.
 */
export async function takePhoto({ camera, database }: CameraContext, target: PhotoTarget): Promise<string | null> {
  await storeSetting(database, 'pendingPhotoTarget', target);
  try {
    return await camera.takePhoto();
  } finally {
    await storeSetting(database, 'pendingPhotoTarget', null);
  }
}

/** Call it once at launch. Returns `null` when no photo was pending. */
export async function recoverPendingPhoto(context: CameraContext): Promise<AddPhotoResult | null> {
  const { camera, database } = context;
  const target = await getSetting(database, 'pendingPhotoTarget');
  if (!target) return null;
  await storeSetting(database, 'pendingPhotoTarget', null);

  const uri = await camera.recoverPendingPhoto();
  return uri !== null && (await findTask(database, target.taskId)) ? addPhoto(context, { ...target, uri }) : null;
}
