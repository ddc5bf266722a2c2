import { render, screen } from '@testing-library/react-native';

import { createFakeUiPlatform } from '../dev/fakes/createFakeUiPlatform';
import { createTestPlatform } from '../test/support/createTestPlatform';
import { renderApp } from '../test/support/renderApp';
import { openTask, openTool, pressButton } from '../test/support/userActions';
import { createApp } from './createApp';
import { createServices } from './createServices';

afterEach(() => jest.restoreAllMocks());

test('a database from a newer build asks for an update', async () => {
  const platform = createTestPlatform();
  await platform.sqliteConnection.executeStatement('PRAGMA user_version = 999', []);
  const servicesPromise = createServices(platform);
  const App = createApp({
    servicesPromise,
    uiPlatform: createFakeUiPlatform(),
    demoCredentials: null,
    appVersion: '1',
  });

  await render(<App />);

  expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

test('a screen that throws is reported, and the other screens stay usable', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('BarcodeScanner failed to render');
  const uiPlatform = createFakeUiPlatform();
  uiPlatform.camera.BarcodeScanner = () => {
    throw error;
  };
  const app = await renderApp({ uiPlatform });
  await app.addTask({ name: 'Boiler service' });
  await openTask('Boiler service');

  await openTool('Scan');
  await screen.findByText('This screen ran into a problem');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  expect(app.context.crashReporter.reports).toMatchObject([{ error }]);
});

test('D7: a save that the database refuses is shown as not saved', async () => {
  const app = await renderApp();
  await app.addTask();
  await app.context.sqliteConnection.executeStatement('PRAGMA query_only = ON', []);

  await pressButton('Start');

  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop timer' })).toBeNull();
});
