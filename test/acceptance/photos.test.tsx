import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../src/actions/takePhoto';
import { drawStroke } from '../support/drawSignature';
import { renderApp, type TestApp } from '../support/renderApp';
import { openTask, openTool, pressButton } from '../support/userActions';

const PENDING_PHOTO = /Found.*Waiting to send/;

async function openPhotos(prepareApp: (app: TestApp, recordId: number) => unknown = () => {}) {
  const app = await renderApp();
  const { taskId, recordId } = await app.addTask({ name: 'Boiler service' });
  await prepareApp(app, recordId);
  await openTask('Boiler service');
  await openTool('Photos');
  return { ...app, taskId, recordId };
}

async function openNewPhoto() {
  const app = await openPhotos();
  await pressButton('Take photo');
  await pressButton(PENDING_PHOTO);
  await screen.findByText('1 of 1');
  return app;
}

test('acceptance 10: with the camera denied, Photos shows a prompt that opens the settings', async () => {
  const { uiPlatform } = await openPhotos((app) => (app.uiPlatform.camera.permission = 'denied'));

  await pressButton('Open settings');

  expect(uiPlatform.externalApps.hasOpenedAppSettings).toBe(true);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a photo gets the selected tag', async () => {
  await openPhotos();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Fitted' }));
  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: /Fitted.*Waiting to send/ })).toBeOnTheScreen();
});

test('a photo is imported from the gallery with the camera denied', async () => {
  const { uiPlatform } = await openPhotos((app) => (app.uiPlatform.camera.permission = 'denied'));
  uiPlatform.filePicker.imageUris = ['file:///gallery/1.heic'];

  await pressButton('Add from gallery');

  expect(await screen.findByRole('button', { name: PENDING_PHOTO })).toBeOnTheScreen();
});

test('a caption reaches Odoo with its photo', async () => {
  const { office, recordId, runSync } = await openNewPhoto();

  await pressButton('Caption');
  await fireEvent.changeText(await screen.findByDisplayValue(''), 'Cracked seal');
  await pressButton('Save');
  await screen.findByText('Cracked seal');
  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([{ description: 'Cracked seal' }]);
});

test('an unsynced photo is deleted after a confirmation', async () => {
  await openNewPhoto();

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('a synced photo has no Delete button', async () => {
  const { runSync } = await openNewPhoto();

  await runSync();

  await screen.findByText('Sent');
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('a drawing is sent as a second photo', async () => {
  const { office, recordId, runSync } = await openNewPhoto();
  await pressButton('Draw');
  await screen.findByLabelText('Drawing area');

  await drawStroke();
  await pressButton('Save as a copy');
  await screen.findByText('1 of 2');
  await runSync();

  expect(new Set(office.listAttachments(recordId).map(({ checksum }) => checksum)).size).toBe(2);
});

test('the viewer pages to a photo that the office attached', async () => {
  await openPhotos(({ office, runSync }, recordId) => {
    office.attachDocument(recordId, { name: 'Meter.jpg', content: Uint8Array.of(1), description: 'Behind the door' });
    return runSync();
  });
  await pressButton('Take photo');
  await pressButton(PENDING_PHOTO);

  await pressButton('Next photo');

  expect(await screen.findByRole('heading', { name: 'Meter.jpg' })).toBeOnTheScreen();
});

test('D4: a photo is displayed from the moved documents directory', async () => {
  const { context, restartApp } = await openNewPhoto();

  context.fileStore.directoryUri = 'file:///moved';
  await restartApp();
  await openTask('Boiler service');
  await openTool('Photos');

  expect((await screen.findByLabelText('Photo')).props.source).toMatchObject([
    { uri: expect.stringMatching(/^file:\/\/\/moved\/tasks\//) },
  ]);
});

test('D5: a photo that was taken while the process was ended is recovered at launch', async () => {
  const { context, restartApp, taskId, uiPlatform } = await openPhotos();
  const camera = { ...uiPlatform.camera, takePhoto: jest.fn(() => new Promise<never>(() => {})) };
  void takePhoto({ ...context, camera }, { taskId, tag: 'found' });
  await waitFor(() => expect(camera.takePhoto).toHaveBeenCalled());
  uiPlatform.camera.pendingPhotoUri = 'file:///cache/pending.jpg';

  await restartApp();
  await openTask('Boiler service');

  expect(await screen.findByRole('button', { name: 'Photos, 1 photo' })).toBeOnTheScreen();
});

test('D7: a full disk shows that the photo is not saved', async () => {
  const { context } = await openPhotos();
  context.fileStore.isDiskFull = true;

  await pressButton('Take photo');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});
