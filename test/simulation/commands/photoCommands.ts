import { addCompressedPhoto } from '../../../src/actions/addPhoto';
import { deletePhoto } from '../../../src/actions/deletePhoto';
import { savePhotoCaption } from '../../../src/actions/savePhotoCaption';
import { recordDeletion, recordEdits } from '../model/edits';
import { computeChecksum, createUniqueText } from '../model/values';
import { selectItem } from '../selectItem';
import type { Technician, TechnicianCommand } from './TechnicianCommand';

function selectPhoto({ attachments, itemIndex }: Technician) {
  return selectItem(
    attachments.filter(({ kind }) => kind === 'found'),
    itemIndex,
  );
}

export const PHOTO_COMMANDS = {
  async addPhoto(technician) {
    const { context, model, taskId } = technician;
    const bytes = new TextEncoder().encode(createUniqueText(model));
    const key = await addCompressedPhoto(context, { taskId, tag: 'found' }, bytes);
    recordEdits(technician, { kind: 'attachment', key, taskId }, { file: computeChecksum(bytes) });
  },

  async saveCaption(technician) {
    const photo = selectPhoto(technician);
    if (!photo) return;
    const caption = createUniqueText(technician.model);
    await savePhotoCaption(technician.context, photo, caption);
    recordEdits(technician, technician.findRecord(photo.id), { caption });
  },

  async deletePhoto(technician) {
    const photo = selectPhoto(technician);
    if (!photo) return;
    const { outcome } = await deletePhoto(technician.context, photo);
    if (outcome === 'deleted') recordDeletion(technician, technician.findRecord(photo.id));
  },
} satisfies Record<string, TechnicianCommand>;
