import { appLifecycle } from '../../src/native/appLifecycle';
import { clock } from '../../src/native/clock';
import { crypto } from '../../src/native/crypto';
import { createSqliteConnection } from '../../src/native/sqliteConnection';
import type { CorePlatform, UiPlatform } from '../../src/platform/Platform';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { createFakeHaptics } from '../fakes/createFakeHaptics';
import { createFakeLocationProvider } from '../fakes/createFakeLocationProvider';
import { createFakeMapProvider } from '../fakes/createFakeMapProvider';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { createFakePdfRenderer } from '../fakes/createFakePdfRenderer';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { SAMPLE_DEPOT_POSITION } from '../odoo-server/sampleData/sampleCustomers';
import { routeDemoRequests } from '../routeDemoRequests';
import { browserCamera } from './browserCamera';
import { browserConnectivity } from './browserConnectivity';
import { browserExternalApps } from './browserExternalApps';
import { browserFilePicker } from './browserFilePicker';
import { browserImageProcessor } from './browserImageProcessor';
import { browserSecureStore } from './browserSecureStore';
import { fetchWithCookies } from './fetchWithCookies';
import { openBrowserFileStore } from './openBrowserFileStore';
import { previewParameters } from './previewParameters';

export async function createBrowserCorePlatform(): Promise<CorePlatform> {
  return {
    appLifecycle,
    clock,
    connectivity: browserConnectivity,
    crashReporter: consoleCrashReporter,
    crypto,
    fetch: routeDemoRequests(fetchWithCookies, `http://${window.location.hostname}:${previewParameters.odooPort}`),
    fileStore: await openBrowserFileStore(),
    imageProcessor: browserImageProcessor,
    locale: navigator.language,
    notifier: createFakeNotifier(),
    pdfRenderer: createFakePdfRenderer(),
    secureStore: browserSecureStore,
    sqliteConnection: createSqliteConnection(),
  };
}

export function createBrowserUiPlatform(): UiPlatform {
  return {
    camera: browserCamera,
    DateTimePicker: FakeDateTimePicker,
    externalApps: browserExternalApps,
    filePicker: browserFilePicker,
    haptics: createFakeHaptics(),
    locationProvider: createFakeLocationProvider(SAMPLE_DEPOT_POSITION),
    mapProvider: createFakeMapProvider(),
  };
}
