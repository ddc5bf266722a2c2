import { render, screen } from '@testing-library/react-native';

import { createFakeUiPlatform } from '../../dev/fakes/createFakeUiPlatform';
import { createApp } from '../../src/createApp';
import { createServices } from '../../src/createServices';
import { createTestPlatform } from '../support/createTestPlatform';
import { renderApp } from '../support/renderApp';
import { openTask, openTool, pressButton } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

async function startApp(servicesPromise) {
  const App = createApp({
    servicesPromise,
    uiPlatform: createFakeUiPlatform(),
    demoCredentials: null,
    appVersion: '1',
  });
  await render(<App />);
}

test('a database from a newer build asks for an update', async () => {
  const platform = createTestPlatform();
  await platform.sqliteConnection.executeStatement('PRAGMA user_version = 999', []);

  await startApp(createServices(platform));

  expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

test('a failed start warns against uninstalling', async () => {
  await startApp(Promise.reject(new Error('database or disk is full')));

  expect(await screen.findByText(/Do not uninstall it/)).toBeOnTheScreen();
});

test('a rendering error is reported and confined to its screen', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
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
