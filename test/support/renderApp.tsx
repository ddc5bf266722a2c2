import { act, configure, render, screen, waitFor } from '@testing-library/react-native';

import { createFakeUiPlatform, type FakeUiPlatform } from '../../dev/fakes/createFakeUiPlatform';
import { createApp } from '../../src/createApp';
import type { Credentials } from '../../src/domain/account';
import type { ConnectionType } from '../../src/platform/Connectivity';
import { createTestContext, type TestContext, type TestContextOptions } from './createTestContext';

// The first render of a screen loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

export interface LaunchOptions {
  uiPlatform?: FakeUiPlatform;
  demoCredentials?: Credentials | null;
}

/** Its functions, `runSync` and `addTask` included, run inside `act`. */
export interface TestApp extends TestContext {
  uiPlatform: FakeUiPlatform;
  advanceMinutes(minuteCount: number): Promise<void>;
  setConnectionType(connectionType: ConnectionType): Promise<void>;
}

/** Renders the app on a phone that a test has prepared, and waits for its first screen and its launch sync. */
export async function launchApp(
  testContext: TestContext,
  { uiPlatform = createFakeUiPlatform(), demoCredentials = null }: LaunchOptions = {},
): Promise<TestApp> {
  const { context, clock } = testContext;

  async function renderRoot(): Promise<void> {
    const App = createApp({
      servicesPromise: Promise.resolve(context),
      uiPlatform,
      demoCredentials,
      appVersion: '1.2.3',
    });
    await render(<App />);
    await screen.findAllByRole('heading');
    await waitFor(() => expect(context.syncScheduler.getStatus().isRunning).toBe(false));
  }

  await renderRoot();
  return {
    ...testContext,
    uiPlatform,
    runSync: (trigger) => act(() => testContext.runSync(trigger)),
    addTask: (values) => act(() => testContext.addTask(values)),
    advanceMinutes: (minuteCount) => act(() => clock.advanceMinutes(minuteCount)),
    setConnectionType: (connectionType) => act(() => context.connectivity.setConnectionType(connectionType)),
    async restartApp() {
      await screen.unmount();
      await testContext.restartApp();
      await renderRoot();
    },
  };
}

/** Renders the app signed in, synced and on Today, unless `options` say otherwise. */
export async function renderApp(options: TestContextOptions & LaunchOptions = {}): Promise<TestApp> {
  return launchApp(await createTestContext(options), options);
}
