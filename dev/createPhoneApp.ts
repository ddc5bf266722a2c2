import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import { runBackgroundSync } from '../src/actions/runBackgroundSync';
import { createApp } from '../src/createApp';
import { createServices } from '../src/createServices';
import { APP_VERSION } from '../src/native/buildConfiguration';
import { createNativeCorePlatform, createNativeUiPlatform } from '../src/native/createNativePlatform';
import { registerBackgroundSync } from '../src/native/registerBackgroundSync';
import { consoleCrashReporter } from './consoleCrashReporter';
import { TECHNICIAN_CREDENTIALS } from './odoo-server/accounts';
import { FAKE_ODOO_PORT, routeDemoRequests } from './routeDemoRequests';

/** Runs on the real device. Only the demo's Odoo server and the crash reporter are fakes. */
export function createPhoneApp(): ComponentType {
  // On a phone, localhost is the phone. The fake server runs on the machine that runs Metro.
  const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  const corePlatform = createNativeCorePlatform(consoleCrashReporter);
  const servicesPromise = createServices({
    ...corePlatform,
    fetch: routeDemoRequests(corePlatform.fetch, `http://${metroHostname}:${FAKE_ODOO_PORT}`),
  });
  servicesPromise.catch(consoleCrashReporter.reportError);

  registerBackgroundSync(() => servicesPromise.then(runBackgroundSync), consoleCrashReporter);
  return createApp({
    servicesPromise,
    uiPlatform: createNativeUiPlatform(),
    demoCredentials: TECHNICIAN_CREDENTIALS,
    appVersion: APP_VERSION,
  });
}
