import { createInspectionContext, isCreateRequest } from '../../test/support/createInspectionContext';
import { listPhotos } from '../database/photos';
import { addPhoto } from './addPhoto';
import { deletePhoto } from './deletePhoto';
import { importPhotos } from './importPhotos';
import { savePhotoCaption } from './savePhotoCaption';

const NEW_PHOTO = { tag: 'fitted', uri: 'file:///cache/1.jpg' } as const;

test.each([
  { uprightSize: { width: 3000, height: 4000 }, expectedSize: { width: 1200, height: 1600 } },
  { uprightSize: { width: 800, height: 600 }, expectedSize: { width: 800, height: 600 } },
])('D8: an image of $uprightSize is encoded at $expectedSize', async ({ uprightSize, expectedSize }) => {
  const { context, taskId } = await createInspectionContext();
  context.imageProcessor.sourceSize = uprightSize;

  await addPhoto(context, { taskId, ...NEW_PHOTO });

  expect(context.imageProcessor.encodedImages).toMatchObject([{ size: expectedSize, quality: 0.7 }]);
});

test('a photo above 5 MB after compression is refused', async () => {
  const { context, taskId, listOutbox } = await createInspectionContext();
  context.imageProcessor.minByteCount = 5_000_001;

  expect(await addPhoto(context, { taskId, ...NEW_PHOTO })).toEqual({ outcome: 'tooLarge' });
  expect(await listOutbox()).toEqual([]);
});

test('D4: a photo uploads after the documents directory has moved', async () => {
  const { context, office, taskId, recordId, restartApp, runSync } = await createInspectionContext();
  await addPhoto(context, { taskId, ...NEW_PHOTO });

  context.fileStore.directoryUri = 'file:///moved';
  await restartApp();
  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([{ name: expect.stringMatching(/^Fitted .*\.jpg$/) }]);
});

test('D7: a full disk stores no photo and keeps the earlier one', async () => {
  const { context, taskId, attachPhoto } = await createInspectionContext();
  const earlierPhotoId = await attachPhoto();
  context.fileStore.isDiskFull = true;

  await expect(addPhoto(context, { taskId, ...NEW_PHOTO })).rejects.toThrow('ENOSPC');

  expect(await listPhotos(context.database, taskId)).toMatchObject([{ id: earlierPhotoId }]);
});

test('an import continues after an image that cannot be decoded', async () => {
  const { context, taskId } = await createInspectionContext();
  const filePicker = { pickImages: async () => ['file:///damaged', 'file:///valid'], pickFile: async () => null };
  jest.spyOn(context.imageProcessor, 'encodeJpeg').mockRejectedValueOnce(new Error('unknown image format'));

  expect(await importPhotos({ ...context, filePicker }, { taskId, tag: 'found' })).toEqual({ failureCount: 1 });
  expect(await listPhotos(context.database, taskId)).toHaveLength(1);
});

test('a synced photo cannot be deleted', async () => {
  const { context, taskId, attachPhoto, runSync } = await createInspectionContext();
  const id = await attachPhoto();
  await runSync();

  expect(await deletePhoto(context, { id, taskId })).toEqual({ outcome: 'alreadySynced' });
  expect(await listPhotos(context.database, taskId)).toMatchObject([{ id, syncState: 'synced' }]);
});

test('a photo whose upload response was lost is listed once', async () => {
  const { context, network, taskId, attachPhoto, runSync } = await createInspectionContext();
  const id = await attachPhoto();
  network.loseResponses(isCreateRequest);

  await runSync();

  expect(await context.database.selectFrom('document').select('id').execute()).toHaveLength(1);
  expect(await listPhotos(context.database, taskId)).toMatchObject([{ id, syncState: 'pending' }]);
});

test('the caption of a synced photo is sent as an update', async () => {
  const { context, office, taskId, recordId, attachPhoto, runSync } = await createInspectionContext();
  const id = await attachPhoto();
  await runSync();

  await savePhotoCaption(context, { id, taskId, caption: null }, ' Cracked seal ');
  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([{ description: 'Cracked seal' }]);
});
