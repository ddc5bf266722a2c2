import { registerRootComponent } from 'expo';

import { runBackgroundSync } from './src/actions/runBackgroundSync';
import { createApp } from './src/createApp';
import { createServices } from './src/createServices';
import { APP_VERSION, findDemoCredentials, SENTRY_DSN } from './src/native/buildConfiguration';
import { createCrashReporter } from './src/native/crashReporter';
import { createNativeCorePlatform, createNativeUiPlatform } from './src/native/createNativePlatform';
import { registerBackgroundSync } from './src/native/registerBackgroundSync';

const crashReporter = createCrashReporter({ dsn: SENTRY_DSN });
const servicesPromise = createServices(createNativeCorePlatform(crashReporter));
servicesPromise.catch(crashReporter.reportError);

registerBackgroundSync(() => servicesPromise.then(runBackgroundSync), crashReporter);
registerRootComponent(
  createApp({
    servicesPromise,
    uiPlatform: createNativeUiPlatform(),
    demoCredentials: findDemoCredentials(),
    appVersion: APP_VERSION,
  }),
);
