import { render, screen } from '@testing-library/react-native';

import { createFakeUiPlatform } from '../../dev/fakes/createFakeUiPlatform';
import { createApp } from '../../src/createApp';
import { renderApp } from '../support/renderApp';
import { openTask, openTool, pressButton } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

test('a failed start warns against uninstalling', async () => {
  const App = createApp({
    servicesPromise: Promise.reject(new Error('database or disk is full')),
    uiPlatform: createFakeUiPlatform(),
    demoCredentials: null,
    appVersion: '1.2.3',
  });

  await render(<App />);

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
