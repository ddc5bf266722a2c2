import type { Timestamp } from '../../src/domain/time';
import type { CorePlatform } from '../../src/platform/Platform';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './createFakeCrashReporter';
import { createFakeCrypto } from './createFakeCrypto';
import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';
import { createFakeImageProcessor, type FakeImageProcessor } from './createFakeImageProcessor';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakePdfRenderer, type FakePdfRenderer } from './createFakePdfRenderer';
import { createFakeSecureStore, type FakeSecureStore } from './createFakeSecureStore';

export interface FakeCorePlatform extends CorePlatform {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  fileStore: FakeFileStore;
  imageProcessor: FakeImageProcessor;
  notifier: FakeNotifier;
  pdfRenderer: FakePdfRenderer;
  secureStore: FakeSecureStore;
}

export interface FakeCorePlatformOptions extends Pick<CorePlatform, 'fetch' | 'sqliteConnection'> {
  startTime: Timestamp;
  /** Selects the sequence of UUIDs. Two phones that share a server need different seeds. */
  seed?: string | number;
  locale?: string;
}

/** Returns a deterministic phone. Its `fetch` rejects while `connectivity` reports no connection. */
export function createFakeCorePlatform({
  fetch,
  sqliteConnection,
  startTime,
  seed = 1,
  locale = 'en-US',
}: FakeCorePlatformOptions): FakeCorePlatform {
  const connectivity = createFakeConnectivity();

  return {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(startTime),
    connectivity,
    crashReporter: createFakeCrashReporter(),
    crypto: createFakeCrypto(seed),
    async fetch(url, request) {
      if ((await connectivity.getConnectionType()) === 'none') throw new TypeError('Network request failed');
      return fetch(url, request);
    },
    fileStore: createFakeFileStore(),
    imageProcessor: createFakeImageProcessor(),
    locale,
    notifier: createFakeNotifier(),
    pdfRenderer: createFakePdfRenderer(),
    secureStore: createFakeSecureStore(),
    sqliteConnection,
  };
}
